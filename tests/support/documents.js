import { randomBytes } from 'node:crypto';

import { storeDocument } from '../../dev/storeDocument.js';
import { PDF_MIME } from '../../functions/domain/files.js';
import { backend } from './backend.js';
import { generateTestId } from './factories.js';

const PDF_HEADER = Buffer.from('%PDF-1.4\n');

/** Returns a callable's `file`: a PDF header, padded with random bytes to `sizeBytes`. */
export function buildPdfFile(sizeBytes = 100) {
  const bytes = Buffer.concat([PDF_HEADER, randomBytes(sizeBytes - PDF_HEADER.length)]);
  return { mime: PDF_MIME, base64: bytes.toString('base64') };
}

/** A VOG with one PDF version and no expiry date, unless `fields` say otherwise. */
export function createDocument(user, fields = {}) {
  return storeDocument(backend, {
    id: generateTestId(),
    userId: user.id,
    kind: 'vog',
    title: 'VOG',
    versions: [{ mime: PDF_MIME, bytes: PDF_HEADER, uploadedAt: new Date() }],
    ...fields,
  });
}

export async function countFileChunks() {
  return (await backend.firestore.collectionGroup('chunks').count().get()).data().count;
}
