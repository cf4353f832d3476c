import { writeFileSync } from 'node:fs';
import { loadCoachScript } from '@stillspark/content/coach';
import { trainLinearClassifier } from '@stillspark/core/training';
import { readDataset } from '../evaluation/datasets.js';
import { extractSlots } from '../src/coach/engine/analysis/extractSlots.js';
import { extractTopicFeatures, scoreTopics } from '../src/coach/engine/analysis/topicFeatures.js';
import { splitWords } from '../src/coach/engine/analysis/words.js';
import { compileScript } from '../src/coach/engine/compileScript.js';

const MODEL_URL = new URL('../src/coach/engine/analysis/topic.model.json', import.meta.url);

const script = compileScript(loadCoachScript());
const examples = readDataset('topics-training').map(({ text, topics }) => {
  const words = splitWords(text, script.language);
  const scores = scoreTopics(words, extractSlots(words, script).situations, script);
  return { features: extractTopicFeatures(words, scores), label: topics[0] };
});

writeFileSync(MODEL_URL, `${JSON.stringify(trainLinearClassifier(examples))}\n`);
console.log(`Trained the topic classifier on ${examples.length} openers.`);
