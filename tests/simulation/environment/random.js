import { createCipheriv, createHash } from 'node:crypto';

const BUFFER_BYTE_COUNT = 64 * 1024;

/** A source of random values that `seed` determines: the key stream of AES in counter mode. */
export function createRandom(seed) {
  const key = createHash('sha256').update(String(seed)).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let unusedBytes = Buffer.alloc(0);

  function getBytes(byteCount) {
    if (unusedBytes.length < byteCount) {
      unusedBytes = cipher.update(Buffer.alloc(BUFFER_BYTE_COUNT));
    }
    const bytes = unusedBytes.subarray(0, byteCount);
    unusedBytes = unusedBytes.subarray(byteCount);
    return bytes;
  }

  const getFraction = () => getBytes(4).readUInt32BE() / 2 ** 32;

  /** Both bounds are included. */
  const getInteger = (minimum, maximum) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));

  /** `weightedItems` is a list of `[item, weight]`. */
  function pickWeightedItem(weightedItems) {
    const totalWeight = weightedItems.reduce((total, [, weight]) => total + weight, 0);
    let remainingWeight = getFraction() * totalWeight;
    for (const [item, weight] of weightedItems) {
      remainingWeight -= weight;
      if (remainingWeight < 0) return item;
    }
  }

  return {
    getBytes,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    /** Returns undefined for an empty list. */
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    pickWeightedItem,
  };
}
