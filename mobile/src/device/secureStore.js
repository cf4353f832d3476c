import * as SecureStore from 'expo-secure-store';

// Unlike the THIS_DEVICE_ONLY levels, this one lets an iOS device transfer carry the record keys
// together with the files.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED };

export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
