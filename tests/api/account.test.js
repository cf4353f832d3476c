import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@stillspark/core';

import {
  countParallelOutcomes,
  generateEmail,
  signUpUser,
  TEST_PASSWORD,
} from '../support/apiClient.js';
import { describeOnEachStore } from '../support/testApi.js';

describeOnEachStore('the account', (api) => {
  const verifyEmail = (client, email) =>
    client.post('/account/verify-email', { token: api.getLatestToken(email) });

  describe('PATCH /account', () => {
    const preferences = {
      focusAreas: ['social', 'emotions'],
      reminderTime: '07:05',
      timezone: 'Asia/Kolkata',
    };
    for (const [field, value] of Object.entries(preferences)) {
      test(`saves ${field} long after sign-in`, async () => {
        const { client } = await signUpUser(api.client);
        api.advanceTime(DAY_MS);

        await client.patch('/account', { [field]: value });

        assert.deepEqual((await client.get('/account')).body.user[field], value);
      });
    }

    for (const field of ['email', 'password']) {
      test(`needs a sign-in within ten minutes to change the ${field}`, async () => {
        const { client } = await signUpUser(api.client);
        api.advanceTime(10 * MINUTE_MS);

        const { outcome } = await client.patch('/account', { [field]: generateEmail() });

        assert.equal(outcome, '409 recent_signin_required');
      });

      test(`revokes other sessions when the ${field} changes`, async () => {
        const { email, client } = await signUpUser(api.client);
        const { body } = await api.client.post('/auth/signin', { email, password: TEST_PASSWORD });
        const otherClient = api.client.withSession(body.sessionToken);

        await client.patch('/account', { [field]: generateEmail() });

        assert.equal((await otherClient.get('/account')).outcome, '401 unauthorized');
      });
    }

    test('keeps the session that changes the password', async () => {
      const { client } = await signUpUser(api.client);

      await client.patch('/account', { password: 'a new password' });

      assert.equal((await client.get('/account')).outcome, '200');
    });

    test('makes a new password valid', async () => {
      const { email, client } = await signUpUser(api.client);
      const password = 'a new password';

      await client.patch('/account', { password });

      assert.equal((await api.client.post('/auth/signin', { email, password })).outcome, '200');
    });

    test('ignores fields that a user may not set', async () => {
      const { client } = await api.signUpPendingUser();

      const { body } = await client.patch('/account', { consentState: 'granted' });

      assert.equal(body.user.consentState, 'pending');
    });

    test("refuses another account's address", async () => {
      const { email } = await signUpUser(api.client);
      const { client } = await signUpUser(api.client);

      assert.equal((await client.patch('/account', { email })).outcome, '409 email_taken email');
    });

    test('marks a new address as unverified', async () => {
      const { email, client } = await signUpUser(api.client);
      await verifyEmail(client, email);

      const { body } = await client.patch('/account', { email: generateEmail() });

      assert.equal(body.user.isEmailVerified, false);
    });

    test('revokes the links sent to the old address', async () => {
      const { email, client } = await signUpUser(api.client);

      await client.patch('/account', { email: generateEmail() });

      assert.equal((await verifyEmail(client, email)).outcome, '400 invalid_token');
    });

    test('refuses the 21st address change in an hour', async () => {
      const { client } = await signUpUser(api.client);

      const outcomes = await countParallelOutcomes(21, () =>
        client.patch('/account', { email: generateEmail() }),
      );

      assert.deepEqual(outcomes, { 200: 20, '429 rate_limited': 1 });
    });

    test('resends the verification mail for an unchanged address', async () => {
      const { email, client } = await signUpUser(api.client);
      api.advanceTime(DAY_MS);

      await client.patch('/account', { email });

      assert.equal(api.listMails(email).length, 2);
    });
  });

  describe('POST /account/verify-email', () => {
    test('verifies a corrected address', async () => {
      const { client } = await signUpUser(api.client);
      const email = generateEmail();
      await client.patch('/account', { email });

      assert.equal((await verifyEmail(client, email)).body.user.isEmailVerified, true);
    });

    test("refuses another user's token", async () => {
      const { email } = await signUpUser(api.client);
      const { client } = await signUpUser(api.client);

      assert.equal((await verifyEmail(client, email)).outcome, '400 invalid_token');
    });
  });

  test("GET /time returns the server's clock", async () => {
    const { client } = await signUpUser(api.client);

    assert.deepEqual((await client.get('/time')).body, { now: '2027-03-01T12:00:00.000Z' });
  });

  describe('GET /account/backup-key', () => {
    const getBackupKey = async (client) => (await client.get('/account/backup-key')).body.backupKey;

    test('returns 32 bytes in hexadecimal', async () => {
      const { client } = await signUpUser(api.client);

      assert.match(await getBackupKey(client), /^[0-9a-f]{64}$/);
    });

    test('returns the same key after a password change', async () => {
      const { client } = await signUpUser(api.client);
      const originalKey = await getBackupKey(client);

      await client.patch('/account', { password: 'a new password' });

      assert.equal(await getBackupKey(client), originalKey);
    });

    test('returns a different key for each account', async () => {
      const firstUser = await signUpUser(api.client);
      const secondUser = await signUpUser(api.client);

      assert.notEqual(await getBackupKey(firstUser.client), await getBackupKey(secondUser.client));
    });
  });
});
