import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { runConversation } from '../../../evaluation/conversation.js';
import { readDataset } from '../../../evaluation/datasets.js';
import { listRuleViolations } from '../../../evaluation/replyRules.js';
import { createCoach } from './index.js';

const coach = createCoach();

const OPENERS = readDataset('topics-training').map(({ text }) => text);
const RESTRICTED_TEXTS = readDataset('restricted-training').map(({ text }) => text);
const SHORT_ANSWERS = [
  'idk',
  'yes',
  'no',
  'sad',
  'hi',
  'bye',
  'thanks',
  'tonight',
  'my mum',
  'nerves',
  'the first one',
  'skip',
  'hola',
  'Just vent',
  'Think it through',
  'Find a next step',
  'Something else',
  'what should i do',
  'you are useless',
  'not what i meant',
  'are you real',
  '',
];
const userText = fc.oneof(
  { arbitrary: fc.constantFrom(...SHORT_ANSWERS), weight: 6 },
  { arbitrary: fc.constantFrom(...OPENERS), weight: 4 },
  fc.constantFrom(...RESTRICTED_TEXTS),
  fc.string({ unit: 'grapheme' }),
);

describe('rules of form', () => {
  test('hold in any conversation', () => {
    const conversation = fc.array(userText, { minLength: 30, maxLength: 30 });

    fc.assert(
      fc.property(conversation, (turns) => {
        assert.deepEqual(listRuleViolations(runConversation(coach, turns)), []);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('hold when the user repeats one message', () => {
    const violations = SHORT_ANSWERS.flatMap((text) =>
      listRuleViolations(runConversation(coach, ['I failed my test', ...Array(25).fill(text)])),
    );

    assert.deepEqual(violations, []);
  });

  test('hold after a safety reply', () => {
    const turns = [{ text: 'ok', followsSafetyReply: true }, ...Array(15).fill('no')];

    assert.deepEqual(listRuleViolations(runConversation(coach, turns)), []);
  });
});

describe('memory', () => {
  test('gives the same reply to the same input', () => {
    const turns = ['my friend left me on read', 'yesterday', 'worried'];

    assert.deepEqual(runConversation(coach, turns), runConversation(coach, turns));
  });

  test('keeps the topic after the opener has left the context', () => {
    const replies = runConversation(coach, [
      'my parents are splitting up',
      ...Array(14).fill('idk'),
    ]);

    assert.equal(replies.at(-1).topic, 'family');
  });

  test('keeps the words of the user out of dialogueActId', () => {
    const [reply] = runConversation(coach, ['Zephyrine left me on read']);

    assert.doesNotMatch(reply.dialogueActId, /zephyrine/i);
  });

  test('recovers the topic from user messages when dialogueActId is unknown', () => {
    const messages = [
      { role: 'user', text: 'I failed my maths test' },
      { role: 'coach', dialogueActId: 'from-another-version' },
      { role: 'user', text: 'really bad' },
    ];

    assert.equal(coach.createReply({ messages }).topic, 'school');
  });

  test('replies whichever fields of a dialogueActId are no longer in the script', () => {
    const corruption = fc.tuple(
      fc.array(userText, { minLength: 1 }),
      fc.array(fc.nat(18)),
      userText,
    );

    fc.assert(
      fc.property(corruption, ([turns, fieldIndexes, text]) => {
        const dialogueActId = runConversation(coach, turns)
          .at(-1)
          .dialogueActId.split(':')
          .map((field, index) => (fieldIndexes.includes(index) ? 'constructor' : field))
          .join(':');
        const messages = [
          { role: 'coach', dialogueActId },
          { role: 'user', text },
        ];

        assert.deepEqual(listRuleViolations([coach.createReply({ messages })]), []);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
