import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { selectLine } from './selectLine.js';

const selectFromGroups = (groups, options) =>
  selectLine(groups, { phrases: {}, usedKeys: [], seed: 0, ...options });
const listKeys = (...templates) => templates.map((template) => selectFromGroups([[template]]).key);

describe('selectLine', () => {
  test('prefers the first group', () => {
    assert.equal(selectFromGroups([['Specific.'], ['General.']]).text, 'Specific.');
  });

  test('moves to the next group when the first is used up', () => {
    assert.equal(
      selectFromGroups([['Specific.'], ['General.']], { usedKeys: listKeys('Specific.') }).text,
      'General.',
    );
  });

  test('returns the least recently used line when all are used', () => {
    assert.equal(
      selectFromGroups([['A.', 'B.']], { usedKeys: listKeys('A.', 'B.', 'A.') }).text,
      'B.',
    );
  });

  test('skips a line whose placeholder has no phrase', () => {
    assert.equal(selectFromGroups([['About {person}.', 'About them.']]).text, 'About them.');
  });

  test('prefers a line that mentions what the user said', () => {
    const phrases = { person: 'your dad' };

    assert.equal(
      selectFromGroups([['They matter.', '{person} matters.']], { phrases }).text,
      'Your dad matters.',
    );
  });
});
