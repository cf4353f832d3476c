import { routeRequested } from '../session/sessionSlice.js';

// Each call builds new params, because React Navigation ignores a params object it has already used.
function buildActivityRoute(activity) {
  switch (activity) {
    case 'journal':
      return { name: 'NewEntry' };
    case 'course':
      return { name: 'Tabs', params: { screen: 'Courses', params: { segment: 'courses' } } };
    case 'breathing':
      return { name: 'Breathing' };
    default:
      return { name: 'Routines' };
  }
}

/** Opens the screen of a routine's linked `activity`. A custom routine has only its tick. */
export const openActivity = (activity) => (dispatch) =>
  dispatch(routeRequested(buildActivityRoute(activity)));
