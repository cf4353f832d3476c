import { parseFrontMatter } from './frontMatter.js';
import { parseJson } from './json.js';
import { readSource } from './sourceFiles.js';
import { validateFields } from './validation.js';

/** Returns `{data, problems}` for a Markdown file; `data` holds its fields and its `body`. */
export function readMarkdownDocument(contentDirectory, file, schema) {
  return readSource(contentDirectory, file, (text) => {
    const { fields, body } = parseFrontMatter(text);
    return validateFields(schema, { ...fields, body });
  });
}

/** Returns `{data, problems}` for a JSON file. */
export function readJsonDocument(contentDirectory, file, schema) {
  return readSource(contentDirectory, file, (text) => validateFields(schema, parseJson(text)));
}
