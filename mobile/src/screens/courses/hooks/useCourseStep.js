import { useSelector } from 'react-redux';

import { selectUserCourse } from '../../../store/courses/courseSelectors.js';

/** Returns `{ course, step }` for a route's parameters. */
export function useCourseStep({ courseId, stepId }) {
  const course = useSelector((state) => selectUserCourse(state, courseId));
  return { course, step: course.steps.find((step) => step.id === stepId) };
}
