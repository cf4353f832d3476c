export function encodeHex(bytes) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns a version 7 UUID (RFC 9562). It starts with `now`, so ids sort by creation time. */
export function createUuid(now, getRandomBytes) {
  const timestamp = now.getTime().toString(16).padStart(12, '0');
  const random = encodeHex(getRandomBytes(9));
  return [
    timestamp.slice(0, 8),
    timestamp.slice(8),
    `7${random.slice(0, 3)}`,
    `8${random.slice(3, 6)}`,
    random.slice(6),
  ].join('-');
}
