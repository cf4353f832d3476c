import assert from 'node:assert/strict';

import { createPool, createPostgresRepositories, publishContent } from '@stillspark/server';

import { startServerInstance } from './commands.js';
import { createMigratedDatabase } from './postgres.js';
import { startReverseProxy } from './reverseProxy.js';
import { startSmtpInbox } from './smtpInbox.js';

/** Unlike `npm run content:publish`, this leaves the directory's manifest as it is. */
async function publishToDatabase(databaseUrl, contentDirectory) {
  const pool = createPool(databaseUrl);
  const { problems } = await publishContent(createPostgresRepositories(pool), contentDirectory);
  await pool.end();
  assert.equal(problems, undefined);
}

/** Creates what a server needs: a database with the content, an SMTP inbox and the `environment`. */
export async function createDeployment({ contentDirectory } = {}) {
  const database = await createMigratedDatabase();
  await publishToDatabase(database.url, contentDirectory);
  const inbox = await startSmtpInbox();

  return {
    database,
    inbox,
    environment: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Stillspark <hello@stillspark.test>',
      PUBLIC_URL: 'https://stillspark.test',
      TRUSTED_PROXY_ADDRESSES: '127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
    },
    async remove() {
      await inbox.stop();
      await database.drop();
    },
  };
}

/**
 * Starts `npm start` on a new deployment. `url` is the plain HTTP address of a proxy in front of
 * it. Open a mail's link at `url + extractLinkPath(mail)`.
 */
export async function startProductionServer({ contentDirectory } = {}) {
  const { remove, ...deployment } = await createDeployment({ contentDirectory });
  const instance = await startServerInstance(deployment.environment).catch(async (error) => {
    await remove();
    throw error;
  });
  const proxy = await startReverseProxy(instance.url);

  return {
    ...deployment,
    url: proxy.url,
    output: instance.output,
    async stop() {
      proxy.stop();
      await instance.stop();
      await remove();
    },
  };
}
