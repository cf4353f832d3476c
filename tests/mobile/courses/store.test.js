// These tests drive the store without screens, over HTTP, because they span many days or launches.
import { addDays } from '@stillspark/core';
import { selectBundle } from '@stillspark/mobile/src/store/content/contentSlice.js';
import { refreshContent } from '@stillspark/mobile/src/store/content/contentThunks.js';
import {
  selectFinishedCourseCount,
  selectUserCourse,
} from '@stillspark/mobile/src/store/courses/courseSelectors.js';
import { activateCourse } from '@stillspark/mobile/src/store/courses/courseThunks.js';
import { createStepDraft } from '@stillspark/mobile/src/store/courses/stepDraft.js';
import { completeStep } from '@stillspark/mobile/src/store/courses/stepThunks.js';
import { createAppStore } from '@stillspark/mobile/src/store/index.js';
import { launchApp, subscribeToDevice } from '@stillspark/mobile/src/store/lifecycleThunks.js';
import { startSession } from '@stillspark/mobile/src/store/session/sessionThunks.js';
import { synchronizeUser } from '@stillspark/mobile/src/store/syncThunks.js';

import { createPhone, createSignedInPhone } from '../support/app.js';
import {
  awardCourseDays,
  buildNextBundle,
  createExpiredPhone,
  failRecordWrites,
  grantSubscription,
  interceptBundleRequests,
} from './support.js';

/** Starts a new process on `phone`, and waits for its first synchronization. */
async function launchStore(phone) {
  const services = phone.startProcess();
  const { dispatch, getState } = createAppStore(services);
  await dispatch(launchApp());
  dispatch(subscribeToDevice());
  await dispatch(synchronizeUser());
  return {
    dispatch,
    getState,
    services,
    getCourse: (courseId) => selectUserCourse(getState(), courseId),
    getUser: () => services.session.getUserServices(services.session.getCurrentUserId()),
  };
}

function completeNextStep({ dispatch, getCourse }, courseId) {
  const step = getCourse(courseId).nextStep;
  return dispatch(completeStep({ courseId, stepId: step.id, draft: createStepDraft(step) }));
}

const readEnrollment = ({ getUser }, id) =>
  getUser().records.collections.enrollments.findRecord({ id });

describe('the 30-day course, offline from day 11 to day 24', () => {
  let store;
  let enrollment;
  let reflectionCount;
  let serverEvents;

  beforeAll(async () => {
    const { phone, user } = await createSignedInPhone();
    await grantSubscription({ phone, user });
    for (let dayIndex = 1; dayIndex <= 30; dayIndex += 1) {
      phone.device.network.setIsOnline(dayIndex < 11 || dayIndex > 24);
      await phone.setTime(`${addDays('2027-03-01', dayIndex - 1)}T19:00:00Z`);
      if (dayIndex % 4 === 1) store = await launchStore(phone);
      await completeNextStep(store, 'life-skills');
    }
    await store.dispatch(synchronizeUser());
    const { client, records } = store.getUser();
    enrollment = await readEnrollment(store, 'life-skills');
    reflectionCount = await records.collections.reflections.countRecords();
    serverEvents = (await client.sendRequest('GET', '/spark-events')).events;
  });

  test('ends with a completed enrollment', () => {
    expect(enrollment).toMatchObject({ state: 'completed', lastCompletionDate: '2027-03-30' });
    expect(enrollment.completedStepIds).toHaveLength(30);
  });

  test('counts as a finished course', () => {
    expect(selectFinishedCourseCount(store.getState())).toBe(1);
  });

  test('stores each reflection, although it is blank', () => {
    expect(reflectionCount).toBe(30);
  });

  test('reaches the server as 30 step events', () => {
    expect(serverEvents.filter((event) => event.dedupeKey.startsWith('step:'))).toHaveLength(30);
  });
});

describe('course position', () => {
  test('refuses a second step on the same date', async () => {
    const store = await launchStore((await createSignedInPhone()).phone);
    await completeNextStep(store, 'stress');

    await expect(completeNextStep(store, 'stress')).rejects.toMatchObject({ code: 'step_locked' });
  });

  test('advances although the enrollment could not be written', async () => {
    const { phone } = await createSignedInPhone();
    failRecordWrites(phone, 'enrollments');
    await completeNextStep(await launchStore(phone), 'stress');

    const store = await launchStore(phone);

    expect(store.getCourse('stress').nextStep).toMatchObject({ dayIndex: 2, status: 'tomorrow' });
  });

  test('follows the account to a new phone', async () => {
    const { phone, email, password } = await createSignedInPhone();
    const firstStore = await launchStore(phone);
    await completeNextStep(firstStore, 'stress');
    await firstStore.dispatch(synchronizeUser());
    const newPhone = await createPhone();
    const { dispatch, services } = await launchStore(newPhone);

    await dispatch(startSession(await services.auth.signIn({ email, password })));
    await dispatch(synchronizeUser());

    expect(await readEnrollment(await launchStore(newPhone), 'stress')).toMatchObject({
      completedStepIds: ['stress-all-at-once'],
      lastCompletionDate: '2027-03-01',
    });
  });

  test('is stored as paused after 14 days', async () => {
    const { phone } = await createSignedInPhone();
    await completeNextStep(await launchStore(phone), 'stress');

    await phone.setTime('2027-03-15T08:00:00+01:00');

    expect(await readEnrollment(await launchStore(phone), 'stress')).toMatchObject({
      state: 'paused',
    });
  });

  test('is not written while the records have failed to load', async () => {
    const { phone, user } = await createExpiredPhone();
    await awardCourseDays(user, { dayCount: 2, endDate: '2027-02-01' });
    phone.interceptCalls(({ name, callArguments: [path] }, runOriginal) => {
      if (name === 'files.listNames' && path.endsWith('/enrollments')) throw new Error('EIO');
      return runOriginal();
    });
    const store = await launchStore(phone);

    await store.dispatch(activateCourse('stress'));

    expect(await readEnrollment(store, 'stress')).toBeNull();
  });

  test('is kept when a new version changes the next step', async () => {
    const { phone, user } = await createSignedInPhone();
    const bundle = await buildNextBundle(user, { 'stress-your-tell': { title: 'A new title' } });
    const store = await launchStore(phone);
    await completeNextStep(store, 'stress');
    interceptBundleRequests(phone, async () => JSON.stringify(bundle));

    await store.dispatch(refreshContent());

    expect(store.getCourse('stress').nextStep).toMatchObject({
      title: 'A new title',
      status: 'tomorrow',
    });
  });
});

test.each([
  ['is truncated', async (bundle) => JSON.stringify(bundle).slice(0, 50000)],
  ['is cut off by the network', () => Promise.reject(new TypeError('Network request failed'))],
  ['is a captive portal page', async () => '<html>Sign in to Wi-Fi</html>'],
  ['lacks a step', async (bundle) => JSON.stringify({ ...bundle, steps: bundle.steps.slice(1) })],
  ['lacks its articles', async (bundle) => JSON.stringify({ ...bundle, articles: null })],
])('the cached bundle stays in use when a download %s', async (description, readBody) => {
  const { phone, user } = await createSignedInPhone();
  const bundle = await buildNextBundle(user, {});
  interceptBundleRequests(phone, () => readBody(bundle));
  await launchStore(phone);

  const store = await launchStore(phone);

  expect(selectBundle(store.getState()).version).toBe(1);
  expect(store.getCourse('stress').steps).toHaveLength(10);
});
