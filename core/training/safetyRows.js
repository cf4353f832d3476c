import { createHash } from 'node:crypto';

/** Returns true for the quarter of public rows that training never sees, chosen by text hash. */
export function isHeldOut({ text, source }) {
  return source !== 'model-labelled' && createHash('sha256').update(text).digest()[0] % 4 === 0;
}
