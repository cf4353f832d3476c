/** Returns `enqueueTask(task)`, which runs asynchronous tasks one at a time, in order. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
}

/** Lets pending input and rendering run before a long operation continues. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
