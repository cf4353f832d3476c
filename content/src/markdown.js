import MarkdownIt from 'markdown-it';

const markdown = new MarkdownIt({ linkify: true });
// By default a link with an unsafe scheme stays text, which would hide it from the check.
markdown.validateLink = () => true;

// Broader than CommonMark's grammar, because renderers differ in what they take for a tag.
const HTML_TAG_PATTERN = /<[a-z/!?][^>\n]*>?/i;

const HTML_MESSAGE = "HTML isn't allowed. Remove the tag.";
const LINK_MESSAGE = "Links and web addresses aren't allowed. Remove this one.";
const CODE_MESSAGE = 'This would show as computer code. Remove the backticks or the indentation.';
const EMPHASIS_MESSAGE = 'This field is plain text, so the * or _ marks would show. Remove them.';

const BODY_MESSAGES_BY_TOKEN_TYPE = {
  code_block: CODE_MESSAGE,
  code_inline: CODE_MESSAGE,
  fence: CODE_MESSAGE,
  hr: "Dividing lines aren't allowed. Use a ## heading.",
  image: "Images aren't allowed. Remove this one.",
  link_open: LINK_MESSAGE,
  s_open: "Crossed-out text isn't allowed. Remove the ~~ marks.",
  table_open: "Tables aren't allowed. Use a list.",
};
const PLAIN_TEXT_MESSAGES_BY_TOKEN_TYPE = {
  ...BODY_MESSAGES_BY_TOKEN_TYPE,
  em_open: EMPHASIS_MESSAGE,
  strong_open: EMPHASIS_MESSAGE,
};

export const parseMarkdown = (body) => markdown.parse(body, {});

function findTokenIssues(tokens, messagesByTokenType) {
  return tokens.flatMap((token) => {
    const message = messagesByTokenType[token.type];
    if (message) {
      const value = token.attrGet('href') ?? token.attrGet('src') ?? token.content.trim();
      return [{ value: value || token.markup || null, message }];
    }
    if (token.type !== 'inline') return [];

    const childIssues = findTokenIssues(token.children, messagesByTokenType);
    const [htmlTag] = HTML_TAG_PATTERN.exec(token.content) ?? [];
    return htmlTag ? [{ value: htmlTag, message: HTML_MESSAGE }, ...childIssues] : childIssues;
  });
}

/** Returns `{value, message}` for each piece of Markdown in `body` that the app does not show. */
export function findBodyMarkupIssues(body) {
  const environment = { references: {} };
  const tokens = markdown.parse(body, environment);
  const references = Object.values(environment.references);
  return [
    ...findTokenIssues(tokens, BODY_MESSAGES_BY_TOKEN_TYPE),
    ...references.map(({ href }) => ({ value: href, message: LINK_MESSAGE })),
  ];
}

/** Returns `{value, message}` for each piece of markup in a field that the app shows verbatim. */
export function findPlainTextMarkupIssues(text) {
  return findTokenIssues(markdown.parseInline(text, {}), PLAIN_TEXT_MESSAGES_BY_TOKEN_TYPE);
}

/** Returns the visible text of each paragraph, heading and list item. */
export function listTextBlocks(body) {
  return parseMarkdown(body)
    .filter((token) => token.type === 'inline')
    .map(({ children }) => children.map(({ tag, content }) => (tag === 'br' ? ' ' : content)))
    .map((parts) => parts.join(''));
}

export function listWords(text) {
  return text.match(/[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*/gu) ?? [];
}

export function countWords(body) {
  return listTextBlocks(body).flatMap(listWords).length;
}
