import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createTrialEntitlement, getEntitlementState, hasPremiumAccess } from './entitlement.js';

const TRIAL = createTrialEntitlement('user-1', new Date('2027-03-01T12:00:00Z'));
const RENEWING = { ...TRIAL, periodEndsAt: '2027-04-03T12:00:00Z', willRenew: true };
const CANCELLED = { ...RENEWING, willRenew: false };

test('a trial ends seven days after it starts', () => {
  assert.equal(TRIAL.trialEndsAt, '2027-03-08T12:00:00.000Z');
});

describe('getEntitlementState', () => {
  for (const [situation, entitlement, time, expectedState] of [
    ['just before the trial ends', TRIAL, '2027-03-08T11:59:59Z', 'trial'],
    ['when the trial ends', TRIAL, '2027-03-08T12:00:00Z', 'expired'],
    ['after a purchase during the trial', RENEWING, '2027-03-04T12:00:00Z', 'active'],
    ['when a renewal is unpaid', RENEWING, '2027-04-03T12:00:00Z', 'grace'],
    ['seven days after an unpaid renewal', RENEWING, '2027-04-10T12:00:00Z', 'expired'],
    ['before a cancelled period ends', CANCELLED, '2027-04-03T11:59:59Z', 'active'],
    ['when a cancelled period ends', CANCELLED, '2027-04-03T12:00:00Z', 'expired'],
  ]) {
    test(`returns ${expectedState} ${situation}`, () => {
      assert.equal(getEntitlementState(entitlement, new Date(time)), expectedState);
    });
  }
});

describe('hasPremiumAccess', () => {
  test('returns true during grace', () => {
    assert.equal(hasPremiumAccess(RENEWING, new Date('2027-04-05T12:00:00Z')), true);
  });

  test('returns false before onboarding', () => {
    assert.equal(hasPremiumAccess(null, new Date('2027-03-01T12:00:00Z')), false);
  });
});
