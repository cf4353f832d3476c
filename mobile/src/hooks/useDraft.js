import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { getDraftService } from '../store/draftThunks.js';

/**
 * Holds an editor's values, and autosaves them encrypted under `draftId` (letters, digits and
 * hyphens). `values` is null until the stored draft has been read. `initialValues` is read once.
 * A stored draft is ignored when `isOutdated(storedValues, initialValues)` returns true.
 */
export function useDraft(draftId, initialValues, isOutdated) {
  const dispatch = useDispatch();
  const [draftService] = useState(() => dispatch(getDraftService()));
  const [defaultValues] = useState(initialValues);
  const [draft, setDraft] = useState({ values: null, isRestored: false, isEdited: false });

  useEffect(() => {
    draftService
      .loadDraft(draftId)
      // The editor still opens when the records cannot; saving then reports the cause.
      .catch(() => null)
      .then((storedValues) => {
        const isRestored = storedValues !== null && !isOutdated?.(storedValues, defaultValues);
        const values = isRestored ? storedValues : defaultValues;
        // Edited values stay on screen when `draftId` changes, as it does with a chat's first message.
        setDraft((current) =>
          current.isEdited ? current : { values, isRestored, isEdited: false },
        );
      });
  }, [draftService, draftId, defaultValues, isOutdated]);

  useEffect(() => {
    if (draft.isEdited) draftService.saveDraft(draftId, draft.values);
  }, [draftService, draftId, draft]);

  const updateValues = (changes) =>
    setDraft((current) => ({
      ...current,
      values: { ...current.values, ...changes },
      isEdited: true,
    }));

  /** Deletes the stored draft and keeps `values` on screen. At worst, the draft shows once more. */
  const discardDraft = () => draftService.discardDraft(draftId).catch(() => {});

  /** Deletes the stored draft and returns to the initial values. */
  function resetDraft() {
    setDraft({ values: defaultValues, isRestored: false, isEdited: false });
    return discardDraft();
  }

  return {
    values: draft.values,
    isRestored: draft.isRestored,
    updateValues,
    discardDraft,
    resetDraft,
  };
}
