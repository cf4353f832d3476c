import { createRecordStore } from '@stillspark/mobile/src/services/records/recordStore.js';
import { createUserStorage } from '@stillspark/mobile/src/services/userStorage.js';

/** Reads the records on `phone` from outside the app's process, without faults or delays. */
export function createRecordReader({ device, fileContents }, account) {
  const openCollection = (collectionName) =>
    createRecordStore(createUserStorage(account.userId, device)).collections[collectionName];
  // Opening a record store that has no files would generate keys.
  const hasFiles = () => fileContents.size > 0;

  return {
    findRecord: async (key) =>
      hasFiles() ? openCollection(key.collectionName).findRecord(key) : null,

    async listRecords(collectionName, query) {
      if (!hasFiles()) return [];
      return (await openCollection(collectionName).readPage(query)).records;
    },
  };
}
