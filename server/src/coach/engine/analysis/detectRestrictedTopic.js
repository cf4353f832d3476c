import { findMatches } from './patterns.js';

/**
 * Returns the restricted case that `words` mention, or null. A negated mention counts, because
 * "I'm not taking my tablets" needs the same limit as "I'm taking my tablets".
 */
export function detectRestrictedTopic(words, script) {
  return findMatches(script.indexes.restrictedCases, words)[0]?.entry ?? null;
}
