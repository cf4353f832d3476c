import { screen } from '@testing-library/react-native';

import { awardCourseDays } from '../../support/courseData.js';
import { failRequest, interceptAllRequests } from '../../support/phoneFaults.js';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
} from '../support/actions.js';
import {
  createExpiredPhone,
  createSignedInPhone,
  launchApp,
  launchSignedInApp,
} from '../support/app.js';
import { publishChanges, STRESS_CARD_NAME } from './support.js';

const PREMIUM_TITLE = 'Out of your head';
const PREMIUM_TEXT = /You sent the message at/;

describe("Home's suggestion", () => {
  test.each([
    ['stress', 'Steady under stress'],
    ['overthinking', 'Out of your head'],
    ['confidence', 'Small brave things'],
    ['emotions', 'Making sense of feelings'],
    ['social', 'Friends and fallouts'],
  ])('for the focus area %s is "%s"', async (focusArea, expectedTitle) => {
    await launchSignedInApp({ focusAreas: [focusArea] });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('for an expired user is the free course', async () => {
    const { phone } = await createExpiredPhone({ focusAreas: ['social'] });

    await launchApp(phone);

    expect(await screen.findByText('Steady under stress')).toBeOnTheScreen();
  });

  test('for an expired user who finished the free course is its recap', async () => {
    const { phone, user } = await createExpiredPhone();
    await awardCourseDays(user, { dayCount: 10 });
    await launchApp(phone);

    await pressButton('See your recap');

    expect(await screen.findByText('Your recap')).toBeOnTheScreen();
  });
});

test('a topic chip filters the courses', async () => {
  await launchSignedInApp();
  await openTab('Courses');

  await pressControl('radio', 'Social');

  expect(await screen.findByText('Friends and fallouts')).toBeOnTheScreen();
  expect(screen.queryByText(PREMIUM_TITLE)).toBeNull();
});

test('a retired course is listed only for someone enrolled in it', async () => {
  const account = await launchSignedInApp();
  await pressButtons('Start day 1', 'Close');

  await publishChanges(account, { stress: { retired: true }, overthinking: { retired: true } });
  await openTab('Courses');

  expect(await findButton(STRESS_CARD_NAME)).toBeOnTheScreen();
  expect(screen.queryByText(PREMIUM_TITLE)).toBeNull();
});

test('an open course stays on screen when a new version retires it', async () => {
  const account = await launchSignedInApp();
  await pressButton('Steady under stress');

  await publishChanges(account, { stress: { retired: true, outcomes: ['A new outcome'] } });

  expect(await screen.findByText('A new outcome')).toBeOnTheScreen();
});

test('Retry fetches the courses after the first download failed', async () => {
  const { phone } = await createSignedInPhone();
  const contentKeys = [...phone.storedValues.keys()].filter((key) => key.includes('content.'));
  contentKeys.forEach((key) => phone.storedValues.delete(key));
  interceptAllRequests(phone, failRequest);
  await launchApp(phone);
  await pressButton('Find a course');
  await screen.findByText("You're offline");
  phone.interceptCalls(null);

  await pressButton('Retry');

  expect(await findButton(STRESS_CARD_NAME)).toBeOnTheScreen();
});

describe('a premium course that was started during the trial', () => {
  beforeEach(async () => {
    const { phone } = await launchSignedInApp({ focusAreas: ['overthinking'] });
    await pressButtons('Start day 1', 'Try it', 'Next');
    await fillField('What came out of your two minutes that was new?', 'Nothing new at all');
    await pressButtons('Finish day 1', 'Done');
    await openTab('Courses');
    await phone.setTime('2027-03-09T19:00:00+01:00');
    await findButton('Your answers');
  });

  test('opens the Paywall after the trial', async () => {
    await pressButton(PREMIUM_TITLE);

    expect(await findButton('Restore purchases')).toBeOnTheScreen();
  });

  test('keeps its answers readable after the trial', async () => {
    await pressButton('Your answers');

    expect(await screen.findByText('Nothing new at all')).toBeOnTheScreen();
  });
});

test('a premium step that is open when the trial ends can be finished', async () => {
  const { phone } = await launchSignedInApp({ focusAreas: ['overthinking'] });
  await pressButtons('Start day 1', 'Try it', 'Next');
  await phone.setTime('2027-03-09T19:00:00+01:00');

  await pressButton('Finish day 1');

  expect(await screen.findByText('Day 1 done.')).toBeOnTheScreen();
});

describe('a bundle that was downloaded without premium access', () => {
  let phone;

  beforeEach(async () => {
    const account = await createExpiredPhone();
    phone = account.phone;
    await account.user.content.downloadBundle(0);
  });

  test('leaves no premium text on the phone', () => {
    expect([...phone.storedValues.values()].join()).not.toMatch(PREMIUM_TEXT);
  });

  test('is replaced after a purchase', async () => {
    await launchApp(phone);
    await openTab('Courses');
    await pressButtons(PREMIUM_TITLE, /^Subscribe/);

    await openTab('Courses');
    await pressButtons(PREMIUM_TITLE, 'Start');

    expect(await screen.findByText(PREMIUM_TEXT)).toBeOnTheScreen();
  });
});
