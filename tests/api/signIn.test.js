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

describeOnEachStore('signing in', (api) => {
  const signIn = (email, password = TEST_PASSWORD) =>
    api.client.post('/auth/signin', { email, password });
  const redeemLink = (email, linkToken) => api.client.post('/auth/signin', { email, linkToken });
  const requestLink = (email) => api.requestToken('/auth/link', { email });

  describe('with a password', () => {
    test('starts a session', async () => {
      const user = await signUpUser(api.client);

      const { sessionToken } = (await signIn(user.email)).body;

      const { body } = await api.client.withSession(sessionToken).get('/account');
      assert.equal(body.user.id, user.id);
    });

    test('accepts another Unicode encoding of the password', async () => {
      const { email } = await signUpUser(api.client, { password: 'caf\u00e9 au lait' });

      assert.equal((await signIn(email, 'cafe\u0301 au lait')).outcome, '200');
    });

    test('refuses a wrong password', async () => {
      const { email } = await signUpUser(api.client);

      assert.equal((await signIn(email, 'wrong')).outcome, '400 invalid_credentials');
    });

    test('answers an unknown address like a wrong password', async () => {
      assert.equal((await signIn(generateEmail())).outcome, '400 invalid_credentials');
    });

    test('refuses the right password after ten failures', async () => {
      const { email } = await signUpUser(api.client);
      await countParallelOutcomes(10, () => signIn(email, 'wrong'));

      assert.equal((await signIn(email)).outcome, '429 rate_limited');
    });

    test('does not count successes as failures', async () => {
      const { email } = await signUpUser(api.client);
      await countParallelOutcomes(10, () => signIn(email));

      assert.equal((await signIn(email)).outcome, '200');
    });
  });

  describe('requesting a link', () => {
    test('limits an unknown address like a registered one', async () => {
      const email = generateEmail();

      const outcomes = await countParallelOutcomes(6, () =>
        api.client.post('/auth/link', { email }),
      );

      assert.deepEqual(outcomes, { 202: 5, '429 rate_limited': 1 });
    });

    test('mails nothing to an unknown address', async () => {
      const email = generateEmail();

      await api.client.post('/auth/link', { email });

      assert.deepEqual(api.listMails(email), []);
    });
  });

  describe('with a link', () => {
    test('verifies the address', async () => {
      const { email } = await signUpUser(api.client);

      const { body } = await redeemLink(email, await requestLink(email));

      assert.equal(body.user.isEmailVerified, true);
    });

    test('works only once', async () => {
      const { email } = await signUpUser(api.client);
      const token = await requestLink(email);
      await redeemLink(email, token);

      assert.equal((await redeemLink(email, token)).outcome, '400 invalid_token');
    });

    test('expires after ten minutes', async () => {
      const { email } = await signUpUser(api.client);
      const token = await requestLink(email);
      api.advanceTime(10 * MINUTE_MS);

      assert.equal((await redeemLink(email, token)).outcome, '400 invalid_token');
    });

    test('survives a mail scanner opening it', async () => {
      const { email } = await signUpUser(api.client);
      const token = await requestLink(email);
      await api.client.get(`/auth/signin?token=${token}`);

      assert.equal((await redeemLink(email, token)).outcome, '200');
    });

    test('is refused with another address', async () => {
      const { email } = await signUpUser(api.client);
      const token = await requestLink(email);

      assert.equal((await redeemLink(generateEmail(), token)).outcome, '400 invalid_token');
    });

    test('survives a mistyped address', async () => {
      const { email } = await signUpUser(api.client);
      const token = await requestLink(email);
      await redeemLink(generateEmail(), token);

      assert.equal((await redeemLink(email, token)).outcome, '200');
    });

    test('cannot be a verification link', async () => {
      const { email } = await signUpUser(api.client);
      const token = api.getLatestToken(email);

      assert.equal((await redeemLink(email, token)).outcome, '400 invalid_token');
    });

    test('clears the password of an unverified address', async () => {
      const { email } = await signUpUser(api.client);
      await redeemLink(email, await requestLink(email));

      assert.equal((await signIn(email)).outcome, '400 invalid_credentials');
    });

    test('revokes the sessions of an unverified address', async () => {
      const { email, client } = await signUpUser(api.client);
      await redeemLink(email, await requestLink(email));

      assert.equal((await client.get('/account')).outcome, '401 unauthorized');
    });

    test('keeps the password of a verified address', async () => {
      const { email, client } = await signUpUser(api.client);
      await client.post('/account/verify-email', { token: api.getLatestToken(email) });
      await redeemLink(email, await requestLink(email));

      assert.equal((await signIn(email)).outcome, '200');
    });
  });

  describe('a session', () => {
    test('ends at sign-out', async () => {
      const { client } = await signUpUser(api.client);
      await client.post('/auth/signout');

      assert.equal((await client.get('/account')).outcome, '401 unauthorized');
    });

    test('ends after 90 days without use', async () => {
      const { client } = await signUpUser(api.client);
      api.advanceTime(90 * DAY_MS);

      assert.equal((await client.get('/account')).outcome, '401 unauthorized');
    });

    test('is extended by use', async () => {
      const { client } = await signUpUser(api.client);
      api.advanceTime(89 * DAY_MS);
      await client.get('/account');
      api.advanceTime(89 * DAY_MS);
      await api.runPurge();

      assert.equal((await client.get('/account')).outcome, '200');
    });
  });
});
