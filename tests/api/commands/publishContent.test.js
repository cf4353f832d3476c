import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, test } from 'node:test';

import { createApiClient, createOnboardedUser } from '../../support/apiClient.js';
import { runScript } from '../../support/commands.js';
import { createContentCopy } from '../../support/contentCopy.js';
import { REQUIRES_POSTGRES } from '../../support/postgres.js';
import { startProductionServer } from '../../support/productionServer.js';

describe('npm run content:publish', REQUIRES_POSTGRES, () => {
  let content;
  let server;
  let client;
  const runPublish = () =>
    runScript('content:publish', {
      environment: server.environment,
      commandArguments: [content.directory],
    });

  beforeEach(async () => {
    content = await createContentCopy();
    server = await startProductionServer();
    ({ client } = await createOnboardedUser(createApiClient(server.url)));
  });
  afterEach(() => Promise.all([server.stop(), content.remove()]));

  test('reaches a running server that has cached the previous version', async () => {
    await client.get('/content/bundle?since=0');
    await content.setStepTitle('stress', 1, 'A new title');

    await runPublish();

    assert.equal((await client.get('/content/bundle?since=1')).body.steps[0].title, 'A new title');
  });

  test('stores one version when run twice at once', async () => {
    await content.setStepTitle('stress', 1, 'A new title');

    const results = await Promise.all([runPublish(), runPublish()]);

    assert.deepEqual(results.map(({ stdout }) => stdout).sort(), [
      'Nothing has changed since version 2.\n',
      'Published version 2.\n',
    ]);
  });

  test('writes the manifest', async () => {
    await runPublish();

    assert.equal(existsSync(path.join(content.directory, 'published.json')), true);
  });

  test('publishes nothing when one file has a problem', async () => {
    await content.setStepTitle('stress', 1, 'A new title');
    await content.setStepTitle('stress', 2, '""');

    await runPublish();

    assert.equal((await client.get('/content/bundle?since=1')).outcome, '204');
  });

  test('refuses a renamed step that only the database knows as published', async () => {
    const stepPath = await content.getStepPath('stress', 1);
    await rename(stepPath, path.join(stepPath, '../01-renamed.md'));

    const { stderr } = await runPublish();

    assert.match(stderr, /courses\/stress.*day 1.*Nothing was published/s);
  });
});
