import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@stillspark/core';

import { createOnboardedUser, ONBOARDING, signUpUser } from '../support/apiClient.js';
import { describeOnEachStore } from '../support/testApi.js';

const SUBSCRIPTION = {
  plan: 'monthly',
  periodEndsAt: '2027-04-01T12:00:00.000Z',
  willRenew: true,
  introUsed: true,
};

const syncReceipt = (client, overrides) =>
  client.post('/entitlement/sync', { receipt: JSON.stringify({ ...SUBSCRIPTION, ...overrides }) });
const getState = async (client) => (await client.get('/entitlement')).body.state;

describeOnEachStore('the entitlement', (api) => {
  describe('the trial', () => {
    test('runs for seven days from onboarding', async () => {
      const { id, client } = await signUpUser(api.client);
      api.advanceTime(DAY_MS);

      const { body } = await client.post('/account/onboarding', ONBOARDING);

      assert.deepEqual(body.entitlement, {
        userId: id,
        state: 'trial',
        plan: 'none',
        trialEndsAt: '2027-03-09T12:00:00.000Z',
        periodEndsAt: null,
        willRenew: false,
        introUsed: false,
      });
    });

    test('is not restarted by onboarding again', async () => {
      const { client } = await createOnboardedUser(api.client);
      api.advanceTime(7 * DAY_MS);

      await client.post('/account/onboarding', ONBOARDING);

      assert.equal(await getState(client), 'expired');
    });

    test('does not start with four focus areas', async () => {
      const { client } = await signUpUser(api.client);
      const focusAreas = ['stress', 'social', 'emotions', 'confidence'];

      const { outcome } = await client.post('/account/onboarding', { ...ONBOARDING, focusAreas });

      assert.equal(outcome, '400 invalid_request focusAreas');
    });
  });

  describe('a subscription', () => {
    const stateCases = [
      ['is active after a purchase during the trial', true, '2027-03-01', 'active'],
      ['enters grace when a renewal is not paid', true, '2027-04-01', 'grace'],
      ['expires after seven days of grace', true, '2027-04-08', 'expired'],
      ['stays active after cancellation until the period ends', false, '2027-03-31', 'active'],
      ['expires without grace after cancellation', false, '2027-04-01', 'expired'],
    ];
    for (const [name, willRenew, date, expectedState] of stateCases) {
      test(name, async () => {
        const { client } = await createOnboardedUser(api.client);
        await syncReceipt(client, { willRenew });

        api.setTime(`${date}T12:00:00Z`);

        assert.equal(await getState(client), expectedState);
      });
    }

    test('is active after a purchase that follows expiry', async () => {
      const { client } = await createOnboardedUser(api.client);
      api.advanceTime(8 * DAY_MS);

      assert.equal((await syncReceipt(client)).body.state, 'active');
    });

    test('recovers from grace with a renewed receipt', async () => {
      const { client } = await createOnboardedUser(api.client);
      await syncReceipt(client);
      api.setTime('2027-04-03T12:00:00Z');

      await syncReceipt(client, { periodEndsAt: '2027-05-01T12:00:00.000Z' });

      assert.equal(await getState(client), 'active');
    });

    test('is not shortened by an older receipt', async () => {
      const { client } = await createOnboardedUser(api.client);
      await syncReceipt(client);

      await syncReceipt(client, { periodEndsAt: '2027-01-01T12:00:00.000Z' });

      assert.equal(await getState(client), 'active');
    });

    test('keeps the introductory offer used', async () => {
      const { client } = await createOnboardedUser(api.client);
      await syncReceipt(client);

      assert.equal((await syncReceipt(client, { introUsed: false })).body.introUsed, true);
    });

    test('is refused with an unconfirmed receipt', async () => {
      const { client } = await createOnboardedUser(api.client);

      const { outcome } = await client.post('/entitlement/sync', { receipt: 'x', state: 'active' });

      assert.equal(outcome, '400 invalid_receipt receipt');
    });

    test('is refused before onboarding', async () => {
      const { client } = await signUpUser(api.client);

      assert.equal((await syncReceipt(client)).outcome, '409 onboarding_required');
    });
  });
});
