import { memoizeResult } from './memoize.js';
import { parsePattern } from './patternParser.js';
import { startsTerm } from './termIndex.js';
import { CLAUSE_BOUNDARY, SENTENCE_BOUNDARY } from './tokenizer.js';

/** Returns the `{start, end}` span of each matched element from `elementIndex` on, or null. */
function matchElements(elements, elementIndex, tokens, tokenIndex) {
  if (elementIndex === elements.length) return [];
  const { term, isOptional, gap } = elements[elementIndex];
  // One adverb may precede any element, as in "i sometimes cut".
  const adverbCount = tokens[tokenIndex]?.isAdverb ? 1 : 0;
  const lastStart = Math.min(tokenIndex + gap.maximumLength + adverbCount, tokens.length - 1);
  for (let start = tokenIndex; start <= lastStart; start += 1) {
    const { word, phrases } = tokens[start];
    for (const { terms, end } of phrases) {
      const laterSpans = terms.has(term) && matchElements(elements, elementIndex + 1, tokens, end);
      if (laterSpans) return [{ start, end }, ...laterSpans];
    }
    if (word === SENTENCE_BOUNDARY || (word === CLAUSE_BOUNDARY && !gap.allowsComma)) break;
  }
  return isOptional ? matchElements(elements, elementIndex + 1, tokens, tokenIndex) : null;
}

function isTermNearby(term, tokens, { start, end }, distance) {
  return tokens
    .slice(Math.max(start - distance, 0), end + distance)
    .some((token) => startsTerm(token, term));
}

/**
 * Returns a matcher for `rules`, each `{patterns, unless?}`. A pattern's context terms and a rule's
 * `unless` term are looked for within `contextDistance` tokens of the match. Gaps and distances are
 * bounded, so matching is linear in the number of tokens.
 */
export function createRuleMatcher(rules, contextDistance) {
  const terms = rules.flatMap(({ unless }) => unless ?? []);
  const patternsByFirstTerm = new Map();
  for (const rule of rules) {
    for (const [patternIndex, pattern] of rule.patterns.map(parsePattern).entries()) {
      const firstTerm = pattern.elements[0].term;
      if (!patternsByFirstTerm.has(firstTerm)) patternsByFirstTerm.set(firstTerm, []);
      patternsByFirstTerm.get(firstTerm).push({ ...pattern, rule, patternIndex });
      terms.push(...pattern.elements.map(({ term }) => term), ...pattern.contextTerms);
    }
  }

  const listCandidatePatterns = memoizeResult((firstTerms) =>
    [...firstTerms].flatMap((term) => patternsByFirstTerm.get(term) ?? []),
  );

  function matchPattern({ rule, patternIndex, elements, contextTerms }, tokens, start) {
    const spans = matchElements(elements, 0, tokens, start);
    if (!spans) return null;
    const match = { rule, patternIndex, spans, start, end: spans[spans.length - 1].end };
    const isNearby = (term) => isTermNearby(term, tokens, match, contextDistance);
    const isExcluded = !contextTerms.every(isNearby) || (rule.unless && isNearby(rule.unless));
    return isExcluded ? null : match;
  }

  /** Returns every `{rule, patternIndex, spans, start, end}` in a tagged text, in text order. */
  function findMatches({ tokens, terms: foundTerms }) {
    const isFound = (term) => foundTerms.has(term);
    const matches = [];
    tokens.forEach(({ phrases }, start) => {
      for (const phrase of phrases) {
        listCandidatePatterns(phrase.terms).forEach((pattern) => {
          const match =
            pattern.requiredTerms.every(isFound) && matchPattern(pattern, tokens, start);
          if (match) matches.push(match);
        });
      }
    });
    return matches;
  }

  return { terms, findMatches };
}
