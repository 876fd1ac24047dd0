import { friendlyFormatIBAN } from 'ibantools';

import { getToday } from '../../domain/amsterdamTime.js';
import { formatLocalisedDate } from '../../domain/dateFormats.js';
import { isCreditInvoice } from '../../domain/invoices.js';
import { getTranslator } from '../../locales/index.js';
import { drawColumns, ensureSpace, renderPdf, setTextStyle } from '../infrastructure/pdf.js';
import { drawInvoiceTable } from './drawInvoiceTable.js';

function listPartyLines(t, { businessName, name, address, postcode, place, kvkNumber, iban }) {
  return [
    businessName,
    name,
    address,
    `${postcode} ${place}`,
    t('invoicePdf.kvkNumber', { kvkNumber }),
    iban && `IBAN ${friendlyFormatIBAN(iban)}`,
  ].filter(Boolean);
}

function drawParticulars(pdf, invoice, language) {
  const t = getTranslator(language);
  drawColumns(pdf, [
    { label: t('invoicePdf.supplier'), lines: listPartyLines(t, invoice.supplier) },
    { label: t('invoicePdf.customer'), lines: listPartyLines(t, invoice.customer) },
  ]);
  drawColumns(pdf, [
    { label: t('invoicePdf.date'), lines: [formatLocalisedDate(getToday(invoice.issuedAt), 'fullDate', language)] },
    {
      label: t('invoicePdf.period'),
      lines: [t('invoicePdf.periodRange', { from: invoice.periodFrom, to: invoice.periodTo })],
    },
  ]);
}

function drawNotes(pdf, invoice, language) {
  const t = getTranslator(language);
  const { number, supplier, creditedInvoiceNumber, creditReason, vatNote } = invoice;
  const settlementNote = isCreditInvoice(invoice)
    ? t('invoicePdf.creditNote', { number: creditedInvoiceNumber })
    : t('invoicePdf.paymentNote', { number, iban: friendlyFormatIBAN(supplier.iban, '\u00a0') });
  const reasonNote = creditReason && t('invoicePdf.creditReason', { reason: creditReason });
  const text = [settlementNote, reasonNote, vatNote].filter(Boolean).join('\n');
  const textOptions = { paragraphGap: 4 };

  setTextStyle(pdf, 'body').moveDown(1.5);
  ensureSpace(pdf, pdf.heightOfString(text, textOptions));
  pdf.text(text, textOptions);
}

/** Returns `{ name, mime, base64 }`. It prints frozen fields only, so a later payment or credit changes nothing. */
export async function renderInvoicePdf(invoice, language) {
  const t = getTranslator(language);
  const title = t(isCreditInvoice(invoice) ? 'invoicePdf.creditTitle' : 'invoicePdf.title', { number: invoice.number });
  const file = await renderPdf({ title, subtitle: t('invoicePdf.selfBilling'), language }, (pdf) => {
    drawParticulars(pdf, invoice, language);
    drawInvoiceTable(pdf, invoice, language);
    drawNotes(pdf, invoice, language);
  });
  return { ...file, name: `${title.replaceAll(' ', '-')}.pdf` };
}
