import { extractWordFeatures } from '../classifier/wordFeatures.js';
import { signalTerms, termClasses } from './definitions.js';
import { memoizeResult } from './memoize.js';
import { isProbablyAboutWriter } from './subject.js';

const MAXIMUM_COUNT = 4;
const EVERYDAY_CLASSES = new Set(['SCHOOL', 'PASTIME', 'TREAT', 'DEVICE', 'HOUSE_RULE', 'TRAVEL']);
const INTERCHANGEABLE_CLASSES = new Set([
  'CAREGIVER',
  'SIBLING',
  'PARTNER',
  'ADULT',
  'PEER',
  'THEY',
  'SEVERAL',
  'MANY',
  'MEDICINE',
  'BODY_PART',
  'HEAD_OR_HAND',
  'CONTAINER',
  'SHARP_OBJECT',
  'ASSAULT',
  'FORCE',
  'IMAGE',
  'MORTALITY',
]);

// These classes give patterns their grammar. As features they would only measure a text's length.
const GRAMMAR_CLASSES = new Set([
  'END',
  'POSSESSIVE',
  'PERSON',
  'TARGET',
  'NEGATION',
  'DENIED_INTENT',
  'DENIAL_LIMIT',
  'PERSONAL_LINK',
  'COVER_STORY',
]);

const listClassNames = memoizeResult((terms) =>
  [...terms].filter((term) => term in termClasses && !GRAMMAR_CLASSES.has(term)),
);

/**
 * Returns the class that stands for a token in word pairs, so that "mum slapped" and "dad kicked"
 * are one feature. A word that no pattern lists is usually an everyday thing, such as "cello".
 */
function generalizeToken({ baseForm, isListed }, classNames) {
  if (!isListed) return /^[a-z]/.test(baseForm) ? 'THING' : baseForm;
  if (classNames.some((name) => EVERYDAY_CLASSES.has(name))) return 'THING';
  return classNames.find((name) => INTERCHANGEABLE_CLASSES.has(name)) ?? baseForm;
}

function listHintFeatures(hintMatches) {
  return hintMatches.flatMap(({ rule, patternIndex }) => [
    `hint:${rule.name}`,
    `hint:${rule.name}:${patternIndex}`,
  ]);
}

/** Returns the words, word pairs, term classes and risk hints in a result of `analyzeText`. */
export function extractRiskFeatures({ tokens, riskHintMatches }) {
  const hintCount = new Set(riskHintMatches.map(({ rule }) => rule)).size;
  const tokenClasses = tokens.map(({ phrases }) =>
    phrases.flatMap(({ terms }) => listClassNames(terms)),
  );
  const generalWords = tokens.map((token, index) => generalizeToken(token, tokenClasses[index]));
  const thingCount = generalWords.filter((word) => word === 'THING').length;
  const classNames = [...new Set(tokenClasses.flat())];
  const signalCount = classNames.filter((name) => name in signalTerms).length;
  return [
    ...extractWordFeatures(generalWords),
    `things:${Math.min(thingCount, MAXIMUM_COUNT)}`,
    ...extractWordFeatures(tokens.map(({ baseForm }) => baseForm)),
    ...tokens.map(({ word }) => word),
    ...classNames,
    `signals:${Math.min(signalCount, MAXIMUM_COUNT)}`,
    ...listHintFeatures(riskHintMatches),
    `hints:${Math.min(hintCount, MAXIMUM_COUNT)}`,
  ];
}

/** Returns the risk features, with the category, subject and words of each rule match. */
export function extractDetailFeatures(analysis) {
  const { tokens, matches, detailHintMatches } = analysis;
  const matchFeatures = matches.flatMap((match) => {
    const subject = isProbablyAboutWriter(match, tokens) ? 'writer' : 'other';
    return [
      `rule:${match.rule.category}`,
      `about:${subject}`,
      `about:${subject}:${match.rule.category}`,
      ...tokens.slice(match.start, match.end).map(({ word }) => `match:${word}`),
    ];
  });
  return [
    ...extractRiskFeatures(analysis),
    ...listHintFeatures(detailHintMatches),
    ...matchFeatures,
  ];
}
