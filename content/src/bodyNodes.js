import { parseMarkdown } from './markdown.js';

// Markdown's token types that the app can draw. Any other container, such as a link, keeps its words.
const CONTAINER_TYPES = [
  'blockquote',
  'bullet_list',
  'em',
  'heading',
  'list_item',
  'ordered_list',
  'paragraph',
  'strong',
];

function getTokenText({ type, content }) {
  return { text: content, softbreak: ' ', hardbreak: '\n' }[type];
}

/** Adjacent texts become one string, which keeps the bundle small. */
function appendText(children, text) {
  const previousText = typeof children.at(-1) === 'string' ? children.pop() : '';
  children.push(previousText + text);
}

/**
 * Converts a Markdown `body` to the tree that the app draws, so that the app needs no parser.
 * A node is a string or `{ type, children }`; a list that does not begin at 1 also has `start`.
 */
export function buildBodyNodes(body) {
  const tokens = parseMarkdown(body).flatMap((token) =>
    token.type === 'inline' ? token.children : token,
  );
  const openNodes = [{ children: [] }];
  for (const token of tokens) {
    const { children } = openNodes.at(-1);
    const type = token.type.replace(/_(open|close)$/, '');
    if (getTokenText(token)) {
      appendText(children, getTokenText(token));
    } else if (CONTAINER_TYPES.includes(type) && token.nesting === 1) {
      const node = { type, ...Object.fromEntries(token.attrs ?? []), children: [] };
      children.push(node);
      openNodes.push(node);
    } else if (CONTAINER_TYPES.includes(type)) {
      openNodes.pop();
    }
  }
  return openNodes[0].children;
}

/** Returns `library` with `bodyNodes` on each step and article. */
export function addBodyNodes(library) {
  const convertItem = (item) => ({ ...item, bodyNodes: buildBodyNodes(item.body) });
  return {
    ...library,
    steps: library.steps.map(convertItem),
    articles: library.articles.map(convertItem),
  };
}
