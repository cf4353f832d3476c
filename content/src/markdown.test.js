import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { countWords, findBodyMarkupIssues, findPlainTextMarkupIssues } from './markdown.js';

describe('findBodyMarkupIssues', () => {
  test('accepts the supported formatting', () => {
    const body = '## Heading\n\n**Bold**, *italic*\n\n- Item\n\n1. Item\n\n> Quote';

    assert.deepEqual(findBodyMarkupIssues(body), []);
  });

  test('accepts a less-than sign that starts no tag', () => {
    assert.deepEqual(findBodyMarkupIssues('2 < 3, love you <3'), []);
  });

  const cases = [
    ['a script', '<script>alert(1)</script>', '<script>'],
    ['a malformed tag', 'Look <img/src=x>', '<img/src=x>'],
    ['an HTML comment', '<!-- draft -->', '<!-- draft -->'],
    ['a remote image', '![Cat](https://example.com/cat.png)', 'https://example.com/cat.png'],
    ['a link in a quoted list', '> - [Here](https://example.com)', 'https://example.com'],
    ['a javascript: link', '[Here](javascript:void)', 'javascript:void'],
    ['a bare address', 'See https://example.com today', 'https://example.com'],
    ['a link definition', '[here]: https://example.com', 'https://example.com'],
    ['an indented paragraph', 'First.\n\n    Second.', 'Second.'],
  ];
  for (const [description, body, expectedValue] of cases) {
    test(`refuses ${description}`, () => {
      const values = findBodyMarkupIssues(body).map(({ value }) => value);

      assert.deepEqual(values, [expectedValue]);
    });
  }
});

describe('findPlainTextMarkupIssues', () => {
  test('refuses bold text', () => {
    assert.match(findPlainTextMarkupIssues('Do it **now**')[0].message, /plain text/);
  });

  test('accepts blanks to fill in', () => {
    assert.deepEqual(findPlainTextMarkupIssues('If ___, then I will ___.'), []);
  });
});

describe('countWords', () => {
  test('skips Markdown markers', () => {
    assert.equal(countWords('## One\n\n1. **two**\n\n> three'), 3);
  });

  test('counts a contraction once', () => {
    assert.equal(countWords("It's late"), 2);
  });

  test('separates words at a line break', () => {
    assert.equal(countWords('one\ntwo'), 2);
  });
});
