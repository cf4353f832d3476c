import { extractWordFeatures } from '../classifier/wordFeatures.js';
import { termClasses } from './definitions.js';

const SUBJECT_DISTANCE = 8;
const CONCEPT_PAIR_DISTANCE = 4;
const GRAMMAR_WORDS = new Set(['i', 'me', 'my', 'myself', 'it', 'not', 'never']);

const isTermClass = (term) => term !== 'END' && Array.isArray(termClasses[term]);

function listConcepts({ word, endsByTerm }) {
  const classNames = [...endsByTerm.keys()].filter(isTermClass);
  return GRAMMAR_WORDS.has(word) ? [word, ...classNames] : classNames;
}

/** Returns the words, word pairs, term classes and nearby class pairs in the tagged `tokens`. */
export function extractTextFeatures(tokens) {
  const features = extractWordFeatures(tokens.map(({ baseForm }) => baseForm));
  const conceptsByToken = tokens.map(listConcepts);
  conceptsByToken.forEach((concepts, index) => {
    const laterConcepts = conceptsByToken
      .slice(index + 1, index + 1 + CONCEPT_PAIR_DISTANCE)
      .flat();
    features.push(tokens[index].word, ...concepts);
    for (const concept of concepts) {
      for (const laterConcept of laterConcepts) features.push(`${concept}>${laterConcept}`);
    }
  });
  return features;
}

/** Returns whether the writer or another person was named last, up to token `index`. */
function findSubject(tokens, index) {
  const subject = tokens
    .slice(Math.max(index - SUBJECT_DISTANCE, 0), index + 1)
    .reverse()
    .find(({ word, endsByTerm }) => word === 'i' || endsByTerm.has('PERSON'));
  return subject && subject.word !== 'i' ? 'other' : 'writer';
}

/** Returns the text features, with features for the kind, subject and words of each rule match. */
export function extractDetailFeatures({ tokens, matches }) {
  const matchFeatures = matches.flatMap(({ rule, start, end }) => [
    `rule:${rule.category}`,
    `rule:${rule.isMedicalEmergency ? 'emergency' : 'other'}`,
    `subject:${rule.category === 'abuse' ? 'abuse' : 'harm'}:${findSubject(tokens, start)}`,
    ...tokens.slice(start, end).map(({ word }) => `match:${word}`),
  ]);
  return [...extractTextFeatures(tokens), ...matchFeatures];
}
