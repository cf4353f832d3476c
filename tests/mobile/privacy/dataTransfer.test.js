import { MINUTE_MS } from '@stillspark/core';
import { act, screen, waitFor } from '@testing-library/react-native';

import { leaveApp } from '../../support/phoneTime.js';
import { buildEntry, storeEntries } from '../../support/testAccount.js';
import { findButton, openTab, pressButton } from '../support/actions.js';
import { createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';
import { enterPin, PIN } from '../support/appLock.js';

async function openDataSetting(name) {
  const { phone } = await launchSignedInApp();
  await pressButton('Settings');
  await pressButton(name);
  return phone;
}

async function createExport(phone) {
  await pressButton('Make my export');
  await waitFor(() => expect(phone.device.documents.sharedDocuments).toHaveLength(1));
  return phone.device.documents.sharedDocuments[0];
}

test('an export reaches the share sheet as one JSON file', async () => {
  const phone = await openDataSetting('Export my data');

  expect(await createExport(phone)).toMatchObject({
    name: 'stillspark-export-2027-03-01.json',
    mimeType: 'application/json',
  });
});

test('an offline export says what it lacks', async () => {
  const phone = await openDataSetting('Export my data');
  phone.device.network.setIsOnline(false);

  await createExport(phone);

  expect(await screen.findByText(/only has what's on this phone/)).toBeOnTheScreen();
});

test.each(['Export my data', 'Back up my writing', 'Delete account'])(
  '"%s" asks for the PIN again',
  async (rowName) => {
    const { phone, user } = await createSignedInPhone();
    await user.appLock.setPin(PIN);
    await launchApp(phone);
    await enterPin();

    await pressButton('Settings');
    await pressButton(rowName);

    expect(await screen.findByText("Check it's you")).toBeOnTheScreen();
  },
);

describe('backup', () => {
  test('Settings shows the date of a backup that the user has saved', async () => {
    await openDataSetting('Back up my writing');

    await pressButton('Back up now');
    await pressButton("Yes, it's saved");

    expect(await screen.findByText('Last backup: 1 March 2027')).toBeOnTheScreen();
  });

  test('an unconfirmed backup gets no date', async () => {
    await openDataSetting('Back up my writing');

    await pressButton('Back up now');
    await screen.findByText('Did you save the file?');
    await pressButton('Back');

    expect(await screen.findByText('Not backed up yet')).toBeOnTheScreen();
  });

  test('dismissing the offer after ten entries hides it', async () => {
    const { phone, user } = await createSignedInPhone();
    await storeEntries(user, Array(10).fill({ date: '2027-02-01' }));
    await launchApp(phone);
    await openTab('Journal');
    await screen.findByText('Make a backup');

    await pressButton('Not now');

    expect(screen.queryByText('Make a backup')).toBeNull();
  });
});

describe('restore', () => {
  const exportText = JSON.stringify({
    formatVersion: 1,
    device: { journalEntries: [buildEntry({ date: '2027-02-01', freeText: 'From my old phone' })] },
  });

  async function chooseFile(content) {
    const phone = await openDataSetting('Restore from a file');
    phone.device.documents.pickerContent = content;
    await pressButton('Choose a file');
  }

  test('the journal lists a restored entry', async () => {
    await chooseFile(exportText);

    await screen.findByText('Journal entries');
    await pressButton('Restore');
    await pressButton('Done');
    await pressButton('Back');
    await openTab('Journal');

    expect(await screen.findByText('From my old phone')).toBeOnTheScreen();
  });

  test('a refusal names its cause', async () => {
    await chooseFile(exportText.slice(0, 60));

    expect(await screen.findByRole('alert')).toHaveTextContent(/That file is cut short/);
  });
});

describe('Sign in, after the account was deleted on the web', () => {
  let phone;

  beforeEach(async () => {
    const account = await createSignedInPhone();
    ({ phone } = account);
    await storeEntries(account.user, [{ date: '2027-03-01', freeText: 'Still mine' }]);
    await account.user.appLock.setPin(PIN);
    await account.user.client.sendRequest('DELETE', '/account');
    await launchApp(phone);
  });

  test("exports the writing behind that user's PIN", async () => {
    await pressButton('Export my writing');
    await enterPin();

    const { text } = await createExport(phone);

    expect(JSON.parse(text).device.journalEntries[0].freeText).toBe('Still mine');
  });

  test('asks for the PIN again after two minutes in the background', async () => {
    await pressButton('Export my writing');
    await enterPin();
    await findButton('Make my export');

    act(() => leaveApp(phone, 2 * MINUTE_MS));

    expect(await screen.findByText("Check it's you")).toBeOnTheScreen();
  });

  test("erases the writing behind that user's PIN", async () => {
    await pressButton('Erase it from this phone');
    await enterPin();

    await pressButton('Erase for good');
    await screen.findByText('Erased from this phone');

    expect(phone.fileContents.size).toBe(0);
  });
});
