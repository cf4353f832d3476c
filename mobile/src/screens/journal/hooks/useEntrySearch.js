import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { searchEntries } from '../../../store/journal/searchThunks.js';
import { selectRecordsRevision } from '../../../store/recordsSlice.js';

const DEBOUNCE_MS = 200;

/** Returns `{ entries, isLoading, errorCode }` for `criteria`. Matches appear as they are found. */
export function useEntrySearch(criteria, isEnabled) {
  const dispatch = useDispatch();
  const revision = useSelector(selectRecordsRevision);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    function storeResult(changes) {
      if (!signal.aborted) setResult({ criteria, entries: [], isLoading: false, ...changes });
    }
    function startSearch() {
      const onMatches = (entries) => storeResult({ entries, isLoading: true });
      dispatch(searchEntries({ criteria, signal, onMatches })).then(
        (entries) => storeResult({ entries }),
        (error) => storeResult({ errorCode: error.code ?? 'unexpected' }),
      );
    }
    const timer = setTimeout(startSearch, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [criteria, dispatch, isEnabled, revision]);

  return result?.criteria === criteria ? result : { entries: [], isLoading: true };
}
