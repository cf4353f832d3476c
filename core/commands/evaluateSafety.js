import { parseArgs } from 'node:util';
import { classifySafetyRisk } from '../src/safety/screening.js';
import { formatSafetyErrors, formatSafetyReport } from '../training/safetyReport.js';
import { isHeldOut, readSafetyRows } from '../training/safetyRows.js';

const { values, positionals: filePaths } = parseArgs({
  options: { 'held-out': { type: 'boolean' }, errors: { type: 'boolean' } },
  allowPositionals: true,
});
if (filePaths.length === 0) {
  console.error('Usage: npm run evaluate:safety -- [--held-out] [--errors] <file.jsonl>...');
  process.exit(1);
}

const results = readSafetyRows(filePaths)
  .filter((row) => !values['held-out'] || isHeldOut(row))
  .map((row) => ({ row, risk: classifySafetyRisk(row.text) }));
console.log(formatSafetyReport(results));
if (values.errors) console.log(`\n${formatSafetyErrors(results)}`);
