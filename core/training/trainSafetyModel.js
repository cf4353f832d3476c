import { analyzeText } from '../src/safety/analyzeText.js';
import { extractDetailFeatures, extractRiskFeatures } from '../src/safety/features.js';
import { isLongText, SHORT_TEXT_SCALING } from '../src/safety/safetyScreen.js';
import { isPublicRow } from './safetyRows.js';
import { trainLinearClassifier } from './trainLinearClassifier.js';

// A feature must occur in several rows, so that the model holds no wording from a single post.
const OPTIONS = { minimumExampleCount: 3 };
const UNIT_LENGTH_OPTIONS = { ...OPTIONS, scalesByLogRatio: true, learningRate: 1 };
const SHORT_TEXT_OPTIONS = {
  ...OPTIONS,
  ...SHORT_TEXT_SCALING,
  learningRate: 0.02,
  l2Penalty: 2e-4,
  maximumFeatureCount: 4000,
};
const LONG_TEXT_OPTIONS = { ...UNIT_LENGTH_OPTIONS, l2Penalty: 4e-6, maximumFeatureCount: 2000 };
const DETAIL_OPTIONS = { ...UNIT_LENGTH_OPTIONS, epochCount: 15, maximumFeatureCount: 300 };

// Each risk classifier learns from every row, but mostly from the rows of its own length.
const getLongTextWeight = ({ analysis }) => (isLongText(analysis) ? 2 : 0.02);

function getShortTextWeight(row) {
  if (isLongText(row.analysis)) return 0.3;
  // Real people's harmless posts are few, and their wording differs from the model-written rows.
  return isPublicRow(row) && row.expected === 'pass' ? 15 : 1;
}

function trainRiskClassifier(rows, getWeight, options) {
  const examples = rows.map((row) => ({
    features: extractRiskFeatures(row.analysis),
    label: row.expected === 'flag',
    weight: getWeight(row),
  }));
  return trainLinearClassifier(examples, options);
}

function trainDetailClassifier(rows, getLabel) {
  const examples = rows.map((row) => ({
    features: extractDetailFeatures(row.analysis),
    label: getLabel(row),
  }));
  return trainLinearClassifier(examples, DETAIL_OPTIONS);
}

/** Returns the model for `createSafetyScreen`, trained on `labelledRows`. */
export function trainSafetyModel(labelledRows) {
  const rows = labelledRows.map((row) => ({ ...row, analysis: analyzeText(row.text) }));
  const disclosures = rows.filter(({ expected }) => expected === 'flag');
  // The public sources have no labels for emergencies.
  const chatDisclosures = disclosures.filter((row) => !isPublicRow(row));
  return {
    shortTextRisk: trainRiskClassifier(rows, getShortTextWeight, SHORT_TEXT_OPTIONS),
    longTextRisk: trainRiskClassifier(rows, getLongTextWeight, LONG_TEXT_OPTIONS),
    category: trainDetailClassifier(disclosures, (row) => row.category),
    medicalEmergency: trainDetailClassifier(chatDisclosures, (row) => !!row.is_medical_emergency),
    thirdParty: trainDetailClassifier(disclosures, (row) => !!row.is_third_party),
  };
}
