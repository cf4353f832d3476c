import { isValidRecord, MAX_ROUTINE_COUNT, mergeRestoredRecord } from '@stillspark/core';

import { RECORD_BATCH_SIZE } from '../records/recordCollection.js';
import { yieldToEventLoop } from '../taskQueue.js';

/** Returns true for an unfinished edit of an entry that has been saved again since. */
async function isOutdatedDraft({ value }, collections) {
  if (!isValidRecord('journalEntries', value)) return false;
  const entry = await collections.journalEntries.findRecord(value);
  return entry !== null && entry.updatedAt > value.updatedAt;
}

/**
 * Merges the records of `source` into `collections`. With `isDryRun` it only counts.
 * Resolves to the count of each outcome (`addedCounts` by collection), `hasChanges` and `backupDate`.
 */
export async function mergeRecords(source, { collections, userId, isDryRun, onProgress }) {
  const summary = {
    addedCounts: {},
    updatedCount: 0,
    unchangedCount: 0,
    invalidCount: 0,
    excessRoutineCount: 0,
  };
  const { addedCounts } = summary;
  const routineCapacity = MAX_ROUTINE_COUNT - (await collections.routines.countRecords());
  let readCount = 0;

  /** Resolves to 'added', 'updated', 'unchanged', 'invalid' or 'excessRoutine'. */
  async function mergeRecord(collectionName, restoredRecord) {
    if (!isValidRecord(collectionName, restoredRecord)) return 'invalid';
    if (collectionName === 'drafts' && (await isOutdatedDraft(restoredRecord, collections))) {
      return 'unchanged';
    }
    const collection = collections[collectionName];
    const storedRecord = await collection.findRecord(restoredRecord);
    const isNewRoutine = collectionName === 'routines' && storedRecord === null;
    if (isNewRoutine && (addedCounts.routines ?? 0) >= routineCapacity) return 'excessRoutine';

    const record = mergeRestoredRecord(collectionName, { storedRecord, restoredRecord, userId });
    if (record === storedRecord) return 'unchanged';
    if (!isDryRun) await collection.saveRecord(record);
    return storedRecord === null ? 'added' : 'updated';
  }

  const { backupDate } = await source.readRecords(async ({ collectionName, record, fraction }) => {
    if (readCount % RECORD_BATCH_SIZE === 0) {
      onProgress(fraction);
      await yieldToEventLoop();
    }
    readCount += 1;
    const outcome = await mergeRecord(collectionName, record);
    if (outcome === 'added') addedCounts[collectionName] = (addedCounts[collectionName] ?? 0) + 1;
    else summary[`${outcome}Count`] += 1;
  });
  const hasChanges = summary.updatedCount > 0 || Object.keys(addedCounts).length > 0;
  return { ...summary, hasChanges, backupDate };
}
