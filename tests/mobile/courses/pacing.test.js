import { screen, waitFor } from '@testing-library/react-native';

import { awardCourseDays } from '../../support/courseData.js';
import { awardJournalDays } from '../../support/testAccount.js';
import { findButton, openTab, pressButton, pressButtons } from '../support/actions.js';
import { createExpiredPhone, launchApp, launchSignedInApp } from '../support/app.js';
import { completeFirstStep, STRESS_CARD_NAME } from './support.js';

describe('acceptance check 5: course pacing', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await launchSignedInApp());
    await completeFirstStep();
    await pressButtons('Done', 'Done for today');
  });

  test('keeps step 2 locked until local midnight', async () => {
    await phone.setTime('2027-03-01T23:58:00+01:00');

    expect(await screen.findByText('Day 2 · Unlocks at midnight')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Continue|Find your tell/ })).toBeNull();
  });

  test('unlocks step 2 at local midnight', async () => {
    await phone.setTime('2027-03-02T00:00:00+01:00');

    await pressButton('Continue');

    expect(await screen.findByText('Day 2 of 10')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: level up', () => {
  beforeEach(async () => {
    const { phone, user } = await createExpiredPhone();
    await awardJournalDays(user, { startDate: '2027-01-02', dayCount: 19, intervalDays: 2 });
    await launchApp(phone);
    await screen.findByText('95 sparks');
    await completeFirstStep();
  });

  test('shows level 2 with 105 sparks', async () => {
    await pressButton('Done');

    expect(await screen.findByText('105 sparks')).toBeOnTheScreen();
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
  });

  test('unlocks the level-2 reward', () => {
    expect(screen.getByText('The Dusk theme is yours')).toBeOnTheScreen();
  });

  test('does not celebrate the level again on Home', async () => {
    await pressButton('Done');
    await screen.findByText('105 sparks');

    expect(screen.queryByText('You reached level 2')).toBeNull();
  });
});

describe('a step completed at 00:10 on a 25-hour day', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await launchSignedInApp({ time: '2027-10-31T00:10:00+02:00' }));
    await completeFirstStep();
    await phone.setTime('2027-10-31T23:30:00+01:00');
    await launchApp(phone);
  });

  test('keeps the next step locked at 23:30', async () => {
    expect(await screen.findByText('Day 2 unlocks at midnight.')).toBeOnTheScreen();
  });

  test('unlocks the next step at midnight without a restart', async () => {
    await phone.setTime('2027-11-01T00:00:00+01:00');

    expect(await findButton("Start today's step")).toBeOnTheScreen();
  });
});

test('the seventh day in a row shows its streak bonus', async () => {
  const { phone, user } = await createExpiredPhone();
  await awardJournalDays(user, { startDate: '2027-02-23', dayCount: 6 });
  await launchApp(phone);

  await completeFirstStep();

  expect(screen.getByText('+20 streak bonus')).toBeOnTheScreen();
});

test('completing a step plays one haptic', async () => {
  const { phone } = await launchSignedInApp();

  await completeFirstStep();

  await waitFor(() => expect(phone.device.haptics.playedEffects).toEqual(['impact']));
});

describe('a course without activity for 14 days', () => {
  beforeEach(async () => {
    const { phone, user } = await createExpiredPhone();
    await awardCourseDays(user, { dayCount: 2, endDate: '2027-02-15' });
    await launchApp(phone);
    await openTab('Courses');
  });

  test('is paused', async () => {
    expect(await screen.findByText('Paused · 2 of 10 days')).toBeOnTheScreen();
  });

  test('resumes on opening', async () => {
    await pressButtons(STRESS_CARD_NAME, 'Back');

    expect(await screen.findByText('In progress · 2 of 10 days')).toBeOnTheScreen();
  });
});
