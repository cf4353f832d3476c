import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectRecordsErrorCode } from '../../../store/recordsSlice.js';

/** Dispatches `loadPage(argument)` for the first page of `paging`, and on each `loadNextPage`. */
export function usePages({ isLoaded, nextCursor, unreadableCount }, loadPage, argument) {
  const dispatch = useDispatch();
  const areRecordsAvailable = useSelector(selectRecordsErrorCode) === null;
  const [errorCode, setErrorCode] = useState(null);

  const loadNextPage = useCallback(() => {
    if (!areRecordsAvailable) return;
    dispatch(loadPage(argument)).then(
      () => setErrorCode(null),
      (error) => setErrorCode(error.code ?? 'unexpected'),
    );
  }, [areRecordsAvailable, argument, dispatch, loadPage]);

  useEffect(() => {
    if (!isLoaded) loadNextPage();
  }, [isLoaded, loadNextPage]);

  return {
    errorCode,
    unreadableCount,
    isLoading: areRecordsAvailable && (!isLoaded || nextCursor !== null) && errorCode === null,
    loadNextPage,
  };
}
