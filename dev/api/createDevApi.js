import cors from '@fastify/cors';
import { formatProblem } from '@stillspark/content';
import { createApp, createRateLimits, createTasks, publishContent } from '@stillspark/server';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { registerControlRoutes } from './controlRoutes.js';
import { createMemoryRepositories } from './memory/createMemoryRepositories.js';
import {
  cannedCoach,
  createImmediateJobQueue,
  createOffsetClock,
  createRecordingMailer,
  verifyDevReceipt,
} from './standIns.js';

/**
 * Builds the real application on stand-ins and publishes the content. `overrides` replaces
 * stand-ins, for example `repositories` or `coach`. Returns the app with its dependencies.
 */
export async function createDevApi({ contentDirectory, ...overrides } = {}) {
  const standIns = {
    repositories: createMemoryRepositories(),
    rateLimits: createRateLimits((options) => new RateLimiterMemory(options)),
    mailer: createRecordingMailer(),
    clock: createOffsetClock(),
    coach: cannedCoach,
    verifyReceipt: verifyDevReceipt,
    config: { appLinkPrefix: 'stillspark://', contactEmail: 'hello@stillspark.test' },
    ...overrides,
  };
  const dependencies = { ...standIns, jobQueue: createImmediateJobQueue(createTasks(standIns)) };

  const { status, problems } = await publishContent(dependencies.repositories, contentDirectory);
  if (status === 'refused') {
    throw new Error(`The content cannot be published:\n${problems.map(formatProblem).join('\n')}`);
  }

  const app = createApp(dependencies, { logger: { level: 'error' }, forceCloseConnections: true });
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  app.register(registerControlRoutes, dependencies);

  /** Returns the local URL. Mail links use `publicUrl`, which defaults to it. */
  async function startListening({ host = '127.0.0.1', port = 0, publicUrl } = {}) {
    const url = await app.listen({ host, port });
    dependencies.config.publicUrl = publicUrl ?? url;
    return url;
  }

  return { ...dependencies, app, startListening };
}
