import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { addTags, validateJournalEntry } from './journal.js';

const VALID_ENTRY = { mood: 3, prompts: [{ q: 'Day?', a: '' }], freeText: 'Fine', tags: [] };

describe('validateJournalEntry', () => {
  for (const [situation, fields, expectedCode] of [
    ['one answer without free text', { prompts: [{ q: 'Day?', a: 'Long' }], freeText: '' }, null],
    ['only whitespace', { freeText: ' \n\u200B' }, 'entry_empty'],
    ['mood 6', { mood: 6 }, 'mood_invalid'],
    ['20,000 emoji', { freeText: '😀'.repeat(20000) }, null],
    ['20,001 characters', { freeText: 'a'.repeat(20001) }, 'entry_too_long'],
    ['11 tags', { tags: [...'abcdefghijk'] }, 'tags_too_many'],
    ['a tag of 31 characters', { tags: ['a'.repeat(31)] }, 'tag_too_long'],
  ]) {
    test(`returns ${expectedCode} for ${situation}`, () => {
      assert.equal(validateJournalEntry({ ...VALID_ENTRY, ...fields }), expectedCode);
    });
  }
});

describe('addTags', () => {
  test('splits typed text at commas', () => {
    assert.deepEqual(addTags([], 'art, music,'), ['art', 'music']);
  });

  test('recognizes a known tag in another spelling', () => {
    assert.deepEqual(addTags(['drama club'], ' #Drama  CLUB'), ['drama club']);
  });
});
