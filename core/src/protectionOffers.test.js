import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chooseProtectionOffer } from './protectionOffers.js';

const DEFAULTS = {
  entryCount: 10,
  localDate: '2027-03-31',
  hasSeenLockOffer: true,
  lastBackupDate: null,
  lastBackupOfferDate: null,
};

const cases = [
  ['before the first entry', { entryCount: 0, hasSeenLockOffer: false }, null],
  ['after the first entry', { entryCount: 1, hasSeenLockOffer: false }, 'lock'],
  ['at nine entries', { entryCount: 9 }, null],
  ['at ten entries', {}, 'backup'],
  ['at ten entries when the lock offer is unanswered', { hasSeenLockOffer: false }, 'backup'],
  ['29 days after a backup', { lastBackupDate: '2027-03-02' }, null],
  ['30 days after a backup', { lastBackupDate: '2027-03-01' }, 'backup'],
  ['29 days after a dismissal', { lastBackupOfferDate: '2027-03-02' }, null],
  ['30 days after a dismissal', { lastBackupOfferDate: '2027-03-01' }, 'backup'],
];

for (const [description, fields, expectedOffer] of cases) {
  test(`chooseProtectionOffer returns ${expectedOffer} ${description}`, () => {
    assert.equal(chooseProtectionOffer({ ...DEFAULTS, ...fields }), expectedOffer);
  });
}
