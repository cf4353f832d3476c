import { parseDocument } from 'yaml';

import { SourceError } from './problems.js';
import { parseWithStraightQuotes } from './quotes.js';

const DUPLICATE_KEY_MESSAGE = 'This field is given twice. Remove one of them.';
const SYNTAX_MESSAGE =
  "This line can't be read. Look for a missing or extra comma, quote or bracket here or just above.";

// Unlike JSON.parse, the YAML parser locates every error and detects a repeated field.
function parseJsonDocument(text, reviver) {
  const document = parseDocument(text, { schema: 'json' });
  const [error] = document.errors;
  if (!error) return document.toJS({ reviver });

  const [{ line }] = error.linePos;
  const message = error.code === 'DUPLICATE_KEY' ? DUPLICATE_KEY_MESSAGE : SYNTAX_MESSAGE;
  throw new SourceError(message, {
    field: `line ${line}`,
    value: text.split('\n')[line - 1].trim(),
  });
}

export function parseJson(text) {
  return parseWithStraightQuotes(text, parseJsonDocument);
}
