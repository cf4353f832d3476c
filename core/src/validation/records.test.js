import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { isValidRecord } from './records.js';

const TIMESTAMP = '2027-03-01T12:00:00.000Z';
const COMMON_FIELDS = { id: 'a-1', createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
const ENTRY = { date: '2027-03-01', prompts: [], freeText: 'Fine', mood: 3, tags: [] };
const STEP_DRAFT = {
  practice: {
    exercise: 'Try it',
    reflectionPrompt: 'How was it?',
    interaction: { type: 'thought_record', questions: [{ prompt: 'What happened?' }] },
  },
  pageIndex: 1,
  responses: { 0: 'A test' },
  text: '',
};
const VALID_FIELDS = {
  journalEntries: ENTRY,
  moodCheckIns: { date: '2027-03-01', mood: 2, feelings: ['tired'] },
  drafts: { id: 'step-one', value: STEP_DRAFT },
  enrollments: {
    courseId: 'a-1',
    startedAt: TIMESTAMP,
    completedStepIds: [],
    lastActivityDate: '2027-03-01',
    state: 'active',
  },
  reflections: { enrollmentId: 'b', stepId: 'a-1', prompt: 'Why?', text: '', answers: [] },
  routines: { name: 'Walk', days: [0], time: '07:00', activity: 'custom', enabled: true },
  routineChecks: { routineId: 'b', date: '2027-03-01' },
  conversations: { title: 'Friends', topic: null },
  messages: { conversationId: 'b', role: 'user', text: 'Hi', flagged: false },
};

const checkRecord = (collectionName, changes) =>
  isValidRecord(collectionName, { ...COMMON_FIELDS, ...VALID_FIELDS[collectionName], ...changes });

for (const collectionName of Object.keys(VALID_FIELDS)) {
  test(`accepts a valid record of ${collectionName}`, () => {
    assert.equal(checkRecord(collectionName), true);
  });

  test(`returns a boolean for any JSON value in any field of ${collectionName}`, () => {
    const fieldNames = Object.keys({ ...COMMON_FIELDS, ...VALID_FIELDS[collectionName] });
    const jsonValue = fc.oneof(fc.jsonValue(), fc.constant({ toString: null }));
    const property = fc.property(fc.constantFrom(...fieldNames), jsonValue, (name, value) => {
      assert.equal(typeof checkRecord(collectionName, { [name]: value }), 'boolean');
    });

    fc.assert(property, { seed: 7 });
  });
}

const invalidCases = [
  ['journalEntries', { id: 'constructor' }],
  ['journalEntries', { id: '../a' }],
  ['journalEntries', { date: '2027-02-30' }],
  ['journalEntries', { date: '+010000-01' }],
  ['journalEntries', { updatedAt: '1 March 2027' }],
  ['journalEntries', { freeText: ' ' }],
  ['journalEntries', { prompts: [{ q: 'Why?' }] }],
  ['journalEntries', { tags: [''] }],
  ['moodCheckIns', { mood: '3' }],
  ['drafts', { id: 'unknown-one' }],
  ['drafts', { id: 'entry-new', value: {} }],
  ['drafts', { id: 'entry-a-1', value: { ...ENTRY, typedTag: '' } }],
  ['enrollments', { completedStepIds: null }],
  ['reflections', { answers: [null] }],
  ['routines', { days: [] }],
  ['routines', { days: [7] }],
  ['routines', { days: [1, 1] }],
  ['routines', { time: ['07:00'] }],
  ['messages', { quickReplies: [''] }],
];

for (const [collectionName, changes] of invalidCases) {
  test(`rejects ${JSON.stringify(changes)} in ${collectionName}`, () => {
    assert.equal(checkRecord(collectionName, changes), false);
  });
}

test('rejects a step draft whose response has the wrong type', () => {
  assert.equal(checkRecord('drafts', { value: { ...STEP_DRAFT, responses: { 0: 5 } } }), false);
});

test('rejects a record of an unknown collection', () => {
  assert.equal(isValidRecord('toString', COMMON_FIELDS), false);
});
