import { formatHours } from '../../domain/hours.js';
import { getLineCents, getRoundingCents, getTotalHours } from '../../domain/invoiceTotals.js';
import { formatCents } from '../../domain/money.js';
import { getTranslator } from '../../locales/index.js';
import { drawDivider, ensureSpace, moveCursor, PDF_COLORS, PDF_CONTENT, setTextStyle } from '../infrastructure/pdf.js';

const CELL_PADDING = 7;
const COLUMNS = [
  { offset: 0, width: 243, align: 'left' },
  { offset: 243, width: 64, align: 'right' },
  { offset: 307, width: 72, align: 'right' },
  { offset: 379, width: 104, align: 'right' },
];

function getCellOptions({ width, align }) {
  // Inter's tabular figures widen the hyphen too, so only the number columns use them.
  return { width: width - 2 * CELL_PADDING, align, features: align === 'right' ? ['tnum'] : undefined };
}

function measureRow(pdf, { cells, styleName }) {
  setTextStyle(pdf, styleName);
  const heights = cells.map((cell, index) => pdf.heightOfString(cell, getCellOptions(COLUMNS[index])));
  return Math.max(...heights) + 2 * CELL_PADDING;
}

function drawRow(pdf, row) {
  const top = pdf.y;
  const height = measureRow(pdf, row);
  if (row.isHighlighted) {
    pdf.rect(PDF_CONTENT.left, top, PDF_CONTENT.width, height).fill(PDF_COLORS.brandTint);
  }
  for (const [index, column] of COLUMNS.entries()) {
    const left = PDF_CONTENT.left + column.offset + CELL_PADDING;
    setTextStyle(pdf, row.styleName).text(row.cells[index], left, top + CELL_PADDING + 1, getCellOptions(column));
  }
  moveCursor(pdf, top + height);
  drawDivider(pdf);
}

function buildRows({ lines, totalCents }, language) {
  const t = getTranslator(language);
  const formatAmount = (cents) => formatCents(cents, language);
  const rows = lines.map((line) => {
    const { description, hours, rateCents, rosterEntry } = line;
    const label = rosterEntry ? t('invoicePdf.entry', { ...rosterEntry, description }) : description;
    const cells = [label, formatHours(hours, language), formatAmount(rateCents), formatAmount(getLineCents(line))];
    return { cells, styleName: 'body' };
  });
  const roundingCents = getRoundingCents(lines);
  if (roundingCents !== 0) {
    rows.push({ cells: [t('invoicePdf.rounding'), '', '', formatAmount(roundingCents)], styleName: 'body' });
  }
  const totalCells = [t('invoicePdf.total'), formatHours(getTotalHours(lines), language), '', formatAmount(totalCents)];
  return [...rows, { cells: totalCells, styleName: 'strong', isHighlighted: true }];
}

/** Draws the lines and the total, and repeats the column titles on every page. */
export function drawInvoiceTable(pdf, invoice, language) {
  const t = getTranslator(language);
  const titles = ['description', 'hours', 'rate', 'amount'].map((key) => t(`invoicePdf.${key}`));
  const titleRow = { cells: titles, styleName: 'label' };
  drawRow(pdf, titleRow);
  for (const row of buildRows(invoice, language)) {
    if (ensureSpace(pdf, measureRow(pdf, row))) {
      drawRow(pdf, titleRow);
    }
    drawRow(pdf, row);
  }
}
