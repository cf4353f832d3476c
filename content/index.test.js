import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { FOCUS_AREAS } from '@stillspark/core';

import { formatProblem, loadLibrary } from './index.js';
import { TIP_FEELINGS } from './src/listSchemas.js';

const { library, problems } = await loadLibrary();

describe('the committed library', () => {
  test('has no problems', () => {
    assert.deepEqual(problems.map(formatProblem), []);
  });

  const availableCourses = library.courses.filter((course) => !course.retired);

  for (const focusArea of FOCUS_AREAS) {
    test(`has a course for the focus area ${focusArea}`, () => {
      assert.ok(availableCourses.some((course) => course.focusAreas.includes(focusArea)));
    });

    test(`has an article on ${focusArea}`, () => {
      assert.ok(library.articles.some((article) => article.topic === focusArea));
    });
  }

  test('has a free course', () => {
    assert.ok(availableCourses.some((course) => !course.premium));
  });

  test('has an interaction in at least half of the steps', () => {
    const interactionCount = library.steps.filter((step) => step.interaction).length;

    assert.ok(interactionCount >= library.steps.length / 2);
  });

  test('has a tip for every check-in feeling', () => {
    const coveredFeelings = library.tips.flatMap((tip) => tip.feelings);

    assert.deepEqual(
      TIP_FEELINGS.filter((feeling) => !coveredFeelings.includes(feeling)),
      [],
    );
  });

  for (const kind of ['day', 'feelings', 'letting_go']) {
    test(`has a month of ${kind} prompts`, () => {
      assert.ok(library.journalPrompts.filter((prompt) => prompt.kind === kind).length >= 30);
    });
  }
});
