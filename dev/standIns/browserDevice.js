import { createStandInDevice } from './device.js';
import TimePicker from './TimePicker.js';

function createLocalStorageMap(prefix) {
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** The stand-in device, with storage that survives a reload of the page. */
export function createBrowserDevice() {
  const device = createStandInDevice({
    fileContents: createLocalStorageMap('files/'),
    storedValues: createLocalStorageMap('values/'),
    secureValues: createLocalStorageMap('secure/'),
  });
  document.addEventListener('visibilitychange', () =>
    device.appState.emitChange(document.hidden ? 'background' : 'active'),
  );
  return { ...device, TimePicker };
}
