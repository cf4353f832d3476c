import { screen } from '@testing-library/react-native';

import { storeEntries } from '../../support/testAccount.js';
import { findControl, openTab, pressButton, pressControl } from '../support/actions.js';
import { createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';

async function openProgressWithEntries(fieldList) {
  const { phone, user } = await createSignedInPhone();
  await storeEntries(user, fieldList);
  await launchApp(phone);
  await openTab('Progress');
}

async function checkIn(moodName) {
  await pressControl('radio', moodName);
  await screen.findByRole('radio', { name: moodName, checked: true });
}

const readCheckIns = async (user) =>
  (await user.records.collections.moodCheckIns.readAll()).records;

describe('the mood chart', () => {
  // Today is 2027-03-01, so these are the first date of each range and the date before it.
  const ENTRIES = [
    { date: '2027-03-01', mood: 5 },
    { date: '2027-02-23', mood: 3 },
    { date: '2027-02-22', mood: 2 },
    { date: '2027-01-31', mood: 2 },
    { date: '2027-01-30', mood: 1 },
    { date: '2026-12-02', mood: 1 },
    { date: '2026-12-01', mood: 1 },
  ];

  test('asks for a mood when there is none', async () => {
    await openProgressWithEntries([]);

    expect(await screen.findByText('Add a mood to see your trend')).toBeOnTheScreen();
  });

  test.each([
    ['7 days', 'You added a mood on 2 of the last 7 days, ranging from Okay to Great.'],
    ['30 days', 'You added a mood on 4 of the last 30 days, ranging from Low to Great.'],
    ['90 days', 'You added a mood on 6 of the last 90 days, ranging from Rough to Great.'],
  ])('has a text summary of %s', async (rangeName, expectedSummary) => {
    await openProgressWithEntries(ENTRIES);

    await pressControl('radio', rangeName);

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });

  test("includes a new check-in in the day's mean", async () => {
    await openProgressWithEntries([{ date: '2027-03-01', mood: 5 }]);
    await screen.findByText('Great on average');

    await openTab('Home');
    await checkIn('Rough');
    await openTab('Progress');

    expect(await screen.findByText('Okay on average')).toBeOnTheScreen();
  });
});

describe('mood by tag', () => {
  const buildEntries = (moods) =>
    moods.map((mood) => ({ date: '2027-02-27', mood, tags: ['band'] }));

  test('shows a tag with three entries', async () => {
    await openProgressWithEntries(buildEntries([3, 4, 5]));

    expect(await screen.findByLabelText('band: Good on average, over 3 entries')).toBeOnTheScreen();
  });

  test('says how much data it needs', async () => {
    await openProgressWithEntries(buildEntries([3, 4]));

    expect(
      await screen.findByText(/once it's on 3 entries from the last 7 days/),
    ).toBeOnTheScreen();
  });
});

describe('the check-in', () => {
  test('is saved with one tap', async () => {
    const { user } = await launchSignedInApp();

    await checkIn('Low');

    expect(await readCheckIns(user)).toMatchObject([{ date: '2027-03-01', mood: 2, feelings: [] }]);
  });

  test('earns no sparks', async () => {
    await launchSignedInApp();

    await checkIn('Good');

    expect(screen.getByText('0 sparks')).toBeOnTheScreen();
  });

  test('is corrected by a second tap', async () => {
    const { user } = await launchSignedInApp();
    await checkIn('Low');

    await checkIn('Okay');

    expect(await readCheckIns(user)).toMatchObject([{ mood: 3 }]);
  });

  test('is a new record after an hour', async () => {
    const { phone, user } = await launchSignedInApp();
    await checkIn('Low');
    await phone.setTime('2027-03-01T20:05:00+01:00');

    await checkIn('Good');

    expect(await readCheckIns(user)).toMatchObject([{ mood: 4 }, { mood: 2 }]);
  });

  test('opens the tip that matches a feeling word', async () => {
    await launchSignedInApp();
    await checkIn('Low');
    await pressControl('checkbox', 'lonely');

    await pressButton('This might help');

    expect(await findControl('heading', 'Feeling left out')).toBeOnTheScreen();
  });

  test('keeps its feeling words after a relaunch', async () => {
    const { phone } = await launchSignedInApp();
    await checkIn('Good');
    await pressButton('Something on your mind too?');
    await pressControl('checkbox', 'tired');
    await screen.findByText('This might help');

    await launchApp(phone);

    expect(await findControl('checkbox', 'tired')).toBeChecked();
  });
});
