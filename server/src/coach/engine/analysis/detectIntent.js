import { findAffirmedEntries } from './patterns.js';

const MIN_FOREIGN_WORD_SHARE = 0.3;
const NON_LATIN_LETTER = /[^\P{L}\p{Script=Latin}]/u;

function isOtherLanguage(words, language) {
  const textWords = words.slice(1, -1);
  const foreignWords = textWords.filter(
    (word) => language.foreignWords.has(word) || NON_LATIN_LETTER.test(word),
  );
  return foreignWords.length > textWords.length * MIN_FOREIGN_WORD_SHARE;
}

/** Returns the intent of a message that is about the conversation itself, or null. */
export function detectIntent(words, script) {
  if (isOtherLanguage(words, script.language)) return script.intents.get('other_language');
  return findAffirmedEntries(script.indexes.intents, words, script.language)[0] ?? null;
}
