import { createHash } from 'node:crypto';

/** Returns a document id for `text`, so that no e-mail or network address is stored in the clear. */
export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}
