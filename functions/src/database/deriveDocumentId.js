import { createHash } from 'node:crypto';

const DOCUMENT_ID_LENGTH = 32;

/** Returns the same document id for the same `values`: 128 bits of their SHA-256 hash, in hexadecimal. */
export function deriveDocumentId(...values) {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, DOCUMENT_ID_LENGTH);
}
