import { countCharacters, isBlank } from '../text.js';

export const MOODS = [1, 2, 3, 4, 5];
const MAX_ENTRY_LENGTH = 20000;
const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 30;

/** Returns the answers and the free text of `entry`, including blank ones. */
export function getEntryTexts({ prompts, freeText }) {
  return [...prompts.map((prompt) => prompt.a), freeText];
}

/** Returns `tag` in its stored form: lower case, single spaces, no leading #. */
function normalizeTag(tag) {
  return tag
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .normalize('NFC');
}

/** Returns `tags` followed by the new ones in `typedText`, where commas separate them. */
export function addTags(tags, typedText) {
  const typedTags = typedText.split(',').map(normalizeTag);
  return [...new Set([...tags, ...typedTags.filter((tag) => !isBlank(tag))])];
}

export function validateTags(tags) {
  if (tags.length > MAX_TAG_COUNT) return 'tags_too_many';
  return tags.some((tag) => countCharacters(tag) > MAX_TAG_LENGTH) ? 'tag_too_long' : null;
}

export function validateJournalEntry(entry) {
  const texts = getEntryTexts(entry);
  if (!MOODS.includes(entry.mood)) return 'mood_invalid';
  if (texts.every(isBlank)) return 'entry_empty';
  if (countCharacters(texts.join('')) > MAX_ENTRY_LENGTH) return 'entry_too_long';
  return validateTags(entry.tags);
}
