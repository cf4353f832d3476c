import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import {
  buildCoachMessage,
  createApiClient,
  createOnboardedUser,
  ONBOARDING,
  signUpPendingUser,
  signUpUser,
  TEST_PASSWORD,
} from '../../support/apiClient.js';
import { REQUIRES_POSTGRES } from '../../support/postgres.js';
import { startProductionServer } from '../../support/productionServer.js';
import { extractToken } from '../../support/smtpInbox.js';
import { buildJournalEvent, uploadEvents } from '../../support/sparkEvents.js';
import { waitUntil } from '../../support/waitUntil.js';

const TEXT_MARKER = 'zebracake';

const listOccurring = (values, text) => values.filter((value) => text.includes(value));

describe('the production server', REQUIRES_POSTGRES, () => {
  let server;
  let client;
  const getLog = () => server.output.stdout + server.output.stderr;
  const countFailedTasks = () => getLog().split('Failed task').length - 1;

  before(async () => {
    server = await startProductionServer();
    client = createApiClient(server.url);
  });
  after(() => server.stop());

  /** Leaves a failed mail job behind, after an SMTP error that quotes the address. */
  async function requestUndeliverableMail(email) {
    const previousCount = countFailedTasks();
    server.inbox.beforeAccepting = ({ to }) => {
      if (to === email) throw new Error(`The mailbox of ${to} is full`);
    };
    await client.post('/auth/link', { email });
    await waitUntil(() => countFailedTasks() > previousCount, 'the mail job to fail');
  }

  /** Returns a user who has a row in every table. */
  async function createActiveUser() {
    const user = await signUpPendingUser(client);
    const consentToken = extractToken(await server.inbox.waitForMail(user.guardianEmail));
    const linkToken = extractToken(await server.inbox.waitForMail(user.email));
    await client.get(`/account/verify-email?token=${linkToken}`);
    await client.get(`/${user.email}?token=${linkToken}`);
    await client.post('/consent/confirm', { token: consentToken, decision: 'grant' });
    await client.post('/auth/signin', { email: user.email, password: TEXT_MARKER });
    await user.client.post('/account/onboarding', ONBOARDING);
    await uploadEvents(user.client, [buildJournalEvent(user.createdAt.slice(0, 10))]);
    const message = { ...buildCoachMessage(TEXT_MARKER), sharedEntry: TEXT_MARKER };
    assert.equal((await user.client.post('/coach/messages', message)).outcome, '200');
    await requestUndeliverableMail(user.email);
    return { ...user, secrets: [user.sessionToken, linkToken, TEST_PASSWORD, TEXT_MARKER] };
  }

  test('sends mail from MAIL_FROM', async () => {
    const mail = await server.inbox.waitForMail((await signUpUser(client)).email);

    assert.deepEqual(mail.from, { name: 'Stillspark', address: 'hello@stillspark.test' });
  });

  test('links to PUBLIC_URL in mail', async () => {
    const mail = await server.inbox.waitForMail((await signUpUser(client)).email);

    assert.match(mail.text, /^https:\/\/stillspark\.test\/account\/verify-email\?token=\w{64}$/m);
  });

  test('reports that billing is unavailable', async () => {
    const user = await createOnboardedUser(client);

    const { outcome } = await user.client.post('/entitlement/sync', { receipt: '{}' });

    assert.equal(outcome, '503 billing_unavailable');
  });

  test('purges an overdue pending account in its worker', async () => {
    const user = await signUpPendingUser(client);
    const { runQuery } = server.database;
    await runQuery(`UPDATE users SET consent_pending_since = '2020-01-01' WHERE id = $1`, [
      user.id,
    ]);

    await runQuery(`SELECT graphile_worker.add_job('purge_expired_records')`);

    await waitUntil(async () => (await user.client.get('/account')).status === 401, 'the purge');
    assert.deepEqual(await runQuery('SELECT FROM users WHERE id = $1', [user.id]), []);
  });

  test('has no development routes', async () => {
    assert.equal((await client.get('/dev/mail')).outcome, '404 not_found');
  });

  const expectedHeaders = {
    'strict-transport-security': /^max-age=31536000/,
    'content-security-policy': /^default-src 'none'/,
    'referrer-policy': /^no-referrer$/,
    'cache-control': /^no-store$/,
  };
  for (const [name, expectedPattern] of Object.entries(expectedHeaders)) {
    test(`sets ${name}`, async () => {
      assert.match((await client.get('/consent/link')).headers.get(name), expectedPattern);
    });
  }

  test('logs no body, address or token', async () => {
    const { email, guardianEmail, secrets } = await createActiveUser();

    assert.deepEqual(listOccurring([email, guardianEmail, ...secrets], getLog()), []);
  });

  test('stores no password, token or written text', async () => {
    const { id, secrets } = await createActiveUser();

    assert.deepEqual(listOccurring([id, ...secrets], await server.database.dumpRows()), [id]);
  });

  test('keeps no id or address after deletion', async () => {
    const user = await createActiveUser();

    await user.client.delete('/account');

    const dump = await server.database.dumpRows();
    assert.deepEqual(listOccurring([user.id, user.email, user.guardianEmail], dump), []);
  });
});
