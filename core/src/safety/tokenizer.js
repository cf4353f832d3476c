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
const WORD_EMOJI_OR_BOUNDARY = /[a-z0-9'$@*#!]+|[\ud83c-\ud83e][\udc00-\udfff]|[.,☠⚰]/g;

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
  const runs = [];
  words.forEach((word, index) => {
    if (word.length === 1 && words[index - 1]?.length === 1) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  return runs.flatMap((run) => {
    const letters = run.filter((word) => !isBoundary(word));
    return letters.length > 1 ? (splitCompound(letters.join('')) ?? run) : run;
  });
}

/** Standardizes word pairs, then drops filler words and punctuation that ends no clause. */
function simplifyWords(words) {
  const { wordPairs, fillerWords, continuationWords } = getLanguage();
  const result = [SENTENCE_BOUNDARY];
  for (const word of words) {
    const previousWord = result[result.length - 1];
    const replacement = wordPairs.get(`${previousWord} ${word}`);
    const endsNoClause = isBoundary(previousWord) || continuationWords.has(previousWord);
    if (isBoundary(word) && endsNoClause) continue;
    if (replacement) result.pop();
    result.push(...(replacement ?? word).split(' ').filter((part) => !fillerWords.has(part)));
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
    const typedWords = joinSpacedLetters(splitTypedWords(text), splitCompound);
    const words = simplifyWords(typedWords.flatMap(correctWord));
    return words.map((word) => ({ word, baseForm: findBaseForm(word, vocabulary) }));
  };
}
