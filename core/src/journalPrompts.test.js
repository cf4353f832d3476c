import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPromptsForDate, JOURNAL_PROMPT_KINDS } from './journalPrompts.js';

const PROMPTS = JOURNAL_PROMPT_KINDS.flatMap((kind) =>
  [1, 2, 3, 4].map((number) => ({ id: `${kind}-${number}`, kind })),
);

test('getPromptsForDate returns one prompt of each kind', () => {
  assert.deepEqual(
    getPromptsForDate(PROMPTS, '2027-03-01').map((prompt) => prompt.kind),
    ['day', 'feelings', 'letting_go'],
  );
});

test('getPromptsForDate repeats no prompt on the following date', () => {
  const prompts = ['2027-03-01', '2027-03-02'].flatMap((date) => getPromptsForDate(PROMPTS, date));

  assert.equal(new Set(prompts).size, 6);
});
