// Controls are found by role and label, as a screen reader finds them.
import { fireEvent, screen } from '@testing-library/react-native';

import { matchControlName } from '../../support/controlName.js';

export const findControl = (role, name) =>
  screen.findByRole(role, { name: matchControlName(name) });

export const findButton = (name) => findControl('button', name);
export const findHomeScreen = () => findButton('Write');
export const findWelcomeScreen = () => findButton('Get started');

export async function pressControl(role, name) {
  fireEvent.press(await findControl(role, name));
}

export const pressButton = (name) => pressControl('button', name);

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export const openTab = (name) => pressControl(/^(tab|button)$/, name);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Writes an entry from Home, and waits until the editor has closed. */
export async function writeEntry(text) {
  await pressButton('Write');
  await fillField('Anything else?', text);
  await pressButton('Save');
  await findHomeScreen();
}

export async function submitSignIn({ email, password }) {
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out and keep it');
  await findWelcomeScreen();
}

export async function deleteAccount(confirmationText = 'DELETE') {
  await pressButton('Settings');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', confirmationText);
  await pressButton('Delete my account');
}
