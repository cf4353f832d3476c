import { writeFileSync } from 'node:fs';
import { readJsonLines } from '../training/dataset.js';
import { isHeldOut } from '../training/safetyRows.js';
import { trainSafetyModel } from '../training/trainSafetyModel.js';

const rows = process.argv
  .slice(2)
  .flatMap(readJsonLines)
  .filter((row) => !isHeldOut(row));
const modelUrl = new URL('../data/safety/safety.model.json', import.meta.url);
writeFileSync(modelUrl, `${JSON.stringify(trainSafetyModel(rows))}\n`);
