import { screen, waitFor } from '@testing-library/react-native';

import {
  awardCourseDays,
  buildNextBundle,
  interceptBundleRequests,
} from '../../support/courseData.js';
import { fillField, pressButton, pressButtons } from '../support/actions.js';
import { createExpiredPhone, launchApp } from '../support/app.js';

export const FIRST_PROMPT = "What's one thing you could take off this week, or add to your side?";
export const STRESS_CARD_NAME = /^Steady under stress, Ten short days/;

/** Opens day 1 of the free course from Home, and types `text` as its reflection. */
export async function typeFirstReflection(text) {
  await pressButtons('Start day 1', 'Try it', 'Skip');
  await fillField(FIRST_PROMPT, text);
}

/** Ends on the completion screen. */
export async function completeFirstStep(text = '') {
  await typeFirstReflection(text);
  await pressButton('Finish day 1');
  await screen.findByText('Day 1 done.');
}

/** Opens the player on the first "Try it" page of the free course's day `dayIndex`. */
export async function openExercise(dayIndex) {
  const { phone, user } = await createExpiredPhone();
  await awardCourseDays(user, { dayCount: dayIndex - 1 });
  await launchApp(phone);
  await pressButtons(/^Start (day 1|today's step)$/, 'Try it');
  return phone;
}

/** Sends the app to the background, where it writes its drafts, and waits for one to be stored. */
export async function waitForDraft({ phone, user }, expectedValues) {
  phone.device.appState.emitChange('background');
  await waitFor(async () => {
    const { records } = await user.records.collections.drafts.readAll();
    expect(records).toMatchObject([{ value: expectedValues }]);
  });
}

/** Serves a changed bundle to the running app, and waits until the app has cached it. */
export async function publishChanges({ phone, user }, changesById) {
  const bundle = await buildNextBundle(user, changesById);
  interceptBundleRequests(phone, async () => JSON.stringify(bundle));
  phone.device.appState.emitChange('active');
  await waitFor(async () => {
    expect((await user.content.loadCachedBundle()).version).toBe(bundle.version);
  });
}
