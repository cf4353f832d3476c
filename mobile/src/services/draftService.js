import { ignoreAppError } from './appError.js';

const AUTOSAVE_DELAY_MS = 400;

/** Keeps unfinished text in an encrypted collection, with at most one write each 400 ms. */
export function createDraftService(collection) {
  const unsavedDrafts = new Map();
  let autosaveTimer = null;

  /** A draft whose write fails stays in memory, and the next flush tries it again. */
  async function flushDrafts() {
    clearTimeout(autosaveTimer);
    autosaveTimer = null;
    const writes = [...unsavedDrafts.values()].map(async (draft) => {
      await collection.saveRecord(draft);
      if (unsavedDrafts.get(draft.id) === draft) unsavedDrafts.delete(draft.id);
    });
    await Promise.all(writes).catch(ignoreAppError);
  }

  function saveDraft(id, value) {
    unsavedDrafts.set(id, { id, value });
    autosaveTimer ??= setTimeout(flushDrafts, AUTOSAVE_DELAY_MS);
  }

  async function loadDraft(id) {
    const draft = unsavedDrafts.get(id) ?? (await collection.findRecord({ id }));
    return draft?.value ?? null;
  }

  async function discardDraft(id) {
    unsavedDrafts.delete(id);
    await collection.removeRecord({ id });
  }

  return { saveDraft, loadDraft, discardDraft, flushDrafts };
}
