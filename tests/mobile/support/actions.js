// Controls are found by role and label, as a screen reader finds them.
import { fireEvent, screen } from '@testing-library/react-native';

import { matchControlName } from '../../support/controlName.js';

export const findControl = (role, name) =>
  screen.findByRole(role, { name: matchControlName(name) });

export async function pressControl(role, name) {
  fireEvent.press(await findControl(role, name));
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl(/^(tab|button)$/, name);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Writes an entry from Home, and waits until the editor has closed. */
export async function writeEntry(text) {
  await pressButton('Write');
  await fillField('Anything else?', text);
  await pressButton('Save');
  await findControl('button', 'Write');
}
