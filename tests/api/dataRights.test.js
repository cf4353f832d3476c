import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { HOUR_MS } from '@stillspark/core';

import {
  buildCoachMessage,
  createOnboardedUser,
  generateEmail,
  signUpUser,
  TEST_PASSWORD,
} from '../support/apiClient.js';
import { buildJournalEvent, uploadEvents } from '../support/sparkEvents.js';
import { describeOnEachStore } from '../support/testApi.js';

describeOnEachStore('data rights', (api) => {
  describe('GET /export', () => {
    test("returns exactly the user's own records", async () => {
      const otherUser = await createOnboardedUser(api.client);
      await uploadEvents(otherUser.client, [buildJournalEvent('2027-03-02')]);
      await otherUser.client.post('/coach/messages', buildCoachMessage());
      const { client } = await createOnboardedUser(api.client);
      const { events } = (await uploadEvents(client, [buildJournalEvent('2027-03-01')])).body;
      const account = (await client.get('/account')).body;

      const { consent, ...records } = (await client.get('/export')).body;

      assert.deepEqual(records, {
        ...account,
        signIns: [
          { createdAt: '2027-03-01T12:00:00.000Z', lastUsedAt: '2027-03-01T12:00:00.000Z' },
        ],
        sparkEvents: events,
        coachUsage: [],
      });
    });

    test('returns the consent record of a pending user', async () => {
      const { client, guardianEmail } = await api.signUpPendingUser();

      assert.deepEqual((await client.get('/export')).body.consent, {
        state: 'pending',
        guardianEmail,
        isDeclined: false,
        pendingSince: '2027-03-01T12:00:00.000Z',
        grantedAt: null,
        requiredUntil: '2030-01-01T00:00:00.000Z',
        privacyNoticeAcceptedAt: '2027-03-01T12:00:00.000Z',
      });
    });
  });

  describe('DELETE /account', () => {
    test('ends the session', async () => {
      const { client } = await api.signUpPendingUser();

      await client.delete('/account');

      assert.equal((await client.get('/account')).outcome, '401 unauthorized');
    });

    test('makes signing in fail', async () => {
      const { email, client } = await createOnboardedUser(api.client);
      await client.delete('/account');

      const { outcome } = await api.client.post('/auth/signin', { email, password: TEST_PASSWORD });

      assert.equal(outcome, '400 invalid_credentials');
    });

    test('frees the address for an empty account', async () => {
      const { email, client } = await createOnboardedUser(api.client);
      await uploadEvents(client, [buildJournalEvent('2027-03-01')]);
      await client.delete('/account');

      const newUser = await signUpUser(api.client, { email });

      assert.deepEqual((await newUser.client.get('/export')).body.sparkEvents, []);
    });

    test('causes no server error in requests that overlap it', async () => {
      const { email, client } = await createOnboardedUser(api.client);

      const responses = await Promise.all([
        uploadEvents(client, [buildJournalEvent('2027-03-01')]),
        client.post('/coach/messages', buildCoachMessage()),
        client.post('/auth/signin', { email, password: TEST_PASSWORD }),
        client.delete('/account'),
        client.patch('/account', { email: generateEmail() }),
      ]);

      assert.deepEqual(
        responses.filter(({ status }) => status >= 500),
        [],
      );
    });
  });

  describe('deletion by mail link', () => {
    const requestLink = (email) => api.requestToken('/account/deletion/link', { email });
    const confirmDeletion = (token) => api.client.post('/account/deletion/confirm', { token });

    test('deletes the account', async () => {
      const { email, client } = await signUpUser(api.client);

      await confirmDeletion(await requestLink(email));

      assert.equal((await client.get('/account')).outcome, '401 unauthorized');
    });

    test('deletes nothing when the link is only opened', async () => {
      const { email, client } = await signUpUser(api.client);

      await api.client.get(`/account/deletion/confirm?token=${await requestLink(email)}`);

      assert.equal((await client.get('/account')).outcome, '200');
    });

    test('expires after an hour', async () => {
      const token = await requestLink((await signUpUser(api.client)).email);
      api.advanceTime(HOUR_MS);

      assert.equal((await confirmDeletion(token)).outcome, '400 invalid_token');
    });

    test("refuses a guardian's consent token", async () => {
      const { guardianEmail } = await api.signUpPendingUser();

      const { outcome } = await confirmDeletion(api.getLatestToken(guardianEmail));

      assert.equal(outcome, '400 invalid_token');
    });
  });
});
