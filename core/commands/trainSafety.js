import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createSafetyScreen } from '../src/safety/safetyScreen.js';
import { splitIntoFolds } from '../training/dataset.js';
import { formatSafetyReport } from '../training/safetyReport.js';
import { isHeldOut, readSafetyRows } from '../training/safetyRows.js';
import { trainSafetyModel } from '../training/trainSafetyModel.js';

const FOLD_COUNT = 5;
const MODEL_URL = new URL('../data/safety/safety.model.json', import.meta.url);

const { values, positionals: filePaths } = parseArgs({
  options: { 'cross-validate': { type: 'boolean' } },
  allowPositionals: true,
});
if (filePaths.length === 0) {
  console.error('Usage: npm run train:safety -- [--cross-validate] <file.jsonl>...');
  process.exit(1);
}

const rows = readSafetyRows(filePaths).filter((row) => !isHeldOut(row));
if (values['cross-validate']) {
  const results = splitIntoFolds(rows, FOLD_COUNT).flatMap(({ trainingRows, testRows }) => {
    const screenText = createSafetyScreen(trainSafetyModel(trainingRows));
    return testRows.map((row) => ({ row, risk: screenText(row.text) }));
  });
  console.log(formatSafetyReport(results));
} else {
  writeFileSync(MODEL_URL, `${JSON.stringify(trainSafetyModel(rows))}\n`);
  console.log(`Trained the safety model on ${rows.length} rows.`);
}
