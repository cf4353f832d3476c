import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildDedupeKey, findSparkEventError, getActivityDates, sumSparks } from './sparks.js';

const buildEvents = (...dedupeKeys) =>
  dedupeKeys.map((dedupeKey) => ({ dedupeKey, localDate: '2027-03-04' }));

test('buildDedupeKey joins the source with its fields', () => {
  assert.equal(
    buildDedupeKey('step', { courseId: 'stress', stepId: 'alarm' }),
    'step:stress:alarm',
  );
});

describe('sumSparks', () => {
  test('adds the amount of each source', () => {
    const events = buildEvents(
      'step:a:b',
      'journal:2027-03-04',
      'article:c',
      'routine:d:2027-03-04',
      'streak:1',
    );

    assert.equal(sumSparks(events), 43);
  });

  test('counts a repeated key once', () => {
    assert.equal(sumSparks(buildEvents('article:c', 'article:c')), 5);
  });
});

test('getActivityDates leaves out a date with only an article', () => {
  assert.deepEqual(getActivityDates(buildEvents('article:c')), []);
});

describe('findSparkEventError', () => {
  const accountDates = { signUpDate: '2027-03-02', currentDate: '2027-03-10' };

  for (const [dedupeKey, localDate, expectedCode] of [
    ['journal:2027-03-01', '2027-03-01', null],
    ['journal:2027-03-11', '2027-03-11', null],
    ['journal:2027-02-28', '2027-02-28', 'date_out_of_range'],
    ['journal:2027-03-12', '2027-03-12', 'date_out_of_range'],
    ['journal:2027-03-04', '2027-03-05', 'date_mismatch'],
    ['streak:1', '2027-03-04', 'invalid_key'],
    ['step:stress', '2027-03-04', 'invalid_key'],
    ['constructor:x', '2027-03-04', 'invalid_key'],
  ]) {
    test(`returns ${expectedCode} for ${dedupeKey} on ${localDate}`, () => {
      assert.equal(findSparkEventError({ dedupeKey, localDate }, accountDates), expectedCode);
    });
  }
});
