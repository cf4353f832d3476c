import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getSafetyReplyId } from './replyId.js';

const RISK = { flagged: true, category: 'abuse', isMedicalEmergency: false, isThirdParty: false };

describe('getSafetyReplyId', () => {
  test("returns the category of the writer's own disclosure", () => {
    assert.equal(getSafetyReplyId(RISK), 'abuse');
  });

  test('returns third_party for worry about someone else', () => {
    assert.equal(getSafetyReplyId({ ...RISK, isThirdParty: true }), 'third_party');
  });

  test('puts an emergency before the category', () => {
    assert.equal(getSafetyReplyId({ ...RISK, isMedicalEmergency: true }), 'medical_emergency');
  });

  test("returns third_party_emergency for someone else's emergency", () => {
    const risk = { ...RISK, isMedicalEmergency: true, isThirdParty: true };

    assert.equal(getSafetyReplyId(risk), 'third_party_emergency');
  });
});
