import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { mergeRestoredRecord } from './recordMerge.js';

const EARLIER = '2027-03-01T12:00:00.000Z';
const LATER = '2027-03-05T12:00:00.000Z';

const mergeRecords = (collectionName, storedRecord, restoredRecord) =>
  mergeRestoredRecord(collectionName, { storedRecord, restoredRecord, userId: 'owner' });

test('keeps the stored record when both have the same updatedAt', () => {
  const stored = { name: 'Stored', updatedAt: LATER };

  assert.equal(mergeRecords('routines', stored, { name: 'Restored', updatedAt: LATER }), stored);
});

describe('drafts', () => {
  test('a stored draft is never replaced', () => {
    const stored = { value: { text: 'Typed here' } };

    assert.equal(mergeRecords('drafts', stored, { value: { text: 'Restored' } }), stored);
  });

  test("an entry's draft gets the owner's user id", () => {
    assert.equal(
      mergeRecords('drafts', null, { value: { userId: 'other' } }).value.userId,
      'owner',
    );
  });

  test("a step's draft reopens on the first page", () => {
    assert.equal(mergeRecords('drafts', null, { value: { pageIndex: 99 } }).value.pageIndex, 0);
  });
});

describe('an earlier enrollment with more steps than the stored one', () => {
  const restored = {
    startedAt: EARLIER,
    completedStepIds: ['one', 'two'],
    lastCompletedAt: EARLIER,
    lastCompletionDate: '2027-03-01',
    lastActivityDate: '2027-03-01',
    state: 'completed',
    updatedAt: EARLIER,
  };
  const stored = {
    startedAt: LATER,
    completedStepIds: ['one'],
    lastCompletedAt: null,
    lastCompletionDate: '2027-02-28',
    lastActivityDate: '2027-03-05',
    state: 'active',
    updatedAt: LATER,
  };

  test('contributes its progress', () => {
    assert.deepEqual(mergeRecords('enrollments', stored, restored), {
      ...restored,
      lastActivityDate: '2027-03-05',
      updatedAt: LATER,
    });
  });

  test('changes nothing the second time', () => {
    const merged = mergeRecords('enrollments', stored, restored);

    assert.equal(mergeRecords('enrollments', merged, restored), merged);
  });
});
