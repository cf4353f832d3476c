import { addDays, buildStepKey } from '@stillspark/core';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, pressButton } from '../support/actions.js';
import { createSignedInPhone, launchApp } from '../support/app.js';

export const FIRST_PROMPT = "What's one thing you could take off this week, or add to your side?";
export const STRESS_CARD_NAME = /^Steady under stress, Ten short days/;

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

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

/** Queues the step events of a course's first `dayCount` days, of which the last is `endDate`. */
export async function awardCourseDays(
  user,
  { courseId = 'stress', dayCount, endDate = '2027-02-28' },
) {
  const { steps } = await user.content.loadCachedBundle();
  for (const step of steps.filter((item) => item.courseId === courseId).slice(0, dayCount)) {
    const localDate = addDays(endDate, step.dayIndex - dayCount);
    await user.sparks.awardEvent({ dedupeKey: buildStepKey(step), localDate });
  }
}

/** Returns an account from 1 January, whose trial has ended by the current date, 1 March 2027. */
export async function createExpiredPhone(options) {
  const account = await createSignedInPhone({ ...options, time: '2027-01-01T19:00:00+01:00' });
  await account.user.settings.updateSettings({ hasSeenTrialEndPaywall: true });
  await account.phone.setTime('2027-03-01T19:00:00+01:00');
  return account;
}

export const grantSubscription = ({ phone, user }) =>
  phone.apiControls.updateEntitlement(user.userId, {
    plan: 'annual',
    periodEndsAt: '2028-03-01T00:00:00.000Z',
  });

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

/** Returns the next version of the cached bundle. `changesById` alters courses, steps and articles. */
export async function buildNextBundle(user, changesById) {
  const bundle = await user.content.loadCachedBundle();
  const applyChanges = (items) => items.map((item) => ({ ...item, ...changesById[item.id] }));
  return {
    ...bundle,
    version: bundle.version + 1,
    courses: applyChanges(bundle.courses),
    steps: applyChanges(bundle.steps),
    articles: applyChanges(bundle.articles),
  };
}

/** Answers the phone's bundle requests with the body that `readBody` resolves to. */
export function interceptBundleRequests(phone, readBody) {
  phone.interceptCalls(({ name, callArguments: [url] }, runOriginal) =>
    name === 'network.fetch' && url.includes('/content/bundle')
      ? { status: 200, text: readBody }
      : runOriginal(),
  );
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

/** Fails every write to the encrypted collection `collectionName`. */
export function failRecordWrites(phone, collectionName) {
  phone.interceptCalls(({ name, callArguments: [path] }, runOriginal) => {
    if (name === 'files.writeText' && path.includes(`/${collectionName}/`))
      throw new Error('ENOSPC');
    return runOriginal();
  });
}

export const findButton = (name) => findControl('button', name);
