// With graphile-worker's backoff this spans eight days, longer than any mail stays pending.
const MAX_ATTEMPTS = 42;

export function createJobQueue(workerUtils) {
  return {
    addJob: (taskName, payload) =>
      workerUtils.addJob(taskName, payload, { maxAttempts: MAX_ATTEMPTS }),
  };
}
