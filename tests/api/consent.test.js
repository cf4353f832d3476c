import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@stillspark/core';

import {
  countParallelOutcomes,
  generateEmail,
  ONBOARDING,
  signUpUser,
} from '../support/apiClient.js';
import { describeOnEachStore } from '../support/testApi.js';

describeOnEachStore('guardian consent', (api) => {
  const confirmConsent = (token, decision) =>
    api.client.post('/consent/confirm', { token, decision });
  const getUser = async ({ client }) => (await client.get('/account')).body.user;
  const setGuardianEmail = ({ client }, guardianEmail) =>
    client.patch('/account', { guardianEmail });

  async function sendDecision({ guardianEmail }, decision) {
    await confirmConsent(await api.requestToken('/consent/link', { guardianEmail }), decision);
  }

  async function createUserAfter(...decisions) {
    const user = await api.signUpPendingUser();
    for (const decision of decisions) await sendDecision(user, decision);
    return user;
  }

  describe('a decision', () => {
    test("opens onboarding when granted from the sign-up's mail", async () => {
      const { guardianEmail, client } = await api.signUpPendingUser();

      await confirmConsent(api.getLatestToken(guardianEmail), 'grant');

      assert.equal((await client.post('/account/onboarding', ONBOARDING)).outcome, '200');
    });

    test('is confirmed by a mail that says how to withdraw', async () => {
      const { guardianEmail } = await createUserAfter('grant');

      assert.match(
        api.listMails(guardianEmail).at(-1).text,
        /withdraw consent:\n.*\/consent\/link/,
      );
    });

    test('is shown to the user when declined', async () => {
      const user = await createUserAfter('decline');

      assert.equal((await getUser(user)).isConsentDeclined, true);
    });

    test('returns the account to pending when withdrawn', async () => {
      const user = await createUserAfter('grant', 'decline');

      assert.equal((await getUser(user)).consentState, 'pending');
    });

    test('can be changed after a decline', async () => {
      const user = await createUserAfter('decline', 'grant');

      assert.equal((await getUser(user)).consentState, 'granted');
    });

    test('revokes the earlier links', async () => {
      const user = await api.signUpPendingUser();
      const earlierToken = api.getLatestToken(user.guardianEmail);
      await sendDecision(user, 'decline');

      assert.equal((await confirmConsent(earlierToken, 'grant')).outcome, '400 invalid_token');
    });

    test('is refused seven days after the mail', async () => {
      const { guardianEmail } = await api.signUpPendingUser();
      api.advanceTime(7 * DAY_MS);

      const { outcome } = await confirmConsent(api.getLatestToken(guardianEmail), 'grant');

      assert.equal(outcome, '400 invalid_token');
    });

    test("is refused with a token from the user's own mail", async () => {
      const { email } = await api.signUpPendingUser();

      assert.equal(
        (await confirmConsent(api.getLatestToken(email), 'grant')).outcome,
        '400 invalid_token',
      );
    });
  });

  describe("the guardian's address", () => {
    test('gets a working link after a correction', async () => {
      const guardianEmail = generateEmail();
      await setGuardianEmail(await api.signUpPendingUser(), guardianEmail);

      assert.equal(
        (await confirmConsent(api.getLatestToken(guardianEmail), 'grant')).outcome,
        '200',
      );
    });

    test('loses its link when replaced', async () => {
      const user = await api.signUpPendingUser();
      await setGuardianEmail(user, generateEmail());

      const { outcome } = await confirmConsent(api.getLatestToken(user.guardianEmail), 'grant');

      assert.equal(outcome, '400 invalid_token');
    });

    test('stays locked after a withdrawal', async () => {
      const user = await createUserAfter('grant', 'decline');

      const { outcome } = await setGuardianEmail(user, generateEmail());

      assert.equal(outcome, '409 guardian_email_locked guardianEmail');
    });

    test('can be asked again while locked', async () => {
      const user = await createUserAfter('grant', 'decline');

      await setGuardianEmail(user, user.guardianEmail);

      assert.equal(
        (await confirmConsent(api.getLatestToken(user.guardianEmail), 'grant')).outcome,
        '200',
      );
    });

    test('can be sent four more mails in the hour of sign-up', async () => {
      const user = await api.signUpPendingUser();

      const outcomes = await countParallelOutcomes(5, () =>
        setGuardianEmail(user, user.guardianEmail),
      );

      assert.deepEqual(outcomes, { 200: 4, '429 rate_limited': 1 });
    });

    test("cannot become the user's mailbox", async () => {
      const user = await api.signUpPendingUser();

      const { outcome } = await setGuardianEmail(user, user.email);

      assert.equal(outcome, '422 guardian_email_matches_user guardianEmail');
    });

    test("cannot be taken as the user's own", async () => {
      const { client, guardianEmail } = await api.signUpPendingUser();

      const { outcome } = await client.patch('/account', { email: guardianEmail });

      assert.equal(outcome, '422 guardian_email_matches_user email');
    });

    test('is refused for an account that needs no consent', async () => {
      const { outcome } = await setGuardianEmail(await signUpUser(api.client), generateEmail());

      assert.equal(outcome, '400 invalid_request guardianEmail');
    });

    test('gets one link for each of two children', async () => {
      const { guardianEmail } = await api.signUpPendingUser();
      await api.signUpPendingUser({ guardianEmail });

      await api.client.post('/consent/link', { guardianEmail });

      assert.equal(api.listMails(guardianEmail).length, 4);
    });
  });

  describe('the purge', () => {
    async function purgeAfter(dayCount) {
      api.advanceTime(dayCount * DAY_MS);
      await api.runPurge();
    }

    test('deletes an account after 30 pending days', async () => {
      const { client } = await api.signUpPendingUser();

      await purgeAfter(30);

      assert.equal((await client.get('/account')).outcome, '401 unauthorized');
    });

    test('counts the 30 days from a withdrawal', async () => {
      const user = await createUserAfter('grant');
      await purgeAfter(40);
      await sendDecision(user, 'decline');

      await purgeAfter(29);

      assert.equal((await getUser(user)).consentState, 'pending');
    });

    test('is not postponed by a decline', async () => {
      const user = await api.signUpPendingUser();
      await purgeAfter(20);
      await sendDecision(user, 'decline');

      await purgeAfter(10);

      assert.equal((await user.client.get('/account')).outcome, '401 unauthorized');
    });

    test('releases a pending user who has reached the consent age', async () => {
      api.setTime('2027-12-20T12:00:00Z');
      const user = await api.signUpPendingUser({ birthYear: 2011, hasHadBirthday: false });

      await purgeAfter(30);

      assert.equal((await getUser(user)).consentState, 'not_needed');
    });

    test("removes the guardian's address at the consent age", async () => {
      api.setTime('2027-12-20T12:00:00Z');
      const user = await api.signUpPendingUser({ birthYear: 2011, hasHadBirthday: false });
      await sendDecision(user, 'grant');

      await purgeAfter(12);

      assert.equal((await getUser(user)).guardianEmail, null);
    });
  });
});
