import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectRecordsRevision } from '../store/recordsSlice.js';

const PENDING_RESULT = { data: null, errorCode: null, isLoading: true };

/**
 * Runs the thunk `readRecords(query)` while the screen has focus, and again when records change.
 * `query` is plain data. Returns `{ data, errorCode, isLoading }`.
 */
export function useRecordQuery(readRecords, query) {
  const dispatch = useDispatch();
  const revision = useSelector(selectRecordsRevision);
  const [result, setResult] = useState(null);
  const serializedQuery = JSON.stringify(query);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      function storeResult(data, errorCode) {
        if (isCurrent) setResult({ data, errorCode, isLoading: false, serializedQuery, revision });
      }
      dispatch(readRecords(JSON.parse(serializedQuery))).then(
        (data) => storeResult(data, null),
        (error) => storeResult(null, error.code ?? 'unexpected'),
      );
      return () => {
        isCurrent = false;
      };
    }, [dispatch, readRecords, revision, serializedQuery]),
  );

  return result?.serializedQuery === serializedQuery ? result : PENDING_RESULT;
}
