import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  findControl,
  pressButton,
  pressControl,
  submitSignIn,
  writeEntry,
} from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';

const DRAFT_TEXT = 'Half a thought about';

async function typeHalfAnEntry() {
  await pressButton('Write');
  await pressControl('radio', 'Low');
  await fillField('Anything else?', DRAFT_TEXT);
}

const waitForAutosave = (user) =>
  waitFor(async () => {
    const { records } = await user.records.collections.drafts.readAll();
    expect(records).toMatchObject([{ value: { freeText: DRAFT_TEXT } }]);
  });

describe('after the app is killed and reopened on the next day', () => {
  let firstQuestion;

  beforeEach(async () => {
    const { phone, user } = await launchSignedInApp();
    await typeHalfAnEntry();
    firstQuestion = screen.getByPlaceholderText('Big or small').props['aria-label'];
    await waitForAutosave(user);
    await phone.setTime('2027-03-02T19:00:00+01:00');
    await launchApp(phone);
  });

  test('the draft returns as it was', async () => {
    await pressButton('Write');

    expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
    expect(await findControl('radio', 'Low')).toBeChecked();
    expect(screen.getByText(firstQuestion)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mon 1 Mar' })).toBeOnTheScreen();
  });

  test('the draft has earned nothing', () => {
    expect(screen.getByText('0 sparks')).toBeOnTheScreen();
  });
});

test('the draft returns after the editor is closed', async () => {
  await launchSignedInApp();
  await typeHalfAnEntry();

  await pressButton('Close');
  await pressButton('Write');

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
});

test('the draft returns after a 401', async () => {
  const { phone, user, email, password } = await launchSignedInApp();
  await typeHalfAnEntry();

  await user.client.sendRequest('POST', '/auth/signout');
  phone.device.appState.emitChange('active');
  await submitSignIn({ email, password });
  await pressButton('Write');

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
});

test("a draft without text does not set the next day's date", async () => {
  const { phone } = await launchSignedInApp();
  await pressButton('Write');
  await pressControl('radio', 'Low');
  await pressButton('Close');
  await phone.setTime('2027-03-02T19:00:00+01:00');

  await pressButton('Write');

  expect(await findControl('heading', 'Tue 2 Mar')).toBeOnTheScreen();
});

test('a saved entry leaves no draft', async () => {
  await launchSignedInApp();
  await writeEntry(DRAFT_TEXT);

  await pressButton('Write');

  expect(await screen.findByLabelText('Anything else?')).toHaveDisplayValue('');
});

test('Discard empties a restored draft', async () => {
  await launchSignedInApp();
  await typeHalfAnEntry();
  await pressButton('Close');
  await pressButton('Write');

  await pressButton('Discard');
  await pressButton('Discard draft');

  expect(await screen.findByLabelText('Anything else?')).toHaveDisplayValue('');
});
