import { useNavigation } from '@react-navigation/native';

/** Returns `{ name, runAction }` for the main thing to do in `course`. `name` is a key of `courses.actions`. */
export function useCourseAction({ id: courseId, state, isAccessible, nextStep }) {
  const navigation = useNavigation();
  const createAction = (name, routeName, params) => ({
    name,
    runAction: () => navigation.navigate(routeName, params),
  });

  if (state === 'completed') return createAction('recap', 'CourseRecap', { courseId });
  if (!isAccessible) return createAction('unlock', 'Paywall');
  if (nextStep.status === 'tomorrow') return createAction('view', 'CourseDetail', { courseId });
  return createAction(state === 'new' ? 'start' : 'continue', 'Step', {
    courseId,
    stepId: nextStep.id,
  });
}
