import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectJournal, selectLoadedEntries } from '../../../store/journal/journalSlice.js';
import { loadNextJournalPage } from '../../../store/journal/journalThunks.js';
import { selectRecordsErrorCode } from '../../../store/recordsSlice.js';

/** Loads the first page of the journal, and further pages through `loadNextPage`. */
export function useJournalPages() {
  const dispatch = useDispatch();
  const entries = useSelector(selectLoadedEntries);
  const { isLoaded, nextCursor, unreadableCount } = useSelector(selectJournal);
  const areRecordsAvailable = useSelector(selectRecordsErrorCode) === null;
  const [errorCode, setErrorCode] = useState(null);
  const hasMorePages = !isLoaded || nextCursor !== null;
  const isFirstPageNeeded =
    areRecordsAvailable && (!isLoaded || (entries.length === 0 && hasMorePages));

  const loadNextPage = useCallback(() => {
    if (!areRecordsAvailable) return;
    dispatch(loadNextJournalPage()).then(
      () => setErrorCode(null),
      (error) => setErrorCode(error.code ?? 'unexpected'),
    );
  }, [areRecordsAvailable, dispatch]);

  useEffect(() => {
    if (isFirstPageNeeded) loadNextPage();
  }, [isFirstPageNeeded, loadNextPage, nextCursor]);

  return {
    entries,
    unreadableCount,
    errorCode,
    isLoading: areRecordsAvailable && hasMorePages && errorCode === null,
    isEmpty: !hasMorePages && entries.length === 0 && unreadableCount === 0,
    loadNextPage,
  };
}
