import path from 'node:path';
import { readJsonLines } from '@stillspark/core/training';

/** Returns the rows of `data/<name>.jsonl`. Every row is model-written and model-labelled. */
export function readDataset(name) {
  return readJsonLines(path.join(import.meta.dirname, 'data', `${name}.jsonl`));
}

const normalizeText = ({ text }) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Returns the rows of `data/<name>.jsonl` whose text is in neither training set. */
export function readUnseenRows(name) {
  const trainingRows = ['topics-training', 'restricted-training'].flatMap(readDataset);
  const trainingTexts = new Set(trainingRows.map(normalizeText));
  return readDataset(name).filter((row) => !trainingTexts.has(normalizeText(row)));
}
