// The production entry point: reads the environment and builds the real dependencies.
import { readFileSync } from 'node:fs';

import { makeWorkerUtils } from 'graphile-worker';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { ApiError } from './apiError.js';
import { createApp } from './app.js';
import { createCoach } from './coach/engine/index.js';
import { createPostgresRepositories } from './database/createPostgresRepositories.js';
import { assertMigrated } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { requireTls } from './http/hooks.js';
import { createJobQueue } from './jobs/jobQueue.js';
import { createTasks } from './jobs/tasks.js';
import { startWorker } from './jobs/worker.js';
import { createLogger, RequestLogController } from './logging.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createRateLimits } from './rateLimits.js';
import { runCommand } from './runCommand.js';
import { buildConfig, readVariables, serverVariables } from './settings.js';
import { systemClock } from './time.js';

/** Store billing is not connected. Until it is, `admin grant-subscription` gives access. */
async function verifyReceipt() {
  throw new ApiError('billing_unavailable');
}

function createDependencies({ variables, pool, workerUtils }) {
  const limiterStore = { storeClient: pool, tableName: 'rate_limits', tableCreated: true };
  return {
    repositories: createPostgresRepositories(pool),
    rateLimits: createRateLimits((limit) => new RateLimiterPostgres({ ...limit, ...limiterStore })),
    jobQueue: createJobQueue(workerUtils),
    mailer: createSmtpMailer(variables),
    coach: createCoach(),
    verifyReceipt,
    clock: systemClock,
    config: buildConfig(variables),
  };
}

function createServerOptions({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXY_ADDRESSES }, logger) {
  return {
    https: TLS_CERT_FILE && { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) },
    trustProxy: TRUSTED_PROXY_ADDRESSES,
    loggerInstance: logger,
    logController: new RequestLogController(),
  };
}

function waitForShutdownSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
}

await runCommand(async () => {
  const variables = readVariables(serverVariables);
  const logger = createLogger();
  const pool = createPool(variables.DATABASE_URL);
  await assertMigrated(pool);
  const workerUtils = await makeWorkerUtils({ pgPool: pool });
  const dependencies = createDependencies({ variables, pool, workerUtils });

  const app = createApp(dependencies, createServerOptions(variables, logger));
  app.addHook('onRequest', requireTls);
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: variables.HOST, port: variables.PORT });
  const stopWorker = startWorker({ pool, workerUtils, tasks: createTasks(dependencies), logger });

  logger.info({ signal: await shutdownSignal }, 'finishing running requests and jobs');
  await Promise.all([app.close(), stopWorker()]);
  dependencies.mailer.close();
  await pool.end();
});
