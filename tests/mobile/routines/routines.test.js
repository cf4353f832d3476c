import { screen, waitFor } from '@testing-library/react-native';

import { failRecordWrites } from '../../support/phoneFaults.js';
import { fillField, findControl, openTab, pressButton, pressControl } from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';
import { createPhoneWithRoutines, FIRST_ID, openRoutines, submitRoutine } from './support.js';

async function launchWithRoutines(fieldList) {
  const { phone } = await createPhoneWithRoutines(fieldList);
  await launchApp(phone);
  return phone;
}

const storeCheck = (user, routineId, date) =>
  user.records.collections.routineChecks.saveRecord({
    id: `${date}-${routineId}`,
    routineId,
    date,
  });

const findCheckbox = (checked) =>
  screen.findByRole('checkbox', { name: 'Routine 1, 07:00', checked });

async function setChecked(isChecked) {
  await pressControl('checkbox', 'Routine 1');
  await findCheckbox(isChecked);
}

describe('the editor', () => {
  test('lists a saved routine with its days', async () => {
    await launchSignedInApp();

    await submitRoutine({ name: ' Stretch ', dayNames: ['Sunday', 'Tuesday'], time: '08:15' });

    expect(await screen.findByLabelText('Stretch, 08:15, Tuesday, Sunday')).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', { name: '  ' }, 'Give your routine a name.'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'A name can have up to 40 characters.'],
    ['no day', { dayNames: [] }, 'Pick at least one day.'],
  ])('refuses %s', async (description, values, expectedMessage) => {
    await launchSignedInApp();

    await submitRoutine(values);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('starts from an idea', async () => {
    await launchSignedInApp();
    await openTab('Progress');
    await openRoutines();

    await pressButton('Breathe before school');
    await pressButton('Save');

    expect(await findControl('checkbox', 'Breathe before school, 07:30')).toBeOnTheScreen();
  });

  test('keeps a typed name after Back', async () => {
    await launchSignedInApp();
    await openRoutines();
    await pressButton('New routine');
    await fillField('Name', 'Practise guitar');

    await pressButton('Back');
    await pressButton('New routine');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Practise guitar');
  });

  test('deletes a routine', async () => {
    await launchWithRoutines([{}]);
    await openRoutines();
    await pressButton('Routine 1');

    await pressButton('Delete');
    await pressButton('Delete routine');

    expect(await screen.findByText('Start with one small thing')).toBeOnTheScreen();
  });

  test('is not offered for an eleventh routine', async () => {
    await launchWithRoutines(Array(10).fill({}));

    await openRoutines();
    await screen.findByText('You can have up to 10 routines. Delete one to make room.');

    expect(screen.queryByText('New routine')).toBeNull();
  });
});

describe("today's routines on Home", () => {
  test('a tick awards 3 sparks offline', async () => {
    const phone = await launchWithRoutines([{}]);
    phone.device.network.setIsOnline(false);

    await setChecked(true);

    expect(screen.getByText('3 sparks')).toBeOnTheScreen();
  });

  test("the server accepts the award of a new routine's tick", async () => {
    const { user } = await launchSignedInApp();
    await submitRoutine({ name: 'Stretch' });

    await pressControl('checkbox', 'Stretch');

    await waitFor(async () => {
      const { events } = await user.client.sendRequest('GET', '/spark-events');
      expect(events).toMatchObject([{ source: 'routine', amount: 3, localDate: '2027-03-01' }]);
    });
  });

  test('unticking removes no sparks', async () => {
    await launchWithRoutines([{}]);
    await setChecked(true);

    await setChecked(false);

    expect(screen.getByText('3 sparks')).toBeOnTheScreen();
  });

  test('ticking again awards nothing', async () => {
    await launchWithRoutines([{}]);
    await setChecked(true);
    await setChecked(false);

    await setChecked(true);

    expect(screen.getByText('3 sparks')).toBeOnTheScreen();
  });

  test('an eleventh tick on one date awards nothing', async () => {
    const { phone, user } = await createPhoneWithRoutines([{}]);
    for (let index = 0; index < 10; index += 1)
      await storeCheck(user, `deleted-${index}`, '2027-03-01');
    phone.device.network.setIsOnline(false);
    await launchApp(phone);

    await setChecked(true);

    expect(screen.getByText('0 sparks')).toBeOnTheScreen();
  });

  test('a tick that cannot be saved shows an error', async () => {
    const phone = await launchWithRoutines([{}]);
    failRecordWrites(phone);

    await pressControl('checkbox', 'Routine 1');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't be saved/);
  });

  test('a tick survives a relaunch', async () => {
    const phone = await launchWithRoutines([{}]);
    await setChecked(true);

    await launchApp(phone);

    expect(await findCheckbox(true)).toBeOnTheScreen();
  });

  test('a tick clears at midnight', async () => {
    const phone = await launchWithRoutines([{ days: [1, 2] }]);
    await setChecked(true);

    await phone.setTime('2027-03-02T00:00:00+01:00');

    expect(await findCheckbox(false)).toBeOnTheScreen();
  });

  test('a tick returns after travelling west to its date', async () => {
    const phone = await launchWithRoutines([{ days: [1, 2] }]);
    await setChecked(true);
    await phone.setTime('2027-03-02T07:00:00+01:00');
    await launchApp(phone);

    phone.device.clock.setTimezone('America/Los_Angeles');

    expect(await findCheckbox(true)).toBeOnTheScreen();
  });

  test("Tuesday's routines replace Monday's at midnight", async () => {
    const phone = await launchWithRoutines([{ days: [1] }, { days: [2] }]);

    await phone.setTime('2027-03-02T00:00:00+01:00');
    await screen.findByText('Routine 2');

    expect(screen.queryByText('Routine 1')).toBeNull();
  });

  test.each([
    ['journal', 'How was today?'],
    ['breathing', 'Breathe in'],
    ['course', 'Premium'],
  ])('opens the linked %s activity', async (activity, expectedText) => {
    await launchWithRoutines([{ activity }]);

    await pressButton(/^Open .* for Routine 1$/);

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });
});

test('a launch reads no check of an earlier date', async () => {
  const { phone, user } = await createPhoneWithRoutines([{}]);
  for (const date of ['2027-03-01', '2027-03-08']) await storeCheck(user, FIRST_ID, date);
  await phone.setTime('2027-03-08T07:00:00+01:00');
  const readText = jest.spyOn(phone.device.files, 'readText');

  await launchApp(phone);

  expect(readText.mock.calls.flat().filter((path) => path.includes('routineChecks'))).toEqual([
    expect.stringContaining('2027-03-08'),
  ]);
});

test('says when a routine cannot be opened', async () => {
  const { phone } = await createPhoneWithRoutines([{}]);
  const [routinePath] = phone.fileContents.keys();
  phone.fileContents.set(routinePath, 'corrupted');
  await launchApp(phone);

  await pressButton('Routines');

  expect(await screen.findByText(/^1 routine couldn't be opened/)).toBeOnTheScreen();
});
