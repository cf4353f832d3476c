import { fireEvent, screen } from '@testing-library/react-native';

import { storeEntries } from '../../support/testAccount.js';
import { fillField, openTab, pressButton, pressControl, writeEntry } from '../support/actions.js';
import { createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';

async function saveEntryWithOneAnswer() {
  await pressButton('Write');
  await pressControl('radio', 'Okay');
  fireEvent.changeText(screen.getByPlaceholderText('Big or small'), 'The bus was late');
  await pressButton('Save');
}

async function openStoredEntry() {
  const { phone, user } = await createSignedInPhone();
  await storeEntries(user, [{ date: '2027-03-01', freeText: 'First version' }]);
  await launchApp(phone);
  await openTab('Journal');
  await pressButton(/First version/);
}

describe('acceptance check 3: journal entry', () => {
  test('lists a saved entry', async () => {
    await launchSignedInApp();

    await saveEntryWithOneAnswer();
    await openTab('Journal');

    expect(await screen.findByLabelText('Mon 1, Okay, The bus was late')).toBeOnTheScreen();
  });

  test('awards 5 sparks for the first entry of the day', async () => {
    await launchSignedInApp();

    await saveEntryWithOneAnswer();

    expect(await screen.findByText('5 sparks')).toBeOnTheScreen();
  });

  test('awards nothing for a second entry on the same day', async () => {
    await launchSignedInApp();
    await writeEntry('First');

    await writeEntry('Second');

    expect(screen.getByText('5 sparks')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: journal validation', () => {
  test.each([
    ['empty fields', ''],
    ['only whitespace', ' \n\t'],
  ])('refuses an entry with %s', async (description, text) => {
    await launchSignedInApp();
    await pressButton('Write');
    await fillField('Anything else?', text);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Write at least one thing first.');
  });
});

test('names the limit when an entry is too long', async () => {
  await launchSignedInApp();
  await pressButton('Write');
  await fillField('Anything else?', 'a'.repeat(20001));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 20,000 characters/);
});

test('shows the empty state before the first entry', async () => {
  await launchSignedInApp();

  await openTab('Journal');

  expect(await screen.findByText('Your first entry starts tonight')).toBeOnTheScreen();
});

test('saves a tag that was typed but not yet added', async () => {
  await launchSignedInApp();
  await pressButton('Write');
  await fillField('Anything else?', 'Rehearsal');
  await fillField('New tag', ' #Drama  Club ');

  await pressButton('Save');
  await openTab('Journal');

  expect(await screen.findByText('drama club')).toBeOnTheScreen();
});

test('a screen reader raises mood 3 to "Good, 4 of 5"', async () => {
  await launchSignedInApp();
  await pressButton('Write');
  const slider = await screen.findByRole('adjustable', { name: 'Mood' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: 'Good, 4 of 5' });
});

test('shows an edit in the entry detail', async () => {
  await openStoredEntry();

  await pressButton('Edit');
  await fillField('Anything else?', 'Second version');
  await pressButton('Save');

  expect(await screen.findByText('Second version')).toBeOnTheScreen();
});

test('awards nothing for an edit', async () => {
  await openStoredEntry();

  await pressButton('Edit');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Home');

  expect(await screen.findByText('0 sparks')).toBeOnTheScreen();
});

test('deletes an entry without a swipe', async () => {
  await openStoredEntry();

  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(await screen.findByText('Your first entry starts tonight')).toBeOnTheScreen();
});
