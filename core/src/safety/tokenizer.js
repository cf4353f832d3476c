import { findBaseForm } from './baseForm.js';
import { getLanguage } from './language.js';
import { createSpellingCorrector } from './spelling.js';

export const SENTENCE_BOUNDARY = '.';
export const CLAUSE_BOUNDARY = ',';

const ACCENTS_AND_INVISIBLE_CHARACTERS = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g;
const APOSTROPHES = /[‘’ʼ`´]/g;
const STRETCHED_LETTER = /([a-z])\1{3,}/g;
// An exclamation mark before a letter stands for "i", as in "d!e".
const SENTENCE_PUNCTUATION = /[?;\n\r]|!(?![a-z])/g;
const WORD_EMOJI_OR_BOUNDARY = /[a-z0-9'$€@*#!+]+|[\ud83c-\ud83e][\udc00-\udfff]|[.,☠⚰]/g;

export const isBoundary = (word) => word === SENTENCE_BOUNDARY || word === CLAUSE_BOUNDARY;

function splitTypedWords(text) {
  const plainText = text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(ACCENTS_AND_INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .replace(STRETCHED_LETTER, '$1$1$1')
    .replace(SENTENCE_PUNCTUATION, SENTENCE_BOUNDARY);
  return plainText.match(WORD_EMOJI_OR_BOUNDARY) ?? [];
}

/** Joins each run of single characters that spells a sensitive word, as in "k.m.s" or "d i e". */
function joinSpacedLetters(words, splitCompound) {
  const { sensitiveWords } = getLanguage();
  const runs = [];
  words.forEach((word, index) => {
    if (word.length === 1 && words[index - 1]?.length === 1) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  return runs.flatMap((run) => {
    const letters = run.filter((word) => !isBoundary(word));
    return letters.length > 1 ? (splitCompound(letters.join(''), sensitiveWords) ?? run) : run;
  });
}

/** Joins two fragments that spell a sensitive word, as in "sui cide" or "cu.tting". */
function joinFragments(words) {
  const { sensitiveWords, ordinaryWords } = getLanguage();
  const result = [];
  for (const word of words) {
    const fragmentIndex = result.length - (isBoundary(result[result.length - 1]) ? 2 : 1);
    const fragment = result[fragmentIndex];
    const isSplitWord =
      fragment && sensitiveWords.has(fragment + word) && !ordinaryWords.has(`${fragment} ${word}`);
    if (isSplitWord) result.length = fragmentIndex;
    result.push(isSplitWord ? fragment + word : word);
  }
  return result;
}

function replaceWordPairs(words) {
  const { wordPairs } = getLanguage();
  const result = [];
  for (const word of words) {
    const replacement = wordPairs.get(`${result[result.length - 1]} ${word}`);
    if (replacement) result.splice(-1, 1, ...replacement.split(' '));
    else result.push(word);
  }
  return result;
}

/** Drops filler words, and punctuation that ends no clause, as in "i want to... die". */
function removeFillers(words) {
  const { fillerWords, continuationWords } = getLanguage();
  const result = [SENTENCE_BOUNDARY];
  for (const word of words) {
    const previousWord = result[result.length - 1];
    const endsNoClause = isBoundary(previousWord) || continuationWords.has(previousWord);
    if (!fillerWords.has(word) && !(isBoundary(word) && endsNoClause)) result.push(word);
  }
  if (isBoundary(result[result.length - 1])) result.pop();
  return [...result, SENTENCE_BOUNDARY];
}

/**
 * Returns a function from any string to its `{word, baseForm}` tokens, which begin and end with a
 * sentence boundary. Spelling is corrected towards `ruleWords`.
 */
export function createTokenizer(ruleWords) {
  const { fillerWords, ordinaryWords, sensitiveWords, irregularForms } = getLanguage();
  const vocabulary = new Set([
    ...fillerWords,
    ...ordinaryWords,
    ...irregularForms.keys(),
    ...ruleWords,
    ...sensitiveWords,
  ]);
  const { correctWord, splitCompound } = createSpellingCorrector(vocabulary);

  return function tokenizeText(text) {
    const typedWords = joinFragments(joinSpacedLetters(splitTypedWords(text), splitCompound));
    const words = removeFillers(replaceWordPairs(typedWords.flatMap(correctWord)));
    return words.map((word) => ({ word, baseForm: findBaseForm(word, vocabulary) }));
  };
}
