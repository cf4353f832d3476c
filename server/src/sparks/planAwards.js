import {
  buildActivityRuns,
  buildDedupeKey,
  countStreakBonuses,
  findSparkEventError,
  getActivityDates,
  getSparkSource,
  MAX_ROUTINE_AWARDS_PER_DATE,
  parseDedupeKey,
} from '@stillspark/core';
import { z } from 'zod';

const routineIdField = z.guid();

function findRoutineError({ dedupeKey, localDate }, awardedEvents) {
  if (!routineIdField.safeParse(parseDedupeKey(dedupeKey).routineId).success) return 'invalid_key';
  const awardCount = awardedEvents.filter(
    (event) => event.localDate === localDate && getSparkSource(event.dedupeKey) === 'routine',
  ).length;
  return awardCount >= MAX_ROUTINE_AWARDS_PER_DATE ? 'routine_limit_reached' : null;
}

function findRejectionCode(upload, { dateRange, unknownContentKeys, awardedEvents }) {
  const errorCode = findSparkEventError(upload, dateRange);
  if (errorCode !== null) return errorCode;
  if (unknownContentKeys.includes(upload.dedupeKey)) return 'unknown_content';
  const isRoutine = getSparkSource(upload.dedupeKey) === 'routine';
  return isRoutine ? findRoutineError(upload, awardedEvents) : null;
}

function listNewBonuses({ previousRuns, activityRuns, localDate }) {
  const previousCount = countStreakBonuses(previousRuns);
  return Array.from({ length: countStreakBonuses(activityRuns) - previousCount }, (_, index) => ({
    dedupeKey: buildDedupeKey('streak', { bonusNumber: previousCount + index + 1 }),
    localDate,
  }));
}

/**
 * Decides what `uploads` earn. `ledger.events` must hold the stored events that have an uploaded
 * key, and the stored routine events on the uploaded dates.
 *
 * Returns the already stored `knownEvents`, the `newAwards` including streak bonuses, the
 * `rejectedEvents`, and the user's `activityRuns` after the awards.
 */
export function planAwards(uploads, { ledger, dateRange, unknownContentKeys }) {
  const awardedEvents = ledger.events.filter((event) => event.source !== 'streak');
  const awardedKeys = new Set(awardedEvents.map((event) => event.dedupeKey));
  const uploadedKeys = new Set(uploads.map((upload) => upload.dedupeKey));
  const knownEvents = awardedEvents.filter((event) => uploadedKeys.has(event.dedupeKey));
  const acceptedUploads = [];
  const rejectionCodes = new Map();

  for (const upload of uploads) {
    if (awardedKeys.has(upload.dedupeKey)) continue;
    const code = findRejectionCode(upload, { dateRange, unknownContentKeys, awardedEvents });
    if (code !== null) {
      rejectionCodes.set(upload.dedupeKey, code);
      continue;
    }
    rejectionCodes.delete(upload.dedupeKey);
    awardedKeys.add(upload.dedupeKey);
    awardedEvents.push(upload);
    acceptedUploads.push(upload);
  }

  const activityDates = getActivityDates(acceptedUploads).sort();
  const previousRuns = ledger.activityRuns;
  const activityRuns = buildActivityRuns(activityDates, previousRuns);
  const bonuses = listNewBonuses({ previousRuns, activityRuns, localDate: activityDates.at(-1) });

  return {
    knownEvents,
    newAwards: [...acceptedUploads, ...bonuses],
    rejectedEvents: [...rejectionCodes].map(([dedupeKey, code]) => ({ dedupeKey, code })),
    activityRuns,
  };
}
