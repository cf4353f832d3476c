import { MAX_ROUTINE_COUNT } from '@stillspark/core';
import { selectRoutines } from '@stillspark/mobile/src/store/routines/routinesSlice.js';
import {
  checkRoutine,
  createRoutine,
  deleteRoutine,
  uncheckRoutine,
  updateRoutine,
} from '@stillspark/mobile/src/store/routines/routineThunks.js';

import { trackAwardedWrite, trackDeletion } from './tracking.js';

const buildRoutineKey = (id) => ({ collectionName: 'routines', id });
const pickRoutine = ({ phone, random }) => random.pickItem(selectRoutines(phone.getState()));

const createRoutineFields = ({ markers, random }) => ({
  name: markers.createMarker(),
  days: [0, 1, 2, 3, 4, 5, 6],
  time: random.pickItem(['07:00', '20:30']),
  activity: 'custom',
});

export async function addRoutine(context) {
  const { account, phone, recordModel } = context;
  // Both phones together stay within the limit, so a restore never has to leave a routine out.
  if (account.routineCount === MAX_ROUTINE_COUNT) return;
  account.routineCount += 1;
  const fields = createRoutineFields(context);
  const pendingOutcome = phone.runThunk(createRoutine(fields));
  const key = buildRoutineKey(phone.getLastCreatedId());
  await recordModel.trackWrite({ key, fields }, pendingOutcome);
}

export async function editRoutine(context) {
  const routine = pickRoutine(context);
  if (!routine) return;
  const fields = { ...createRoutineFields(context), enabled: context.random.getBoolean(0.8) };
  await context.recordModel.trackWrite(
    { key: buildRoutineKey(routine.id), fields, isEdit: true },
    context.phone.runThunk(updateRoutine(routine.id, fields)),
  );
}

export async function removeRoutine(context) {
  const routine = pickRoutine(context);
  if (!routine) return;
  const pendingOutcome = context.phone.runThunk(deleteRoutine(routine.id));
  await trackDeletion(context, buildRoutineKey(routine.id), pendingOutcome);
}

/** Sometimes removes the tick again at once. */
export async function tickRoutine(context) {
  const { phone, random } = context;
  const routineId = pickRoutine(context)?.id;
  if (!routineId) return;

  function buildCheckKey() {
    const date = phone.device.clock.getLocalDate();
    return { collectionName: 'routineChecks', id: `${date}-${routineId}`, date };
  }

  const key = buildCheckKey();
  await trackAwardedWrite(
    context,
    { change: { key, fields: { routineId } }, dedupeKey: `routine:${routineId}:${key.date}` },
    phone.runThunk(checkRoutine(routineId)),
  );
  if (random.getBoolean(0.2)) {
    await trackDeletion(context, buildCheckKey(), phone.runThunk(uncheckRoutine(routineId)));
  }
}
