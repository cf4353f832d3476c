export const FEATURE_SEPARATOR = '|';

/** Returns the probabilities that correspond to the log-odds in `scores`. */
export function applySoftmax(scores) {
  const maximumScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maximumScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** Returns the value of each of `featureCount` binary features: 1, or that of a unit vector. */
export function calculateFeatureValue(featureCount, normalizesLength) {
  return normalizesLength ? 1 / Math.sqrt(Math.max(featureCount, 1)) : 1;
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
 * returns `{label, probability}` for every label, most probable first. `normalizesLength` must be
 * the same as in training.
 */
export function createLinearClassifier(model, { normalizesLength = true } = {}) {
  let weightsByFeature;

  function predictLabels(features) {
    weightsByFeature ??= indexWeights(model);
    const distinctFeatures = new Set(features);
    const featureValue = calculateFeatureValue(distinctFeatures.size, normalizesLength);
    const scores = model.map(({ bias }) => bias);
    for (const feature of distinctFeatures) {
      const weights = weightsByFeature.get(feature);
      if (!weights) continue;
      for (let index = 0; index < scores.length; index += 1) {
        scores[index] += weights[index] * featureValue;
      }
    }
    return applySoftmax(scores)
      .map((probability, labelIndex) => ({ label: model[labelIndex].label, probability }))
      .sort((first, second) => second.probability - first.probability);
  }

  return { predictLabels };
}
