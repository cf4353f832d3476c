import { AppError, runStorageOperation } from './appError.js';
import { createJsonStorage } from './jsonStorage.js';

// The secure store cannot list its keys. The session token is absent from this list because a
// pending account deletion still needs it.
const ERASABLE_SECURE_NAMES = ['recordKeys', 'appLock'];

/** One user's part of each storage area of the phone. */
export function createUserStorage(userId, { files, keyValueStore, secureStore }) {
  const keyPrefix = `user.${userId}.`;
  const recordDirectory = `records/${userId}`;
  let isErased = false;

  // A response or a timer that outlives the erasure must not write the user's data back.
  const guardWrite = (write) => async (name, text) => {
    if (isErased) throw new AppError('session_closed');
    return write(name, text);
  };
  const guardStore = (store) => ({ ...store, setItem: guardWrite(store.setItem) });

  const storage = createJsonStorage(guardStore(keyValueStore), keyPrefix);
  // A damaged secure value is an error: an app lock that read as absent would open the app.
  const secureStorage = createJsonStorage(guardStore(secureStore), keyPrefix, JSON.parse);

  async function eraseStorage() {
    isErased = true;
    await Promise.all(ERASABLE_SECURE_NAMES.map(secureStorage.removeValue));
    await runStorageOperation(() => files.deleteDirectory(recordDirectory));
    await Promise.all((await storage.listNames()).map(storage.removeValue));
  }

  return {
    storage,
    secureStorage,
    files: { ...files, writeText: guardWrite(files.writeText) },
    recordDirectory,
    eraseStorage,
  };
}
