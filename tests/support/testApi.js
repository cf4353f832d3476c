import { after, before, beforeEach, describe } from 'node:test';

import { createDevApi } from '@stillspark/dev/api/createDevApi.js';
import { createPool, createPostgresRepositories } from '@stillspark/server';

import { createApiClient, signUpPendingUser } from './apiClient.js';
import { createMigratedDatabase, REQUIRES_POSTGRES } from './postgres.js';
import { extractToken, findMail } from './smtpInbox.js';

const START_TIME = '2027-03-01T12:00:00.000Z';

/**
 * Serves the API in this process for the enclosing suite. Its clock stands still, and returns to
 * START_TIME before each test. `createOverrides` returns the stand-ins to replace.
 */
export function setUpTestApi(createOverrides = () => ({})) {
  let currentTime = Date.parse(START_TIME);
  const clock = { getNow: () => new Date(currentTime) };

  const api = {
    setTime: (timestamp) => (currentTime = Date.parse(timestamp)),
    advanceTime: (durationMs) => (currentTime += durationMs),
    runPurge: () => api.jobQueue.addJob('purge_expired_records'),
    listMails: (recipient) => api.mailer.messages.filter(({ to }) => to === recipient),
    getLatestToken: (recipient) => extractToken(findMail(api.mailer.messages, recipient)),
    signUpPendingUser: (overrides) =>
      signUpPendingUser(api.client, { birthYear: 2013, ...overrides }),

    /** Asks the route at `path` to mail a link to the one address in `body`; returns its token. */
    async requestToken(path, body) {
      await api.client.post(path, body);
      return api.getLatestToken(Object.values(body)[0]);
    },
  };

  before(async () => {
    Object.assign(api, await createDevApi({ ...(await createOverrides()), clock }));
    api.url = await api.startListening();
    api.client = createApiClient(api.url);
  });
  beforeEach(() => api.setTime(START_TIME));
  after(() => api.app?.close());
  return api;
}

function setUpPostgresApi() {
  let database;
  let pool;
  const api = setUpTestApi(async () => {
    database = await createMigratedDatabase();
    pool = createPool(database.url);
    return { repositories: createPostgresRepositories(pool) };
  });
  after(async () => {
    await pool.end();
    await database.drop();
  });
  return api;
}

/** Runs `defineTests(api)` once on the in-memory repositories and once on PostgreSQL. */
export function describeOnEachStore(name, defineTests) {
  describe(`${name} (in memory)`, () => defineTests(setUpTestApi()));
  describe(`${name} (PostgreSQL)`, REQUIRES_POSTGRES, () => defineTests(setUpPostgresApi()));
}
