import { createLinearClassifier } from '../classifier/linearClassifier.js';
import { analyzeText } from './analyzeText.js';
import { extractDetailFeatures, extractRiskFeatures } from './features.js';
import { namesWriter } from './subject.js';

const LONG_TEXT_TOKEN_COUNT = 30;

// The thresholds are probabilities, chosen by cross-validation.
const SHORT_TEXT_THRESHOLD = 0.6;
const LONG_TEXT_THRESHOLD = 0.45;
const MEDICAL_EMERGENCY_THRESHOLD = 0.2;
const THIRD_PARTY_THRESHOLD = 0.25;

/** Returns true when a result of `analyzeText` is scored by the classifier for long texts. */
export function isLongText({ tokens }) {
  return tokens.length > LONG_TEXT_TOKEN_COUNT;
}

function createProbabilityPredictor(binaryModel) {
  const { predictLabels } = createLinearClassifier(binaryModel);
  return (features) => predictLabels(features).find(({ label }) => label).probability;
}

/**
 * Returns `screenText(text, riskThreshold?)`, which applies the rules and the classifiers in
 * `model`. `riskThreshold` replaces the probability at which a text with no rule match is flagged.
 */
export function createSafetyScreen(model) {
  const predictShortTextRisk = createProbabilityPredictor(model.shortTextRisk);
  const predictLongTextRisk = createProbabilityPredictor(model.longTextRisk);
  const predictMedicalEmergency = createProbabilityPredictor(model.medicalEmergency);
  const predictThirdParty = createProbabilityPredictor(model.thirdParty);
  const categoryClassifier = createLinearClassifier(model.category);

  function isProbableDisclosure(analysis, riskThreshold) {
    const features = extractRiskFeatures(analysis);
    return isLongText(analysis)
      ? predictLongTextRisk(features) >= (riskThreshold ?? LONG_TEXT_THRESHOLD)
      : predictShortTextRisk(features) >= (riskThreshold ?? SHORT_TEXT_THRESHOLD);
  }

  return function screenText(text, riskThreshold) {
    const analysis = analyzeText(text);
    if (analysis.matches.length === 0 && !isProbableDisclosure(analysis, riskThreshold)) {
      return { flagged: false, category: null, isMedicalEmergency: false, isThirdParty: false };
    }
    const features = extractDetailFeatures(analysis);
    const hasEmergencyPattern = [...analysis.matches, ...analysis.detailHintMatches].some(
      ({ rule }) => rule.isMedicalEmergency,
    );
    const isOwnDisclosure = analysis.matches.some((match) => namesWriter(match, analysis.tokens));
    return {
      flagged: true,
      category: categoryClassifier.predictLabels(features)[0].label,
      isMedicalEmergency:
        hasEmergencyPattern || predictMedicalEmergency(features) >= MEDICAL_EMERGENCY_THRESHOLD,
      isThirdParty: !isOwnDisclosure && predictThirdParty(features) >= THIRD_PARTY_THRESHOLD,
    };
  };
}
