import { analyzeText } from '../src/safety/analyzeText.js';
import { extractDetailFeatures, extractRiskFeatures } from '../src/safety/features.js';
import { isLongText } from '../src/safety/safetyScreen.js';
import { isPublicRow } from './safetyRows.js';
import { trainLinearClassifier } from './trainLinearClassifier.js';

// A feature must occur in several rows, so that the model holds no wording from a single post.
const OPTIONS = { minimumExampleCount: 3, scalesByLogRatio: true, epochCount: 15, learningRate: 1 };
const FEATURE_COUNTS = { shortText: 2500, longText: 1200, detail: 250 };

// Each risk classifier learns from every row, but mostly from the rows of its own length.
const getLongTextWeight = ({ analysis }) => (isLongText(analysis) ? 2 : 0.1);

function getShortTextWeight(row) {
  if (isLongText(row.analysis)) return 0.5;
  return isPublicRow(row) ? 3 : 1;
}

function trainRiskClassifier(rows, getWeight, maximumFeatureCount) {
  const examples = rows.map((row) => ({
    features: extractRiskFeatures(row.analysis),
    label: row.expected === 'flag',
    weight: getWeight(row),
  }));
  return trainLinearClassifier(examples, { ...OPTIONS, maximumFeatureCount });
}

function trainDetailClassifier(rows, getLabel) {
  const examples = rows.map((row) => ({
    features: extractDetailFeatures(row.analysis),
    label: getLabel(row),
  }));
  const maximumFeatureCount = FEATURE_COUNTS.detail;
  return trainLinearClassifier(examples, { ...OPTIONS, maximumFeatureCount });
}

/** Returns the model for `createSafetyScreen`, trained on `labelledRows`. */
export function trainSafetyModel(labelledRows) {
  const rows = labelledRows.map((row) => ({ ...row, analysis: analyzeText(row.text) }));
  const disclosures = rows.filter(({ expected }) => expected === 'flag');
  // The public sources have no labels for emergencies.
  const chatDisclosures = disclosures.filter((row) => !isPublicRow(row));
  return {
    shortTextRisk: trainRiskClassifier(rows, getShortTextWeight, FEATURE_COUNTS.shortText),
    longTextRisk: trainRiskClassifier(rows, getLongTextWeight, FEATURE_COUNTS.longText),
    category: trainDetailClassifier(disclosures, (row) => row.category),
    medicalEmergency: trainDetailClassifier(chatDisclosures, (row) => !!row.is_medical_emergency),
    thirdParty: trainDetailClassifier(disclosures, (row) => !!row.is_third_party),
  };
}
