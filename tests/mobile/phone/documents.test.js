import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { storeEntries } from '../../support/testAccount.js';
import { findControl, openTab, pressButton } from '../support/actions.js';
import { dialogs, temporaryDirectory } from './native/dialogs.js';
import { createAccount, killApp, launchApp } from './support.js';

// Longer than one chunk of a restore, so that Expo's TextDecoder has to stream it.
const ENTRY_TEXT = `Moons ${'🌙'.repeat(17_000)}`;

async function openDataScreen(rowName) {
  await launchApp();
  await pressButton('Settings');
  await pressButton(rowName);
}

async function shareExport() {
  const { user } = await createAccount();
  await storeEntries(user, [{ date: '2026-03-01', freeText: ENTRY_TEXT }]);
  await openDataScreen('Export my data');
  await pressButton('Make my export');
  await waitFor(() => expect(dialogs.sharedFile).not.toBeNull());
  return dialogs.sharedFile;
}

async function previewExportInNewAccount() {
  dialogs.pickerText = (await shareExport()).text;
  await killApp();
  await createAccount();
  await openDataScreen(/^Restore/);
  await pressButton('Choose a file');
  await findControl('button', 'Restore');
}

test('the share sheet receives the export as a JSON file', async () => {
  const { mimeType, text } = await shareExport();

  expect(mimeType).toBe('application/json');
  expect(JSON.parse(text).device.journalEntries).toMatchObject([{ freeText: ENTRY_TEXT }]);
});

test('an export from the picker restores its entry', async () => {
  await previewExportInNewAccount();

  await pressButton('Restore');
  await pressButton('Done');
  await pressButton('Back');
  await openTab('Journal');
  await pressButton(/Moons/);

  expect(await screen.findByText(ENTRY_TEXT)).toBeOnTheScreen();
});

test('no copy of a picked export outlives the next launch', async () => {
  await previewExportInNewAccount();

  await launchApp();

  expect([...Paths.cache.list(), ...temporaryDirectory.list()]).toEqual([]);
});
