import { ReasonError } from './errors.js';
import { MAX_FILE_BYTES } from './limits.js';

export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const UPLOAD_MIMES = [PDF_MIME, JPEG_MIME, PNG_MIME];

const EXTENSIONS_BY_MIME = { [PDF_MIME]: 'pdf', [JPEG_MIME]: 'jpg', [PNG_MIME]: 'png' };
// Control and text direction characters, and those that a file system or `java.net.URI` refuses.
const UNSAFE_CHARACTER_PATTERN = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|[\]{}^`%#]/g;
// At four bytes a character, this stays under the file systems' limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Dienstkring';

export function countDecodedBytes(base64) {
  const paddingLength = base64.slice(-2).replace(/[^=]/g, '').length;
  return Math.floor(((base64.length - paddingLength) * 3) / 4);
}

/** Returns the reason why a file of `sizeBytes` cannot be uploaded, or null. */
export function findFileSizeError(sizeBytes) {
  if (sizeBytes === 0) {
    return 'FILE_EMPTY';
  }
  return sizeBytes > MAX_FILE_BYTES ? 'FILE_TOO_LARGE' : null;
}

export function assertFileSize(sizeBytes) {
  const reason = findFileSizeError(sizeBytes);
  if (reason) {
    throw new ReasonError(reason, `sizeBytes=${sizeBytes}, expected 1 to ${MAX_FILE_BYTES}`);
  }
}

export function appendExtension(baseName, mime) {
  return `${baseName}.${EXTENSIONS_BY_MIME[mime]}`;
}

export function removeExtension(fileName) {
  return fileName.replace(/\.[A-Za-z0-9]{1,5}$/, '');
}

/** Returns `fileName`, which may hold any text that a user typed, as one safe path segment. */
export function sanitiseFileName(fileName) {
  const baseName = removeExtension(fileName);
  const extension = fileName.slice(baseName.length);
  const safeBaseName = baseName
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const truncatedBaseName = [...safeBaseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return (truncatedBaseName || DEFAULT_BASE_NAME) + extension;
}
