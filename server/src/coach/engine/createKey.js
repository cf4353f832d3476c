import { crc32 } from 'node:zlib';

/** Returns a key of at most 7 characters. It depends on `text` alone, so reordering a file is safe. */
export function createKey(text) {
  return crc32(text).toString(36);
}
