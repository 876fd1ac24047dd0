import { getToday } from '../../domain/amsterdamTime.js';
import { formatLocalisedDate } from '../../domain/dateFormats.js';
import { formatHours } from '../../domain/hours.js';
import { getTranslator } from '../../locales/index.js';
import {
  drawColumns,
  drawDivider,
  ensureSpace,
  moveCursor,
  PDF_COLORS,
  PDF_CONTENT,
  renderPdf,
  setTextStyle,
} from '../infrastructure/pdf.js';

const PANEL_HEIGHT = 80;
const PANEL_PADDING = 18;
const ROW_HEIGHT = 32;
const ROW_PADDING = 10;
const BLOCK_GAP = 28;
const DECLARATIONS_HEIGHT = 110;

function drawParties(pdf, t, { organisation, profile }) {
  const { name, address, postcode, place, kvkNumber } = organisation;
  drawColumns(pdf, [
    {
      label: t('statement.doctor'),
      lines: [profile.name, t('statement.registerNumber', { registerNumber: profile.registerNumber })],
    },
    {
      label: t('statement.organisation'),
      lines: [name, address, `${postcode} ${place}`, t('statement.kvkNumber', { kvkNumber })],
    },
  ]);
}

function drawPanel(pdf, { label, value }) {
  const top = pdf.y;
  pdf.roundedRect(PDF_CONTENT.left, top, PDF_CONTENT.width, PANEL_HEIGHT, 8).fill(PDF_COLORS.brandTint);
  setTextStyle(pdf, 'label').text(label, PDF_CONTENT.left + PANEL_PADDING, top + PANEL_PADDING);
  setTextStyle(pdf, 'title').text(value);
  moveCursor(pdf, top + PANEL_HEIGHT + ROW_PADDING);
}

function drawAnswer(pdf, { label, value }) {
  const top = pdf.y;
  const { left, width } = PDF_CONTENT;
  setTextStyle(pdf, 'body').text(label, left, top + ROW_PADDING);
  setTextStyle(pdf, 'strong').text(value, left, top + ROW_PADDING, { width, align: 'right' });
  moveCursor(pdf, top + ROW_HEIGHT);
  drawDivider(pdf);
}

function drawAnswers(pdf, t, { form, language }) {
  const { standbyHours, trainingHours, hasPeerReview, remarks } = form.answers;
  const formatAnswer = (hours) =>
    hours === null ? t('statement.notStated') : t('statement.hours', { hours: formatHours(hours, language) });

  drawPanel(pdf, { label: t('statement.hoursWorked', { year: form.year }), value: formatAnswer(form.hoursWorked) });
  drawAnswer(pdf, { label: t('statement.standbyHours'), value: formatAnswer(standbyHours) });
  drawAnswer(pdf, { label: t('statement.trainingHours'), value: formatAnswer(trainingHours) });
  drawAnswer(pdf, { label: t('statement.peerReview'), value: t(hasPeerReview ? 'statement.yes' : 'statement.no') });
  moveCursor(pdf, pdf.y + BLOCK_GAP);
  if (remarks) {
    setTextStyle(pdf, 'label').text(t('statement.remarks'), { paragraphGap: 2 });
    setTextStyle(pdf, 'body').text(remarks);
    moveCursor(pdf, pdf.y + BLOCK_GAP);
  }
}

function drawDeclarations(pdf, t, { form, organisation, profile, language }) {
  const formatDay = (instant) => formatLocalisedDate(getToday(instant), 'fullDate', language);
  ensureSpace(pdf, DECLARATIONS_HEIGHT);
  drawColumns(pdf, [
    { label: t('statement.declaredBy'), lines: [profile.name, formatDay(form.submittedAt)] },
    { label: t('statement.approvedBy'), lines: [organisation.name, formatDay(form.reviewedAt)] },
  ]);
  setTextStyle(pdf, 'detail').text(t('statement.note'));
}

/** Returns the statement of an approved `form` as `{ name, mime, base64 }`. */
export async function renderStatement({ form, organisation, profile }, language) {
  const t = getTranslator(language);
  const statement = { form, organisation, profile, language };
  const title = t('statement.title', { year: form.year });
  const file = await renderPdf({ title, subtitle: t('statement.subtitle'), language }, (pdf) => {
    drawParties(pdf, t, statement);
    drawAnswers(pdf, t, statement);
    drawDeclarations(pdf, t, statement);
  });
  return { name: `${title}.pdf`, ...file };
}
