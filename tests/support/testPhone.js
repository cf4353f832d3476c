import { createApiControls } from '@stillspark/dev/apiControls.js';
import { createFakeBillingService } from '@stillspark/dev/standIns/billing.js';
import { createAdjustableClock } from '@stillspark/dev/standIns/clock.js';
import { createStandInDevice } from '@stillspark/dev/standIns/device.js';
import { createSwitchableNetwork } from '@stillspark/dev/standIns/network.js';
import { createFakeReminderService } from '@stillspark/dev/standIns/reminders.js';
import { createServices } from '@stillspark/mobile/src/services/index.js';

const IO_METHOD_NAMES = {
  files: ['listNames', 'readText', 'writeText', 'deleteFile', 'deleteDirectory'],
  keyValueStore: ['getItem', 'setItem', 'removeItem', 'getAllKeys'],
  secureStore: ['getItem', 'setItem', 'removeItem'],
  network: ['fetch'],
};

/** Returns a copy of `device` whose storage and network calls go through `runCall`. */
function routeCalls(device, runCall) {
  const adapters = Object.entries(IO_METHOD_NAMES).map(([adapterName, methodNames]) => {
    const methods = methodNames.map((methodName) => [
      methodName,
      (...callArguments) =>
        runCall({ name: `${adapterName}.${methodName}`, callArguments }, () =>
          device[adapterName][methodName](...callArguments),
        ),
    ]);
    return [adapterName, { ...device[adapterName], ...Object.fromEntries(methods) }];
  });
  return { ...device, ...Object.fromEntries(adapters) };
}

/** A phone whose storage outlives the app's process. It has no dependency on React. */
export function createTestPhone(apiUrl, fetchResponse = fetch) {
  const storage = { fileContents: new Map(), storedValues: new Map(), secureValues: new Map() };
  const requests = [];
  const apiControls = createApiControls(apiUrl);
  const clock = createAdjustableClock('Europe/Berlin');
  const network = createSwitchableNetwork((url, options) => {
    const { method, headers, body } = options;
    requests.push({ method, path: url.slice(apiUrl.length), headers, body });
    return fetchResponse(url, options);
  });
  const device = { ...createStandInDevice(storage), clock, network };
  const billing = createFakeBillingService({ clock, network });
  const reminders = createFakeReminderService();
  let processId = 0;
  let interceptor = null;

  function killProcess() {
    processId += 1;
  }

  /** Kills the running process, and returns the services of a new one. */
  function startProcess(serviceOverrides) {
    killProcess();
    const ownProcessId = processId;
    // A killed process does nothing more: its storage and network calls never settle.
    const stopIfKilled = () => (processId === ownProcessId ? undefined : new Promise(() => {}));
    const processDevice = routeCalls(device, async (call, runOriginal) => {
      await stopIfKilled();
      try {
        return await (interceptor ? interceptor(call, runOriginal) : runOriginal());
      } finally {
        await stopIfKilled();
      }
    });
    return createServices({
      apiUrl,
      device: processDevice,
      billing,
      reminders,
      ...serviceOverrides,
    });
  }

  /** Moves the server's clock and this phone's clock to `time`: a Date, timestamp or ISO string. */
  async function setTime(time) {
    const offsetMs = new Date(time).getTime() - Date.now();
    await apiControls.setClockOffsetMs(offsetMs);
    clock.setOffsetMs(offsetMs);
  }

  return {
    ...storage,
    apiUrl,
    apiControls,
    requests,
    device,
    billing,
    reminders,
    startProcess,
    killProcess,
    setTime,
    /**
     * Routes storage and network calls through `handler({ name, callArguments }, runOriginal)`, where
     * `name` is, for example, 'files.writeText'. Null removes the handler.
     */
    interceptCalls(handler) {
      interceptor = handler;
    },
  };
}
