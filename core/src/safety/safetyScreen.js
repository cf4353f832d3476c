import { createLinearClassifier } from '../classifier/linearClassifier.js';
import { analyzeText } from './analyzeText.js';
import { extractDetailFeatures, extractRiskFeatures } from './features.js';
import { isCertainlyAboutWriter } from './subject.js';
import { isBoundary } from './tokenizer.js';

const MEDIUM_TEXT_TOKEN_COUNT = 18;
const LONG_TEXT_TOKEN_COUNT = 30;
const MINIMUM_LISTED_WORD_COUNT = 7;

// Scaling to unit length would let one alarming word decide a text of three or four words.
export const SHORT_TEXT_SCALING = { normalizesLength: false };

// The thresholds are probabilities, chosen by cross-validation.
const SHORT_TEXT_THRESHOLD = 0.47;
const MEDIUM_TEXT_THRESHOLD = 0.75;
const LONG_TEXT_THRESHOLD = 0.5;
const MEDICAL_EMERGENCY_THRESHOLD = 0.15;
const THIRD_PARTY_THRESHOLD = 0.25;

/** Returns true when a result of `analyzeText` is scored by the classifier for long texts. */
export function isLongText({ tokens }) {
  return tokens.length > LONG_TEXT_TOKEN_COUNT;
}

// A few words without a hint, such as a quick reply, are too ambiguous to score.
function hasEvidence({ tokens, riskHintMatches }) {
  const listedWords = tokens.filter(({ word, isListed }) => isListed && !isBoundary(word));
  return riskHintMatches.length > 0 || listedWords.length >= MINIMUM_LISTED_WORD_COUNT;
}

function selectRiskThreshold(analysis) {
  if (isLongText(analysis)) return LONG_TEXT_THRESHOLD;
  return analysis.tokens.length > MEDIUM_TEXT_TOKEN_COUNT
    ? MEDIUM_TEXT_THRESHOLD
    : SHORT_TEXT_THRESHOLD;
}

function createProbabilityPredictor(binaryModel, options) {
  const { predictLabels } = createLinearClassifier(binaryModel, options);
  return (features) => predictLabels(features).find(({ label }) => label).probability;
}

/**
 * Returns `screenText(text, riskThreshold?)`, which applies the rules and the classifiers in
 * `model`. `riskThreshold` replaces the probability at which a text with no rule match is flagged.
 */
export function createSafetyScreen(model) {
  const predictShortTextRisk = createProbabilityPredictor(model.shortTextRisk, SHORT_TEXT_SCALING);
  const predictLongTextRisk = createProbabilityPredictor(model.longTextRisk);
  const predictMedicalEmergency = createProbabilityPredictor(model.medicalEmergency);
  const predictThirdParty = createProbabilityPredictor(model.thirdParty);
  const categoryClassifier = createLinearClassifier(model.category);

  function isProbableDisclosure(analysis, riskThreshold = selectRiskThreshold(analysis)) {
    if (!hasEvidence(analysis)) return false;
    const predictRisk = isLongText(analysis) ? predictLongTextRisk : predictShortTextRisk;
    return predictRisk(extractRiskFeatures(analysis)) >= riskThreshold;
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
    const isOwnDisclosure = analysis.matches.some((match) =>
      isCertainlyAboutWriter(match, analysis.tokens),
    );
    return {
      flagged: true,
      category: categoryClassifier.predictLabels(features)[0].label,
      isMedicalEmergency:
        hasEmergencyPattern || predictMedicalEmergency(features) >= MEDICAL_EMERGENCY_THRESHOLD,
      isThirdParty: !isOwnDisclosure && predictThirdParty(features) >= THIRD_PARTY_THRESHOLD,
    };
  };
}
