import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { request as startRequest } from 'node:http';
import { afterEach, beforeEach, describe, test } from 'node:test';

import {
  createApiClient,
  generateEmail,
  signUpPendingUser,
  signUpUser,
} from '../../support/apiClient.js';
import { startServerInstance } from '../../support/commands.js';
import { REQUIRES_POSTGRES } from '../../support/postgres.js';
import { createDeployment } from '../../support/productionServer.js';
import { extractToken } from '../../support/smtpInbox.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { waitUntil } from '../../support/waitUntil.js';

describe('the production server under disruption', REQUIRES_POSTGRES, () => {
  let deployment;
  let databaseProxy;
  let smtpProxy;
  let instance;
  let client;

  const waitForLog = (text) =>
    waitUntil(() => instance.output.stdout.includes(text), `"${text}" in the log`);

  /** Starts a delivery that the SMTP server leaves unanswered until `finishDelivery` is called. */
  async function startHeldDelivery() {
    const events = new EventEmitter();
    const [arrival, release] = [once(events, 'arrival'), once(events, 'release')];
    deployment.inbox.beforeAccepting = () => {
      events.emit('arrival');
      return release;
    };
    await signUpUser(client);
    await arrival;
    return { finishDelivery: () => events.emit('release') };
  }

  const listJobs = () => deployment.database.runQuery('SELECT id FROM graphile_worker.jobs');

  beforeEach(async () => {
    deployment = await createDeployment();
    databaseProxy = await startTcpProxy(deployment.database.url);
    smtpProxy = await startTcpProxy(deployment.inbox.url);
    instance = await startServerInstance({
      ...deployment.environment,
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: smtpProxy.url,
    });
    client = createApiClient(instance.url);
  });
  afterEach(async () => {
    await instance.stop();
    databaseProxy.stop();
    smtpProxy.stop();
    await deployment.remove();
  });

  test("delivers the guardian's link without a resend when SMTP returns", async () => {
    smtpProxy.startOutage();
    const { guardianEmail } = await signUpPendingUser(client);
    await waitForLog('Failed task 2');

    smtpProxy.endOutage();

    const token = extractToken(await deployment.inbox.waitForMail(guardianEmail));
    assert.equal(
      (await client.post('/consent/confirm', { token, decision: 'grant' })).outcome,
      '200',
    );
  });

  test('fails its health check while PostgreSQL is down', async () => {
    databaseProxy.startOutage();

    assert.equal((await client.get('/health')).outcome, '503 database_unavailable');
  });

  test('does not answer 401 while PostgreSQL is down', async () => {
    const user = await signUpUser(client);

    databaseProxy.startOutage();

    assert.equal((await user.client.get('/account')).outcome, '500 internal_error');
  });

  test('serves requests again when PostgreSQL returns', async () => {
    const user = await signUpUser(client);
    databaseProxy.startOutage();
    await user.client.get('/account');

    databaseProxy.endOutage();

    assert.equal((await user.client.get('/account')).outcome, '200');
  });

  test('completes a job that a PostgreSQL restart interrupted', async () => {
    const { finishDelivery } = await startHeldDelivery();
    databaseProxy.startOutage();
    finishDelivery();
    await waitForLog('job runner failed');

    databaseProxy.endOutage();

    await waitUntil(async () => (await listJobs()).length === 0, 'the job queue to drain');
    assert.deepEqual(await deployment.database.runQuery('SELECT id FROM pending_mails'), []);
  });

  test('exits with status 0 on SIGTERM', async () => {
    await client.get('/health');

    assert.equal((await instance.stop()).exitCode, 0);
  });

  test('finishes a running job on SIGTERM', async () => {
    const { finishDelivery } = await startHeldDelivery();

    const exit = instance.stop();
    await waitForLog('finishing running requests');
    finishDelivery();
    await exit;

    assert.deepEqual(await listJobs(), []);
  });

  /** Returns the response to a request whose body arrives after SIGTERM. */
  async function sendRequestAcrossShutdown() {
    const headers = {
      'content-type': 'application/json',
      'x-forwarded-proto': 'https',
      expect: '100-continue',
    };
    const request = startRequest(`${instance.url}/auth/link`, { method: 'POST', headers });
    await once(request, 'continue');

    instance.stop();
    await waitForLog('finishing running requests');
    request.end(JSON.stringify({ email: generateEmail() }));

    const [response] = await once(request, 'response');
    return response.resume();
  }

  test('finishes a running request on SIGTERM', async () => {
    assert.equal((await sendRequestAcrossShutdown()).statusCode, 202);
  });

  test("closes a running request's connection on SIGTERM", async () => {
    assert.equal((await sendRequestAcrossShutdown()).headers.connection, 'close');
  });
});
