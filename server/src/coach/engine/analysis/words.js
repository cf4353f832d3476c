import { foldText } from '@stillspark/core';

const WORD_OR_EMOJI = /[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu;
const NUMBER_WITH_UNIT = /(\d)(mg|kgs?|lbs?|k?cals?)\b/g;

const MIN_NEAR_MISS_LENGTH = 6;

/** Drops later vowels and doubled letters, which is where most misspellings differ. */
function createSkeleton(word) {
  return word.replace(/(?!^)[aeiouy]/g, '').replace(/(.)\1+/g, '$1');
}

export function compileLanguage(file) {
  const replacements = new Map(file.ignoredWords.map((word) => [word, []]));
  for (const [standardForm, variants] of [file.spellings, file.emoji].flatMap(Object.entries)) {
    for (const variant of variants) replacements.set(variant, standardForm.split(' '));
  }
  return {
    replacements,
    wordsBySkeleton: new Map(file.nearMissWords.map((word) => [createSkeleton(word), word])),
    wordClasses: file.wordClasses,
    negations: new Set(file.negations),
    linkingWords: new Set(file.linkingWords),
    selfWords: new Set(file.selfWords),
    foreignWords: new Set(file.foreignWords),
  };
}

function correctNearMiss(word, language) {
  if (word.length < MIN_NEAR_MISS_LENGTH) return word;
  return language.wordsBySkeleton.get(createSkeleton(word)) ?? word;
}

/** Expands contractions and abbreviations, corrects listed misspellings and drops filler. */
export function standardizeWords(words, language) {
  return words.flatMap(
    (word) => language.replacements.get(word) ?? correctNearMiss(word, language),
  );
}

/** Returns the standardized words of `text` between the boundary markers `^` and `$`. */
export function splitWords(text, language) {
  const unstretchedText = foldText(text)
    .replace(/['`´]/g, '')
    .replace(NUMBER_WITH_UNIT, '$1 $2')
    .replace(/([a-z])\1{2,}/g, '$1$1$1')
    .replace(/([a-z])\1\1\b/g, '$1')
    .replace(/([a-z])\1\1/g, '$1$1');
  const words = standardizeWords(unstretchedText.match(WORD_OR_EMOJI) ?? [], language);
  return ['^', ...words.filter((word) => /[\p{L}\p{N}]/u.test(word)), '$'];
}

/** Returns the nearest word before `index` that is not a linking word such as "so" or "was". */
export function findGoverningWord(words, index, language) {
  let previousIndex = index - 1;
  while (language.linkingWords.has(words[previousIndex])) previousIndex -= 1;
  return words[previousIndex];
}
