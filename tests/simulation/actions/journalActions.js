import { getDraftService } from '@stillspark/mobile/src/store/draftThunks.js';
import {
  selectBlankEntry,
  selectLoadedEntries,
  selectNewEntryDates,
} from '@stillspark/mobile/src/store/journal/journalSlice.js';
import {
  createEntry,
  deleteEntry,
  getEntryDraftId,
  loadNextJournalPage,
  updateEntry,
} from '@stillspark/mobile/src/store/journal/journalThunks.js';
import { saveCheckIn } from '@stillspark/mobile/src/store/moods/checkInThunks.js';
import { selectEditableCheckIn } from '@stillspark/mobile/src/store/moods/moodsSlice.js';

import { sleep } from '../environment/virtualTime.js';
import { trackAwardedWrite, trackDeletion } from './tracking.js';

const buildEntryKey = ({ id, date }) => ({ collectionName: 'journalEntries', id, date });

const createEntryFields = ({ markers, random }) => ({
  freeText: `Café after school 🌙\n${markers.createMarker()}`,
  mood: random.getInteger(1, 5),
  tags: [markers.createMarker()],
});

/** Resolves to one of the newest or oldest listed entries, so that both phones often pick the same. */
async function pickListedEntry({ phone, random }) {
  const { status } = await phone.runThunk(loadNextJournalPage());
  if (status !== 'succeeded' || !phone.isRunning()) return undefined;
  return selectLoadedEntries(phone.getState()).at(random.getInteger(-2, 3));
}

export async function writeEntry(context) {
  const { phone, random } = context;
  const date = random.pickItem(selectNewEntryDates(phone.getState()));
  const fields = { ...selectBlankEntry(phone.getState()), ...createEntryFields(context), date };
  const pendingOutcome = phone.runThunk(createEntry(fields));
  const change = { key: buildEntryKey({ id: phone.getLastCreatedId(), date }), fields };
  await trackAwardedWrite(context, { change, dedupeKey: `journal:${date}` }, pendingOutcome);
}

export async function editEntry(context) {
  const entry = await pickListedEntry(context);
  if (!entry) return;
  const fields = createEntryFields(context);
  await context.recordModel.trackWrite(
    { key: buildEntryKey(entry), fields, isEdit: true },
    context.phone.runThunk(updateEntry({ ...entry, ...fields })),
  );
}

export async function removeEntry(context) {
  const entry = await pickListedEntry(context);
  if (!entry) return;
  await trackDeletion(context, buildEntryKey(entry), context.phone.runThunk(deleteEntry(entry)));
}

/** Types while faults may occur. Then, on a working disk, discards the draft or leaves the app. */
export async function typeDraft(context) {
  const { phone, random, recordModel } = context;
  const key = { collectionName: 'drafts', id: getEntryDraftId() };
  const blankEntry = selectBlankEntry(phone.getState());
  const value = { ...blankEntry, ...createEntryFields(context), typedTag: '' };
  const { value: drafts } = await phone.runThunk(getDraftService());
  drafts.saveDraft(key.id, value);
  await sleep(random.getInteger(300, 600));
  phone.faults.clearFaults();

  if (phone.isRunning() && random.getBoolean(0.4)) {
    const pendingOutcome = phone.runThunk(() => drafts.discardDraft(key.id));
    await trackDeletion(context, key, pendingOutcome);
    return;
  }
  phone.device.appState.emitChange('background');
  await sleep(1000);
  const status = phone.isRunning() ? 'succeeded' : 'interrupted';
  await recordModel.trackWrite({ key, fields: { value } }, { status });
  phone.device.appState.emitChange('active');
}

export async function checkInMood({ phone, markers, random, recordModel }) {
  const fields = { mood: random.getInteger(1, 5), feelings: [markers.createMarker()] };
  const editedCheckIn = selectEditableCheckIn(phone.getState());
  const pendingOutcome = phone.runThunk(saveCheckIn(fields));
  const key = {
    collectionName: 'moodCheckIns',
    id: editedCheckIn?.id ?? phone.getLastCreatedId(),
    date: editedCheckIn?.date ?? phone.device.clock.getLocalDate(),
  };
  await recordModel.trackWrite({ key, fields, isEdit: editedCheckIn !== null }, pendingOutcome);
}
