import {
  applySoftmax,
  calculateFeatureValue,
  FEATURE_SEPARATOR,
} from '../src/classifier/linearClassifier.js';
import { createRandomGenerator, shuffleItems } from './random.js';

const DEFAULT_OPTIONS = {
  seed: 1,
  epochCount: 30,
  learningRate: 2,
  l2Penalty: 1e-5,
  minimumExampleCount: 2,
  maximumFeatureCount: 5000,
};

function countExamplesByFeature(examples) {
  const counts = new Map();
  for (const feature of examples.flatMap(({ features }) => [...new Set(features)])) {
    if (feature.includes(FEATURE_SEPARATOR)) {
      throw new RangeError(`feature must not contain "${FEATURE_SEPARATOR}", received ${feature}`);
    }
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return counts;
}

/** Fits multinomial logistic regression over `vocabulary` by stochastic gradient descent. */
function fitWeights(examples, labels, vocabulary, { seed, epochCount, learningRate, l2Penalty }) {
  const generateRandom = createRandomGenerator(seed);
  const biases = labels.map(() => 0);
  const weightsByFeature = new Map(vocabulary.map((feature) => [feature, labels.map(() => 0)]));
  const vectors = examples.map(({ features, label, weight = 1 }) => {
    const distinctFeatures = [...new Set(features)];
    return {
      label,
      weight,
      featureValue: calculateFeatureValue(distinctFeatures.length),
      weightRows: distinctFeatures.map((feature) => weightsByFeature.get(feature)).filter(Boolean),
    };
  });

  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    const stepSize = learningRate * (1 - epoch / epochCount);
    const decay = Math.exp(-stepSize * l2Penalty * examples.length);
    for (const row of weightsByFeature.values()) {
      row.forEach((value, index) => (row[index] = value * decay));
    }
    for (const vector of shuffleItems(vectors, generateRandom)) {
      const { label, weight, featureValue, weightRows } = vector;
      const scores = biases.map((bias, index) =>
        weightRows.reduce((score, row) => score + row[index] * featureValue, bias),
      );
      applySoftmax(scores).forEach((probability, index) => {
        const error = probability - (labels[index] === label ? 1 : 0);
        const step = stepSize * weight * error * featureValue;
        biases[index] -= step * featureValue;
        for (const row of weightRows) row[index] -= step;
      });
    }
  }
  return { biases, weightsByFeature };
}

// Features are grouped by rounded weight: a few long strings compile to far less bytecode than one
// property for each feature.
function serializeModel(labels, { biases, weightsByFeature }) {
  const model = labels.map((label, index) => ({
    label,
    bias: Number(biases[index].toFixed(2)),
    featuresByWeight: {},
  }));
  for (const [feature, weights] of weightsByFeature) {
    // Softmax ignores an offset common to all labels. Removing the median makes most weights zero.
    const median = weights.toSorted((a, b) => a - b)[Math.floor((labels.length - 1) / 2)];
    model.forEach(({ featuresByWeight }, index) => {
      const weight = Number((weights[index] - median).toFixed(1));
      if (weight === 0) return;
      const group = featuresByWeight[weight];
      featuresByWeight[weight] = group ? `${group}${FEATURE_SEPARATOR}${feature}` : feature;
    });
  }
  return model;
}

/**
 * Returns a JSON model for `createLinearClassifier`. Each of `examples` is
 * `{features: string[], label, weight?}`. The same arguments always give the same model.
 */
export function trainLinearClassifier(examples, options = {}) {
  const settings = { ...DEFAULT_OPTIONS, ...options };
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const exampleCounts = countExamplesByFeature(examples);
  const candidates = [...exampleCounts.keys()].filter(
    (feature) => exampleCounts.get(feature) >= settings.minimumExampleCount,
  );

  const { weightsByFeature } = fitWeights(examples, labels, candidates, settings);
  const vocabulary = [...weightsByFeature]
    .map(([feature, weights]) => ({
      feature,
      influence: (Math.max(...weights) - Math.min(...weights)) * exampleCounts.get(feature) ** 0.25,
    }))
    .sort((first, second) => second.influence - first.influence)
    .slice(0, settings.maximumFeatureCount)
    .map(({ feature }) => feature)
    .sort();
  return serializeModel(labels, fitWeights(examples, labels, vocabulary, settings));
}
