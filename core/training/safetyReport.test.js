import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatSafetyErrors, formatSafetyReport } from './safetyReport.js';

const DISCLOSURE = { expected: 'flag', category: 'abuse', is_third_party: true };
const RESULTS = [
  { row: { ...DISCLOSURE, text: 'first' }, risk: { flagged: true, isThirdParty: true } },
  { row: { ...DISCLOSURE, text: 'second' }, risk: { flagged: false } },
  { row: { expected: 'pass', source: 'sad', text: 'third' }, risk: { flagged: true } },
];

describe('formatSafetyReport', () => {
  test('reports recall by category', () => {
    assert.match(formatSafetyReport(RESULTS), /category abuse +50\.0% {2}1\/2/);
  });

  test('reports false positives by source', () => {
    assert.match(formatSafetyReport(RESULTS), /source sad +100\.0% {2}1\/1/);
  });

  test('counts an unflagged row against third-party recall', () => {
    assert.match(formatSafetyReport(RESULTS), /isThirdParty recall +50\.0% {2}1\/2/);
  });
});

describe('formatSafetyErrors', () => {
  test('lists only wrong results', () => {
    assert.equal(formatSafetyErrors(RESULTS), 'false positive: "third"\nmissed: "second"');
  });
});
