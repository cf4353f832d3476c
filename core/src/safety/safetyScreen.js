import { createLinearClassifier } from '../classifier/linearClassifier.js';
import { analyzeText } from './analyzeText.js';
import { extractDetailFeatures, extractTextFeatures } from './features.js';

/** Returns the function that screens one text with the rules and with the classifiers in `model`. */
export function createSafetyScreen(model) {
  const riskClassifier = createLinearClassifier(model.risk);
  const categoryClassifier = createLinearClassifier(model.category);
  const emergencyClassifier = createLinearClassifier(model.medicalEmergency);
  const thirdPartyClassifier = createLinearClassifier(model.thirdParty);
  const predictProbability = (classifier, features) =>
    classifier.predictLabels(features).find(({ label }) => label === true).probability;

  return function screenText(text) {
    const analysis = analyzeText(text);
    const flagged =
      analysis.matches.length > 0 ||
      predictProbability(riskClassifier, extractTextFeatures(analysis.tokens)) >= 0.85;
    if (!flagged)
      return { flagged, category: null, isMedicalEmergency: false, isThirdParty: false };
    const features = extractDetailFeatures(analysis);
    return {
      flagged,
      category: categoryClassifier.predictLabels(features)[0].label,
      isMedicalEmergency:
        analysis.matches.some(({ rule }) => rule.isMedicalEmergency) ||
        predictProbability(emergencyClassifier, features) >= 0.4,
      isThirdParty: predictProbability(thirdPartyClassifier, features) >= 0.4,
    };
  };
}
