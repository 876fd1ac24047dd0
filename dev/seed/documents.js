import { DAY_MS, getToday } from '../../functions/domain/amsterdamTime.js';
import { formatLocalisedDate } from '../../functions/domain/dateFormats.js';
import { addDaysToDate } from '../../functions/domain/dates.js';
import { storeDocument } from '../storeDocument.js';
import { drawPdf, drawPhoto } from './certificates.js';

const TEMPLATES = {
  proof: {
    kind: 'register_proof',
    title: 'Uittreksel BIG-register',
    certificate: { issuer: 'Voorbeeldregister Zorgberoepen', heading: 'Bewijs van inschrijving', color: '#27496D' },
    row: ['Specialisme', 'Huisartsgeneeskunde'],
  },
  insurance: {
    kind: 'insurance',
    title: 'Aansprakelijkheid',
    certificate: { issuer: 'Onderlinge De Esculaap', heading: 'Polisblad beroepsaansprakelijkheid', color: '#1E6B5C' },
    row: ['Verzekerd bedrag', '€ 2.500.000 per aanspraak'],
  },
  vog: {
    kind: 'vog',
    title: 'VOG',
    certificate: { issuer: 'Voorbeelddienst Screening', heading: 'Verklaring omtrent het gedrag', color: '#5B3A7A' },
    row: ['Functie', 'Waarnemend huisarts'],
  },
  diploma: {
    kind: 'diploma',
    title: 'Artsdiploma',
    certificate: { issuer: 'Universiteit van Rijnstreek', heading: 'Getuigschrift artsexamen', color: '#8A2F2F' },
    row: ['Opleiding', 'Master Geneeskunde'],
  },
};

function drawBlurredPhoto(certificate) {
  return drawPhoto(certificate, { isBlurred: true });
}

// Each renderer draws one version, oldest first. Without `ageDays`, the upload was part of the registration.
const DOCUMENTS = {
  'tim-proof': { renderers: [drawPhoto] },
  'iris-proof': { renderers: [drawPdf] },
  'daan-proof': { renderers: [drawBlurredPhoto] },
  'bram-proof': { renderers: [drawPdf] },
  'marieke-proof': { renderers: [drawPdf], validDays: 900 },
  'sanne-proof': { renderers: [drawPhoto], validDays: 1300 },
  'sanne-insurance': { renderers: [drawPhoto, drawPdf], validDays: 24, ageDays: 339 },
  'sanne-vog': { renderers: [drawPdf, drawPdf, drawPdf], validDays: 281, ageDays: 84 },
  'sanne-diploma': { renderers: [drawPdf], ageDays: 190 },
  'joost-proof': { renderers: [drawPdf], validDays: 640 },
  'joost-vog': { renderers: [drawPdf], validDays: -12, ageDays: 180 },
  'youssef-proof': { renderers: [drawPhoto], validDays: 1500 },
  'youssef-insurance': { renderers: [drawPdf], validDays: 210, ageDays: 150 },
  'youssef-vog': { renderers: [drawPdf], validDays: 18, ageDays: 160 },
  'youssef-diploma': { renderers: [drawPdf], ageDays: 160 },
};

async function seedDocument(backend, people, [id, { renderers, validDays, ageDays }]) {
  const [userId, templateName] = id.split('-');
  const { name, registerNumber, createdAt } = people[userId];
  const { kind, title, certificate, row } = TEMPLATES[templateName];
  const expiresOn = validDays ? addDaysToDate(getToday(Date.now()), validDays) : null;
  const lastUploadMs = ageDays ? Date.now() - ageDays * DAY_MS : createdAt.getTime();

  async function drawVersion(renderFile, index) {
    const offsetDays = 365 * (index + 1 - renderers.length);
    const validUntil = expiresOn && formatLocalisedDate(addDaysToDate(expiresOn, offsetDays), 'fullDate', 'nl');
    const rows = [['Naam', name], ['BIG-nummer', registerNumber], ['Beroep', 'Arts'], row, ['Geldig t/m', validUntil]];
    const file = await renderFile({ ...certificate, rows: rows.filter(([, value]) => value) });
    return { ...file, uploadedAt: new Date(lastUploadMs + offsetDays * DAY_MS) };
  }

  const versions = await Promise.all(renderers.map(drawVersion));
  await storeDocument(backend, { id, userId, kind, title, expiresOn, versions });
}

export async function seedDocuments(backend, people) {
  await Promise.all(Object.entries(DOCUMENTS).map((entry) => seedDocument(backend, people, entry)));
}
