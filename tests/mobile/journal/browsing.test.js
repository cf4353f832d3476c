import { addDays } from '@stillspark/core';
import { screen, waitFor } from '@testing-library/react-native';

import { storeEntries } from '../../support/testAccount.js';
import {
  fillField,
  findControl,
  openTab,
  pressButton,
  pressControl,
  writeEntry,
} from '../support/actions.js';
import { createSignedInPhone, launchApp } from '../support/app.js';

const ENTRIES = [
  { date: '2027-02-10', mood: 2, tags: ['school'], freeText: 'Entry of the test' },
  { date: '2027-02-10', mood: 4, tags: ['friends'], freeText: 'Entry of the Café' },
  { date: '2027-02-11', mood: 5, tags: [], freeText: 'Entry of what I can’t say' },
];

async function expectListedTexts(expectedTexts) {
  await waitFor(() => {
    expect(screen.queryAllByText(/^Entry of/).map((text) => text.props.children)).toEqual(
      expectedTexts,
    );
  });
}

describe('with three entries', () => {
  beforeEach(async () => {
    const { phone, user } = await createSignedInPhone();
    await storeEntries(user, ENTRIES);
    await launchApp(phone);
    await openTab('Journal');
  });

  test.each([
    [' CAFE ', 'Entry of the Café'],
    ["can't", 'Entry of what I can’t say'],
    ['#school', 'Entry of the test'],
  ])('a search for "%s" finds its entry', async (query, expectedText) => {
    await fillField('Search your entries', query);

    await expectListedTexts([expectedText]);
  });

  test('says when no entry matches', async () => {
    await fillField('Search your entries', 'volcano');

    expect(await screen.findByText('No entries match')).toBeOnTheScreen();
  });

  test.each([
    ['friends', 'Entry of the Café'],
    ['Low', 'Entry of the test'],
  ])('the filter "%s" keeps its entry', async (filterName, expectedText) => {
    await pressButton('Filter');
    await pressControl('checkbox', filterName);
    await pressButton('Show entries');

    await expectListedTexts([expectedText]);
  });

  test("the calendar shows a day's mean mood", async () => {
    await pressControl('radio', 'Calendar');
    await pressButton('Previous month');

    expect(await findControl('checkbox', 'Wednesday, 10 February, Okay')).toBeOnTheScreen();
  });

  test("a calendar day lists that day's entries", async () => {
    await pressControl('radio', 'Calendar');
    await pressButton('Previous month');

    await pressControl('checkbox', '11 February');

    await expectListedTexts(['Entry of what I can’t say']);
  });
});

describe('with 3,650 entries', () => {
  let phone;
  let entryFileCalls;

  beforeAll(async () => {
    const account = await createSignedInPhone();
    phone = account.phone;
    const fieldList = Array.from({ length: 3649 }, (_, index) => ({
      date: addDays('2027-02-28', -index),
    }));
    await storeEntries(account.user, [
      ...fieldList,
      { date: '2017-01-01', freeText: 'Entry of the aardvark' },
    ]);
  });

  beforeEach(async () => {
    entryFileCalls = [];
    phone.interceptCalls(({ name, callArguments }, runOriginal) => {
      if (callArguments[0]?.includes('/journalEntries/')) entryFileCalls.push(name);
      return runOriginal();
    });
    await launchApp(phone);
  });

  test('the first page decrypts 20 entries', async () => {
    await openTab('Journal');
    await screen.findByText('Entry of 2027-02-28');

    expect(entryFileCalls.filter((name) => name === 'files.readText')).toHaveLength(20);
  });

  test('saving writes one entry file', async () => {
    await writeEntry('One more');

    expect(entryFileCalls.filter((name) => name === 'files.writeText')).toHaveLength(1);
  });

  test('a search finds a word in the oldest entry', async () => {
    await openTab('Journal');

    await fillField('Search your entries', 'aardvark');

    expect(
      await screen.findByText('Entry of the aardvark', {}, { timeout: 100000, interval: 500 }),
    ).toBeOnTheScreen();
  });
});
