import { getLanguage } from './language.js';

const NUMBER_RANGE_MINIMUMS = [3000, 20];
const MINIMUM_BASE_LENGTH = 3;
// One syllable that ends in a single vowel and consonant: "scar" in "scared" has lost a final "e".
const SHORT_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function listCandidates(word) {
  if (/ie[sd]$/.test(word)) return [`${word.slice(0, -3)}y`, word.slice(0, -1)];
  if (/(ch|sh|ss|x)es$/.test(word)) return [word.slice(0, -2), word.slice(0, -1)];
  if (word.endsWith('s')) return [word.slice(0, -1)];
  const stem = word.replace(/(ed|ing)$/, '');
  if (stem === word) return [];
  if (SHORT_STEM.test(stem)) return [`${stem}e`];
  return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
}

/**
 * Returns the uninflected form of `word` if the set `vocabulary` has one, otherwise `word`.
 * The base form of a large number is its range, such as "20plus".
 */
export function findBaseForm(word, vocabulary) {
  const rangeMinimum = NUMBER_RANGE_MINIMUMS.find((minimum) => Number(word) >= minimum);
  if (rangeMinimum) return `${rangeMinimum}plus`;
  const isBaseForm = (form) => form.length >= MINIMUM_BASE_LENGTH && vocabulary.has(form);
  return getLanguage().irregularForms.get(word) ?? listCandidates(word).find(isBaseForm) ?? word;
}
