import { ignoreAppError } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { selectRecordsErrorCode } from '../recordsSlice.js';
import { selectUserCourse, selectUserCourses } from './courseSelectors.js';
import { enrollmentChanged, enrollmentsLoaded, selectEnrollments } from './coursesSlice.js';

export const loadEnrollments = defineUserThunk(async ({ dispatch, user }) => {
  const { records } = await user.records.collections.enrollments.readAll();
  dispatch(enrollmentsLoaded(records));
});

const createEnrollment = ({ courseId, userId, timestamp }) => ({
  id: courseId,
  userId,
  courseId,
  startedAt: timestamp,
  completedStepIds: [],
  lastCompletedAt: null,
  lastCompletionDate: null,
  createdAt: timestamp,
});

/** Stores the merged position of `courseId`, with `changes` applied. */
export const storeEnrollment = defineUserThunk(
  async ({ dispatch, getState, services, user }, courseId, changes) => {
    // A record that failed to load may hold steps that the position lacks.
    if (selectRecordsErrorCode(getState()) !== null) return;
    const timestamp = services.device.clock.getNow().toISOString();
    const enrollment = {
      ...createEnrollment({ courseId, userId: user.userId, timestamp }),
      ...selectEnrollments(getState())[courseId],
      ...selectUserCourse(getState(), courseId).position,
      ...changes,
      updatedAt: timestamp,
    };
    // Dispatched before the write, so that a concurrent change builds on this one.
    dispatch(enrollmentChanged(enrollment));
    await user.records.collections.enrollments.saveRecord(enrollment);
  },
);

const isPositionStored = (position, enrollment) =>
  position.state === enrollment?.state &&
  position.completedStepIds.length === enrollment.completedStepIds.length;

/** Stores each position that step events or a pause have changed. */
export const storeMergedEnrollments = defineUserThunk(async ({ dispatch, getState }) => {
  const enrollments = selectEnrollments(getState());
  const changedCourses = selectUserCourses(getState()).filter(
    ({ id, position }) => position !== null && !isPositionStored(position, enrollments[id]),
  );
  await Promise.all(changedCourses.map((course) => dispatch(storeEnrollment(course.id))));
});

/** Starts a new course or resumes a paused one. A failed write does not keep the user out. */
export const activateCourse = defineUserThunk(
  async ({ dispatch, getState, services }, courseId) => {
    if (!['new', 'paused'].includes(selectUserCourse(getState(), courseId).state)) return;
    const changes = { state: 'active', lastActivityDate: services.device.clock.getLocalDate() };
    await dispatch(storeEnrollment(courseId, changes)).catch(ignoreAppError);
  },
);
