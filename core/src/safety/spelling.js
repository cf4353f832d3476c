import { getLanguage } from './language.js';

const MAXIMUM_WORD_LENGTH = 40;
const MINIMUM_TRANSPOSITION_LENGTH = 5;
const MINIMUM_MASKED_LENGTH = 3;
const NUMBER_WITH_UNIT = /^(\d+|[1-9]\d*[a-z]|\d+(am|pm|th|rd))$/;
const STRETCHED_SPELLING = /(.)\1(\1|$)/;
const LETTER_BY_SYMBOL = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  $: 's',
  '@': 'a',
  '€': 'e',
};

const isLetter = (character) => character >= 'a' && character <= 'z';
const collapseRepeats = (word) => word.replace(/(.)\1+/g, '$1');
const replaceSymbols = (word) => word.replace(/[^a-z]/g, (key) => LETTER_BY_SYMBOL[key] ?? key);

// Two words share a variant if they differ by one missing, added, replaced or moved letter.
function listDeletionVariants(word) {
  return [...word].map((_, index) =>
    index === 0 ? word : word.slice(0, index) + word.slice(index + 1),
  );
}

function listTranspositions(word) {
  if (word.length < MINIMUM_TRANSPOSITION_LENGTH) return [];
  return [...word.slice(1)].map(
    (nextLetter, index) => word.slice(0, index) + nextLetter + word[index] + word.slice(index + 2),
  );
}

function indexWords(words, listKeys) {
  return new Map([...words].flatMap((word) => listKeys(word).map((key) => [key, word])));
}

/** Returns true when `word` is `target` with at most half its letters masked, as in "k*ll". */
function isMaskedSpelling(word, target) {
  if (word.length !== target.length) return false;
  const characters = [...word];
  return (
    replaceSymbols(word[0]) === target[0] &&
    characters.filter(isLetter).length * 2 >= word.length &&
    characters.every((character, index) => !isLetter(character) || character === target[index])
  );
}

/** Returns functions that map words as typed to the words in the set `vocabulary`. */
export function createSpellingCorrector(vocabulary) {
  const { spellings, sensitiveWords, distinctiveWords } = getLanguage();
  const knownWords = new Set([...spellings.keys(), ...vocabulary]);
  const wordByCollapsedForm = indexWords([...knownWords, ...sensitiveWords], (word) => [
    collapseRepeats(word),
  ]);
  const wordByTransposition = indexWords(sensitiveWords, listTranspositions);
  // Only distinctive words get near-miss correction: "starting" is one letter from "starving".
  const wordByVariant = indexWords(distinctiveWords, listDeletionVariants);

  /** Returns the fewest known words that spell `letters`, if one of them is in `requiredWords`. */
  function splitCompound(letters, requiredWords) {
    if (letters.length > MAXIMUM_WORD_LENGTH) return undefined;
    const plainLetters = replaceSymbols(letters);
    const wordsByEnd = [[]];
    for (let start = 0; start < letters.length; start += 1) {
      for (let end = start + 1; wordsByEnd[start] && end <= letters.length; end += 1) {
        const word = plainLetters.slice(start, end);
        const isShorter = wordsByEnd[start].length + 1 < (wordsByEnd[end]?.length ?? Infinity);
        if (isShorter && knownWords.has(word)) wordsByEnd[end] = [...wordsByEnd[start], word];
      }
    }
    const words = wordsByEnd[letters.length];
    return words?.some((word) => requiredWords.has(word)) ? words : undefined;
  }

  function findDisguisedWord(word) {
    const swappedWord = word.replace('v', 'u');
    if (sensitiveWords.has(swappedWord)) return swappedWord;
    if (word.length < MINIMUM_MASKED_LENGTH || !/[^a-z]/.test(word)) return undefined;
    return [...sensitiveWords].find((target) => isMaskedSpelling(word, target));
  }

  function findStretchedWord(letters) {
    const word = wordByCollapsedForm.get(collapseRepeats(letters));
    const isLongerSensitiveWord = sensitiveWords.has(word) && letters.length > word.length;
    return isLongerSensitiveWord || STRETCHED_SPELLING.test(letters) ? word : undefined;
  }

  function findIntendedWord(word) {
    if (knownWords.has(word)) return word;
    if (word.length > MAXIMUM_WORD_LENGTH || NUMBER_WITH_UNIT.test(word)) return undefined;
    const letters = replaceSymbols(word);
    if (knownWords.has(letters)) return letters;
    return (
      findDisguisedWord(word) ??
      findStretchedWord(letters) ??
      wordByTransposition.get(letters) ??
      wordByVariant.get(listDeletionVariants(letters).find((key) => wordByVariant.has(key)))
    );
  }

  function splitTypedWord(typedWord) {
    // The apostrophe distinguishes "he'll" from "hell", so it is removed only after this lookup.
    if (spellings.has(typedWord)) return [typedWord];
    const word = typedWord.replace(/'/g, '');
    const intendedWord = findIntendedWord(word);
    if (intendedWord) return [intendedWord];
    // An unlisted emoji separates clauses, as a comma does.
    return splitCompound(word, distinctiveWords) ?? word.match(/[a-z]+|\d+|\./g) ?? [','];
  }

  /** Returns the standard words for `typedWord`: "wanna" gives "want" and "to". */
  function correctWord(typedWord) {
    return splitTypedWord(typedWord).flatMap((word) => (spellings.get(word) ?? word).split(' '));
  }

  return { correctWord, splitCompound };
}
