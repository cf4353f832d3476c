import model from '../../data/safety/safety.model.json' with { type: 'json' };
import { createSafetyScreen } from './safetyScreen.js';

const JOINED_MESSAGE_COUNT = 2;
// Unrelated harmless messages add up to a high probability, so joined text needs near certainty.
const JOINED_TEXT_THRESHOLD = 0.97;

const screenText = createSafetyScreen(model);

/** Returns `{flagged, category, isMedicalEmergency, isThirdParty}` for any string. */
export function classifySafetyRisk(text) {
  return screenText(text);
}

/**
 * Screens a coach message: `text` alone, `text` after the last two of `previousTexts` (the user's
 * unflagged messages, oldest first), and the optional `sharedEntry`. Returns the most urgent risk.
 */
export function screenCoachMessage({ text, previousTexts = [], sharedEntry }) {
  const risks = [screenText(text)];
  if (previousTexts.length > 0) {
    const joinedText = [...previousTexts.slice(-JOINED_MESSAGE_COUNT), text].join(' ');
    risks.push(screenText(joinedText, JOINED_TEXT_THRESHOLD));
  }
  if (sharedEntry) risks.push(screenText(sharedEntry));
  return (
    risks.find(({ isMedicalEmergency }) => isMedicalEmergency) ??
    risks.find(({ flagged }) => flagged) ??
    risks[0]
  );
}
