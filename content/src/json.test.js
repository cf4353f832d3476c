import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { parseJson } from './json.js';

describe('parseJson', () => {
  test('straightens curly quotes inside a value', () => {
    assert.deepEqual(parseJson('["Say “I’m out”"]'), [`Say "I'm out"`]);
  });

  const cases = [
    ['a missing comma', '[\n"a"\n"b"\n]', { field: 'line 3', value: '"b"' }],
    ['a trailing comma', '[\n"a",\n]', { field: 'line 3', value: ']' }],
    ['curly delimiters', '[\n“a”\n]', { field: 'line 2', value: '“a”' }],
    ['a comment', '// Tips\n[]', { field: 'line 1', value: '// Tips' }],
    ['a repeated field', '{\n"id": 1,\n"id": 2\n}', { field: 'line 3', value: '"id": 2' }],
  ];
  for (const [description, text, expectedError] of cases) {
    test(`locates ${description}`, () => {
      assert.throws(() => parseJson(text), expectedError);
    });
  }
});
