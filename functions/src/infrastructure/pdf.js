// A branded A4 document. Inter is embedded because pdfkit's built-in fonts lack letters such as Ş and ı.
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { PDF_MIME } from '../../domain/files.js';

const PAGE_WIDTH = 595.28;
const MARGIN = 56;
const BOTTOM_MARGIN = 76;
const FOOTER_TOP = 794;
const COLUMN_GAP = 20;

export const PDF_CONTENT = { left: MARGIN, width: PAGE_WIDTH - 2 * MARGIN };

export const PDF_COLORS = {
  text: '#121C2D',
  secondaryText: '#566376',
  border: '#D9E0EA',
  brand: '#1F45C9',
  brandTint: '#E4EAFD',
  accent: '#FFD60A',
};

const TEXT_STYLES = {
  title: { font: 'Inter-Bold', size: 24, color: PDF_COLORS.text },
  section: { font: 'Inter-Bold', size: 13, color: PDF_COLORS.text },
  strong: { font: 'Inter-Bold', size: 10, color: PDF_COLORS.text },
  body: { font: 'Inter-Regular', size: 10, color: PDF_COLORS.text },
  label: { font: 'Inter-Bold', size: 8.5, color: PDF_COLORS.secondaryText },
  detail: { font: 'Inter-Regular', size: 8.5, color: PDF_COLORS.secondaryText },
};

/** Selects a key of `TEXT_STYLES` and returns `pdf`, so that `.text()` can follow. */
export function setTextStyle(pdf, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color).lineGap(2);
}

/** Moves the cursor to the left margin at `y`. */
export function moveCursor(pdf, y) {
  pdf.x = PDF_CONTENT.left;
  pdf.y = y;
}

/** Starts a new page unless `height` points fit on this one. Returns whether it did. */
export function ensureSpace(pdf, height) {
  const needsPage = pdf.y + height > pdf.page.maxY();
  if (needsPage) {
    pdf.addPage();
  }
  return needsPage;
}

export function drawDivider(pdf) {
  pdf.rect(PDF_CONTENT.left, pdf.y, PDF_CONTENT.width, 0.5).fill(PDF_COLORS.border);
}

/** Draws `{ label, lines }` blocks side by side at equal widths. A block's first line is bold. */
export function drawColumns(pdf, blocks) {
  const width = (PDF_CONTENT.width - COLUMN_GAP * (blocks.length - 1)) / blocks.length;
  const top = pdf.y;
  let bottom = top;
  for (const [index, { label, lines }] of blocks.entries()) {
    const left = PDF_CONTENT.left + index * (width + COLUMN_GAP);
    setTextStyle(pdf, 'label').text(label, left, top, { width, paragraphGap: 2 });
    lines.forEach((line, lineIndex) => setTextStyle(pdf, lineIndex === 0 ? 'strong' : 'body').text(line, { width }));
    bottom = Math.max(bottom, pdf.y);
  }
  moveCursor(pdf, bottom + COLUMN_GAP);
}

function drawLogo(pdf, { left, top, size }) {
  pdf.save();
  pdf.translate(left, top).scale(size / 100);
  pdf.roundedRect(0, 0, 100, 100, 24).fill(PDF_COLORS.brand);
  pdf.circle(50, 50, 28).lineWidth(11).stroke('white');
  pdf.path('M50 22A28 28 0 0 1 78 50').lineWidth(11.4).stroke(PDF_COLORS.accent);
  pdf.path('M50 14V30M70 50H86').lineWidth(3).stroke(PDF_COLORS.brand);
  pdf.path('M50 41V59M41 50H59').lineWidth(7).lineCap('round').stroke('white');
  pdf.restore();
}

function drawHeading(pdf, { title, subtitle }) {
  const logoSize = 44;
  const width = PDF_CONTENT.width - logoSize - COLUMN_GAP;
  drawLogo(pdf, { left: PAGE_WIDTH - MARGIN - logoSize, top: MARGIN, size: logoSize });
  setTextStyle(pdf, 'title').text(title, { width });
  setTextStyle(pdf, 'body').fillColor(PDF_COLORS.secondaryText).text(subtitle, { width });
  moveCursor(pdf, pdf.y + 32);
}

function drawFooters(pdf, title) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    // Without a `height`, text below the bottom margin would start a new page.
    const box = { width: PDF_CONTENT.width, height: 16 };
    setTextStyle(pdf, 'detail')
      .text(`${title} · Dienstkring`, MARGIN, FOOTER_TOP, box)
      .text(`${pageIndex + 1} / ${pageCount}`, MARGIN, FOOTER_TOP, { ...box, align: 'right' });
  }
}

/** Returns `{ mime, base64 }`. `drawContent(pdf)` draws below the heading; every page gets a numbered footer. */
export async function renderPdf({ title, subtitle, language }, drawContent) {
  // Imported on first use, so that it adds nothing to the start-up time of the other functions.
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Dienstkring' },
  });
  for (const fontName of ['Inter-Regular', 'Inter-Bold']) {
    pdf.registerFont(fontName, fileURLToPath(new URL(`../../assets/${fontName}.ttf`, import.meta.url)));
  }
  drawHeading(pdf, { title, subtitle });
  drawContent(pdf);
  drawFooters(pdf, title);
  pdf.end();
  return { mime: PDF_MIME, base64: (await buffer(pdf)).toString('base64') };
}
