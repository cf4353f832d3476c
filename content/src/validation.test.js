import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  ARTICLE_FILE,
  buildArticle,
  buildBody,
  buildStep,
  getOnlyProblem,
  listProblems,
  STEP_FILE,
  TEST_COUNTRY,
  TEST_TIP,
} from './testLibrary.js';

describe('the fields of an article', () => {
  test('reports a misspelt name once, with the intended name', async () => {
    const article = buildArticle({ title: undefined, titel: 'Anger' });

    assert.equal(
      await getOnlyProblem({ [ARTICLE_FILE]: article }),
      'articles/anger.md > titel > "Anger": There is no field with this name. Did you mean "title"?',
    );
  });

  test('reports every invalid field', async () => {
    const article = buildArticle({
      title: '',
      topic: 'maths',
      reviewedBy: 'Reviewer',
      body: 'Short.',
    });

    assert.equal((await listProblems({ [ARTICLE_FILE]: article })).length, 4);
  });

  const cases = [
    [
      'an unknown name',
      { author: 'Me' },
      /author > "Me".*The fields are: title, topic, icon, reviewedBy, reviewedOn/,
    ],
    ['a missing field', { icon: undefined }, /icon: This field is missing/],
    ['an empty field', { title: '' }, /title: This is empty/],
    ['a misspelt choice', { topic: 'emotoins' }, /topic > "emotoins": Did you mean "emotions"/],
    ['249 words', { body: buildBody(249) }, /"249 words": The text must have 250 to 500/],
    ['501 words', { body: buildBody(501) }, /"501 words": The text must have 250 to 500/],
    ['HTML in the body', { body: `${buildBody(250)} <br>` }, /body > "<br>": HTML/],
    ['HTML in the title', { title: 'A <b>big</b> day' }, /title > "<b>": HTML/],
    [
      'a reviewer without a date',
      { reviewedBy: 'Reviewer' },
      /reviewedOn: This field is needed together with reviewedBy/,
    ],
    ['an ambiguous date', { reviewedBy: 'Reviewer', reviewedOn: '01/02/2027' }, /year-month-day/],
  ];
  for (const [description, fields, expectedPattern] of cases) {
    test(`reports ${description}`, async () => {
      assert.match(await getOnlyProblem({ [ARTICLE_FILE]: buildArticle(fields) }), expectedPattern);
    });
  }
});

describe('the fields of a step', () => {
  const cases = [
    ['119 words', { body: buildBody(119) }, /120 to 220 words/],
    ['221 words', { body: buildBody(221) }, /120 to 220 words/],
    ['a long title', { title: 'a'.repeat(41) }, /has 41 characters. Shorten it to 40/],
    ['one example', { reflectionExamples: '[I picked]' }, /2 to 3 items, but it has 1/],
    [
      'an example that ends in a colon',
      { reflectionExamples: '\n  - I picked\n  - My plan:' },
      /item 2 .*has a colon/,
    ],
    [
      'a misspelt interaction',
      { interaction: '{type: breething}' },
      /type > "breething": Did you mean "breathing"/,
    ],
    [
      'an option without feedback',
      { interaction: '{type: choice, situation: A, options: [{text: B, feedback: C}, {text: D}]}' },
      /interaction > options > item 2 > feedback: This field is missing/,
    ],
  ];
  for (const [description, fields, expectedPattern] of cases) {
    test(`reports ${description}`, async () => {
      assert.match(await getOnlyProblem({ [STEP_FILE]: buildStep(fields) }), expectedPattern);
    });
  }
});

describe('the items of a JSON list', () => {
  const cases = [
    [
      'an item by its id',
      'tips.json',
      [{ ...TEST_TIP, hasBreathing: 'yes' }],
      /exam-nerves > hasBreathing > "yes": Write true or false/,
    ],
    [
      'a capitalised topic',
      'tips.json',
      [{ ...TEST_TIP, topic: 'Stress' }],
      /Did you mean "stress"/,
    ],
    ['a repeated id', 'tips.json', [TEST_TIP, TEST_TIP], /"exam-nerves": This id is already used/],
    ['a null item', 'tips.json', [null], /item 1: This is empty/],
    ['an item outside a list', 'tips.json', TEST_TIP, /This must be a list/],
    [
      'a missing fallback country',
      'countries.json',
      [{ ...TEST_COUNTRY, code: 'IE' }],
      /"ZZ": The entry with this code is missing/,
    ],
    [
      'a letter in a phone number',
      'countries.json',
      [{ ...TEST_COUNTRY, emergencyNumber: '1l2' }],
      /ZZ > emergencyNumber > "1l2"/,
    ],
  ];
  for (const [description, file, contents, expectedPattern] of cases) {
    test(`reports ${description}`, async () => {
      assert.match(await getOnlyProblem({ [file]: JSON.stringify(contents) }), expectedPattern);
    });
  }
});
