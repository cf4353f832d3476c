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
  // Gives larger steps to the features that separate the labels, as naive Bayes would weight them.
  scalesByLogRatio: false,
  // Scales each example to unit length, so that a feature counts for less in a longer text.
  normalizesLength: true,
};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const calculateRange = (values) => Math.max(...values) - Math.min(...values);

/** Returns `{feature, exampleCount, logRatio}`: `logRatio` is how unevenly labels share a feature. */
function summarizeFeatures(examples, labels) {
  const countsByFeature = new Map();
  const labelTotals = labels.map(() => 0);
  for (const { features, label } of examples) {
    const labelIndex = labels.indexOf(label);
    for (const feature of new Set(features)) {
      if (feature.includes(FEATURE_SEPARATOR)) {
        throw new RangeError(`feature must not contain ${FEATURE_SEPARATOR}, received ${feature}`);
      }
      const counts = countsByFeature.get(feature) ?? labels.map(() => 0);
      counts[labelIndex] += 1;
      labelTotals[labelIndex] += 1;
      countsByFeature.set(feature, counts);
    }
  }
  const smoothing = labels.length / sumValues(labelTotals);
  return [...countsByFeature].map(([feature, counts]) => ({
    feature,
    exampleCount: sumValues(counts),
    logRatio: calculateRange(
      counts.map((count, index) => Math.log(count / labelTotals[index] + smoothing)),
    ),
  }));
}

/** Fits multinomial logistic regression over `vocabulary` by stochastic gradient descent. */
function fitWeights(examples, labels, vocabulary, settings) {
  const { seed, epochCount, learningRate, l2Penalty, scalesByLogRatio } = settings;
  const generateRandom = createRandomGenerator(seed);
  const biases = labels.map(() => 0);
  const entries = vocabulary.map((summary) => ({ ...summary, weights: labels.map(() => 0) }));
  const entryByFeature = new Map(entries.map((entry) => [entry.feature, entry]));
  const vectors = examples.map(({ features, label, weight = 1 }) => {
    const distinctFeatures = [...new Set(features)];
    return {
      label,
      weight,
      featureValue: calculateFeatureValue(distinctFeatures.length, settings.normalizesLength),
      activeEntries: distinctFeatures.flatMap((feature) => entryByFeature.get(feature) ?? []),
    };
  });

  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    const stepSize = learningRate * (1 - epoch / epochCount);
    const decay = Math.exp(-stepSize * l2Penalty * examples.length);
    for (const entry of entries) entry.weights = entry.weights.map((value) => value * decay);
    for (const vector of shuffleItems(vectors, generateRandom)) {
      const { label, weight, featureValue, activeEntries } = vector;
      const scores = biases.map((bias, index) =>
        activeEntries.reduce((score, { weights }) => score + weights[index] * featureValue, bias),
      );
      applySoftmax(scores).forEach((probability, index) => {
        const error = probability - (labels[index] === label ? 1 : 0);
        const step = stepSize * weight * error * featureValue;
        biases[index] -= step * featureValue;
        for (const { weights, logRatio } of activeEntries) {
          weights[index] -= scalesByLogRatio ? step * logRatio : step;
        }
      });
    }
  }
  return { biases, entries };
}

// Features are grouped by rounded weight: a few long strings compile to far less bytecode than one
// property for each feature.
function serializeModel(labels, { biases, entries }) {
  const model = labels.map((label, index) => ({
    label,
    bias: Number(biases[index].toFixed(2)),
    featuresByWeight: {},
  }));
  for (const { feature, weights } of entries) {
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
  const candidates = summarizeFeatures(examples, labels).filter(
    ({ exampleCount }) => exampleCount >= settings.minimumExampleCount,
  );

  const measureInfluence = ({ weights, exampleCount }) =>
    calculateRange(weights) * exampleCount ** 0.25;
  const vocabulary = fitWeights(examples, labels, candidates, settings)
    .entries.sort((first, second) => measureInfluence(second) - measureInfluence(first))
    .slice(0, settings.maximumFeatureCount)
    .sort((first, second) => (first.feature < second.feature ? -1 : 1));
  return serializeModel(labels, fitWeights(examples, labels, vocabulary, settings));
}
