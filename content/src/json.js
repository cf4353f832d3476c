import { visit } from 'jsonc-parser';

import { SourceError } from './problems.js';
import { reviveWithStraightQuotes } from './quotes.js';

const SYNTAX_MESSAGE =
  "This line can't be read. Look for a missing or extra comma, quote or bracket here or just " +
  'above. The quotes around names and values must be straight (") ones.';

/** Parses strict JSON, because builtIn.js imports the same files without this parser. */
export function parseJson(text) {
  const createLineError = (message, lineIndex) =>
    new SourceError(message, {
      field: `line ${lineIndex + 1}`,
      value: text.split('\n')[lineIndex].trim(),
    });

  const propertyPaths = new Set();
  const visitor = {
    onError(errorCode, offset, length, lineIndex) {
      throw createLineError(SYNTAX_MESSAGE, lineIndex);
    },
    onObjectProperty(name, offset, length, lineIndex, columnIndex, getParentPath) {
      const propertyPath = [...getParentPath(), name].join('/');
      if (propertyPaths.has(propertyPath)) {
        throw createLineError(`"${name}" is given twice. Remove one of them.`, lineIndex);
      }
      propertyPaths.add(propertyPath);
    },
  };
  visit(text, visitor, { disallowComments: true });
  return JSON.parse(text, reviveWithStraightQuotes);
}
