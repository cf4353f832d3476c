import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  addReplyToUsage,
  countRemainingMessages,
  INITIAL_COACH_USAGE,
  isBreakDue,
} from './coachUsage.js';

const getTimestamp = (minute) => Date.UTC(2027, 2, 1, 18, minute);

const createUsage = (replyMinutes) =>
  replyMinutes
    .map((minute) => ({ localDate: '2027-03-01', timestamp: getTimestamp(minute) }))
    .reduce(addReplyToUsage, INITIAL_COACH_USAGE);

describe('countRemainingMessages', () => {
  test('subtracts the replies of the date', () => {
    assert.equal(countRemainingMessages(createUsage([0, 1]), '2027-03-01'), 38);
  });

  test('returns 40 on the next date', () => {
    assert.equal(countRemainingMessages(createUsage([0, 1]), '2027-03-02'), 40);
  });
});

describe('isBreakDue', () => {
  test('returns false after 59 minutes of chat', () => {
    assert.equal(isBreakDue(createUsage([0, 12, 24, 36, 48, 59]), getTimestamp(59)), false);
  });

  test('returns true after 60 minutes of chat', () => {
    assert.equal(isBreakDue(createUsage([0, 12, 24, 36, 48, 60]), getTimestamp(60)), true);
  });

  test('starts a new hour after a 15-minute pause', () => {
    assert.equal(isBreakDue(createUsage([0, 12, 27, 36, 48, 60]), getTimestamp(60)), false);
  });

  test('returns false once the break has been taken', () => {
    assert.equal(isBreakDue(createUsage([0, 12, 24, 36, 48, 60]), getTimestamp(75)), false);
  });
});
