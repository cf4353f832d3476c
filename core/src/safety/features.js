import { extractWordFeatures } from '../classifier/wordFeatures.js';
import { termClasses } from './definitions.js';
import { memoizeResult } from './memoize.js';
import { isProbablyAboutWriter } from './subject.js';

const MAXIMUM_COUNT = 4;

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

function listHintFeatures(hintMatches) {
  return hintMatches.flatMap(({ rule, patternIndex }) => [
    `hint:${rule.name}`,
    `hint:${rule.name}:${patternIndex}`,
  ]);
}

/** Returns the words, word pairs, term classes and risk hints in a result of `analyzeText`. */
export function extractRiskFeatures({ tokens, riskHintMatches }) {
  const hintCount = new Set(riskHintMatches.map(({ rule }) => rule)).size;
  return [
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
