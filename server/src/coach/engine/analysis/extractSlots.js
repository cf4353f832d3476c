import { findAffirmedEntries, findMatches } from './patterns.js';
import { findGoverningWord } from './words.js';

/** Returns a feeling that the user states as their own: "I'm so angry", not "Dad is angry". */
function extractFeeling(words, { indexes, language }) {
  const match = findMatches(indexes.feelings, words).find(({ start }) =>
    language.selfWords.has(findGoverningWord(words, start, language)),
  );
  return match?.entry ?? null;
}

function extractPeople(words, { indexes }) {
  return findMatches(indexes.people, words)
    .sort((first, second) => first.start - second.start)
    .map(({ entry }) => entry);
}

/** Returns the script entries that `words` mention. No slot ever holds the user's own text. */
export function extractSlots(words, script) {
  const findEntries = (index) => findAffirmedEntries(index, words, script.language);
  return {
    feeling: extractFeeling(words, script),
    people: extractPeople(words, script),
    situations: findEntries(script.indexes.situations),
    cues: findEntries(script.indexes.cues),
    time: findEntries(script.indexes.times)[0] ?? null,
    signals: new Set(findEntries(script.indexes.signals).map(({ id }) => id)),
  };
}
