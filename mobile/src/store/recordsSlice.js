import { createSlice } from '@reduxjs/toolkit';

/** The condition of the encrypted record store as a whole. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: { errorCode: null, revision: 0 },
  reducers: {
    recordsLoaded: (records) => ({ errorCode: null, revision: records.revision + 1 }),
    recordsFailed: (records, action) => ({ ...records, errorCode: action.payload }),
    moodRecordsChanged: (records) => ({ ...records, revision: records.revision + 1 }),
  },
  selectors: {
    selectRecordsErrorCode: (records) => records.errorCode,
    /** Rises whenever a view that has read entries or check-ins from files must read them again. */
    selectRecordsRevision: (records) => records.revision,
  },
});

export const { recordsLoaded, recordsFailed, moodRecordsChanged } = recordsSlice.actions;
export const { selectRecordsErrorCode, selectRecordsRevision } = recordsSlice.selectors;
