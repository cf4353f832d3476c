import { createLinearClassifier } from '@stillspark/core';
import { extractRestrictedFeatures, findHints } from './features.js';
import { findMatches } from './patterns.js';
import restrictedModel from './restricted.model.json' with { type: 'json' };

// In longer text, unrelated sentences supply pairs of hints by chance.
const MAX_CLASSIFIED_WORDS = 28;
const MIN_PROBABILITY = 0.65;

const classifier = createLinearClassifier(restrictedModel);

/**
 * Returns the restricted case that `words` mention, or null. A negated mention counts, because
 * "I'm not taking my tablets" needs the same limit as "I'm taking my tablets".
 */
export function detectRestrictedTopic(words, script) {
  const [match] = findMatches(script.indexes.restrictedCases, words);
  if (match) return match.entry;
  if (words.length > MAX_CLASSIFIED_WORDS) return null;

  const hints = findHints(words, script);
  if (!hints.some(({ isSubject }) => isSubject)) return null;

  const [{ label, probability }] = classifier.predictLabels(
    extractRestrictedFeatures(words, hints),
  );
  return label !== 'none' && probability >= MIN_PROBABILITY
    ? script.restrictedTopics.get(label).generalCase
    : null;
}
