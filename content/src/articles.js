import path from 'node:path';

import { readMarkdownDocument } from './documents.js';
import { ID_PATTERN } from './fieldSchemas.js';
import { countWords } from './markdown.js';
import { createProblem } from './problems.js';
import { articleSchema } from './documentSchemas.js';
import { listEntries } from './sourceFiles.js';

const WORDS_PER_MINUTE = 200;

/** Returns `{sources, problems}`, with one `{file, item}` for each article. */
export async function loadArticles(contentDirectory) {
  const sources = [];
  const problems = [];
  for (const entry of await listEntries(contentDirectory, 'articles')) {
    const file = `articles/${entry.name}`;
    const { name: id, ext: extension } = path.parse(entry.name);
    if (extension.toLowerCase() !== '.md' || !ID_PATTERN.test(id)) {
      const message = 'Name an article in lower-case words joined by hyphens: why-we-blush.md.';
      problems.push(createProblem(file, { field: 'file name', value: entry.name, message }));
      continue;
    }
    const document = await readMarkdownDocument(contentDirectory, file, articleSchema);
    const minutes = Math.ceil(countWords(document.data?.body ?? '') / WORDS_PER_MINUTE);
    sources.push({ file, item: { ...document.data, id, minutes } });
    problems.push(...document.problems);
  }
  return { sources, problems };
}
