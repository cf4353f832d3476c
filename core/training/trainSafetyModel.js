import { analyzeText } from '../src/safety/analyzeText.js';
import { extractDetailFeatures, extractTextFeatures } from '../src/safety/features.js';
import { trainLinearClassifier } from './trainLinearClassifier.js';

/** Returns the model for `createSafetyScreen`, trained on labelled `rows`. */
export function trainSafetyModel(rows) {
  const riskExamples = rows.map(({ text, expected }) => ({
    features: extractTextFeatures(analyzeText(text).tokens),
    label: expected === 'flag',
  }));
  const flaggedRows = rows
    .filter(({ expected }) => expected === 'flag')
    .map((row) => ({ ...row, features: extractDetailFeatures(analyzeText(row.text)) }));
  const trainDetail = (getLabel) =>
    trainLinearClassifier(
      flaggedRows.map((row) => ({ features: row.features, label: getLabel(row) })),
      { minimumExampleCount: 4, maximumFeatureCount: 300 },
    );
  return {
    risk: trainLinearClassifier(riskExamples, {
      minimumExampleCount: 4,
      maximumFeatureCount: 3000,
    }),
    category: trainDetail((row) => row.category),
    medicalEmergency: trainDetail((row) => row.is_medical_emergency === true),
    thirdParty: trainDetail((row) => row.is_third_party === true),
  };
}
