const findLatest = (...values) => values.filter(Boolean).sort().at(-1) ?? null;

const assignOwner = (fields, userId) => ('userId' in fields ? { ...fields, userId } : fields);

function adaptDraft(draft, userId) {
  const value = assignOwner(draft.value, userId);
  // Only the step player knows how many pages a step has, so it reopens on the first.
  return { ...draft, value: 'pageIndex' in value ? { ...value, pageIndex: 0 } : value };
}

/** Returns `record` as `userId` stores it. An export can come from another account. */
function adaptRecord(collectionName, record, userId) {
  if (collectionName === 'drafts') return adaptDraft(record, userId);
  return assignOwner(record, userId);
}

/** A draft has no `updatedAt`, so a stored draft is always kept. */
const pickLaterEdit = (stored, restored) =>
  restored.updatedAt > stored.updatedAt ? restored : stored;

/** Keeps the steps of both, because the later record can come from a phone that knew fewer. */
function mergeEnrollments(stored, restored) {
  const laterEdit = pickLaterEdit(stored, restored);
  const merged = {
    ...laterEdit,
    startedAt: [stored.startedAt, restored.startedAt].sort()[0],
    completedStepIds: [...new Set([...stored.completedStepIds, ...restored.completedStepIds])],
    lastCompletedAt: findLatest(stored.lastCompletedAt, restored.lastCompletedAt),
    lastCompletionDate: findLatest(stored.lastCompletionDate, restored.lastCompletionDate),
    lastActivityDate: findLatest(stored.lastActivityDate, restored.lastActivityDate),
    state: [stored.state, restored.state].includes('completed') ? 'completed' : laterEdit.state,
  };
  return JSON.stringify(merged) === JSON.stringify(stored) ? stored : merged;
}

/**
 * Returns the record to keep: `storedRecord` itself when nothing changes. `storedRecord` is null
 * when the phone has no record with the key of `restoredRecord`.
 */
export function mergeRestoredRecord(collectionName, { storedRecord, restoredRecord, userId }) {
  const record = adaptRecord(collectionName, restoredRecord, userId);
  if (storedRecord === null) return record;
  if (collectionName === 'enrollments') return mergeEnrollments(storedRecord, record);
  return pickLaterEdit(storedRecord, record);
}
