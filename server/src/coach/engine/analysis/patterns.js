// The pattern syntax is described in docs/coach.md.
import { findGoverningWord, standardizeWords } from './words.js';

const GAP = '...';
const MAX_GAP_WORDS = 4;
// The script schema requires this many letters before a `*`.
const INDEX_KEY_LENGTH = 3;
const NO_MATCH = -1;
const NONE = [];

const getIndexKey = (word) => word.slice(0, INDEX_KEY_LENGTH);

function addToGroup(groups, key, item) {
  groups.set(key, [...(groups.get(key) ?? []), item]);
}

function parseElement(source, language) {
  if (source === GAP) return { isGap: true, isOptional: false, phrasesByKey: null };

  const phrasesByKey = new Map();
  source
    .replace(/\?$/, '')
    .split('|')
    .flatMap((name) => (name.startsWith('<') ? language.wordClasses[name.slice(1, -1)] : name))
    .map((phrase) => standardizeWords(phrase.split('_'), language))
    .forEach((phrase) => addToGroup(phrasesByKey, getIndexKey(phrase[0]), phrase));
  return { isGap: false, isOptional: source.endsWith('?'), phrasesByKey };
}

function matchesPhrase(phrase, words, start) {
  return phrase.every((expected, offset) => {
    const word = words[start + offset] ?? '';
    return word === expected || (expected.endsWith('*') && word.startsWith(expected.slice(0, -1)));
  });
}

/** Returns the index after the last word that `elements` match from `start`, or NO_MATCH. */
function findMatchEnd(elements, input, start, elementIndex = 0) {
  if (elementIndex === elements.length) return start;
  const { isGap, isOptional, phrasesByKey } = elements[elementIndex];

  if (isGap) {
    const maxWordCount = Math.min(MAX_GAP_WORDS, input.words.length - start);
    for (let wordCount = 0; wordCount <= maxWordCount; wordCount += 1) {
      const end = findMatchEnd(elements, input, start + wordCount, elementIndex + 1);
      if (end !== NO_MATCH) return end;
    }
    return NO_MATCH;
  }
  for (const phrase of phrasesByKey.get(input.keys[start]) ?? NONE) {
    if (!matchesPhrase(phrase, input.words, start)) continue;
    const end = findMatchEnd(elements, input, start + phrase.length, elementIndex + 1);
    if (end !== NO_MATCH) return end;
  }
  return isOptional ? findMatchEnd(elements, input, start, elementIndex + 1) : NO_MATCH;
}

/** Indexes the `patterns` and `exceptions` of `entries` by the phrases that they can start with. */
export function createPatternIndex(entries, language) {
  const index = new Map();
  // Many patterns repeat an element such as `<parent>`, and sharing it saves several megabytes.
  const elementsBySource = new Map();
  const getElement = (source) => {
    if (!elementsBySource.has(source)) elementsBySource.set(source, parseElement(source, language));
    return elementsBySource.get(source);
  };
  const addPattern = (source, entry, rank, isException) => {
    const [firstElement, ...elements] = source.split(' ').map(getElement);
    for (const [key, phrases] of firstElement.phrasesByKey) {
      phrases.forEach((phrase) =>
        addToGroup(index, key, { phrase, elements, entry, rank, isException }),
      );
    }
  };

  entries.forEach((entry, rank) => {
    entry.patterns.forEach((source) => addPattern(source, entry, rank, false));
    entry.exceptions?.forEach((source) => addPattern(source, entry, rank, true));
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
  const input = { words, keys: words.map(getIndexKey) };
  const matches = [];
  const exceptions = [];
  input.keys.forEach((key, start) => {
    for (const { phrase, elements, entry, rank, isException } of index.get(key) ?? NONE) {
      if (!matchesPhrase(phrase, words, start)) continue;
      const end = findMatchEnd(elements, input, start + phrase.length);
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
