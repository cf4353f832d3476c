import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isSameMailbox, validateEmail, validateFocusAreas, validatePassword } from './account.js';

for (const [email, expectedCode] of [
  ['  Teen@Example.COM ', null],
  [' ', 'email_required'],
  ['teen@example', 'email_invalid'],
  ['teen@example.com\nBcc: other@example.com', 'email_invalid'],
]) {
  test(`validateEmail returns ${expectedCode} for ${JSON.stringify(email)}`, () => {
    assert.equal(validateEmail(email), expectedCode);
  });
}

test('isSameMailbox ignores a +suffix', () => {
  assert.equal(isSameMailbox('teen@example.com', 'Teen+parent@example.com'), true);
});

test('validatePassword accepts 8 to 128 characters', () => {
  const codes = [7, 8, 128, 129].map((length) => validatePassword('🔑'.repeat(length)));

  assert.deepEqual(codes, ['password_too_short', null, null, 'password_too_long']);
});

for (const [focusAreas, expectedCode] of [
  [['stress', 'social', 'emotions'], null],
  [[], 'focus_areas_required'],
  [['stress', 'stress'], 'focus_areas_invalid'],
  [['stress', 'social', 'emotions', 'confidence'], 'focus_areas_too_many'],
]) {
  test(`validateFocusAreas returns ${expectedCode} for [${focusAreas}]`, () => {
    assert.equal(validateFocusAreas(focusAreas), expectedCode);
  });
}
