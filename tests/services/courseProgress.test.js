import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { addDays } from '@stillspark/core';
import { refreshContent } from '@stillspark/mobile/src/store/content/contentThunks.js';
import {
  selectFinishedCourseCount,
  selectUserCourse,
} from '@stillspark/mobile/src/store/courses/courseSelectors.js';
import { activateCourse } from '@stillspark/mobile/src/store/courses/courseThunks.js';
import { createStepDraft } from '@stillspark/mobile/src/store/courses/stepDraft.js';
import { completeStep } from '@stillspark/mobile/src/store/courses/stepThunks.js';
import { synchronizeUser } from '@stillspark/mobile/src/store/syncThunks.js';

import {
  awardCourseDays,
  buildNextBundle,
  interceptBundleRequests,
} from '../support/courseData.js';
import { failRecordWrites } from '../support/phoneFaults.js';
import { launchNewAccount, launchSecondPhone, launchStore } from './support/storeApp.js';

const getNextStep = ({ getState }, courseId) => selectUserCourse(getState(), courseId).nextStep;

function completeNextStep(app, courseId) {
  const step = getNextStep(app, courseId);
  return app.dispatch(completeStep({ courseId, stepId: step.id, draft: createStepDraft(step) }));
}

const readEnrollment = ({ getUser }, id) =>
  getUser().records.collections.enrollments.findRecord({ id });

describe('the 30-day course, offline from day 11 to day 24', () => {
  let app;

  before(async () => {
    app = await launchNewAccount();
    const { phone } = app;
    await phone.apiControls.updateEntitlement(app.getUser().userId, {
      plan: 'annual',
      periodEndsAt: '2028-03-01T00:00:00.000Z',
    });
    for (let dayIndex = 1; dayIndex <= 30; dayIndex += 1) {
      phone.device.network.setIsOnline(dayIndex < 11 || dayIndex > 24);
      await phone.setTime(`${addDays('2027-03-01', dayIndex - 1)}T19:00:00Z`);
      if (dayIndex % 4 === 1) app = await launchStore(phone);
      await completeNextStep(app, 'life-skills');
    }
    await app.dispatch(synchronizeUser());
  });

  test('ends with a completed enrollment', async () => {
    const enrollment = await readEnrollment(app, 'life-skills');

    assert.equal(enrollment.state, 'completed');
    assert.equal(enrollment.lastCompletionDate, '2027-03-30');
    assert.equal(enrollment.completedStepIds.length, 30);
  });

  test('counts as a finished course', () => {
    assert.equal(selectFinishedCourseCount(app.getState()), 1);
  });

  test('stores each reflection, although it is blank', async () => {
    assert.equal(await app.getUser().records.collections.reflections.countRecords(), 30);
  });

  test('reaches the server as 30 step events', async () => {
    const { events } = await app.getUser().client.sendRequest('GET', '/spark-events');

    assert.equal(events.filter((event) => event.dedupeKey.startsWith('step:')).length, 30);
  });
});

describe('course position', () => {
  test('refuses a second step on the same date', async () => {
    const app = await launchNewAccount();
    await completeNextStep(app, 'stress');

    await assert.rejects(completeNextStep(app, 'stress'), { code: 'step_locked' });
  });

  test('advances although the enrollment could not be written', async () => {
    const app = await launchNewAccount();
    failRecordWrites(app.phone, 'enrollments');
    await completeNextStep(app, 'stress');

    const { dayIndex, status } = getNextStep(await launchStore(app.phone), 'stress');

    assert.deepEqual({ dayIndex, status }, { dayIndex: 2, status: 'tomorrow' });
  });

  test('follows the account to a new phone', async () => {
    const app = await launchNewAccount();
    await completeNextStep(app, 'stress');
    await app.dispatch(synchronizeUser());

    const { phone } = await launchSecondPhone(app);

    const enrollment = await readEnrollment(await launchStore(phone), 'stress');
    assert.deepEqual(enrollment.completedStepIds, ['stress-all-at-once']);
    assert.equal(enrollment.lastCompletionDate, '2027-03-01');
  });

  test('is stored as paused after 14 days', async () => {
    const app = await launchNewAccount();
    await completeNextStep(app, 'stress');

    await app.phone.setTime('2027-03-15T08:00:00+01:00');

    assert.equal((await readEnrollment(await launchStore(app.phone), 'stress')).state, 'paused');
  });

  test('is not written while the records have failed to load', async () => {
    const { phone, getUser } = await launchNewAccount();
    await awardCourseDays(getUser(), { dayCount: 2, endDate: '2027-03-01' });
    await phone.setTime('2027-03-29T19:00:00+02:00');
    phone.interceptCalls(({ name, callArguments: [path] }, runOriginal) => {
      if (name === 'files.listNames' && path.endsWith('/enrollments')) throw new Error('EIO');
      return runOriginal();
    });
    const app = await launchStore(phone);

    await app.dispatch(activateCourse('stress'));

    assert.equal(await readEnrollment(app, 'stress'), null);
  });

  test('is kept when a new version changes the next step', async () => {
    const app = await launchNewAccount();
    const changesById = { 'stress-your-tell': { title: 'A new title' } };
    const bundle = await buildNextBundle(app.getUser(), changesById);
    await completeNextStep(app, 'stress');

    interceptBundleRequests(app.phone, async () => JSON.stringify(bundle));
    await app.dispatch(refreshContent());

    const { title, status } = getNextStep(app, 'stress');
    assert.deepEqual({ title, status }, { title: 'A new title', status: 'tomorrow' });
  });
});
