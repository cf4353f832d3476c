import { screen } from '@testing-library/react-native';

import { awardJournalDays, storeEntries } from '../../support/testAccount.js';
import { fillField, openTab, pressButton, writeEntry } from '../support/actions.js';
import { createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';
import { buildFebruaryEntries, findEntryRows } from './support.js';

async function createPhoneWithEntries(entryCount) {
  const { phone, user } = await createSignedInPhone();
  await storeEntries(user, buildFebruaryEntries(entryCount));
  return phone;
}

describe('with one of three entries corrupted', () => {
  const CORRUPTED_CONTENT = '1.corrupted';
  let phone;
  let corruptedPath;

  beforeEach(async () => {
    phone = await createPhoneWithEntries(3);
    [corruptedPath] = phone.fileContents.keys();
    phone.fileContents.set(corruptedPath, CORRUPTED_CONTENT);
    await launchApp(phone);
    await writeEntry('Entry of today');
    await openTab('Journal');
  });

  test('lists the readable entries with a new one', async () => {
    await screen.findByText('Entry of 2027-02-02');

    expect(await findEntryRows()).toHaveLength(3);
  });

  test('says that one could not be opened', async () => {
    expect(await screen.findByText(/^1 entry couldn't be opened/)).toBeOnTheScreen();
  });

  test('leaves the corrupted file unchanged', async () => {
    await findEntryRows();

    expect(phone.fileContents.get(corruptedPath)).toBe(CORRUPTED_CONTENT);
  });
});

test('shows no empty state while the first page is loading', async () => {
  const phone = await createPhoneWithEntries(3);
  await launchApp(phone);
  phone.interceptCalls((call, runOriginal) =>
    call.name === 'files.readText' ? new Promise(() => {}) : runOriginal(),
  );

  await openTab('Journal');
  await screen.findByLabelText('Loading');

  expect(screen.queryByText('Your first entry starts tonight')).toBeNull();
});

describe('with 40 sparks and a full disk on Save', () => {
  let phone;

  beforeEach(async () => {
    const account = await createSignedInPhone();
    phone = account.phone;
    await phone.apiControls.updateEntitlement(account.user.userId, {
      trialEndsAt: '2027-12-01T00:00:00Z',
    });
    await account.user.settings.updateSettings({ hasSeenTrialEndPaywall: true });
    await phone.setTime('2027-03-20T19:00:00+01:00');
    await awardJournalDays(account.user, { startDate: '2027-03-01', dayCount: 8, intervalDays: 2 });
    await launchApp(phone);
    phone.interceptCalls(({ name, callArguments: [path, text] }, runOriginal) => {
      if (name !== 'files.writeText') return runOriginal();
      phone.fileContents.set(path, text.slice(0, 20));
      throw new Error('ENOSPC');
    });
    await pressButton('Write');
    await fillField('Anything else?', 'Entry of a full phone');
    await pressButton('Save');
    await screen.findByRole('alert');
  });

  async function freeSpaceAndSave() {
    phone.interceptCalls(null);
    await pressButton('Save');
  }

  test('shows an inline error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  test('keeps the text in the editor', () => {
    expect(screen.getByLabelText('Anything else?')).toHaveDisplayValue('Entry of a full phone');
  });

  test('awards nothing, even after a relaunch', async () => {
    await launchApp(phone);

    expect(screen.getByText('40 sparks')).toBeOnTheScreen();
  });

  test('a later Save gives 45 sparks', async () => {
    await freeSpaceAndSave();

    expect(await screen.findByText('45 sparks')).toBeOnTheScreen();
  });

  test('a later Save leaves one entry file', async () => {
    await freeSpaceAndSave();
    await screen.findByText('Saved');

    expect([...phone.fileContents.keys()]).toEqual([expect.stringContaining('/journalEntries/')]);
  });
});

test('makes the award after a crash between the save and the award', async () => {
  const { phone } = await launchSignedInApp();
  await pressButton('Write');
  await fillField('Anything else?', 'Saved just in time');
  const crash = new Promise((resolve) => {
    phone.interceptCalls(async ({ name, callArguments }, runOriginal) => {
      const result = await runOriginal();
      if (name === 'files.writeText' && callArguments[0].includes('/journalEntries/'))
        resolve(phone.killProcess());
      return result;
    });
  });

  await pressButton('Save');
  await crash;
  await launchApp(phone);

  expect(screen.getByText('5 sparks')).toBeOnTheScreen();
});

describe('with twelve entries whose key is gone', () => {
  let phone;
  let originalFiles;

  beforeEach(async () => {
    phone = await createPhoneWithEntries(12);
    originalFiles = Object.fromEntries(phone.fileContents);
    phone.secureValues.delete(
      [...phone.secureValues.keys()].find((key) => key.endsWith('recordKeys')),
    );
    await launchApp(phone);
    await openTab('Journal');
    await screen.findByText("Your writing can't be opened on this phone");
  });

  test('generates no key by itself', () => {
    expect([...phone.secureValues.keys()]).toEqual([expect.stringMatching(/sessionToken$/)]);
  });

  test('leaves the files alone when the user starts a new journal', async () => {
    await pressButton('Start a new journal');
    await pressButton('Start new journal');
    await screen.findByText('Your first entry starts tonight');
    await openTab('Home');
    await writeEntry('A new start');

    expect(Object.fromEntries(phone.fileContents)).toMatchObject(originalFiles);
  });
});

test.each(['recordKeys', 'sessionToken', 'appLock'])(
  'lists every entry when the first read of %s throws',
  async (valueName) => {
    const phone = await createPhoneWithEntries(3);
    phone.interceptCalls(({ name, callArguments }, runOriginal) => {
      if (name !== 'secureStore.getItem' || !callArguments[0].endsWith(valueName))
        return runOriginal();
      phone.interceptCalls(null);
      throw new Error('User interaction is not allowed');
    });

    await launchApp(phone);
    phone.device.appState.emitChange('active');
    await openTab('Journal');

    expect(await findEntryRows()).toHaveLength(3);
  },
);
