import { runStorageOperation } from './appError.js';

/** A damaged value reads as absent, because an error would recur at every launch. */
function parseOrDiscard(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Stores JSON values under `prefix` in `store`: the key-value store or the secure store. */
export function createJsonStorage(store, prefix, parseText = parseOrDiscard) {
  return {
    readValue: (name) =>
      runStorageOperation(async () => parseText(await store.getItem(prefix + name))),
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
