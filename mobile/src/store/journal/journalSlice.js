import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { addDays, getPromptOfTheDay, getPromptsForDate } from '@stillspark/core';

import { selectLocalDate, selectLocalHour } from '../clockSlice.js';
import { selectJournalPrompts } from '../content/contentSlice.js';
import { recordsLoaded } from '../recordsSlice.js';

// Until this hour, a new entry may be dated to the day that has just ended.
const PREVIOUS_DATE_END_HOUR = 4;
const DEFAULT_MOOD = 3;

const entryAdapter = createEntityAdapter({
  sortComparer: (first, second) => (first.date + first.id < second.date + second.id ? 1 : -1),
});

/** The decrypted pages of the journal list, newest first. */
export const journalSlice = createSlice({
  name: 'journal',
  initialState: entryAdapter.getInitialState({
    isLoaded: false,
    nextCursor: null,
    unreadableCount: 0,
  }),
  reducers: {
    pageLoaded(journal, { payload: page }) {
      entryAdapter.setMany(journal, page.records);
      journal.isLoaded = true;
      journal.nextCursor = page.nextCursor;
      journal.unreadableCount += page.unreadableCount;
    },
    entrySaved(journal, { payload: entry }) {
      // An entry older than the loaded pages appears when its own page loads.
      const oldestEntry = journal.entities[journal.ids.at(-1)];
      const isOnLaterPage = journal.nextCursor !== null && entry.date < oldestEntry?.date;
      if (!isOnLaterPage) entryAdapter.setOne(journal, entry);
    },
    entryRemoved: entryAdapter.removeOne,
  },
  extraReducers: (builder) => builder.addCase(recordsLoaded, () => journalSlice.getInitialState()),
});

export const { pageLoaded, entrySaved, entryRemoved } = journalSlice.actions;

export const selectJournal = (state) => state.journal;
export const { selectAll: selectLoadedEntries } = entryAdapter.getSelectors(selectJournal);

/** Returns the tags of the loaded entries, most recently used first. */
export const selectRecentTags = createSelector([selectLoadedEntries], (entries) => [
  ...new Set(entries.flatMap((entry) => entry.tags)),
]);

export const selectPromptOfTheDay = createSelector(
  [selectJournalPrompts, selectLocalDate],
  getPromptOfTheDay,
);

/** Returns the dates that a new entry may have, today first. */
export const selectNewEntryDates = createSelector(
  [selectLocalDate, selectLocalHour],
  (localDate, localHour) =>
    localHour < PREVIOUS_DATE_END_HOUR ? [localDate, addDays(localDate, -1)] : [localDate],
);

/** Returns the editor's values for a new entry. */
export const selectBlankEntry = createSelector(
  [selectJournalPrompts, selectLocalDate],
  (prompts, date) => ({
    date,
    prompts: getPromptsForDate(prompts, date).map((prompt) => ({ q: prompt.text, a: '' })),
    freeText: '',
    mood: DEFAULT_MOOD,
    tags: [],
    stickerId: null,
  }),
);
