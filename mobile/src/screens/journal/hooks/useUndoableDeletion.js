import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { deleteEntry, updateEntry } from '../../../store/journal/journalThunks.js';

/** Deletes entries at once, and keeps them in memory for Undo until the screen loses focus. */
export function useUndoableDeletion() {
  const dispatch = useDispatch();
  const [deletedEntries, setDeletedEntries] = useState([]);
  useFocusEffect(useCallback(() => () => setDeletedEntries([]), []));

  const deletion = useAsyncAction(async (entry) => {
    await dispatch(deleteEntry(entry));
    setDeletedEntries([entry, ...deletedEntries]);
  });
  const restoration = useAsyncAction(async () => {
    await dispatch(updateEntry(deletedEntries[0]));
    setDeletedEntries(deletedEntries.slice(1));
  });

  return {
    canUndo: deletedEntries.length > 0,
    errorCode: deletion.errorCode ?? restoration.errorCode,
    deleteEntry: deletion.runAction,
    undoDeletion: restoration.runAction,
  };
}
