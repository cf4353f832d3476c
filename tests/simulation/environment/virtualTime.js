import assert from 'node:assert/strict';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

const MAX_TIMER_COUNT = 500_000;

// `{ dueTimestamp, callback }`, in the order in which they fire.
let timers = [];
let currentTimestamp = 0;
let blockingTask = null;

function setVirtualTimeout(callback, delayMs) {
  const timer = { dueTimestamp: currentTimestamp + delayMs, callback };
  const index = timers.findLastIndex(({ dueTimestamp }) => dueTimestamp <= timer.dueTimestamp);
  timers.splice(index + 1, 0, timer);
  return timer;
}

function clearVirtualTimeout(clearedTimer) {
  timers = timers.filter((timer) => timer !== clearedTimer);
}

async function fireAllTimers() {
  await flushMicrotasks();
  for (let timerCount = 0; timers.length > 0; timerCount += 1) {
    assert.ok(timerCount < MAX_TIMER_COUNT, 'livelock: the run exceeded MAX_TIMER_COUNT');
    const timer = timers.shift();
    currentTimestamp = timer.dueTimestamp;
    timer.callback();
    await blockingTask;
    await flushMicrotasks();
  }
}

export const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Runs `task`, which does real I/O, while no timer fires. Its real duration then has no effect. */
export const runBlockingTask = (task) =>
  new Promise((resolve, reject) => {
    setTimeout(() => {
      blockingTask = task().then(resolve, reject);
    }, 0);
  });

/**
 * Runs `task` with `Date.now` and `setTimeout` on a virtual clock. Timers fire one at a time, each
 * after all the promise callbacks of the one before, so the order of events is repeatable.
 */
export async function runInVirtualTime(startTimestamp, task) {
  const realTimerFunctions = { setTimeout, clearTimeout };
  const getRealTimestamp = Date.now;
  timers = [];
  currentTimestamp = startTimestamp;
  Object.assign(globalThis, { setTimeout: setVirtualTimeout, clearTimeout: clearVirtualTimeout });
  Date.now = () => currentTimestamp;
  try {
    let isSettled = false;
    const result = task();
    Promise.allSettled([result]).then(() => (isSettled = true));
    await fireAllTimers();
    assert.ok(isSettled, 'deadlock: an operation is pending, and no timer is left');
    return await result;
  } finally {
    Object.assign(globalThis, realTimerFunctions);
    Date.now = getRealTimestamp;
  }
}
