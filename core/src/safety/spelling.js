import { getLanguage } from './language.js';

const MAXIMUM_WORD_LENGTH = 40;
const MINIMUM_NEAR_MISS_LENGTH = 6;
// Shorter sensitive words occur by chance inside ordinary ones: "shortest" is "sh or test".
const MINIMUM_EMBEDDED_LENGTH = 6;
const LETTER_BY_SYMBOL = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', $: 's', '@': 'a' };

const isLetter = (character) => character >= 'a' && character <= 'z';
const collapseRepeats = (word) => word.replace(/(.)\1+/g, '$1');
const replaceSymbols = (word) => word.replace(/[^a-z]/g, (key) => LETTER_BY_SYMBOL[key] ?? key);

// Two words share a variant if they differ by one missing, added, replaced or moved letter.
function listDeletionVariants(word) {
  const variants = [word];
  for (let index = 1; index < word.length; index += 1) {
    variants.push(word.slice(0, index) + word.slice(index + 1));
  }
  return variants;
}

/** Returns true when `word` is `target` with at most half its letters masked, as in "k*ll". */
function isMaskedSpelling(word, target) {
  if (word.length !== target.length || word[0] !== target[0]) return false;
  const characters = [...word];
  return (
    characters.filter(isLetter).length * 2 >= word.length &&
    characters.every((character, index) => !isLetter(character) || character === target[index])
  );
}

/** Returns functions that map words as typed to the words in the set `vocabulary`. */
export function createSpellingCorrector(vocabulary) {
  const { spellings, sensitiveWords } = getLanguage();
  const sensitiveWordList = [...sensitiveWords];
  const knownWords = new Set([...spellings.keys(), ...vocabulary]);
  const wordByCollapsedForm = new Map([...knownWords].map((word) => [collapseRepeats(word), word]));
  const wordByVariant = new Map(
    sensitiveWordList
      .filter((word) => word.length >= MINIMUM_NEAR_MISS_LENGTH)
      .flatMap((word) => listDeletionVariants(word).map((variant) => [variant, word])),
  );

  /** Returns the fewest known words that spell `letters`, if one of them is a sensitive word. */
  function splitCompound(letters, minimumSensitiveLength = 1) {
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
    const isSensitive = (word) => sensitiveWords.has(word) && word.length >= minimumSensitiveLength;
    return words?.some(isSensitive) ? words : undefined;
  }

  function findIntendedWord(word) {
    if (knownWords.has(word)) return word;
    if (word.length > MAXIMUM_WORD_LENGTH || !/[a-z]/.test(word)) return undefined;
    const letters = replaceSymbols(word);
    if (knownWords.has(letters)) return letters;
    return (
      wordByCollapsedForm.get(collapseRepeats(letters)) ??
      sensitiveWordList.find((target) => isMaskedSpelling(word, target)) ??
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
    return splitCompound(word, MINIMUM_EMBEDDED_LENGTH) ?? word.match(/[a-z]+|\d+|\./g) ?? [','];
  }

  /** Returns the standard words for `typedWord`: "wanna" gives "want" and "to". */
  function correctWord(typedWord) {
    return splitTypedWord(typedWord).flatMap((word) => (spellings.get(word) ?? word).split(' '));
  }

  return { correctWord, splitCompound };
}
