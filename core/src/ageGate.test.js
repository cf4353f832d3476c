import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { listAgeGateSteps, parseBirthYear } from './ageGate.js';

describe('parseBirthYear', () => {
  test('ignores surrounding spaces', () => {
    assert.equal(parseBirthYear(' 2010 ', 2027), 2010);
  });

  for (const text of ['', '10', '2028', '1900', '2e03', '20 10']) {
    test(`returns null for "${text}"`, () => {
      assert.equal(parseBirthYear(text, 2027), null);
    });
  }
});

describe('listAgeGateSteps', () => {
  const listSteps = (birthYear, hasHadBirthday = null) =>
    listAgeGateSteps({ birthYear, hasHadBirthday, currentYear: 2027, consentAge: 16 });

  test('blocks a 12-year-old before the country step', () => {
    assert.deepEqual(listSteps(2015), ['birthYear', 'underMinimumAge']);
  });

  test('ends with the country above the consent age', () => {
    assert.deepEqual(listSteps(2010), ['birthYear', 'country']);
  });

  test('omits the birthday step when both possible ages need consent', () => {
    assert.deepEqual(listSteps(2012), ['birthYear', 'country', 'guardianEmail']);
  });

  test('ends with the birthday step while it is unanswered', () => {
    assert.deepEqual(listSteps(2011), ['birthYear', 'country', 'birthday']);
  });

  test('requires a guardian before the birthday that reaches the consent age', () => {
    assert.equal(listSteps(2011, false).at(-1), 'guardianEmail');
  });

  test('requires no guardian after that birthday', () => {
    assert.equal(listSteps(2011, true).at(-1), 'birthday');
  });

  test('blocks a user before the 13th birthday', () => {
    assert.equal(listSteps(2014, false).at(-1), 'underMinimumAge');
  });
});
