import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectRecordsErrorCode } from '../store/recordsSlice.js';

/**
 * Dispatches the thunk `loadPage(argument)` until there is a record to show, and on each
 * `loadNextPage`. `paging` is the store's `{ isLoaded, nextCursor, unreadableCount }` for those pages.
 */
export function useRecordPages({ paging, recordCount, loadPage, argument }) {
  const { isLoaded, nextCursor, unreadableCount } = paging;
  const dispatch = useDispatch();
  const areRecordsAvailable = useSelector(selectRecordsErrorCode) === null;
  const [errorCode, setErrorCode] = useState(null);
  const hasMorePages = !isLoaded || nextCursor !== null;
  const isPageNeeded = !isLoaded || (recordCount === 0 && hasMorePages);

  const loadNextPage = useCallback(() => {
    if (!areRecordsAvailable) return;
    dispatch(loadPage(argument)).then(
      () => setErrorCode(null),
      (error) => setErrorCode(error.code ?? 'unexpected'),
    );
  }, [areRecordsAvailable, argument, dispatch, loadPage]);

  useEffect(() => {
    if (isPageNeeded) loadNextPage();
  }, [isPageNeeded, loadNextPage, nextCursor]);

  return {
    errorCode,
    unreadableCount,
    isLoading: areRecordsAvailable && hasMorePages && errorCode === null,
    isEmpty: !hasMorePages && recordCount === 0 && unreadableCount === 0,
    loadNextPage,
  };
}
