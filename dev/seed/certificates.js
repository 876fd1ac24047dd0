// Draws sample certificates from fictional issuers. Each says on its face that it is an example.
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { JPEG_MIME, PDF_MIME } from '../../functions/domain/files.js';

// A4, in points.
const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 56;
const TEXT_COLOR = '#1B2430';
const LABEL_COLOR = '#5B6675';

function buildLayout({ issuer, heading, color, rows }) {
  const getRowY = (index) => 250 + index * 46;
  const rectangles = [
    { x: 0, y: 0, width: PAGE_WIDTH, height: 96, color },
    ...rows.map((_, index) => ({
      x: MARGIN,
      y: getRowY(index) + 17,
      width: PAGE_WIDTH - 2 * MARGIN,
      height: 1,
      color: '#D5DAE1',
    })),
  ];
  const texts = [
    { text: issuer, x: MARGIN, y: 56, size: 20, color: '#FFFFFF', isBold: true },
    { text: heading, x: MARGIN, y: 176, size: 26, color: TEXT_COLOR, isBold: true },
    ...rows.flatMap(([label, value], index) => [
      { text: label, x: MARGIN, y: getRowY(index), size: 15, color: LABEL_COLOR },
      { text: value, x: 230, y: getRowY(index), size: 16, color: TEXT_COLOR, isBold: true },
    ]),
    { text: 'VOORBEELD', x: MARGIN, y: 750, size: 22, color, isBold: true },
    { text: 'Dit document bevat verzonnen gegevens.', x: MARGIN, y: 774, size: 13, color: LABEL_COLOR },
  ];
  return { rectangles, texts };
}

export async function drawPdf(certificate) {
  const { rectangles, texts } = buildLayout(certificate);
  const pdf = new PDFDocument({ size: 'A4', margin: 0 });
  rectangles.forEach(({ x, y, width, height, color }) => pdf.rect(x, y, width, height).fill(color));
  for (const { text, x, y, size, color, isBold } of texts) {
    pdf.font(isBold ? 'Helvetica-Bold' : 'Helvetica', size).fillColor(color);
    pdf.text(text, x, y, { baseline: 'alphabetic' });
  }
  pdf.end();
  return { mime: PDF_MIME, bytes: await buffer(pdf) };
}

/** The page as photographed on a desk. */
export async function drawPhoto(certificate, { isBlurred = false } = {}) {
  const { rectangles, texts } = buildLayout(certificate);
  const elements = [
    ...rectangles.map(
      ({ x, y, width, height, color }) =>
        `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`,
    ),
    ...texts.map(
      ({ text, x, y, size, color, isBold }) =>
        `<text x="${x}" y="${y}" font-size="${size}" font-weight="${isBold ? 700 : 400}" fill="${color}">${text}</text>`,
    ),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="975" height="1335" viewBox="0 0 650 890">
    <rect width="650" height="890" fill="#B9A892"/>
    <g transform="translate(33 20) rotate(0.8)" font-family="Helvetica, Arial, sans-serif">
      <rect width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}" fill="#FBFAF7"/>${elements.join('')}
    </g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  return { mime: JPEG_MIME, bytes: await (isBlurred ? image.blur(6) : image).jpeg().toBuffer() };
}
