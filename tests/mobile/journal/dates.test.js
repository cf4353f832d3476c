import { screen } from '@testing-library/react-native';

import { awardJournalDays } from '../../support/testAccount.js';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  pressControl,
  writeEntry,
} from '../support/actions.js';
import { createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';
import { findEntryRows } from './support.js';

async function findRowLabels() {
  await openTab('Journal');
  return (await findEntryRows()).map((row) => row.props.accessibilityLabel);
}

describe('after two entries and a flight to where it is still the first date', () => {
  beforeEach(async () => {
    const { phone } = await launchSignedInApp({ time: '2027-03-01T21:00:00+01:00' });
    await writeEntry('Entry of Monday');
    await phone.setTime('2027-03-02T07:00:00+01:00');
    await writeEntry('Entry of Tuesday');
    phone.device.clock.setTimezone('America/Los_Angeles');
    await launchApp(phone);
  });

  test('both entries keep their dates', async () => {
    expect(await findRowLabels()).toEqual([
      'Tue 2, Okay, Entry of Tuesday',
      'Mon 1, Okay, Entry of Monday',
    ]);
  });

  test('another entry earns nothing', async () => {
    await writeEntry('Entry of the same Monday');

    expect(screen.getByText('10 sparks')).toBeOnTheScreen();
  });

  test('the streak stays at 2', () => {
    expect(screen.getByText('2 days in a row')).toBeOnTheScreen();
  });
});

describe('after a five-day streak, an entry at 00:30 for the day before, and one at 22:00', () => {
  beforeEach(async () => {
    const { phone, user } = await createSignedInPhone({ time: '2027-02-24T12:00:00+01:00' });
    await phone.setTime('2027-03-02T00:30:00+01:00');
    await awardJournalDays(user, { startDate: '2027-02-24', dayCount: 5 });
    await launchApp(phone);
    await pressButton('Write');
    await pressControl('radio', 'Mon 1 Mar');
    await fillField('Anything else?', 'Entry of the night');
    await pressButton('Save');
    await findButton('Write');
    await phone.setTime('2027-03-02T22:00:00+01:00');
    await writeEntry('Entry of the evening');
  });

  test('the entries have consecutive dates', async () => {
    expect(await findRowLabels()).toEqual([
      'Tue 2, Okay, Entry of the evening',
      'Mon 1, Okay, Entry of the night',
    ]);
  });

  test('the streak is 7', () => {
    expect(screen.getByText('7 days in a row')).toBeOnTheScreen();
  });

  test('the 25 sparks have risen by 30', () => {
    expect(screen.getByText('55 sparks')).toBeOnTheScreen();
  });
});

test('offers only today from 04:00', async () => {
  await launchSignedInApp({ time: '2027-03-02T04:00:00+01:00' });

  await pressButton('Write');
  await findButton('Save');

  expect(screen.queryByText('Mon 1 Mar')).toBeNull();
});
