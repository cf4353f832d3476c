import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildSignUp,
  countParallelOutcomes,
  generateEmail,
  signUpUser,
} from '../support/apiClient.js';
import { describeOnEachStore } from '../support/testApi.js';

const OUTCOME_CASES = [
  ['refuses birth year 2015', { birthYear: 2015 }, '422 under_minimum_age birthYear'],
  [
    'assumes the lower age without a birthday answer',
    { birthYear: 2014, country: 'BE' },
    '422 under_minimum_age birthYear',
  ],
  [
    'admits a 13-year-old where the consent age is 13',
    { birthYear: 2014, hasHadBirthday: true, country: 'BE' },
    '201',
  ],
  [
    'requires a guardian below the consent age',
    { birthYear: 2013 },
    '422 guardian_email_required guardianEmail',
  ],
  [
    'uses consent age 16 for an unlisted country',
    { birthYear: 2012, country: 'JP' },
    '422 guardian_email_required guardianEmail',
  ],
  [
    "refuses the user's own mailbox as the guardian's",
    { birthYear: 2013, email: 'teen@example.com', guardianEmail: 'Teen+mum@example.com' },
    '422 guardian_email_matches_user guardianEmail',
  ],
  ['refuses a future birth year', { birthYear: 2030 }, '400 invalid_request birthYear'],
  ['refuses a malformed address', { email: 'teen@' }, '400 invalid_request email'],
  [
    'refuses a line break in an address',
    { email: 'a@example.com\r\nBcc: b@example.com' },
    '400 invalid_request email',
  ],
  ['refuses a 7-character password', { password: '1234567' }, '400 invalid_request password'],
  ['counts an emoji as one password character', { password: '🙂'.repeat(128) }, '201'],
  ['refuses an unknown time zone', { timezone: 'Mars/Olympus' }, '400 invalid_request timezone'],
  [
    'requires the privacy notice to be accepted',
    { hasAcceptedPrivacyNotice: false },
    '400 invalid_request hasAcceptedPrivacyNotice',
  ],
];

describeOnEachStore('POST /auth/signup', (api) => {
  const postSignUp = (overrides) => api.client.post('/auth/signup', buildSignUp(overrides));

  for (const [name, overrides, expectedOutcome] of OUTCOME_CASES) {
    test(name, async () => {
      assert.equal((await postSignUp(overrides)).outcome, expectedOutcome);
    });
  }

  test('stores a normalised account', async () => {
    const user = await signUpUser(api.client, { email: ' New.User@Example.COM ', country: 'de' });

    const { body } = await user.client.get('/account');

    assert.deepEqual(body, {
      user: {
        id: user.id,
        email: 'new.user@example.com',
        isEmailVerified: false,
        hasPassword: true,
        birthYear: 2008,
        country: 'DE',
        consentState: 'not_needed',
        guardianEmail: null,
        isGuardianEmailLocked: false,
        isConsentDeclined: false,
        focusAreas: [],
        reminderTime: null,
        timezone: 'Europe/Berlin',
        createdAt: '2027-03-01T12:00:00.000Z',
      },
      entitlement: null,
    });
  });

  test('refuses a registered address in another case', async () => {
    const { email } = await signUpUser(api.client);

    const { outcome } = await postSignUp({ email: email.toUpperCase() });

    assert.equal(outcome, '409 email_taken email');
  });

  test('does not store a guardian who is not needed', async () => {
    const user = await signUpUser(api.client, { guardianEmail: generateEmail() });

    assert.equal(user.guardianEmail, null);
  });

  test("takes the year from the user's time zone", async () => {
    api.setTime('2027-12-31T23:30:00Z');

    const { outcome } = await postSignUp({ birthYear: 2014, country: 'BE' });

    assert.equal(outcome, '201');
  });

  test('admits 500 pupils from one IP address', async () => {
    for (let batchIndex = 0; batchIndex < 20; batchIndex += 1) {
      const outcomes = await countParallelOutcomes(25, () => postSignUp({ password: undefined }));
      assert.deepEqual(outcomes, { 202: 25 });
    }
  });

  test('returns no session without a password', async () => {
    const { status, body } = await postSignUp({ password: undefined });

    assert.deepEqual({ status, body }, { status: 202, body: {} });
  });

  test('mails a sign-in link without a password', async () => {
    const email = generateEmail();
    await postSignUp({ email, password: undefined });

    const linkToken = api.getLatestToken(email);

    assert.equal((await api.client.post('/auth/signin', { email, linkToken })).outcome, '200');
  });
});
