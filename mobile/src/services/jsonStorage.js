import { runStorageOperation } from './appError.js';

/** Stores JSON values under `prefix` in `store`: the key-value store or the secure store. */
export function createJsonStorage(store, prefix) {
  return {
    readValue: (name) =>
      runStorageOperation(async () => JSON.parse(await store.getItem(prefix + name))),
    writeValue: (name, value) =>
      runStorageOperation(() => store.setItem(prefix + name, JSON.stringify(value))),
    removeValue: (name) => runStorageOperation(() => store.removeItem(prefix + name)),
    listNames: () =>
      runStorageOperation(async () => {
        const keys = await store.getAllKeys();
        return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
      }),
  };
}
