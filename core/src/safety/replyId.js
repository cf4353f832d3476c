/** Returns the id of the fixed reply to a flagged `risk`. */
export function getSafetyReplyId({ category, isMedicalEmergency, isThirdParty }) {
  if (isMedicalEmergency) return isThirdParty ? 'third_party_emergency' : 'medical_emergency';
  return isThirdParty ? 'third_party' : category;
}
