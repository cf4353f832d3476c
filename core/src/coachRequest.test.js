import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildCoachContext, formatSharedEntry } from './coachRequest.js';

describe('buildCoachContext', () => {
  const flaggedMessage = { role: 'user', text: 'disclosure', flagged: true };
  const flaggedReply = { role: 'coach', text: 'caring reply', flagged: true };

  for (const [description, messages] of [
    ['a flagged exchange', [flaggedMessage, flaggedReply]],
    ['a split disclosure', [flaggedMessage, flaggedMessage, flaggedReply]],
    ['a flagged message whose reply was not saved', [flaggedMessage]],
  ]) {
    test(`replaces ${description} with one marker`, () => {
      assert.deepEqual(buildCoachContext(messages), [
        { role: 'system', dialogueActId: 'safety_reply' },
      ]);
    });
  }

  test('keeps the dialogueActId of a reply', () => {
    const reply = { id: '1', role: 'coach', text: 'Why?', dialogueActId: 'feeling' };

    assert.deepEqual(buildCoachContext([reply]), [
      { role: 'coach', text: 'Why?', dialogueActId: 'feeling' },
    ]);
  });

  test('omits a shared entry', () => {
    const message = { role: 'user', text: 'Look', sharedEntry: 'Dear diary' };

    assert.deepEqual(buildCoachContext([message]), [{ role: 'user', text: 'Look' }]);
  });

  test('keeps the last 20 messages', () => {
    const messages = Array.from({ length: 25 }, (_, index) => ({ role: 'user', text: `${index}` }));

    assert.equal(buildCoachContext(messages)[0].text, '5');
  });
});

describe('formatSharedEntry', () => {
  test('puts a question on the line above its answer', () => {
    const entry = { prompts: [{ q: 'What stood out?', a: ' The test\n' }], freeText: 'Tired' };

    assert.equal(formatSharedEntry(entry), 'What stood out?\nThe test\n\nTired');
  });

  test('omits an unanswered question', () => {
    const entry = { prompts: [{ q: 'What stood out?', a: ' ' }], freeText: 'Tired' };

    assert.equal(formatSharedEntry(entry), 'Tired');
  });
});
