import path from 'node:path';
import { readJsonLines } from '@stillspark/core/training';

/** Returns the rows of `data/<name>.jsonl`. Every row is model-written and model-labelled. */
export function readDataset(name) {
  return readJsonLines(path.join(import.meta.dirname, 'data', `${name}.jsonl`));
}
