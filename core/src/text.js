/** Counts Unicode code points, so that the app and the server agree on the length of an emoji. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns true when `text` has only whitespace and zero-width characters. */
export function isBlank(text) {
  return !/[^\s\u200B-\u200D\u2060]/.test(text);
}

/** Removes differences of case, accents, apostrophe style and spacing, for search and comparison. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
