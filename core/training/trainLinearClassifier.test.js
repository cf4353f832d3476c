import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createLinearClassifier } from '../src/classifier/linearClassifier.js';
import { trainLinearClassifier } from './trainLinearClassifier.js';

const EXAMPLES = [
  { features: ['exam', 'today'], label: 'school' },
  { features: ['exam', 'algebra'], label: 'school' },
  { features: ['awake', 'today'], label: 'sleep' },
  { features: ['awake'], label: 'sleep' },
  { features: ['sister', 'today'], label: 'family' },
  { features: ['sister'], label: 'family' },
];

describe('trainLinearClassifier', () => {
  test('ranks the label of a known feature first', () => {
    const classifier = createLinearClassifier(trainLinearClassifier(EXAMPLES));

    assert.equal(classifier.predictLabels(['awake', 'unknown'])[0].label, 'sleep');
  });

  test('gives no label a majority without features', () => {
    const classifier = createLinearClassifier(trainLinearClassifier(EXAMPLES));

    assert.ok(classifier.predictLabels([])[0].probability < 0.5);
  });

  test('ignores unknown features when normalizesLength is false', () => {
    const options = { normalizesLength: false };
    const classifier = createLinearClassifier(trainLinearClassifier(EXAMPLES, options), options);

    assert.deepEqual(
      classifier.predictLabels(['awake', 'unknown']),
      classifier.predictLabels(['awake']),
    );
  });

  test('returns the same model for the same seed', () => {
    const trainModel = () => trainLinearClassifier(EXAMPLES, { seed: 7 });

    assert.deepEqual(trainModel(), trainModel());
  });

  test('omits a feature that occurs in one example', () => {
    assert.doesNotMatch(JSON.stringify(trainLinearClassifier(EXAMPLES)), /algebra/);
  });

  test('drops the least influential feature beyond maximumFeatureCount', () => {
    const model = trainLinearClassifier(EXAMPLES, { maximumFeatureCount: 3 });

    assert.doesNotMatch(JSON.stringify(model), /today/);
  });

  test('rejects a feature that contains the separator', () => {
    assert.throws(() => trainLinearClassifier([{ features: ['a|b'], label: 'other' }]), RangeError);
  });
});
