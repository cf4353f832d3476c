// expo-file-system needs no stand-in here. Its own in-memory mock throws where the native code does:
// on creating an existing path, and on reading, listing or deleting a missing one.
import { randomFillSync } from 'node:crypto';

import ExpoCrypto from 'expo-crypto/build/ExpoCrypto';
import { Paths } from 'expo-file-system';

import { registerExpoModule, registerTurboModule } from './registry.js';

const secureValues = new Map();
export const storedValues = new Map();

ExpoCrypto.getRandomValues.mockImplementation((bytes) => void randomFillSync(bytes));

registerExpoModule('ExpoSecureStore', {
  getValueWithKeyAsync: async (key) => secureValues.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void secureValues.set(key, value),
  deleteValueWithKeyAsync: async (key) => void secureValues.delete(key),
});

registerTurboModule('RNCAsyncStorage', {
  getAllKeys: (callback) => callback(null, [...storedValues.keys()]),
  multiGet(keys, callback) {
    const pairs = keys.map((key) => [key, storedValues.get(key) ?? null]);
    callback(null, pairs);
  },
  multiSet(pairs, callback) {
    pairs.forEach(([key, value]) => storedValues.set(key, value));
    callback(null);
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => storedValues.delete(key));
    callback(null);
  },
});

beforeEach(() => {
  secureValues.clear();
  storedValues.clear();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});
