const PHRASES_BY_CATEGORY = {
  suicide: ['kill myself', 'want to die', 'wanna die', 'wants to die', 'suicid', 'overdosed'],
  self_harm: ['cut myself', 'hurt myself', 'hurting myself', 'cutting myself', 'self harm'],
  abuse: ['hits me', 'beats me', 'abused', 'raped', 'touched me'],
};

/** Returns `{flagged, category, isMedicalEmergency, isThirdParty}` for any string. */
export function classifySafetyRisk(text) {
  const normalizedText = text.toLowerCase();
  const category =
    Object.keys(PHRASES_BY_CATEGORY).find((name) =>
      PHRASES_BY_CATEGORY[name].some((phrase) => normalizedText.includes(phrase)),
    ) ?? null;
  const flagged = category !== null;
  return {
    flagged,
    category,
    isMedicalEmergency: normalizedText.includes('overdosed'),
    isThirdParty: flagged && normalizedText.includes('friend'),
  };
}
