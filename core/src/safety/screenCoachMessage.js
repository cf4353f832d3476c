import { classifySafetyRisk } from './classifySafetyRisk.js';

/** Screens `text` alone, joined to the last two `previousTexts`, and `sharedEntry` if given. */
export function screenCoachMessage({ text, previousTexts = [], sharedEntry }) {
  const joinedText = [...previousTexts.slice(-2), text].join(' ');
  const risks = [text, joinedText, sharedEntry ?? ''].map(classifySafetyRisk);
  return risks.find(({ flagged }) => flagged) ?? risks[0];
}
