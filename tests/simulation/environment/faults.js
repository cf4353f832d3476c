import { sleep } from './virtualTime.js';

const WRITE_CALL_NAMES = ['files.writeText', 'keyValueStore.setItem', 'secureStore.setItem'];

/**
 * Delays the storage calls of one phone, and injects faults into them. An interrupted file write
 * leaves a prefix of its text. The key-value store and the secure store write atomically.
 */
export function createFaultInjector({ fileContents, killProcess, random, logEvent }) {
  const writtenTexts = [];
  let scheduledFault = null;
  let isDiskFull = false;
  let errorCount = 0;

  function takeDueFault(callName) {
    if (scheduledFault === null) return null;
    scheduledFault.callCount -= 1;
    if (scheduledFault.callCount > 0) return null;
    const { type } = scheduledFault;
    scheduledFault = null;
    logEvent(type, `at ${callName}`);
    return type;
  }

  function runStorageCall({ name, callArguments: [path, text] }, runOriginal) {
    const isWrite = WRITE_CALL_NAMES.includes(name);
    const faultType = takeDueFault(name);
    if (isWrite) writtenTexts.push(path, text);
    if (faultType === 'fullDisk') isDiskFull = true;
    if (faultType === 'kill') killProcess();
    const isFailing = ['kill', 'storageError'].includes(faultType) || (isWrite && isDiskFull);
    if (!isFailing) return runOriginal();

    errorCount += 1;
    if (name === 'files.writeText') {
      fileContents.set(path, text.slice(0, random.getInteger(0, text.length - 1)));
      logEvent('tornWrite');
    }
    throw new Error(`injected failure of ${name}`);
  }

  async function interceptCall(call, runOriginal) {
    if (call.name === 'network.fetch') return runOriginal();
    try {
      return await runStorageCall(call, runOriginal);
    } finally {
      await sleep(random.getInteger(1, 20));
    }
  }

  return {
    interceptCall,
    /** Every path, key and value that the app has tried to store. */
    writtenTexts,
    getErrorCount: () => errorCount,
    /** `type` is 'kill', 'storageError' or 'fullDisk'. It occurs `callCount` storage calls from now. */
    scheduleFault(type, callCount) {
      scheduledFault = { type, callCount };
    },
    clearFaults() {
      scheduledFault = null;
      isDiskFull = false;
    },
  };
}
