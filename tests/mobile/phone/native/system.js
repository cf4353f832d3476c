import { createEmitter } from '@stillspark/dev/standIns/emitter.js';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

import { registerExpoModule, registerTurboModule } from './registry.js';

const INTL_MEMBERS_IN_HERMES = [
  'getCanonicalLocales',
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
];
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!INTL_MEMBERS_IN_HERMES.includes(name)) delete Intl[name];
}
delete Array.prototype.toSorted;

// React Native's Jest preset replaces these modules whole, so their events start here.
function createEventSource(mockedModule) {
  const { addListener, emitEvent } = createEmitter();
  mockedModule.addEventListener.mockImplementation((eventName, listener) => ({
    remove: addListener(listener),
  }));
  return emitEvent;
}

export const emitAppState = createEventSource(AppState);
export const emitLink = createEventSource(Linking);
export const pressBackButton = () => DeviceEventEmitter.emit('hardwareBackPress');

/** The state of Android's activity. */
export const activity = {};

export function resetActivity() {
  Object.assign(activity, { isSecure: false, isInBackground: false });
}

registerTurboModule('DeviceEventManager', {
  invokeDefaultBackPressHandler() {
    activity.isInBackground = true;
  },
});

registerExpoModule('ExpoScreenCapture', {
  async preventScreenCapture() {
    activity.isSecure = true;
  },
  async allowScreenCapture() {
    activity.isSecure = false;
  },
});

registerTurboModule('RNCSafeAreaContext', {
  getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }),
});
