import { z } from 'zod';

// A reply is one statement and one question, so these two limits keep it within 45 words.
const MAX_STATEMENT_WORDS = 26;
const MAX_QUESTION_WORDS = 19;
const MAX_PLACEHOLDER_WORDS = {
  action: 10,
  candidateTopic: 4,
  feeling: 2,
  namedPerson: 3,
  person: 3,
  summary: 8,
  time: 3,
  topic: 4,
  value: 4,
};

const PLACEHOLDER = /\{(\w*)\}/g;
const ALTERNATIVE = String.raw`(<\w+>|[a-z0-9^$]+(_[a-z0-9$]+)*|([a-z0-9]+_)*[a-z0-9]{3,}\*)`;
const REQUIRED_ELEMENT = `${ALTERNATIVE}(\\|${ALTERNATIVE})*`;
const PATTERN = new RegExp(`^${REQUIRED_ELEMENT}( (\\.\\.\\.|${REQUIRED_ELEMENT}\\??))*$`);

/** Counts the words of `line` with each placeholder at its maximum length. */
function countWords(line) {
  const expandedLine = line.replace(PLACEHOLDER, (_, name) =>
    'word '.repeat(MAX_PLACEHOLDER_WORDS[name] ?? 1).trim(),
  );
  return expandedLine.split(' ').length;
}

function hasKnownPlaceholders(line) {
  return [...line.matchAll(PLACEHOLDER)].every(([, name]) => name in MAX_PLACEHOLDER_WORDS);
}

function createLineSchema(maxWordCount) {
  return z
    .string()
    .min(1)
    .refine((line) => countWords(line) <= maxWordCount, `Use at most ${maxWordCount} words.`)
    .refine((line) => !line.includes('!'), 'Remove the exclamation mark.')
    .refine(
      hasKnownPlaceholders,
      `Between { and }, write one of: ${Object.keys(MAX_PLACEHOLDER_WORDS).join(', ')}.`,
    );
}

/** Accepts one line or a list of variants, and always yields a list. */
export function createVariantsSchema(lineSchema) {
  return z.preprocess(
    (value) => (typeof value === 'string' ? [value] : value),
    z.array(lineSchema).min(1),
  );
}

function createCommaListSchema(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

export function createPhraseSchema(placeholderName) {
  return createLineSchema(MAX_PLACEHOLDER_WORDS[placeholderName]);
}

export function createStatementSchema(maxWordCount) {
  return createLineSchema(maxWordCount).regex(
    /^[^?]+\.$/,
    'End with a full stop, and ask no question here.',
  );
}

export function createQuestionSchema(maxWordCount) {
  return createLineSchema(maxWordCount).regex(/^[^?]+\?$/, 'Ask one question, and put it last.');
}

export const statement = createStatementSchema(MAX_STATEMENT_WORDS);
export const question = createQuestionSchema(MAX_QUESTION_WORDS);
export const statements = createVariantsSchema(statement);
export const questions = createVariantsSchema(question);
export const quickReply = z.string().min(1).max(40);
export const quickReplies = z.array(quickReply).min(1).max(6);
export const wordList = createCommaListSchema(z.string().regex(/^[a-z0-9_^$*]+$/));
export const patterns = createCommaListSchema(
  z.string().regex(PATTERN, 'This is not a valid pattern. See docs/coach.md.'),
);
export const suggestion = z.strictObject({
  type: z.enum(['tip', 'article', 'course', 'help']),
  id: z.string(),
});
