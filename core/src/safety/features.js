import { extractWordFeatures } from '../classifier/wordFeatures.js';
import { termClasses } from './definitions.js';
import { memoizeResult } from './memoize.js';
import { isProbablyAboutWriter } from './subject.js';

const MAXIMUM_COUNT = 4;
const EVERYDAY_CLASSES = new Set(['SCHOOL', 'PASTIME', 'TREAT', 'DEVICE']);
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
  'SHARP_OBJECT',
  'ASSAULT',
  'FORCE',
  'IMAGE',
  'MORTALITY',
]);

const listClassNames = memoizeResult((terms) => [...terms].filter((term) => term in termClasses));

/** Returns "DESPAIR" for the first term of that class in `tokens`, "DESPAIR:2" for the second. */
function listClassFeatures(tokens) {
  const features = [];
  const countByClassName = new Map();
  for (const { terms } of tokens.flatMap(({ phrases }) => phrases)) {
    for (const className of listClassNames(terms)) {
      const count = (countByClassName.get(className) ?? 0) + 1;
      countByClassName.set(className, count);
      if (count <= MAXIMUM_COUNT) features.push(count === 1 ? className : `${className}:${count}`);
    }
  }
  return features;
}

/**
 * Returns the class that stands for `token` in word pairs, so that "mum slapped" and "dad kicked"
 * are one feature. A word that no pattern lists is usually an everyday thing, such as "cello".
 */
function generalizeToken({ baseForm, phrases, isListed }) {
  if (!isListed) return /^[a-z]/.test(baseForm) ? 'THING' : baseForm;
  const classNames = phrases.flatMap(({ terms }) => listClassNames(terms));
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
  const generalWords = tokens.map(generalizeToken);
  const thingCount = generalWords.filter((word) => word === 'THING').length;
  return [
    ...extractWordFeatures(generalWords),
    `things:${Math.min(thingCount, MAXIMUM_COUNT)}`,
    ...extractWordFeatures(tokens.map(({ baseForm }) => baseForm)),
    ...tokens.map(({ word }) => word),
    ...listClassFeatures(tokens),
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
