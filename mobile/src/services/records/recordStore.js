import { AppError } from '../appError.js';
import { encodeHex } from '../ids.js';
import { createTaskQueue } from '../taskQueue.js';
import { KEY_FUNCTIONS } from './collections.js';
import { createRecordCipher } from './recordCipher.js';
import { createRecordCollection } from './recordCollection.js';
import { createRecordFiles } from './recordFiles.js';

/**
 * One user's encrypted collections. Every operation rejects with `record_keys_missing` while files
 * exist whose keys the secure store no longer has.
 */
export function createRecordStore({ files, secureStorage, recordDirectory }, getRandomBytes) {
  const enqueueTask = createTaskQueue();
  let recordFiles = null;

  const readKeys = () => secureStorage.readValue('recordKeys');

  async function generateKeys() {
    const keys = {
      keyId: encodeHex(getRandomBytes(8)),
      encryptionKey: encodeHex(getRandomBytes(32)),
      authenticationKey: encodeHex(getRandomBytes(32)),
    };
    await secureStorage.writeValue('recordKeys', keys);
    return keys;
  }

  /** A failed read rejects, so it never leads to new keys. The next operation reads again. */
  async function loadKeys() {
    const storedKeys = await readKeys();
    if (storedKeys !== null) return storedKeys;
    const keyIds = await files.listNames(recordDirectory);
    if (keyIds.length > 0) throw new AppError('record_keys_missing');
    return generateKeys();
  }

  const openRecordFiles = () =>
    enqueueTask(async () => {
      if (recordFiles === null) {
        const keys = await loadKeys();
        const cipher = createRecordCipher(keys, getRandomBytes);
        const rootDirectory = `${recordDirectory}/${keys.keyId}`;
        recordFiles = createRecordFiles({ files, cipher, rootDirectory });
      }
      return recordFiles;
    });

  /** New keys get a directory of their own, so the files of the lost keys stay untouched. */
  const replaceMissingKeys = () =>
    enqueueTask(async () => {
      if ((await readKeys()) === null) await generateKeys();
    });

  const collections = Object.fromEntries(
    Object.entries(KEY_FUNCTIONS).map(([collectionName, getKey]) => [
      collectionName,
      createRecordCollection({ collectionName, getKey, openRecordFiles }),
    ]),
  );

  return { collections, replaceMissingKeys };
}
