// docs/safety.md describes the notation.
const PATTERN_PART = /\([^)]+\)|\[[^\]]+\]|[A-Z_]+|\.{2,3}|[a-z0-9]+(?: [a-z0-9]+)*/g;
const GAPS = {
  '..': { maximumLength: 3, allowsComma: false },
  '...': { maximumLength: 9, allowsComma: true },
};
const NO_GAP = { maximumLength: 0, allowsComma: false };

const removeBrackets = (part) => part.replace(/[()[\]]/g, '');

/**
 * Returns `{elements, contextTerms, requiredTerms}`. An element is `{term, isOptional, gap}`, where
 * `gap` precedes it. A term is a comma-separated list of phrases and term class names.
 * `requiredTerms` must occur in a text besides the first element for the pattern to match.
 */
export function parsePattern(source) {
  const [sequence, ...contextParts] = source.split(' + ');
  const elements = sequence.match(PATTERN_PART).flatMap((part, index, parts) => {
    if (GAPS[part]) return [];
    const gap = GAPS[parts[index - 1]] ?? NO_GAP;
    return [{ term: removeBrackets(part), isOptional: part.startsWith('['), gap }];
  });
  const contextTerms = contextParts.map(removeBrackets);
  const laterTerms = elements.slice(1).flatMap(({ term, isOptional }) => (isOptional ? [] : term));
  return { elements, contextTerms, requiredTerms: [...laterTerms, ...contextTerms] };
}
