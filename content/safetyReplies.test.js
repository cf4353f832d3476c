import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { classifySafetyRisk, getSafetyReplyId } from '@stillspark/core';
import { journalPrompts, safetyReplies } from './builtIn.js';

describe('safety replies', () => {
  test('cover every flagged risk', () => {
    const risks = ['suicide', 'self_harm', 'abuse'].flatMap((category) => [
      { category },
      { category, isThirdParty: true },
      { category, isMedicalEmergency: true },
      { category, isThirdParty: true, isMedicalEmergency: true },
    ]);

    assert.deepEqual(new Set(risks.map(getSafetyReplyId)), new Set(Object.keys(safetyReplies)));
  });

  for (const [replyId, text] of Object.entries(safetyReplies)) {
    test(`${replyId} ends in its only question`, () => {
      assert.match(text, /^[^?]+\?$/);
    });
  }
});

describe('journal prompts', () => {
  // A shared entry is screened together with its prompts.
  test('are not flagged by the safety screen', () => {
    const flaggedPrompts = journalPrompts.filter(({ text }) => classifySafetyRisk(text).flagged);

    assert.deepEqual(flaggedPrompts, []);
  });
});
