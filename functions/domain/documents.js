import { countDaysBetween } from './dates.js';

/** In the order in which lists show them. */
export const DOCUMENT_KINDS = ['register_proof', 'insurance', 'vog', 'diploma', 'other'];

export const EXPIRY_WARNING_DAYS = 30;

/** Returns `permanent`, `valid`, `expiring` or `expired`. A document is still valid on `expiresOn` itself. */
export function getExpiryStatus({ expiresOn }, today) {
  if (!expiresOn) {
    return 'permanent';
  }
  if (expiresOn < today) {
    return 'expired';
  }
  return countDaysBetween(today, expiresOn) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

export function needsRenewal(document, today) {
  return ['expiring', 'expired'].includes(getExpiryStatus(document, today));
}

function compareByKindAndTitle(left, right) {
  const kindOrder = DOCUMENT_KINDS.indexOf(left.kind) - DOCUMENT_KINDS.indexOf(right.kind);
  return kindOrder || left.title.localeCompare(right.title);
}

/** Puts the documents that need renewal first, by `expiresOn`, and the others after them by kind and title. */
export function sortDocuments(documents, today) {
  const flaggedDocuments = documents.filter((document) => needsRenewal(document, today));
  const otherDocuments = documents.filter((document) => !needsRenewal(document, today));
  return [
    ...flaggedDocuments.sort((left, right) => left.expiresOn.localeCompare(right.expiresOn)),
    ...otherDocuments.sort(compareByKindAndTitle),
  ];
}
