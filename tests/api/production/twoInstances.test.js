import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import {
  buildCoachMessage,
  buildSignUp,
  countParallelOutcomes,
  createApiClient,
  createOnboardedUser,
  generateEmail,
  signUpPendingUser,
  signUpUser,
} from '../../support/apiClient.js';
import { startServerInstance } from '../../support/commands.js';
import { REQUIRES_POSTGRES } from '../../support/postgres.js';
import { createDeployment } from '../../support/productionServer.js';
import { extractToken } from '../../support/smtpInbox.js';
import { buildJournalEvent, buildRoutineEvent, getSparkTotal } from '../../support/sparkEvents.js';
import { waitUntil } from '../../support/waitUntil.js';

describe('two instances on one database', REQUIRES_POSTGRES, () => {
  let deployment;
  let instances;
  const getClient = (index = 0, sessionToken) =>
    createApiClient(instances[index % 2].url, sessionToken);

  function postInParallel({ requestCount, path, buildBody, sessionToken }) {
    return countParallelOutcomes(requestCount, (index) =>
      getClient(index, sessionToken).post(path, buildBody()),
    );
  }

  async function getTotalAfterParallelUploads(buildEvent) {
    const { client, sessionToken, createdAt } = await createOnboardedUser(getClient());
    const buildBody = () => ({ events: [buildEvent(createdAt.slice(0, 10))] });
    const outcomes = await postInParallel({
      requestCount: 30,
      path: '/spark-events',
      buildBody,
      sessionToken,
    });
    assert.deepEqual(outcomes, { 200: 30 });
    return getSparkTotal(client);
  }

  before(async () => {
    deployment = await createDeployment();
    instances = await Promise.all([1, 2].map(() => startServerInstance(deployment.environment)));
  });
  after(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await deployment.remove();
  });

  test('redeem a link once among twenty requests', async () => {
    const email = generateEmail();
    await getClient().post('/auth/signup', buildSignUp({ email, password: undefined }));
    const linkToken = extractToken(await deployment.inbox.waitForMail(email));

    const outcomes = await postInParallel({
      requestCount: 20,
      path: '/auth/signin',
      buildBody: () => ({ email, linkToken }),
    });

    assert.deepEqual(outcomes, { 200: 1, '400 invalid_token': 19 });
  });

  test('register an address once among ten requests', async () => {
    const signUp = buildSignUp();

    const outcomes = await postInParallel({
      requestCount: 10,
      path: '/auth/signup',
      buildBody: () => signUp,
    });

    assert.deepEqual(outcomes, { 201: 1, '409 email_taken email': 9 });
  });

  test('answer forty of sixty coach messages', async () => {
    const { sessionToken } = await createOnboardedUser(getClient());

    const outcomes = await postInParallel({
      requestCount: 60,
      path: '/coach/messages',
      buildBody: buildCoachMessage,
      sessionToken,
    });

    assert.deepEqual(outcomes, { 200: 40, '429 daily_limit_reached': 20 });
  });

  test('check ten of thirty wrong passwords', async () => {
    const { email } = await signUpUser(getClient());

    const outcomes = await postInParallel({
      requestCount: 30,
      path: '/auth/signin',
      buildBody: () => ({ email, password: 'wrong' }),
    });

    assert.deepEqual(outcomes, { '400 invalid_credentials': 10, '429 rate_limited': 20 });
  });

  test('award a repeated event once', async () => {
    assert.equal(await getTotalAfterParallelUploads(buildJournalEvent), 5);
  });

  test('award ten of thirty routines', async () => {
    assert.equal(await getTotalAfterParallelUploads(buildRoutineEvent), 30);
  });

  test('deliver five mails to a guardian named in seven sign-ups', async () => {
    const guardianEmail = generateEmail();
    const isQueueSettled = async () => {
      const jobs = await deployment.database.runQuery(
        'SELECT last_error FROM graphile_worker.jobs',
      );
      return jobs.every((job) => job.last_error === 'rate_limited');
    };

    for (let index = 0; index < 7; index += 1)
      await signUpPendingUser(getClient(index), { guardianEmail });
    await waitUntil(isQueueSettled, 'every mail to be sent or postponed');

    assert.equal(deployment.inbox.messages.filter(({ to }) => to === guardianEmail).length, 5);
  });
});
