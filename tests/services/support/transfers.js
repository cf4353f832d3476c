import {
  applyRestore,
  createBackup,
  createExport,
  pickDocument,
  previewRestore,
  shareDocument,
} from '@stillspark/mobile/src/store/dataTransferThunks.js';

export const TRANSFER_OPTIONS = { signal: new AbortController().signal, onProgress() {} };

async function shareFile({ dispatch, phone }, thunk) {
  const { document } = await dispatch(thunk);
  await dispatch(shareDocument(document));
  return phone.device.documents.sharedDocuments.at(-1).text;
}

export const shareBackup = (app) => shareFile(app, createBackup(TRANSFER_OPTIONS));

export const shareExport = (app) => shareFile(app, createExport(TRANSFER_OPTIONS));

export async function previewFile({ dispatch, phone }, content) {
  phone.device.documents.pickerContent = content;
  return dispatch(previewRestore(TRANSFER_OPTIONS, await dispatch(pickDocument())));
}

/** Previews and restores `content`, a string or bytes. Resolves to the preview's summary. */
export async function restoreFile(app, content) {
  const { source, summary } = await previewFile(app, content);
  await app.dispatch(applyRestore(TRANSFER_OPTIONS, source));
  return summary;
}

export async function storeRecords(app, recordsByCollection) {
  for (const [collectionName, records] of Object.entries(recordsByCollection)) {
    const collection = app.getUser().records.collections[collectionName];
    await Promise.all(records.map(collection.saveRecord));
  }
}

/** Resolves to the records of every collection, by collection name. */
export async function readRecords(app) {
  const recordsByCollection = {};
  for (const [collectionName, collection] of Object.entries(app.getUser().records.collections)) {
    recordsByCollection[collectionName] = (await collection.readAll()).records;
  }
  return recordsByCollection;
}
