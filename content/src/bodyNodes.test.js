import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBodyNodes } from './bodyNodes.js';

const buildParagraph = (...children) => ({ type: 'paragraph', children });

test('joins the wrapped lines of a paragraph', () => {
  assert.deepEqual(buildBodyNodes('One line\nand the next'), [
    buildParagraph('One line and the next'),
  ]);
});

test('nests emphasis in its paragraph', () => {
  assert.deepEqual(buildBodyNodes('A **bold** word'), [
    buildParagraph('A ', { type: 'strong', children: ['bold'] }, ' word'),
  ]);
});

test('keeps the start of a numbered list', () => {
  const item = { type: 'list_item', children: [buildParagraph('Third')] };

  assert.deepEqual(buildBodyNodes('3. Third'), [
    { type: 'ordered_list', start: 3, children: [item] },
  ]);
});

test('keeps only the words of a link', () => {
  assert.deepEqual(buildBodyNodes('Read [this](https://example.com)'), [
    buildParagraph('Read this'),
  ]);
});

test('leaves out an image', () => {
  assert.deepEqual(buildBodyNodes('![Cat](https://example.com/cat.png)'), [buildParagraph()]);
});

test('treats HTML as plain text', () => {
  assert.deepEqual(buildBodyNodes('<script>x</script>'), [buildParagraph('<script>x</script>')]);
});
