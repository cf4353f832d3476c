import { analyzeText } from '../src/safety/analyzeText.js';
import { extractDetailFeatures, extractRiskFeatures } from '../src/safety/features.js';
import { isLongText } from '../src/safety/safetyScreen.js';
import { isPublicRow } from './safetyRows.js';
import { trainLinearClassifier } from './trainLinearClassifier.js';

// A feature must occur in several rows, so that the model holds no wording from a single post.
const OPTIONS = { minimumExampleCount: 3, scalesByLogRatio: true, epochCount: 15, learningRate: 1 };
const RISK_OPTIONS = { ...OPTIONS, epochCount: 30, l2Penalty: 4e-6 };
const SHORT_TEXT_OPTIONS = { ...RISK_OPTIONS, maximumFeatureCount: 3000 };
const LONG_TEXT_OPTIONS = { ...RISK_OPTIONS, maximumFeatureCount: 2000 };
const DETAIL_OPTIONS = { ...OPTIONS, maximumFeatureCount: 250 };

// Each risk classifier learns from every row, but mostly from the rows of its own length.
const getLongTextWeight = ({ analysis }) => (isLongText(analysis) ? 2 : 0.05);

function getShortTextWeight(row) {
  if (isLongText(row.analysis)) return 0.3;
  return isPublicRow(row) ? 4 : 1;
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
