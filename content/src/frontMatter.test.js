import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  ARTICLE_FILE,
  buildArticle,
  buildStep,
  getOnlyProblem,
  loadValidLibrary,
  STEP_FILE,
} from './testLibrary.js';

describe('a file builds like a clean one', () => {
  const cleanText = buildArticle({ title: `"It's late: sleep"` });
  const variants = {
    'Windows line ends': cleanText.replaceAll('\n', '\r\n'),
    'a byte order mark': `\uFEFF${cleanText}`,
    'leading blank lines': `\n\n${cleanText}`,
    'trailing spaces': cleanText.replaceAll('\n', '  \n'),
    'no-break spaces': cleanText.replaceAll(' ', '\u00A0'),
    'a capitalised topic': cleanText.replace('emotions', 'Emotions'),
    'curly double quotes': buildArticle({ title: '“It’s late: sleep”' }),
    'curly single quotes': buildArticle({ title: '‘It’s late: sleep’' }),
  };
  for (const [description, text] of Object.entries(variants)) {
    test(`with ${description}`, async () => {
      const expected = await loadValidLibrary({ [ARTICLE_FILE]: cleanText });

      assert.deepEqual(await loadValidLibrary({ [ARTICLE_FILE]: text }), expected);
    });
  }
});

describe('curly quotes', () => {
  const cases = [
    ['inside straight quotes', '"Say “no”: a guide"', 'Say "no": a guide'],
    ['inside curly quotes', '“Say “no”: a guide”', 'Say "no": a guide'],
    ['around both ends of a value', '“Fine” or “okay”', '"Fine" or "okay"'],
  ];
  for (const [description, title, expectedTitle] of cases) {
    test(`stay in the text ${description}`, async () => {
      const { articles } = await loadValidLibrary({ [ARTICLE_FILE]: buildArticle({ title }) });

      assert.equal(articles[0].title, expectedTitle);
    });
  }

  test('delimit the items of a bracketed list', async () => {
    const step = buildStep({ reflectionExamples: '[“Well, maybe”, “No”]' });

    const { steps } = await loadValidLibrary({ [STEP_FILE]: step });

    assert.deepEqual(steps[0].reflectionExamples, ['Well, maybe', 'No']);
  });
});

describe('an unreadable file', () => {
  const cases = [
    [
      'a colon in a value',
      buildArticle({ title: 'Anger: a guide' }),
      /line 2 > "title: Anger: a guide".*colon/,
    ],
    [
      'a # that would cut a value short',
      buildArticle({ title: 'Rule #1' }),
      /line 2 .*after # would be left out/,
    ],
    ['a leading asterisk', buildArticle({ title: '*Anger*' }), /line 2 .*starts with a symbol/],
    ['a repeated field', buildArticle({ title: 'Anger\ntitle: Rage' }), /line 3 .*given twice/],
    ['a tab', buildArticle().replace('icon', '\ticon'), /line 4 .*tab/],
    [
      'no space after a colon',
      buildArticle().replace('topic: ', 'topic:'),
      /line 3 .*space after the colon/,
    ],
    ['an unclosed quote', buildArticle({ title: '"Anger' }), /line 2 .*closing quote/],
    ['no front matter', 'Just text.', /must start with a line of three hyphens/],
    ['UTF-16', Buffer.from(`\uFEFF${buildArticle()}`, 'utf16le'), /choose the UTF-8 encoding/],
  ];
  for (const [description, contents, expectedPattern] of cases) {
    test(`is reported for ${description}`, async () => {
      assert.match(await getOnlyProblem({ [ARTICLE_FILE]: contents }), expectedPattern);
    });
  }
});
