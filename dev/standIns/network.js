import { createEmitter } from './emitter.js';

/** A network adapter over `fetchFunction` that can be turned off. */
export function createSwitchableNetwork(fetchFunction) {
  const reconnections = createEmitter();
  let isOnline = true;

  return {
    async fetch(url, options) {
      if (!isOnline) throw new TypeError('Network request failed');
      return fetchFunction(url, options);
    },
    subscribeToReconnect: reconnections.addListener,
    emitReconnect: reconnections.emitEvent,
    getIsOnline: () => isOnline,
    setIsOnline(value) {
      isOnline = value;
      if (isOnline) reconnections.emitEvent();
    },
  };
}
