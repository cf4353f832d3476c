import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@stillspark/core';

import { createOnboardedUser } from '../support/apiClient.js';
import { describeOnEachStore } from '../support/testApi.js';

describeOnEachStore('GET /content/bundle', (api) => {
  let client;

  async function listSteps({ premium }) {
    const { courses, steps } = (await client.get('/content/bundle?since=0')).body;
    const courseIds = courses.filter((course) => course.premium === premium).map(({ id }) => id);
    return steps.filter((step) => courseIds.includes(step.courseId));
  }

  async function getContentEncoding(acceptEncoding) {
    const headers = { 'accept-encoding': acceptEncoding };
    return (await client.sendRequest('/content/bundle', { headers })).headers.get(
      'content-encoding',
    );
  }

  beforeEach(async () => {
    ({ client } = await createOnboardedUser(api.client));
  });

  test('returns every collection', async () => {
    const { body } = await client.get('/content/bundle?since=0');

    assert.equal(
      Object.keys(body).sort().join(' '),
      'articles countries courses includesPremium journalPrompts rewards steps tips version',
    );
  });

  test('answers 204 to a current client', async () => {
    assert.equal((await client.get('/content/bundle?since=1')).outcome, '204');
  });

  test('serves a client that is ahead of a restored database', async () => {
    assert.equal((await client.get('/content/bundle?since=9')).body.version, 1);
  });

  test('refuses a version that is no number', async () => {
    assert.equal(
      (await client.get('/content/bundle?since=x')).outcome,
      '400 invalid_request since',
    );
  });

  test('includes premium text during the trial', async () => {
    const [step] = await listSteps({ premium: true });

    assert.match(step.body, /\w+/);
  });

  test('reduces every premium step to its outline after expiry', async () => {
    api.advanceTime(7 * DAY_MS);

    const fieldLists = (await listSteps({ premium: true })).map((step) => Object.keys(step).join());

    assert.deepEqual([...new Set(fieldLists)], ['id,courseId,dayIndex,title']);
  });

  test('reports the missing premium text after expiry', async () => {
    api.advanceTime(7 * DAY_MS);

    assert.equal((await client.get('/content/bundle')).body.includesPremium, false);
  });

  test('keeps free text after expiry', async () => {
    api.advanceTime(7 * DAY_MS);

    const [step] = await listSteps({ premium: false });

    assert.match(step.body, /\w+/);
  });

  test('compresses for a client that accepts gzip', async () => {
    assert.equal(await getContentEncoding('br, gzip;q=0.8'), 'gzip');
  });

  test('does not compress for a client that refuses gzip', async () => {
    assert.equal(await getContentEncoding('identity, gzip;q=0'), null);
  });
});
