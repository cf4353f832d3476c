import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getAgeGateOutcome, isBirthdayAnswerNeeded, isPlausibleBirthYear } from './age.js';

const GERMANY_2027 = { currentYear: 2027, consentAge: 16 };

describe('getAgeGateOutcome', () => {
  for (const [birthYear, hasHadBirthday, expectedOutcome] of [
    [2015, true, 'under_minimum_age'],
    [2014, false, 'under_minimum_age'],
    [2014, true, 'consent_required'],
    [2011, false, 'consent_required'],
    [2011, undefined, 'consent_required'],
    [2011, true, 'allowed'],
    [1990, undefined, 'allowed'],
  ]) {
    test(`returns ${expectedOutcome} for ${birthYear} with hasHadBirthday ${hasHadBirthday}`, () => {
      assert.equal(
        getAgeGateOutcome({ ...GERMANY_2027, birthYear, hasHadBirthday }),
        expectedOutcome,
      );
    });
  }
});

describe('isBirthdayAnswerNeeded', () => {
  test('returns true only in the years of the minimum age and the consent age', () => {
    const birthYears = [2010, 2011, 2012, 2013, 2014, 2015];

    const matchingYears = birthYears.filter((birthYear) =>
      isBirthdayAnswerNeeded({ ...GERMANY_2027, birthYear }),
    );

    assert.deepEqual(matchingYears, [2011, 2014]);
  });
});

describe('isPlausibleBirthYear', () => {
  for (const birthYear of [2028, 11, 2010.5, NaN]) {
    test(`rejects ${birthYear}`, () => {
      assert.equal(isPlausibleBirthYear(birthYear, 2027), false);
    });
  }
});
