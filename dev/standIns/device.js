import { createAppWindow } from './appWindow.js';
import { createBiometrics } from './biometrics.js';
import { createDocuments } from './documents.js';
import { createEmitter } from './emitter.js';
import { createFiles, createKeyValueStore } from './storage.js';

function createAppState() {
  const changes = createEmitter();
  return { subscribeToChanges: changes.addListener, emitChange: changes.emitEvent };
}

function createLinks() {
  const incomingUrls = createEmitter();
  const links = {
    openedUrls: [],
    initialUrl: null,
    canOpenUrls: true,
    async openUrl(url) {
      if (!links.canOpenUrls) throw new Error(`no handler for url ${url}`);
      links.openedUrls.push(url);
    },
    openSystemSettings: () => links.openUrl('app-settings:'),
    getInitialUrl: async () => links.initialUrl,
    subscribeToUrls: incomingUrls.addListener,
    emitUrl: incomingUrls.emitEvent,
  };
  return links;
}

function createHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSelection: () => playedEffects.push('selection'),
    playImpact: () => playedEffects.push('impact'),
    playSuccess: () => playedEffects.push('success'),
  };
}

/** The device of the browser preview and the tests, without its clock, network and time picker. */
export function createStandInDevice({ fileContents, storedValues, secureValues }) {
  const backButtonPresses = createEmitter();

  return {
    appState: createAppState(),
    appWindow: createAppWindow(),
    biometrics: createBiometrics(),
    documents: createDocuments(),
    files: createFiles(fileContents),
    haptics: createHaptics(),
    keyValueStore: createKeyValueStore(storedValues),
    links: createLinks(),
    secureStore: createKeyValueStore(secureValues),
    getFocusedField: () => null,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    getRegionCode: () => 'GB',
    subscribeToBackButton: backButtonPresses.addListener,
    pressBackButton: backButtonPresses.emitEvent,
    useKeepAwake() {},
  };
}
