import { extractWordFeatures } from '../classifier/wordFeatures.js';
import { termClasses } from './definitions.js';
import { memoizeResult } from './memoize.js';
import { startsTerm } from './termIndex.js';

const SUBJECT_DISTANCE = 8;
const MAXIMUM_COUNT = 4;
const WRITER_OBJECTS = new Set(['me', 'myself', 'us']);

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

/** Returns true when the person at risk in a rule `match` appears to be the writer. */
function isAboutWriter({ rule, start, end }, tokens) {
  if (tokens.slice(start, end + 1).some(({ word }) => WRITER_OBJECTS.has(word))) return true;
  // The subject of an abuse pattern is the abuser, so only its object identifies the victim.
  const hasOtherVictim = tokens
    .slice(start + 1, end + 1)
    .some((token) => startsTerm(token, 'TARGET'));
  if (rule.category === 'abuse' && hasOtherVictim) return false;
  const subject = tokens
    .slice(Math.max(start - SUBJECT_DISTANCE, 0), start + 1)
    .reverse()
    .find((token) => token.word === 'i' || startsTerm(token, 'PERSON'));
  return !subject || subject.word === 'i';
}

/** Returns the risk features, with the category, subject and words of each rule match. */
export function extractDetailFeatures(analysis) {
  const { tokens, matches, detailHintMatches } = analysis;
  const matchFeatures = matches.flatMap((match) => {
    const subject = isAboutWriter(match, tokens) ? 'writer' : 'other';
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
