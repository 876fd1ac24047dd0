import assert from 'node:assert/strict';
import { test } from 'node:test';
import PdfDocument from 'pdfkit';

import { DEFAULT_VAT_NOTE } from '../../../functions/domain/organisations.js';
import { callFunction } from '../../support/backend.js';
import { callAsCoordinator, createInvoice, createInvoicingSetup } from '../../support/invoices.js';

const setup = await createInvoicingSetup({ name: 'Şebnem Yılmaz-Daniëls' });

function fetchPdf(invoiceId) {
  return callFunction(setup.member, 'getInvoicePdf', { invoiceId });
}

async function readPdfSource(invoice) {
  return Buffer.from((await fetchPdf(invoice.id)).base64, 'base64').toString('latin1');
}

/** The file holds glyph ids instead of characters, so the texts are recorded on their way into pdfkit. */
async function assertPrinted(testContext, invoiceId, expectedTexts) {
  const drawText = testContext.mock.method(PdfDocument.prototype, 'text');
  await fetchPdf(invoiceId);
  const texts = drawText.mock.calls.flatMap((call) => call.arguments[0].replaceAll('\u00a0', ' ').split('\n'));
  assert.deepEqual(
    expectedTexts.filter((text) => !texts.includes(text)),
    [],
  );
}

test('the file is a PDF that is named after the invoice number', async () => {
  const invoice = await createInvoice(setup);

  const { name, mime } = await fetchPdf(invoice.id);

  assert.deepEqual({ name, mime }, { name: `Factuur-${invoice.number}.pdf`, mime: 'application/pdf' });
});

test('the PDF states both parties, the self-billing and the VAT note', async (testContext) => {
  const invoice = await createInvoice(setup);

  await assertPrinted(testContext, invoice.id, [
    'Factuur uitgereikt door afnemer',
    'Şebnem Yılmaz-Daniëls',
    'KvK 00000007',
    'IBAN NL91 ABNA 0417 1643 00',
    'Spoedpost Testdam',
    'KvK 00000001',
    DEFAULT_VAT_NOTE,
  ]);
});

test('the PDF has a rounding line when the printed lines differ from the total', async (testContext) => {
  const invoice = await createInvoice(setup, Array(2).fill({ hours: 0.5, rateCents: 14053 }));

  await assertPrinted(testContext, invoice.id, ['€ 70,27', 'Afronding', '− € 0,01', '€ 140,53']);
});

test('the PDF of a credit invoice names the invoice that it cancels', async (testContext) => {
  const invoice = await createInvoice(setup);

  const { invoiceId } = await callAsCoordinator(setup, 'creditInvoice', { invoiceId: invoice.id });

  await assertPrinted(testContext, invoiceId, [`Deze creditfactuur heft factuur ${invoice.number} volledig op.`]);
});

test('the PDF uses no font but the embedded Inter', async () => {
  const source = await readPdfSource(await createInvoice(setup));

  const fontNames = [...source.matchAll(/\/BaseFont \/(?:\w+\+)?(\S+)/g)].map((match) => match[1]);
  assert.deepEqual(new Set(fontNames), new Set(['Inter-Bold', 'Inter-Regular']));
});

for (const [lineCount, expectedPageCount] of [
  [1, 1],
  [100, 5],
]) {
  test(`a PDF with lineCount=${lineCount} has pageCount=${expectedPageCount}`, async () => {
    const source = await readPdfSource(await createInvoice(setup, Array(lineCount).fill({})));

    assert.equal(source.match(/\/Type \/Page\b/g).length, expectedPageCount);
  });
}
