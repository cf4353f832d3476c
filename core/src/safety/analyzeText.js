import {
  detailHints,
  exceptions,
  ordinaryUses,
  riskHints,
  rules,
  termClasses,
} from './definitions.js';
import { memoizeResult } from './memoize.js';
import { createRuleMatcher } from './ruleMatcher.js';
import { createTermIndex } from './termIndex.js';
import { createTokenizer, isBoundary } from './tokenizer.js';

const RULE_CONTEXT_DISTANCE = 18;
const LOCAL_CONTEXT_DISTANCE = 9;

const getAnalyzer = memoizeResult(() => {
  const matchers = {
    exceptions: createRuleMatcher(exceptions, LOCAL_CONTEXT_DISTANCE),
    rules: createRuleMatcher(rules, RULE_CONTEXT_DISTANCE),
    ordinaryUses: createRuleMatcher(ordinaryUses, LOCAL_CONTEXT_DISTANCE),
    riskHints: createRuleMatcher(riskHints, LOCAL_CONTEXT_DISTANCE),
    detailHints: createRuleMatcher(detailHints, LOCAL_CONTEXT_DISTANCE),
  };
  const patternTerms = Object.values(matchers).flatMap(({ terms }) => terms);
  const { words, tagTokens } = createTermIndex(
    new Set([...Object.keys(termClasses), ...patternTerms]),
    new Map(Object.entries(termClasses)),
  );
  return { tokenizeText: createTokenizer(words), tagTokens, matchers };
});

/** Replaces the words that `matcher` finds, but not those in a pattern's gaps, with placeholders. */
function maskMatches(taggedText, matcher) {
  const matches = matcher.findMatches(taggedText);
  if (matches.length === 0) return taggedText;
  const { tokens } = taggedText;
  const maskedTokens = [...tokens];
  for (const { rule, spans } of matches) {
    const placeholder = { word: `<${rule.kind}>`, baseForm: `<${rule.kind}>` };
    for (const { start, end } of spans) maskedTokens.fill(placeholder, start, end);
  }
  return getAnalyzer().tagTokens(
    tokens.map((token, index) => (isBoundary(token.word) ? token : maskedTokens[index])),
  );
}

/**
 * Returns the rule `matches` in `text`, and the `tokens` and hint matches for the classifiers.
 * Ordinary uses are masked after the rules have run, so that they never cancel a rule.
 */
export function analyzeText(text) {
  const { tokenizeText, tagTokens, matchers } = getAnalyzer();
  const ruleText = maskMatches(tagTokens(tokenizeText(text)), matchers.exceptions);
  const classifierText = maskMatches(ruleText, matchers.ordinaryUses);
  return {
    matches: matchers.rules.findMatches(ruleText),
    tokens: classifierText.tokens,
    riskHintMatches: matchers.riskHints.findMatches(classifierText),
    detailHintMatches: matchers.detailHints.findMatches(classifierText),
  };
}
