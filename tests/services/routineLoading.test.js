import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectRoutines } from '@stillspark/mobile/src/store/routines/routinesSlice.js';
import {
  createRoutine,
  loadRoutines,
} from '@stillspark/mobile/src/store/routines/routineThunks.js';

import { matchCalls, suspendCall } from './support/storageFaults.js';
import { launchNewAccount } from './support/storeApp.js';

test('a routine that is saved during a reload stays listed', async () => {
  const { dispatch, getState, phone } = await launchNewAccount();
  const suspension = suspendCall(phone, matchCalls('files.listNames', 'routineChecks'));
  const reload = dispatch(loadRoutines());
  const resumeReload = await suspension;

  await dispatch(createRoutine({ name: 'Stretch', days: [1], time: '07:00', activity: 'custom' }));
  resumeReload();
  await reload;

  assert.deepEqual(
    selectRoutines(getState()).map(({ name }) => name),
    ['Stretch'],
  );
});
