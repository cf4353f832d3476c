import {
  buildDedupeKey,
  MAX_ROUTINE_AWARDS_PER_DATE,
  validateRoutineDays,
  validateRoutineName,
} from '@stillspark/core';

import { AppError, assertValid } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { saveRecordWithAward } from '../sparks/sparkThunks.js';
import { getUpdateTimestamp } from '../updateTimestamp.js';
import { applyReminderChange } from './reminderThunks.js';
import {
  checkRemoved,
  checkSaved,
  checksLoaded,
  routineRemoved,
  routineSaved,
  routinesLoaded,
  selectCanAddRoutine,
  selectCheckedRoutineIds,
  selectRoutineById,
} from './routinesSlice.js';

const buildCheckKey = (routineId, date) => ({ id: `${date}-${routineId}`, date });

/** Returns the id of the draft that holds an unfinished edit of `routineId`, or a new routine. */
export const getRoutineDraftId = (routineId = 'new') => `routine-${routineId}`;

/** Decrypts the routines and today's checks. */
export const loadRoutines = defineUserThunk(async ({ dispatch, services, user }) => {
  const { collections } = user.records;
  const checkDate = services.device.clock.getLocalDate();
  const routines = await collections.routines.readAll();
  // Dispatched before the next read, or it would undo a change that is saved during that read.
  dispatch(routinesLoaded(routines));
  const { records: checks } = await collections.routineChecks.readAll({
    startDate: checkDate,
    endDate: checkDate,
  });
  dispatch(checksLoaded({ checkDate, checks }));
});

const storeRoutine = defineUserThunk(async ({ dispatch, services, user }, values) => {
  assertValid(validateRoutineName(values.name), 'name');
  assertValid(validateRoutineDays(values.days), 'days');
  const routine = {
    ...values,
    name: values.name.trim(),
    days: [...values.days].sort(),
    updatedAt: getUpdateTimestamp(values, services.device.clock.getNow()),
  };
  await user.records.collections.routines.saveRecord(routine);
  dispatch(routineSaved(routine));
  dispatch(applyReminderChange({ shouldRequestPermission: routine.enabled }));
});

/** `values` is `{ name, days, time, activity }`. */
export const createRoutine = defineUserThunk(({ dispatch, getState, services, user }, values) => {
  if (!selectCanAddRoutine(getState())) throw new AppError('routine_limit_reached');
  const createdAt = services.device.clock.getNow().toISOString();
  const id = services.createId();
  return dispatch(storeRoutine({ ...values, id, userId: user.userId, enabled: true, createdAt }));
});

export const updateRoutine = defineUserThunk(({ dispatch, getState }, routineId, changes) =>
  dispatch(storeRoutine({ ...selectRoutineById(getState(), routineId), ...changes })),
);

export const deleteRoutine = defineUserThunk(async ({ dispatch, user }, routineId) => {
  await user.drafts.discardDraft(getRoutineDraftId(routineId));
  await user.records.collections.routines.removeRecord({ id: routineId });
  dispatch(routineRemoved(routineId));
  dispatch(applyReminderChange({ shouldRequestPermission: false }));
});

/** Ticks a routine for today. Resolves to the sparks that it earned. */
export const checkRoutine = defineUserThunk(
  async ({ dispatch, getState, services, user }, routineId) => {
    const date = services.device.clock.getLocalDate();
    const timestamp = services.device.clock.getNow().toISOString();
    const record = {
      ...buildCheckKey(routineId, date),
      routineId,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    const event = { dedupeKey: buildDedupeKey('routine', record), localDate: date };
    let awardedSparks = 0;
    if (selectCheckedRoutineIds(getState()).length < MAX_ROUTINE_AWARDS_PER_DATE) {
      awardedSparks = await dispatch(
        saveRecordWithAward({ collectionName: 'routineChecks', record, event }),
      );
    } else {
      await user.records.collections.routineChecks.saveRecord(record);
    }
    dispatch(checkSaved(record));
    return awardedSparks;
  },
);

/** Removes today's tick. Its sparks stay. */
export const uncheckRoutine = defineUserThunk(async ({ dispatch, services, user }, routineId) => {
  const checkKey = buildCheckKey(routineId, services.device.clock.getLocalDate());
  await user.records.collections.routineChecks.removeRecord(checkKey);
  dispatch(checkRemoved(checkKey.id));
});
