import { isAlias, LineCounter, parseDocument, visit } from 'yaml';

import { SourceError } from './problems.js';
import { reviveWithStraightQuotes, straightenDelimiters, straightenQuotes } from './quotes.js';

// The opening delimiter stays in the YAML text, so that YAML's line numbers are the file's.
const DOCUMENT_PATTERN = /^(?<yamlText>\s*---\n.*?)(?<=\n)---(?:\n|$)(?<body>.*)$/s;

const QUOTING_ADVICE = 'Put double quotes around the whole value.';
const SYMBOL_MESSAGE = `The value starts with a symbol that has a special meaning. ${QUOTING_ADVICE}`;
const COMMENT_MESSAGE = `Everything after # would be left out. ${QUOTING_ADVICE}`;
const LAYOUT_MESSAGE =
  'Write "name: value" with a space after the colon, and line it up with the lines beside it.';
const DEFAULT_MESSAGE =
  "This line can't be read. Check its indentation. If the value has quotes or symbols in it, " +
  'write >- in its place and put the value on the next line, indented.';

const MESSAGES_BY_ERROR_CODE = {
  BAD_INDENT: LAYOUT_MESSAGE,
  BAD_SCALAR_START: SYMBOL_MESSAGE,
  BLOCK_AS_IMPLICIT_KEY:
    'Either the value has a colon in it and needs double quotes around it, ' +
    'or the next line is indented too far.',
  DUPLICATE_KEY: 'This field is given twice. Remove one of them.',
  MISSING_CHAR:
    'Something is missing here: a closing quote or bracket, a dash, or a colon and a space.',
  MULTILINE_IMPLICIT_KEY: LAYOUT_MESSAGE,
  TAB_AS_INDENT: 'This line is indented with a tab. Use spaces.',
};

/** Returns `{offset, message}` for valid YAML that silently drops text, as in `title: Rule #1`. */
function findDroppedText(document) {
  const findings = [];
  visit(document, {
    Node(key, node) {
      if (isAlias(node) || node.anchor || node.tag) {
        findings.push({ offset: node.range[0], message: SYMBOL_MESSAGE });
      } else if (node.type === 'PLAIN' && /^\S/.test(node.comment ?? '')) {
        findings.push({ offset: node.range[1], message: COMMENT_MESSAGE });
      }
    },
  });
  return findings;
}

/** YAML reports an unclosed quote where the value ends, which can be many lines further on. */
function findOpeningQuoteOffset(document, errorOffset) {
  let quoteOffset;
  visit(document, {
    Scalar(key, { type, range: [start, end] }) {
      if (type.startsWith('QUOTE') && start <= errorOffset && errorOffset <= end)
        quoteOffset = start;
    },
  });
  return quoteOffset;
}

function parseYaml(text) {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter });
  const syntaxErrors = document.errors.map(({ code, pos }) => ({
    offset: findOpeningQuoteOffset(document, pos[0]) ?? pos[0],
    message: MESSAGES_BY_ERROR_CODE[code] ?? DEFAULT_MESSAGE,
  }));
  // Only the first error is reliable: the later ones usually result from it.
  const [firstError] = [...syntaxErrors, ...findDroppedText(document)];
  if (!firstError) return document.toJS({ reviver: reviveWithStraightQuotes }) ?? {};

  const { line } = lineCounter.linePos(firstError.offset);
  const value = text.split('\n')[line - 1].trim();
  throw new SourceError(firstError.message, { field: `line ${line}`, value });
}

function parseFields(yamlText) {
  try {
    return parseYaml(straightenQuotes(yamlText));
  } catch {
    // A curly quote inside a quoted value ends that value once it is straightened.
    return parseYaml(straightenDelimiters(yamlText));
  }
}

/** Splits a Markdown file into its front matter `fields` and its `body`. */
export function parseFrontMatter(text) {
  // Text pasted from a word processor has no-break spaces, which YAML does not read as spaces.
  const normalizedText = text.replace(/[\u00A0\u202F]/g, ' ').replace(/[ \t]+$/gm, '');
  const match = DOCUMENT_PATTERN.exec(normalizedText);
  if (!match) {
    throw new SourceError(
      'The file must start with a line of three hyphens (---), then the fields, then another ---.',
    );
  }
  return {
    fields: parseFields(match.groups.yamlText),
    body: straightenQuotes(match.groups.body).trim(),
  };
}
