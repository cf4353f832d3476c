import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';

import { DAY_MS } from '@stillspark/core';

import { createApiClient, createOnboardedUser } from '../../support/apiClient.js';
import { runScript } from '../../support/commands.js';
import { REQUIRES_POSTGRES } from '../../support/postgres.js';
import { startProductionServer } from '../../support/productionServer.js';

describe('npm run admin', REQUIRES_POSTGRES, () => {
  let server;
  let user;
  const runAdmin = (...commandArguments) =>
    runScript('admin', { environment: server.environment, commandArguments });
  const getEntitlement = async () => (await user.client.get('/entitlement')).body;

  before(async () => (server = await startProductionServer()));
  beforeEach(async () => (user = await createOnboardedUser(createApiClient(server.url))));
  after(() => server.stop());

  test('send-test-mail delivers over SMTP', async () => {
    await runAdmin('send-test-mail', 'operator@example.com');

    const { subject } = await server.inbox.waitForMail('operator@example.com');
    assert.equal(subject, 'Stillspark test mail');
  });

  test('grant-subscription activates the account', async () => {
    await runAdmin('grant-subscription', user.email.toUpperCase(), 'annual');

    assert.equal((await getEntitlement()).state, 'active');
  });

  test('grant-subscription extends a running period', async () => {
    await runAdmin('grant-subscription', user.email, 'annual');
    const previousEndTime = Date.parse((await getEntitlement()).periodEndsAt);

    await runAdmin('grant-subscription', user.email, 'monthly');

    assert.equal(
      (Date.parse((await getEntitlement()).periodEndsAt) - previousEndTime) / DAY_MS,
      31,
    );
  });

  test('grant-subscription refuses an unknown plan', async () => {
    const { stderr } = await runAdmin('grant-subscription', user.email, 'weekly');

    assert.equal(stderr, 'The plan must be monthly or annual, received "weekly".\n');
  });

  test('export-user prints what GET /export returns', async () => {
    const { stdout } = await runAdmin('export-user', user.email);

    assert.deepEqual(JSON.parse(stdout), (await user.client.get('/export')).body);
  });

  test('delete-user deletes the account', async () => {
    await runAdmin('delete-user', user.email);

    assert.equal((await user.client.get('/account')).outcome, '401 unauthorized');
  });

  test('fails for an unknown address', async () => {
    assert.deepEqual(await runAdmin('delete-user', 'nobody@example.com'), {
      exitCode: 1,
      stdout: '',
      stderr: 'No account has the address nobody@example.com.\n',
    });
  });

  test('prints the usage for an unknown command', async () => {
    assert.match((await runAdmin('help')).stderr, /^Usage: npm run admin/);
  });
});
