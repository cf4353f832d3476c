import { AppError } from '@stillspark/mobile/src/services/appError.js';
import { createAppStore } from '@stillspark/mobile/src/store/index.js';
import { launchApp, subscribeToDevice } from '@stillspark/mobile/src/store/lifecycleThunks.js';

import { createTestPhone } from '../../support/testPhone.js';
import { createFaultInjector } from './faults.js';
import { API_URL } from './server.js';
import { createTransport } from './transport.js';

const REFUSAL_CODES = ['offline', 'unauthorized', 'subscription_required', 'daily_limit_reached'];
const STORAGE_ERROR_CODES = ['storage_failed', 'restore_incomplete'];

/** A test phone that runs the app's store and services over a faulty disk and connection. */
export function createSimulatedPhone({ server, random, logEvent }) {
  const transport = createTransport({ server, random, logEvent });
  const testPhone = createTestPhone(API_URL, transport.fetchResponse);
  const { device, fileContents } = testPhone;
  const faults = createFaultInjector({ fileContents, killProcess, random, logEvent });
  let app = null;
  let lastCreatedId = null;
  device.getRandomBytes = random.getBytes;
  testPhone.interceptCalls(faults.interceptCall);

  function killProcess() {
    testPhone.killProcess();
    app?.exitHandlers.forEach((handleExit) => handleExit());
    app = null;
  }

  function startApp() {
    killProcess();
    const services = testPhone.startProcess();
    const createId = () => (lastCreatedId = services.createId());
    const store = createAppStore({ ...services, createId });
    app = { services, store, exitHandlers: [store.dispatch(subscribeToDevice())] };
    return runThunk(launchApp());
  }

  async function awaitOutcome(thunk) {
    const initialErrorCount = faults.getErrorCount();
    const hasStorageError = () => faults.getErrorCount() > initialErrorCount;
    try {
      const value = await app.store.dispatch(thunk);
      return { status: 'succeeded', value, hadStorageError: hasStorageError() };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      logEvent('rejection', error.code);
      if (error.code === 'session_closed') return { status: 'interrupted' };
      const isInjected = STORAGE_ERROR_CODES.includes(error.code) && hasStorageError();
      if (isInjected || REFUSAL_CODES.includes(error.code)) return { status: 'failed' };
      throw error;
    }
  }

  /**
   * Resolves to what the user is told: the `status` 'succeeded' (with `value`), 'failed', or
   * 'interrupted' by a kill or a sign-out. An error that no fault explains rejects.
   */
  const runThunk = (thunk) =>
    new Promise((resolve, reject) => {
      if (app === null) return resolve({ status: 'interrupted' });
      app.exitHandlers.push(() => resolve({ status: 'interrupted' }));
      awaitOutcome(thunk).then(resolve, reject);
    });

  return {
    ...testPhone,
    transport,
    faults,
    killProcess,
    startApp,
    runThunk,
    isRunning: () => app !== null,
    getState: () => app.store.getState(),
    getSession: () => app.services.session,
    getLastCreatedId: () => lastCreatedId,
  };
}
