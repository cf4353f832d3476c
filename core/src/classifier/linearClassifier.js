export const FEATURE_SEPARATOR = '|';

/** Returns the probabilities that correspond to the log-odds in `scores`. */
export function applySoftmax(scores) {
  const maximumScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maximumScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** Returns the value of each of `featureCount` binary features in a vector of unit length. */
export function calculateFeatureValue(featureCount) {
  return 1 / Math.sqrt(Math.max(featureCount, 1));
}

function indexWeights(model) {
  const weightsByFeature = new Map();
  model.forEach(({ featuresByWeight }, labelIndex) => {
    for (const [weight, features] of Object.entries(featuresByWeight)) {
      for (const feature of features.split(FEATURE_SEPARATOR)) {
        const weights = weightsByFeature.get(feature) ?? model.map(() => 0);
        weights[labelIndex] = Number(weight);
        weightsByFeature.set(feature, weights);
      }
    }
  });
  return weightsByFeature;
}

/**
 * Returns a classifier for a `model` from `trainLinearClassifier`. Its `predictLabels(features)`
 * returns `{label, probability}` for every label, most probable first.
 */
export function createLinearClassifier(model) {
  let weightsByFeature;

  function predictLabels(features) {
    weightsByFeature ??= indexWeights(model);
    const distinctFeatures = new Set(features);
    const featureValue = calculateFeatureValue(distinctFeatures.size);
    const scores = model.map(({ bias }) => bias);
    for (const feature of distinctFeatures) {
      weightsByFeature.get(feature)?.forEach((weight, labelIndex) => {
        scores[labelIndex] += weight * featureValue;
      });
    }
    return applySoftmax(scores)
      .map((probability, labelIndex) => ({ label: model[labelIndex].label, probability }))
      .sort((first, second) => second.probability - first.probability);
  }

  return { predictLabels };
}
