import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { appLockSlice } from './appLock/appLockSlice.js';
import { clockSlice } from './clockSlice.js';
import { coachSlice } from './coach/coachSlice.js';
import { contentSlice } from './content/contentSlice.js';
import { coursesSlice } from './courses/coursesSlice.js';
import { journalSlice } from './journal/journalSlice.js';
import { moodsSlice } from './moods/moodsSlice.js';
import { recordsSlice } from './recordsSlice.js';
import { routinesSlice } from './routines/routinesSlice.js';
import { sessionSlice, userClosed } from './session/sessionSlice.js';
import { settingsSlice } from './settingsSlice.js';
import { sparksSlice } from './sparks/sparksSlice.js';

const reduceSlices = combineSlices(
  appLockSlice,
  clockSlice,
  coachSlice,
  contentSlice,
  coursesSlice,
  journalSlice,
  moodsSlice,
  recordsSlice,
  routinesSlice,
  sessionSlice,
  settingsSlice,
  sparksSlice,
);

/** Signing out resets every slice but these two, so nothing of one user reaches the next. */
function reduceRoot(state, action) {
  const keptState = userClosed.match(action)
    ? { clock: state.clock, session: state.session }
    : state;
  return reduceSlices(keptState, action);
}

/** Thunks receive `services` as their third argument. */
export function createAppStore(services) {
  return configureStore({
    reducer: reduceRoot,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would walk the whole content bundle after each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
