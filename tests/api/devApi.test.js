import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';

import { DAY_MS } from '@stillspark/core';
import { seedTestLogins } from '@stillspark/dev/api/seedTestLogins.js';
import { testLogins } from '@stillspark/dev/testLogins.js';

import { createApiClient, createOnboardedUser } from '../support/apiClient.js';
import { getSparkTotal } from '../support/sparkEvents.js';
import { describeOnEachStore } from '../support/testApi.js';

describeOnEachStore('the test logins', (api) => {
  async function signIn(loginId) {
    await seedTestLogins(api);
    const { email, password } = testLogins.find((login) => login.id === loginId);
    return (await api.client.post('/auth/signin', { email, password })).body;
  }

  test('include a new user on trial', async () => {
    assert.equal((await signIn('new')).entitlement.state, 'trial');
  });

  test('include a user with a month of sparks', async () => {
    const { sessionToken } = await signIn('history');

    assert.equal(await getSparkTotal(api.client.withSession(sessionToken)), 235);
  });

  test('include an expired user', async () => {
    assert.equal((await signIn('expired')).entitlement.state, 'expired');
  });

  test('include a user awaiting consent', async () => {
    assert.equal((await signIn('pending')).user.consentState, 'pending');
  });
});

describe('the control routes', () => {
  let serverProcess;
  let client;
  const getState = async (user) => (await user.client.get('/entitlement')).body.state;

  before(async () => {
    serverProcess = fork(new URL('../support/serverProcess.js', import.meta.url));
    const [{ url }] = await once(serverProcess, 'message');
    client = createApiClient(url);
  });
  after(() => serverProcess.disconnect());

  test('list the recorded mail', async () => {
    const { email } = await createOnboardedUser(client);

    assert.equal((await client.get('/dev/mail')).body.messages.at(-1).to, email);
  });

  test("set a user's entitlement", async () => {
    const user = await createOnboardedUser(client);

    await client.put(`/dev/entitlements/${user.id}`, {
      periodEndsAt: user.createdAt,
      willRenew: true,
    });

    assert.equal(await getState(user), 'grace');
  });

  test('move the clock', async () => {
    const user = await createOnboardedUser(client);

    await client.put('/dev/clock', { offsetMs: 7 * DAY_MS });

    assert.equal(await getState(user), 'expired');
  });
});
