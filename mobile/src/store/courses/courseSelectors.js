import { createSelector } from '@reduxjs/toolkit';
import { getCoursePosition, getStepStatus, suggestCourse } from '@stillspark/core';

import { selectLocalDate } from '../clockSlice.js';
import { selectCourses, selectSteps } from '../content/contentSlice.js';
import { selectHasPremiumAccess, selectUser } from '../session/sessionSlice.js';
import { selectContentDates } from '../sparks/sparksSlice.js';
import { selectEnrollments } from './coursesSlice.js';

function addCourseProgress(course, { steps, enrollment, contentDates, localDate }) {
  const position = getCoursePosition({ enrollment, steps, contentDates, localDate });
  const stepsWithStatus = steps.map((step) => ({
    ...step,
    status: getStepStatus(step, { steps, position, localDate }),
  }));
  return {
    ...course,
    position,
    state: position?.state ?? 'new',
    steps: stepsWithStatus,
    nextStep: stepsWithStatus.find((step) => step.status !== 'completed') ?? null,
    completedCount: stepsWithStatus.filter((step) => step.status === 'completed').length,
  };
}

/**
 * Returns every course with this user's `position`, `state` ('new' before enrolling),
 * `steps` with their `status`, `nextStep`, `completedCount` and `isAccessible`.
 */
const selectCoursesWithProgress = createSelector(
  [
    selectCourses,
    selectSteps,
    selectEnrollments,
    selectContentDates,
    selectLocalDate,
    selectHasPremiumAccess,
  ],
  (courses, steps, enrollments, contentDates, localDate, hasPremiumAccess) =>
    courses
      .map((course) => ({ ...course, isAccessible: hasPremiumAccess || !course.premium }))
      .map((course) =>
        addCourseProgress(course, {
          steps: steps.filter((step) => step.courseId === course.id),
          enrollment: enrollments[course.id],
          contentDates,
          localDate,
        }),
      ),
);

/** Leaves out the retired courses that the user has not started. */
export const selectUserCourses = createSelector([selectCoursesWithProgress], (courses) =>
  courses.filter((course) => !course.retired || course.state !== 'new'),
);

export const selectUserCourse = (state, courseId) =>
  selectCoursesWithProgress(state).find((course) => course.id === courseId);

export const selectFinishedCourseCount = (state) =>
  selectUserCourses(state).filter((course) => course.state === 'completed').length;

/** Returns the started courses that the user can open, most recently used first. */
const selectRecentCourses = createSelector([selectUserCourses], (courses) =>
  courses
    .filter((course) => course.isAccessible && course.state !== 'new')
    .sort((first, second) =>
      second.position.lastActivityDate.localeCompare(first.position.lastActivityDate),
    ),
);

/** Returns the course to carry on with, or null. */
export function selectCurrentCourse(state) {
  const courses = selectRecentCourses(state);
  const activeCourses = courses.filter((course) => course.state === 'active');
  return (
    activeCourses.find((course) => course.nextStep.status === 'available') ??
    activeCourses[0] ??
    courses.find((course) => course.state === 'paused') ??
    null
  );
}

function selectSuggestedCourse(state) {
  const newCourses = selectUserCourses(state).filter(
    (course) => course.isAccessible && course.state === 'new',
  );
  return suggestCourse(newCourses, selectUser(state)?.focusAreas ?? []);
}

/** Returns the current course, else a suggested one, else a finished one. Null without a bundle. */
export const selectHomeCourse = (state) =>
  selectCurrentCourse(state) ??
  selectSuggestedCourse(state) ??
  selectRecentCourses(state)[0] ??
  null;
