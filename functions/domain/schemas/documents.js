import { number, object, string } from 'yup';

import { DOCUMENT_KINDS } from '../documents.js';
import { countDecodedBytes, findFileSizeError } from '../files.js';
import { MAX_DOCUMENT_VERSION_COUNT, MAX_FILE_BYTES, MAX_NAME_LENGTH } from '../limits.js';
import { createTextSchema, dateSchema, idSchema, makeOptional } from './fields.js';

const MAX_BASE64_LENGTH = 4 * Math.ceil(MAX_FILE_BYTES / 3);
const MAX_FILE_NAME_LENGTH = 255;

/** The value of a `FileField`. The server reads only `base64`, and derives the type and size from its bytes. */
export const fileSchema = object({
  base64: string().max(MAX_BASE64_LENGTH, 'FILE_TOO_LARGE'),
  mime: createTextSchema(MAX_NAME_LENGTH),
  name: string().max(MAX_FILE_NAME_LENGTH),
  sizeBytes: number().integer().min(0).max(MAX_FILE_BYTES, 'FILE_TOO_LARGE'),
})
  .test('size', (file, { createError }) => {
    const reason = file && findFileSizeError(countDecodedBytes(file.base64 ?? ''));
    return !reason || createError({ message: reason });
  })
  .default(null)
  .required('FILE_REQUIRED');

export const documentDetailsSchema = object({
  title: createTextSchema(MAX_NAME_LENGTH),
  expiresOn: makeOptional(dateSchema),
});

export const uploadDocumentSchema = documentDetailsSchema.shape({
  documentId: makeOptional(idSchema),
  kind: string().oneOf(DOCUMENT_KINDS).required(),
  file: fileSchema,
});

export const downloadDocumentSchema = object({
  documentId: idSchema,
  version: number().integer().min(1).max(MAX_DOCUMENT_VERSION_COUNT).required(),
});

export const deleteDocumentSchema = object({ documentId: idSchema });
