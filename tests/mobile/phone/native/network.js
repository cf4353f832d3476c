import { DeviceEventEmitter, Platform } from 'react-native';

import { registerExpoModule, registerTurboModule } from './registry.js';

const { SharedObject } = globalThis.expo;
const nodeFetch = globalThis.fetch;
const pendingRequests = new Set();
let isConnected = true;

export const requestedUrls = [];

class NativeResponse extends SharedObject {
  get status() {
    return this.result.status;
  }

  async text() {
    return this.result.text;
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    if (!isConnected) throw new Error('The Internet connection appears to be offline.');
    requestedUrls.push(url);
    pendingRequests.add(this);
    const response = await nodeFetch(url, { method, headers, body });
    this.response.result = { status: response.status, text: await response.text() };
    if (!pendingRequests.delete(this)) throw new Error('The request was cancelled.');
  }

  cancel() {}
}

/** A killed process receives no response. */
export const dropPendingRequests = () => pendingRequests.clear();

// Only Android reports reachability. Without it, NetInfo's JavaScript would request a Google host.
const getConnectionState = () => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  ...(Platform.OS === 'android' && { isInternetReachable: isConnected }),
});

export function setIsConnected(value) {
  isConnected = value;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getConnectionState());
}

registerExpoModule('ExpoFetchModule', { NativeRequest, NativeResponse });
// As on a phone, the global is Expo's. It loads after its native module has been registered.
globalThis.fetch = require('expo/fetch').fetch;

registerTurboModule('RNCNetInfo', {
  getCurrentState: async () => getConnectionState(),
  configure() {},
  addListener() {},
  removeListeners() {},
});

beforeEach(() => {
  isConnected = true;
  requestedUrls.length = 0;
});
