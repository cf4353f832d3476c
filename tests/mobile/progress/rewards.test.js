import { rewards } from '@stillspark/content/builtIn';
import { BADGES } from '@stillspark/mobile/src/components/artwork/badges.js';
import { STICKERS } from '@stillspark/mobile/src/components/artwork/stickers.js';
import { REWARD_GRADIENTS } from '@stillspark/mobile/src/theme/theme.js';
import { screen } from '@testing-library/react-native';

import { awardJournalDays } from '../../support/testAccount.js';
import {
  fillField,
  findButton,
  findControl,
  openTab,
  pressButton,
  pressControl,
  writeEntry,
} from '../support/actions.js';
import {
  createExpiredPhone,
  createSignedInPhone,
  launchApp,
  launchSignedInApp,
} from '../support/app.js';

/** The account has a journal award of 5 sparks on each of `dayCount` dates from `startDate`. */
async function launchWithJournalDays(awardOptions) {
  const { phone, user } = await createExpiredPhone();
  await awardJournalDays(user, awardOptions);
  await launchApp(phone);
  return phone;
}

const launchWithSparks = (sparkCount) =>
  launchWithJournalDays({ startDate: '2027-01-01', dayCount: sparkCount / 5, intervalDays: 2 });

const listStatistics = () =>
  screen.getAllByRole('group').map((statistic) => statistic.props['aria-label']);

test.each([
  ['theme', REWARD_GRADIENTS],
  ['badge', BADGES],
  ['sticker', STICKERS],
])('every built-in %s has its own artwork', (kind, artworkById) => {
  const rewardIds = rewards.filter((reward) => reward.kind === kind).map((reward) => reward.id);

  expect(Object.keys(artworkById).sort()).toEqual(rewardIds.sort());
});

describe('Progress', () => {
  test('shows zero values for a new account', async () => {
    await launchSignedInApp();

    await openTab('Progress');

    expect(listStatistics()).toEqual(['0 days in a row', '0 active days', '0 courses finished']);
  });

  test('keeps the active days after a streak has ended', async () => {
    await launchWithJournalDays({ startDate: '2027-02-20', dayCount: 3 });

    await openTab('Progress');

    expect(listStatistics()).toEqual(['0 days in a row', '3 active days', '0 courses finished']);
  });

  test("opens from Home's spark count", async () => {
    await launchSignedInApp();

    await pressButton('0 sparks');

    expect(await findControl('heading', 'Rewards')).toBeOnTheScreen();
  });

  test('names the next reward', async () => {
    await launchWithSparks(105);

    await openTab('Progress');

    expect(await screen.findByText('95 more unlock the Forest theme')).toBeOnTheScreen();
  });
});

describe('a level reached with a journal entry', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithSparks(95);
    await writeEntry('One more');
    await openTab('Progress');
  });

  test('is announced with its reward', async () => {
    expect(
      await screen.findByLabelText('You reached level 2, The Dusk theme is yours'),
    ).toBeOnTheScreen();
  });

  test('plays its haptic once across launches', async () => {
    await screen.findByText('You reached level 2');

    await launchApp(phone);
    await openTab('Progress');
    await screen.findByText('You reached level 2');

    expect(
      phone.device.haptics.playedEffects.filter((effect) => effect === 'success'),
    ).toHaveLength(1);
  });

  test('can be dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText('You reached level 2')).toBeNull();
  });
});

describe('a theme', () => {
  test('applied from the gallery colours Home', async () => {
    await launchWithSparks(100);
    await openTab('Progress');
    await pressButton('Dusk');

    await pressButton('Use this theme');
    await openTab('Home');

    expect(await findButton('Quick help')).toHaveStyle({ backgroundColor: '#5B2BC4' });
  });

  test('chosen in Settings survives a relaunch', async () => {
    const phone = await launchWithSparks(100);
    await pressButton('Settings');
    await pressControl('radio', 'Dusk');
    await screen.findByRole('radio', { name: 'Dusk', checked: true });

    await launchApp(phone);

    expect(await findButton('Quick help')).toHaveStyle({ backgroundColor: '#5B2BC4' });
  });

  test('cannot be applied from the gallery while locked', async () => {
    await launchWithSparks(95);
    await openTab('Progress');

    await pressButton('Dusk');
    await screen.findByText('Unlocks at level 2, in 5 more sparks');

    expect(screen.queryByText('Use this theme')).toBeNull();
  });

  test('cannot be chosen in Settings while locked', async () => {
    await launchSignedInApp();

    await pressButton('Settings');

    expect(await findControl('radio', 'Dusk')).toBeDisabled();
  });
});

describe('a sticker', () => {
  test.each([
    ['is saved with the entry', 1, 'star'],
    ['is removed by a second tap', 2, null],
  ])('%s', async (description, tapCount, expectedStickerId) => {
    const { user } = await launchSignedInApp();
    await pressButton('Write');
    await fillField('Anything else?', 'A good day');

    for (let index = 0; index < tapCount; index += 1)
      await pressControl('checkbox', 'Star sticker');
    await pressButton('Save');
    await screen.findByText('Saved');

    const { records } = await user.records.collections.journalEntries.readAll();
    expect(records).toMatchObject([{ stickerId: expectedStickerId }]);
  });

  test('is not offered while locked', async () => {
    await launchSignedInApp();

    await pressButton('Write');

    expect(await screen.findAllByRole('checkbox', { name: / sticker$/ })).toHaveLength(1);
  });
});

test.each([
  ['theme', 'Update Stillspark to use this theme.'],
  ['badge', 'Aurora badge'],
  ['sticker', 'Aurora sticker'],
  ['soundscape', 'Aurora reward'],
])('an unknown %s from a newer bundle opens in the gallery', async (kind, expectedText) => {
  const { phone, user } = await createSignedInPhone();
  const cacheKey = `user.${user.userId}.content.index`;
  const cachedIndex = JSON.parse(phone.storedValues.get(cacheKey));
  cachedIndex.rewards.push({ id: 'aurora', title: 'Aurora', levelRequired: 1, kind });
  phone.storedValues.set(cacheKey, JSON.stringify(cachedIndex));
  await launchApp(phone);
  await openTab('Progress');

  await pressButton('Aurora');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
