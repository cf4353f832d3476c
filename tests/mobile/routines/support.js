import { randomUUID } from 'node:crypto';

import { fillField, pressButton, pressControl } from '../support/actions.js';
import { createSignedInPhone } from '../support/app.js';

const TIMESTAMP = '2027-03-01T12:00:00.000Z';
const ROUTINE_IDS = Array.from({ length: 10 }, () => randomUUID());

export const [FIRST_ID, SECOND_ID] = ROUTINE_IDS;

/** Stores a routine for each item of `fieldList`: "Routine 1" on Mondays, and so on. */
export async function createPhoneWithRoutines(fieldList) {
  const { phone, user } = await createSignedInPhone();
  for (const [index, fields] of fieldList.entries()) {
    await user.records.collections.routines.saveRecord({
      id: ROUTINE_IDS[index],
      userId: user.userId,
      name: `Routine ${index + 1}`,
      days: [1],
      time: '07:00',
      activity: 'custom',
      enabled: true,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...fields,
    });
  }
  return { phone, user };
}

export const openRoutines = () => pressButton(/^(See all routines|Routines, )/);

export async function chooseTime(time) {
  await pressButton('Time');
  await fillField('Time (HH:mm)', time);
}

/** Fills in a new routine from Home, and taps Save. */
export async function submitRoutine({ name = 'Stretch', dayNames = ['Monday'], time }) {
  await openRoutines();
  await pressButton('New routine');
  await fillField('Name', name);
  for (const dayName of dayNames) await pressControl('checkbox', dayName);
  if (time) await chooseTime(time);
  await pressButton('Save');
}
