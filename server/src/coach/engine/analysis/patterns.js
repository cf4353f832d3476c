// The pattern syntax is described in docs/coach.md.
import { findGoverningWord, standardizeWords } from './words.js';

const GAP = '...';
const MAX_GAP_WORDS = 4;
// The script schema requires this many letters before a `*`.
const INDEX_KEY_LENGTH = 3;
const NO_MATCH = -1;

const getIndexKey = (word) => word.slice(0, INDEX_KEY_LENGTH);

function parseElement(source, language) {
  if (source === GAP) return { isGap: true };
  const phrases = source
    .replace(/\?$/, '')
    .split('|')
    .flatMap((name) => (name.startsWith('<') ? language.wordClasses[name.slice(1, -1)] : name))
    .map((phrase) => standardizeWords(phrase.split('_'), language));
  return { isGap: false, isOptional: source.endsWith('?'), phrases };
}

function matchesPhrase(phrase, words, start) {
  return phrase.every((expected, offset) => {
    const word = words[start + offset] ?? '';
    return expected.endsWith('*') ? word.startsWith(expected.slice(0, -1)) : word === expected;
  });
}

/** Returns the index after the last word that `elements` match from `start`, or NO_MATCH. */
function findMatchEnd(elements, words, start, elementIndex = 0) {
  if (elementIndex === elements.length) return start;
  const element = elements[elementIndex];

  if (element.isGap) {
    for (let wordCount = 0; wordCount <= MAX_GAP_WORDS; wordCount += 1) {
      const end = findMatchEnd(elements, words, start + wordCount, elementIndex + 1);
      if (end !== NO_MATCH) return end;
    }
    return NO_MATCH;
  }
  for (const phrase of element.phrases) {
    if (!matchesPhrase(phrase, words, start)) continue;
    const end = findMatchEnd(elements, words, start + phrase.length, elementIndex + 1);
    if (end !== NO_MATCH) return end;
  }
  return element.isOptional ? findMatchEnd(elements, words, start, elementIndex + 1) : NO_MATCH;
}

/** Indexes the `patterns` and `exceptions` of `entries` by the words that they can start with. */
export function createPatternIndex(entries, language) {
  const index = new Map();
  const addPattern = (source, properties) => {
    const elements = source.split(' ').map((element) => parseElement(element, language));
    const pattern = { ...properties, elements };
    for (const key of new Set(elements[0].phrases.map(([word]) => getIndexKey(word)))) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(pattern);
    }
  };

  entries.forEach((entry, rank) => {
    entry.patterns.forEach((source) => addPattern(source, { entry, rank, isException: false }));
    entry.exceptions?.forEach((source) => addPattern(source, { entry, rank, isException: true }));
  });
  return index;
}

function isCancelledBy(match, exception) {
  return (
    exception.entry === match.entry && exception.start < match.end && match.start < exception.end
  );
}

/** Returns `{entry, start}` for each match that no exception overlaps, in the entries' order. */
export function findMatches(index, words) {
  const matches = [];
  const exceptions = [];
  words.forEach((word, start) => {
    for (const { elements, entry, rank, isException } of index.get(getIndexKey(word)) ?? []) {
      const end = findMatchEnd(elements, words, start);
      if (end !== NO_MATCH) (isException ? exceptions : matches).push({ entry, rank, start, end });
    }
  });
  return matches
    .filter((match) => !exceptions.some((exception) => isCancelledBy(match, exception)))
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the distinct entries that `words` mention other than after a negation. */
export function findAffirmedEntries(index, words, language) {
  const matches = findMatches(index, words).filter(
    ({ start }) => !language.negations.has(findGoverningWord(words, start, language)),
  );
  return [...new Set(matches.map(({ entry }) => entry))];
}
