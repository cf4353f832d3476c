import { exceptions, rules, termClasses } from './definitions.js';
import { memoizeResult } from './memoize.js';
import { createRuleMatcher } from './ruleMatcher.js';
import { createTermIndex } from './termIndex.js';
import { createTokenizer, isBoundary } from './tokenizer.js';

const RULE_CONTEXT_DISTANCE = 18;
const EXCEPTION_CONTEXT_DISTANCE = 9;

const getAnalyzer = memoizeResult(() => {
  const ruleMatcher = createRuleMatcher(rules, RULE_CONTEXT_DISTANCE);
  const exceptionMatcher = createRuleMatcher(exceptions, EXCEPTION_CONTEXT_DISTANCE);
  const terms = [...Object.keys(termClasses), ...ruleMatcher.terms, ...exceptionMatcher.terms];
  const { words, tagTokens } = createTermIndex(
    new Set(terms),
    new Map(Object.entries(termClasses)),
  );
  return { tokenizeText: createTokenizer(words), tagTokens, ruleMatcher, exceptionMatcher };
});

/** Replaces the words that each exception matched, but not those in its gaps, with a placeholder. */
function maskExceptions(tokens, exceptionMatches) {
  const maskedTokens = [...tokens];
  for (const { rule, spans } of exceptionMatches) {
    const placeholder = { word: `<${rule.kind}>`, baseForm: `<${rule.kind}>` };
    for (const { start, end } of spans) maskedTokens.fill(placeholder, start, end);
  }
  return maskedTokens.map((token, index) =>
    isBoundary(tokens[index].word) ? tokens[index] : token,
  );
}

/** Returns the tagged `tokens` of `text` with exceptions masked, and the rule `matches` in them. */
export function analyzeText(text) {
  const { tokenizeText, tagTokens, ruleMatcher, exceptionMatcher } = getAnalyzer();
  const unmaskedTokens = tagTokens(tokenizeText(text));
  const exceptionMatches = exceptionMatcher.findMatches(unmaskedTokens);
  const tokens = tagTokens(maskExceptions(unmaskedTokens, exceptionMatches));
  return { tokens, matches: ruleMatcher.findMatches(tokens) };
}
