import language from '../../data/safety/language.json' with { type: 'json' };
import spellings from '../../data/safety/spellings.json' with { type: 'json' };
import { memoizeResult } from './memoize.js';

/** Returns the entries of `lines`, each of which is a comma-separated list. */
export function splitEntries(lines) {
  return lines.flatMap((line) => line.split(', '));
}

function indexVariants(variantsByStandardForm) {
  return new Map(
    Object.entries(variantsByStandardForm).flatMap(([standardForm, variants]) =>
      splitEntries([variants]).map((variant) => [variant, standardForm]),
    ),
  );
}

/** Returns the word lists as sets and as maps from variant to standard form. */
export const getLanguage = memoizeResult(() => ({
  spellings: indexVariants(spellings),
  wordPairs: indexVariants(language.wordPairs),
  irregularForms: indexVariants(language.irregularForms),
  fillerWords: new Set(splitEntries(language.fillerWords)),
  adverbs: new Set(splitEntries(language.adverbs)),
  continuationWords: new Set(splitEntries(language.continuationWords)),
  sensitiveWords: new Set(splitEntries(language.sensitiveWords)),
  distinctiveWords: new Set(splitEntries(language.distinctiveWords)),
  ordinaryWords: new Set(splitEntries(language.ordinaryWords)),
}));
