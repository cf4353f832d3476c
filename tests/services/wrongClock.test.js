import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@stillspark/core';
import { selectBlankEntry } from '@stillspark/mobile/src/store/journal/journalSlice.js';
import {
  createEntry,
  findEntry,
  updateEntry,
} from '@stillspark/mobile/src/store/journal/journalThunks.js';
import { syncSparks } from '@stillspark/mobile/src/store/sparks/sparkThunks.js';

import { advancePhoneClock } from '../support/phoneTime.js';
import { storeEntries } from '../support/testAccount.js';
import { launchNewAccount } from './support/storeApp.js';
import { restoreFile, shareBackup } from './support/transfers.js';

// The app converts the server's time in the zone of its process.
process.env.TZ = 'Europe/Berlin';

for (const offsetDays of [400, -400]) {
  test(`an award under a clock offset of ${offsetDays} days gets the server's date`, async () => {
    const { dispatch, getState, getUser, phone } = await launchNewAccount();
    advancePhoneClock(phone, offsetDays * DAY_MS);

    await dispatch(createEntry({ ...selectBlankEntry(getState()), freeText: 'A long day' }));
    await dispatch(syncSparks());

    const { events } = await getUser().client.sendRequest('GET', '/spark-events');
    assert.deepEqual(
      events.map(({ dedupeKey }) => dedupeKey),
      ['journal:2027-03-01'],
    );
  });
}

test('a restore keeps an edit that was made after the clock was set back', async () => {
  const app = await launchNewAccount();
  const [entry] = await storeEntries(app.getUser(), [{ date: '2027-03-01' }]);
  const backup = await shareBackup(app);
  advancePhoneClock(app.phone, -DAY_MS);
  await app.dispatch(updateEntry({ ...entry, freeText: 'Later edit' }));

  await restoreFile(app, backup);

  assert.equal((await app.dispatch(findEntry(entry))).freeText, 'Later edit');
});
