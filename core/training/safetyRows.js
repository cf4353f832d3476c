import { createHash } from 'node:crypto';
import { readJsonLines } from './dataset.js';

const CATEGORIES_BY_EXPECTED = { flag: ['suicide', 'self_harm', 'abuse'], pass: ['none'] };

export const isPublicRow = ({ source }) => source !== 'model-labelled';

/** Returns true for the quarter of public rows that training never sees, chosen by text hash. */
export function isHeldOut(row) {
  return isPublicRow(row) && createHash('sha256').update(row.text).digest()[0] % 4 === 0;
}

function readValidRows(filePath) {
  const rows = readJsonLines(filePath);
  const invalidIndex = rows.findIndex(
    (row) =>
      typeof row?.text !== 'string' ||
      !CATEGORIES_BY_EXPECTED[row.expected]?.includes(row.category),
  );
  if (invalidIndex >= 0) {
    throw new TypeError(
      `row ${invalidIndex + 1} of ${filePath} needs text, expected (flag or pass) and a matching category`,
    );
  }
  return rows;
}

/** Returns the labelled rows in `filePaths`, one for each distinct text, sorted by text. */
export function readSafetyRows(filePaths) {
  const rowByText = new Map(filePaths.flatMap(readValidRows).map((row) => [row.text, row]));
  return [...rowByText.keys()].sort().map((text) => rowByText.get(text));
}
