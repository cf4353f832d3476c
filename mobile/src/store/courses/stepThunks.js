import {
  buildStepKey,
  calculateProgress,
  findNextStep,
  validateReflectionText,
} from '@stillspark/core';

import { AppError, assertValid, ignoreAppError } from '../../services/appError.js';
import { refreshClock, selectLocalDate } from '../clockSlice.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { saveRecordWithAward } from '../sparks/sparkThunks.js';
import { selectUserCourse } from './courseSelectors.js';
import { storeEnrollment } from './courseThunks.js';
import { convertDraftToReflection, getStepDraftId } from './stepDraft.js';

/** Both sides derive from the same `sparks`, so a sync during the save cannot pass for a bonus. */
function describeAward({ sparks, event, awardedSparks }) {
  const { localDate } = event;
  const pendingEvents = sparks.pendingEvents.concat(awardedSparks > 0 ? [event] : []);
  const before = calculateProgress({ ...sparks, localDate });
  const after = calculateProgress({ ...sparks, pendingEvents, localDate });
  return {
    awardedSparks,
    bonusSparks: after.sparkCount - before.sparkCount - awardedSparks,
    reachedLevel: after.level > before.level ? after.level : null,
  };
}

function buildCompletionChanges(course, { stepId, timestamp, localDate }) {
  const completedStepIds = [...new Set(course.position?.completedStepIds).add(stepId)];
  return {
    completedStepIds,
    lastCompletedAt: timestamp,
    lastCompletionDate: localDate,
    lastActivityDate: localDate,
    state: findNextStep(course.steps, completedStepIds) === null ? 'completed' : 'active',
  };
}

/**
 * Completes a step with the player's `draft`. Resolves to
 * `{ awardedSparks, bonusSparks, reachedLevel }`; `reachedLevel` is null without a level-up.
 */
export const completeStep = defineUserThunk(
  async ({ dispatch, getState, services }, { courseId, stepId, draft }) => {
    dispatch(refreshClock());
    const getCourse = () => selectUserCourse(getState(), courseId);
    const step = getCourse().steps.find(({ id }) => id === stepId);
    // Another phone may have completed the step meanwhile. This reflection is still saved.
    if (!['available', 'completed'].includes(step.status)) throw new AppError('step_locked');
    assertValid(validateReflectionText(draft.text));

    const timestamp = services.device.clock.getNow().toISOString();
    const localDate = selectLocalDate(getState());
    const { sparks } = getState();
    const event = { dedupeKey: buildStepKey(step), localDate };
    const record = {
      ...convertDraftToReflection(draft),
      id: stepId,
      enrollmentId: courseId,
      stepId,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    const awardedSparks = await dispatch(
      saveRecordWithAward({ collectionName: 'reflections', record, event }),
    );

    // The step is complete from here on: its event advances the position without this write.
    const changes = buildCompletionChanges(getCourse(), { stepId, timestamp, localDate });
    await dispatch(storeEnrollment(courseId, changes)).catch(ignoreAppError);
    return describeAward({ sparks, event, awardedSparks });
  },
);

/**
 * Resolves to the reflection of a completed step, or null. When another phone completed the step,
 * a draft on this one takes its place.
 */
export const findReflection = defineUserThunk(async ({ user }, { courseId, stepId }) => {
  const { reflections } = user.records.collections;
  const reflection = await reflections.findRecord({ enrollmentId: courseId, id: stepId });
  if (reflection !== null) return reflection;
  const draft = await user.drafts.loadDraft(getStepDraftId(stepId));
  return draft && convertDraftToReflection(draft);
});

/** Resolves to `{ records, unreadableCount }`. */
export const listReflections = defineUserThunk(({ user }, courseId) =>
  user.records.collections.reflections.readAll({ partition: courseId }),
);
