import { findAffirmedEntries } from './patterns.js';

const MIN_FOREIGN_WORD_SHARE = 0.3;
const NON_LATIN_LETTER = /[^\P{L}\p{Script=Latin}]/u;
const CONSONANT_RUN = /[b-df-hj-np-tv-xz]{5}/;

function isOtherLanguage(textWords, language) {
  const foreignWords = textWords.filter(
    (word) => language.foreignWords.has(word) || NON_LATIN_LETTER.test(word),
  );
  return foreignWords.length > textWords.length * MIN_FOREIGN_WORD_SHARE;
}

function isRandomTyping(textWords) {
  return textWords.length > 0 && textWords.every((word) => CONSONANT_RUN.test(word));
}

/** Returns the intent of a message that is about the conversation itself, or null. */
export function detectIntent(words, script) {
  const textWords = words.slice(1, -1);
  if (isOtherLanguage(textWords, script.language)) return script.intents.get('other_language');
  if (isRandomTyping(textWords)) return script.intents.get('unclear');
  return findAffirmedEntries(script.indexes.intents, words, script.language)[0] ?? null;
}
