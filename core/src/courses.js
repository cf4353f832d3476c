import { addDays } from './dates.js';
import { findNextStep, getEnrollmentState, isNextStepUnlocked } from './pacing.js';
import { buildDedupeKey } from './sparks.js';
import { countCharacters } from './text.js';

const MAX_REFLECTION_LENGTH = 5000;

/** Validates a reflection or one typed answer. Both may be blank. */
export function validateReflectionText(text) {
  return countCharacters(text) > MAX_REFLECTION_LENGTH ? 'reflection_too_long' : null;
}

export function buildStepKey(step) {
  return buildDedupeKey('step', { courseId: step.courseId, stepId: step.id });
}

/** A date after tomorrow came from a wrong clock. It is ignored, or it would lock the course. */
function findLatestDate(dates, localDate) {
  const tomorrow = addDays(localDate, 1);
  const plausibleDates = dates.filter((date) => date && date <= tomorrow);
  return plausibleDates.sort().at(-1) ?? null;
}

/**
 * Merges the stored `enrollment`, which may be undefined, with the step events in `contentDates`.
 * Returns `{ state, completedStepIds, lastCompletionDate, lastActivityDate }`, or null for a course
 * that has neither.
 */
export function getCoursePosition({ enrollment, steps, contentDates, localDate }) {
  const awardedSteps = steps.filter((step) => buildStepKey(step) in contentDates);
  if (!enrollment && awardedSteps.length === 0) return null;

  const awardDates = awardedSteps.map((step) => contentDates[buildStepKey(step)]);
  const storedStepIds = enrollment?.completedStepIds ?? [];
  const position = {
    completedStepIds: [...new Set([...storedStepIds, ...awardedSteps.map((step) => step.id)])],
    lastCompletionDate: findLatestDate([enrollment?.lastCompletionDate, ...awardDates], localDate),
    lastActivityDate:
      findLatestDate([enrollment?.lastActivityDate, ...awardDates], localDate) ?? localDate,
  };
  return { ...position, state: getEnrollmentState(position, { steps, localDate }) };
}

/** Returns 'completed', 'available', 'tomorrow' or 'locked'. `position` is null before day 1. */
export function getStepStatus(step, { steps, position, localDate }) {
  const { completedStepIds = [], lastCompletionDate = null } = position ?? {};
  if (completedStepIds.includes(step.id)) return 'completed';
  if (step.id !== findNextStep(steps, completedStepIds).id) return 'locked';
  return isNextStepUnlocked({ lastCompletionDate, localDate }) ? 'available' : 'tomorrow';
}

/**
 * Returns the first of `courses` for the earliest of `focusAreas` that has one. Without a match it
 * returns the first course, or null when there is none.
 */
export function suggestCourse(courses, focusAreas) {
  const matches = focusAreas.flatMap((focusArea) =>
    courses.filter((course) => course.focusAreas.includes(focusArea)),
  );
  return matches[0] ?? courses[0] ?? null;
}
