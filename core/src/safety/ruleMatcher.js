import { parsePattern } from './patternParser.js';
import { CLAUSE_BOUNDARY, SENTENCE_BOUNDARY } from './tokenizer.js';

/** Returns the `{start, end}` span of each matched element from `elementIndex` on, or null. */
function matchElements(elements, elementIndex, tokens, tokenIndex) {
  if (elementIndex === elements.length) return [];
  const { term, isOptional, gap } = elements[elementIndex];
  const lastStart = Math.min(tokenIndex + gap.maximumLength, tokens.length - 1);
  for (let start = tokenIndex; start <= lastStart; start += 1) {
    const { word, endsByTerm } = tokens[start];
    for (const end of endsByTerm.get(term) ?? []) {
      const laterSpans = matchElements(elements, elementIndex + 1, tokens, end);
      if (laterSpans) return [{ start, end }, ...laterSpans];
    }
    if (word === SENTENCE_BOUNDARY || (word === CLAUSE_BOUNDARY && !gap.allowsComma)) break;
  }
  return isOptional ? matchElements(elements, elementIndex + 1, tokens, tokenIndex) : null;
}

function isTermNearby(term, tokens, { start, end }, distance) {
  return tokens
    .slice(Math.max(start - distance, 0), end + distance)
    .some(({ endsByTerm }) => endsByTerm.has(term));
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
    for (const pattern of rule.patterns.map(parsePattern)) {
      const firstTerm = pattern.elements[0].term;
      if (!patternsByFirstTerm.has(firstTerm)) patternsByFirstTerm.set(firstTerm, []);
      patternsByFirstTerm.get(firstTerm).push({ ...pattern, rule });
      terms.push(...pattern.elements.map(({ term }) => term), ...pattern.contextTerms);
    }
  }

  function matchPattern({ rule, source, elements, contextTerms }, tokens, start) {
    const spans = matchElements(elements, 0, tokens, start);
    if (!spans) return null;
    const match = { rule, source, spans, start, end: spans[spans.length - 1].end };
    const isNearby = (term) => isTermNearby(term, tokens, match, contextDistance);
    return contextTerms.every(isNearby) && !isNearby(rule.unless) ? match : null;
  }

  /** Returns every `{rule, source, spans, start, end}` in the tagged `tokens`, in text order. */
  function findMatches(tokens) {
    const matches = [];
    tokens.forEach(({ endsByTerm }, start) => {
      for (const term of endsByTerm.keys()) {
        patternsByFirstTerm.get(term)?.forEach((pattern) => {
          const match = matchPattern(pattern, tokens, start);
          if (match) matches.push(match);
        });
      }
    });
    return matches;
  }

  return { terms, findMatches };
}
