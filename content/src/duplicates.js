import { listTextBlocks, listWords } from './markdown.js';
import { createProblem } from './problems.js';

const MIN_SENTENCE_WORD_COUNT = 8;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.?!…]["')]?)\s+/;

/** Yields `{field, text}` for every string nested in `value`, except a reviewer's name. */
function* listTextFields(value, path = []) {
  if (typeof value === 'string') {
    yield { field: path.join(' > '), text: value };
    return;
  }
  for (const [key, child] of Object.entries(value ?? {})) {
    const name = Array.isArray(value) ? `item ${Number(key) + 1}` : key;
    if (key !== 'reviewedBy') yield* listTextFields(child, [...path, name]);
  }
}

function* listSentences({ file, item, path }) {
  for (const { field, text } of listTextFields(item, path)) {
    const blocks = field === 'body' ? listTextBlocks(text) : [text];
    for (const sentence of blocks.flatMap((block) => block.split(SENTENCE_BOUNDARY_PATTERN))) {
      yield { file, field, sentence };
    }
  }
}

/** Reports each repeat of a sentence of eight or more words, ignoring case and punctuation. */
export function findRepeatedSentences(sources) {
  const firstLocations = new Map();
  const problems = [];
  for (const { file, field, sentence } of sources.flatMap((source) => [...listSentences(source)])) {
    const words = listWords(sentence.toLowerCase());
    if (words.length < MIN_SENTENCE_WORD_COUNT) continue;

    const key = words.join(' ');
    if (firstLocations.has(key)) {
      const message = `This sentence is also in ${firstLocations.get(key)}. Reword one of them.`;
      problems.push(createProblem(file, { field, value: sentence, message }));
    } else {
      firstLocations.set(key, `${file} > ${field}`);
    }
  }
  return problems;
}

/** Reports each item of one collection whose `field` has the value of an earlier item's. */
export function findRepeatedKeys(sources, field) {
  const firstFiles = new Map();
  const problems = [];
  for (const { file, item } of sources.filter((source) => source.item[field] !== undefined)) {
    const value = item[field];
    if (firstFiles.has(value)) {
      const message = `This ${field} is already used in ${firstFiles.get(value)}. Choose another.`;
      problems.push(createProblem(file, { field, value, message }));
    } else {
      firstFiles.set(value, file);
    }
  }
  return problems;
}
