import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { Logger, run as startRunner } from 'graphile-worker';

const CRONTAB = '17 * * * * purge_expired_records ?max=1';
const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 1000;

/** graphile-worker logs and stores a failed job's message, and an SMTP error names the recipient. */
function redactTaskErrors(tasks, logger) {
  const wrapTask = (taskName) => async (payload) => {
    try {
      await tasks[taskName](payload);
    } catch (error) {
      logger.error({ err: error, taskName }, 'task failed');
      throw new Error(error.code ?? error.name);
    }
  };
  return Object.fromEntries(Object.keys(tasks).map((taskName) => [taskName, wrapTask(taskName)]));
}

function createRunnerOptions({ pool, tasks, logger }) {
  const writeLog = (level, message) => logger[level === 'warning' ? 'warn' : level](message);
  return {
    pgPool: pool,
    taskList: redactTaskErrors(tasks, logger),
    crontab: CRONTAB,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new Logger(() => writeLog),
    // Unbatched, a failure to record a job's result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/**
 * Runs jobs until the returned function is called; that function waits for the running ones.
 * graphile-worker shuts down if the database is unreachable as a job ends, so it is restarted here.
 */
export function startWorker({ workerUtils, ...dependencies }) {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');
  const events = new EventEmitter();
  const workerPoolIds = [];
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));

  async function runUntilStopped() {
    // The jobs of a runner that shut down would otherwise stay locked for four hours.
    await workerUtils.forceUnlockWorkers(workerPoolIds);
    const runner = await startRunner({ ...createRunnerOptions(dependencies), events });
    await Promise.race([runner.promise, stopRequest]);
    if (controller.signal.aborted) await runner.stop();
  }

  async function superviseRunner() {
    while (!controller.signal.aborted) {
      try {
        await runUntilStopped();
      } catch (error) {
        dependencies.logger.error({ err: error }, 'job runner failed');
      }
      await Promise.race([delay(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
    }
  }

  const supervision = superviseRunner();
  return function stopWorker() {
    controller.abort();
    return supervision;
  };
}
