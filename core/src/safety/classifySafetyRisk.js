import model from '../../data/safety/safety.model.json' with { type: 'json' };
import { createSafetyScreen } from './safetyScreen.js';

const screenText = createSafetyScreen(model);

/** Returns `{flagged, category, isMedicalEmergency, isThirdParty}` for any string. */
export function classifySafetyRisk(text) {
  return screenText(text);
}
