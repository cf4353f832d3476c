import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { isHeldOut, readSafetyRows } from './safetyRows.js';

const VALID_LINE = '{"text":"hello","expected":"pass","category":"none"}';

describe('isHeldOut', () => {
  const countHeldOut = (source) =>
    Array.from({ length: 1000 }, (_, index) => ({ text: `post ${index}`, source })).filter(
      isHeldOut,
    ).length;

  test('selects about a quarter of public rows', () => {
    assert.ok(Math.abs(countHeldOut('sad') - 250) < 40);
  });

  test('selects no model-labelled row', () => {
    assert.equal(countHeldOut('model-labelled'), 0);
  });
});

describe('readSafetyRows', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'safety-rows-'));
  after(() => rmSync(directory, { recursive: true }));

  function readContent(content) {
    const filePath = path.join(directory, 'rows.jsonl');
    writeFileSync(filePath, content);
    return readSafetyRows([filePath]);
  }

  test('reads a file saved on Windows', () => {
    assert.equal(readContent(`\ufeff${VALID_LINE}\r\n\r\n`)[0].text, 'hello');
  });

  test('keeps one row for a repeated text', () => {
    assert.equal(readContent(`${VALID_LINE}\n${VALID_LINE}`).length, 1);
  });

  test('names the line that is not JSON', () => {
    assert.throws(() => readContent(`${VALID_LINE}\n{`), /rows\.jsonl:2 is not valid JSON/);
  });

  test('names the row whose category contradicts its label', () => {
    assert.throws(() => readContent(VALID_LINE.replace('pass', 'flag')), /row 1 of/);
  });
});
