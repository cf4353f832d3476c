import assert from 'node:assert/strict';

import {
  applyRestore,
  createBackup,
  createExport,
  pickDocument,
  previewRestore,
  shareDocument,
} from '@stillspark/mobile/src/store/dataTransferThunks.js';

import { TRANSFER_OPTIONS } from '../../services/support/transfers.js';
import { findMarkers } from '../model/markers.js';
import { openHome } from './accountActions.js';
import { scheduleStorageFault } from './deviceActions.js';

/** Resolves to the text of the shared file, or to undefined. */
async function shareFile({ account, phone, recordModel }, thunk) {
  const { status } = await phone.runThunk(async (dispatch) => {
    const { document } = await dispatch(thunk);
    await dispatch(shareDocument(document));
  });
  if (status !== 'succeeded') return undefined;
  const { text } = phone.device.documents.sharedDocuments.at(-1);
  account.sharedFiles.push({ text, snapshot: recordModel.takeSnapshot() });
  return text;
}

export async function backUpRecords(context) {
  const text = await shareFile(context, createBackup(TRANSFER_OPTIONS));
  assert.ok(findMarkers(text).length === 0, 'a backup holds plaintext');
}

export const exportRecords = (context) => shareFile(context, createExport(TRANSFER_OPTIONS));

async function attemptRestore({ phone, recordModel }, { text, snapshot }) {
  let hasStartedMerge = false;
  phone.device.documents.pickerContent = text;
  const outcome = await phone.runThunk(async (dispatch) => {
    const document = await dispatch(pickDocument());
    const { source } = await dispatch(previewRestore(TRANSFER_OPTIONS, document));
    hasStartedMerge = true;
    await dispatch(applyRestore(TRANSFER_OPTIONS, source));
  });
  await recordModel.trackRestore(snapshot, outcome);
  return { hasStartedMerge, isComplete: outcome.status === 'succeeded' };
}

/** Restores a recent file of either phone, and repeats an incomplete restore, as its error asks. */
export async function restoreRecords(context) {
  const { account, phone, random } = context;
  const file = random.pickItem(account.sharedFiles.slice(-3));
  if (!file) return;
  // The preview and the merge together make about four storage calls for each record.
  if (random.getBoolean(0.5)) scheduleStorageFault(context, 4 * file.snapshot.length + 10);
  let attempt = await attemptRestore(context, file);
  if (!attempt.hasStartedMerge) return;
  while (!attempt.isComplete) {
    phone.faults.clearFaults();
    phone.device.network.setIsOnline(true);
    await openHome(context);
    attempt = await attemptRestore(context, file);
  }
}
