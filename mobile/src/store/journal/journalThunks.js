import { buildDedupeKey, validateJournalEntry } from '@stillspark/core';

import { assertValid } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { moodRecordsChanged } from '../recordsSlice.js';
import { saveRecordWithAward } from '../sparks/sparkThunks.js';
import { getUpdateTimestamp } from '../updateTimestamp.js';
import { entryRemoved, entrySaved, pageLoaded, selectJournal } from './journalSlice.js';

const getEntries = (user) => user.records.collections.journalEntries;

export const loadNextJournalPage = defineUserThunk(async ({ dispatch, getState, user }) => {
  const { isLoaded, nextCursor } = selectJournal(getState());
  if (isLoaded && nextCursor === null) return;
  const page = await getEntries(user).readPage({ cursor: nextCursor });
  const journal = selectJournal(getState());
  const isAlreadyLoaded = journal.isLoaded !== isLoaded || journal.nextCursor !== nextCursor;
  if (!isAlreadyLoaded) dispatch(pageLoaded(page));
});

/** Resolves to the entry with the `{ id, date }` of `entryKey`, or null. */
export const findEntry = defineUserThunk(({ user }, entryKey) =>
  getEntries(user).findRecord(entryKey),
);

/** `query` is that of the record collection's `countRecords`. */
export const countEntries = defineUserThunk(({ user }, query) =>
  getEntries(user).countRecords(query),
);

/** Saves a new entry. Resolves to the sparks that it earned. */
export const createEntry = defineUserThunk(async ({ dispatch, services, user }, values) => {
  assertValid(validateJournalEntry(values));
  const timestamp = services.device.clock.getNow().toISOString();
  const record = {
    ...values,
    id: services.createId(),
    userId: user.userId,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const event = { dedupeKey: buildDedupeKey('journal', record), localDate: record.date };
  const awardedSparks = await dispatch(
    saveRecordWithAward({ collectionName: 'journalEntries', record, event }),
  );
  dispatch(entrySaved(record));
  dispatch(moodRecordsChanged());
  return awardedSparks;
});

/** Saves an edit, or brings back a deleted entry. Neither earns sparks. */
export const updateEntry = defineUserThunk(async ({ dispatch, services, user }, values) => {
  assertValid(validateJournalEntry(values));
  const updatedAt = getUpdateTimestamp(values, services.device.clock.getNow());
  const entry = { ...values, updatedAt };
  await getEntries(user).saveRecord(entry);
  dispatch(entrySaved(entry));
  dispatch(moodRecordsChanged());
});

/** Returns the id of the draft that holds an unfinished edit of `entryId`, or a new entry. */
export const getEntryDraftId = (entryId = 'new') => `entry-${entryId}`;

export const deleteEntry = defineUserThunk(async ({ dispatch, user }, entry) => {
  await user.drafts.discardDraft(getEntryDraftId(entry.id));
  await getEntries(user).removeRecord(entry);
  dispatch(entryRemoved(entry.id));
  dispatch(moodRecordsChanged());
});
