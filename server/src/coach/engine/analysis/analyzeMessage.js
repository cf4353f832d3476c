import { classifyTopic } from './classifyTopic.js';
import { detectIntent } from './detectIntent.js';
import { detectRestrictedTopic } from './detectRestrictedTopic.js';
import { extractSlots } from './extractSlots.js';
import { splitWords } from './words.js';

const MIN_DESCRIPTIVE_WORDS = 6;
const FIRST_PERSON_WORD = /\b(i|im|ive|me|my)\b/i;

/** Returns everything that the engine recognizes in `text`. */
export function analyzeMessage(text, script) {
  const words = splitWords(text, script.language);
  const slots = extractSlots(words, script);
  return {
    ...slots,
    ...classifyTopic(words, slots, script),
    text,
    words,
    isDescriptive: text.trim().split(/\s+/).length >= MIN_DESCRIPTIVE_WORDS,
    isSharedEntry: false,
    intent: detectIntent(words, script),
    restrictedCase: detectRestrictedTopic(words, script),
  };
}

function isJournalPrompt(line) {
  return line.trimEnd().endsWith('?') && !FIRST_PERSON_WORD.test(line);
}

/** Analyzes an entry without its prompts, whose words are the app's and not the user's. */
export function analyzeSharedEntry(sharedEntry, messageText, script) {
  const answers = sharedEntry.split('\n').filter((line) => !isJournalPrompt(line));
  return { ...analyzeMessage([...answers, messageText].join('\n'), script), isSharedEntry: true };
}
