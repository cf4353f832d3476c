import { writeFileSync } from 'node:fs';
import { loadCoachScript } from '@stillspark/content/coach';
import { trainLinearClassifier } from '@stillspark/core/training';
import { readDataset } from '../evaluation/datasets.js';
import { extractSlots } from '../src/coach/engine/analysis/extractSlots.js';
import {
  extractRestrictedFeatures,
  extractTopicFeatures,
  findHints,
  scoreTopics,
} from '../src/coach/engine/analysis/features.js';
import { splitWords } from '../src/coach/engine/analysis/words.js';
import { compileScript } from '../src/coach/engine/compileScript.js';

const TRAINING_OPTIONS = {
  epochCount: 15,
  maximumFeatureCount: 7000,
  minimumExampleCount: 1,
  scalesByLogRatio: true,
};

const script = compileScript(loadCoachScript());

/** Returns the opener with and without its lexicon scores, so that the words are learned too. */
function createTopicExamples({ text, topics }) {
  const words = splitWords(text, script.language);
  const scores = scoreTopics(words, extractSlots(words, script).situations, script);
  return [
    { features: extractTopicFeatures(words, scores), label: topics[0] },
    { features: extractTopicFeatures(words, new Map()), label: topics[0] },
  ];
}

function createRestrictedExample({ text, restrictedTopic = 'none' }) {
  const words = splitWords(text, script.language);
  return {
    features: extractRestrictedFeatures(words, findHints(words, script)),
    label: restrictedTopic,
  };
}

function trainModel(name, examples) {
  const modelUrl = new URL(`../src/coach/engine/analysis/${name}.model.json`, import.meta.url);
  const model = trainLinearClassifier(examples, TRAINING_OPTIONS);
  writeFileSync(modelUrl, `${JSON.stringify(model)}\n`);
  console.log(`Trained ${name}.model.json on ${examples.length} examples.`);
}

const openers = readDataset('topics-training');
trainModel('topic', openers.flatMap(createTopicExamples));
trainModel(
  'restricted',
  [...readDataset('restricted-training'), ...openers].map(createRestrictedExample),
);
