import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  ARTICLE_FILE,
  buildArticle,
  buildBody,
  buildCourseFiles,
  buildStep,
  getOnlyProblem,
  listProblems,
  loadValidLibrary,
  STEP_FILE,
} from './testLibrary.js';

describe('a valid directory', () => {
  test('yields a course in the bundle format', async () => {
    const { courses } = await loadValidLibrary();

    assert.deepEqual(courses, [
      {
        id: 'calm',
        title: 'Calm',
        summary: 'Ten calmer days.',
        topic: 'stress',
        focusAreas: ['stress'],
        icon: 'wind',
        outcomes: ['Notice', 'Pause', 'Plan'],
        lengthDays: 10,
        premium: false,
        retired: false,
        version: 1,
        reviewedBy: null,
        reviewedOn: null,
      },
    ]);
  });

  test('yields a step in the bundle format', async () => {
    const { steps } = await loadValidLibrary();

    assert.deepEqual(steps[1], {
      id: 'calm-step2',
      courseId: 'calm',
      dayIndex: 2,
      title: 'Start small',
      body: buildBody(120),
      exercise: 'Pick one task.',
      whyItHelps: 'Small is easier.',
      reflectionPrompt: 'What did you pick?',
      reflectionExamples: ['I picked', 'I skipped'],
      reviewedBy: null,
      reviewedOn: null,
    });
  });

  test('orders courses by position', async () => {
    const { courses } = await loadValidLibrary(buildCourseFiles('brave', { position: 2 }));

    assert.deepEqual(
      courses.map(({ id }) => id),
      ['calm', 'brave'],
    );
  });

  test('rounds reading time up to whole minutes', async () => {
    const { articles } = await loadValidLibrary({
      [ARTICLE_FILE]: buildArticle({ body: buildBody(401) }),
    });

    assert.equal(articles[0].minutes, 3);
  });

  for (const file of [
    'articles/.DS_Store',
    'articles/._anger.md',
    'articles/~$anger.md',
    'courses/Thumbs.db',
    'courses/calm/desktop.ini',
    'courses/calm/01-step1.md~',
  ]) {
    test(`may contain ${file}`, async () => {
      assert.deepEqual(await listProblems({ [file]: '\0' }), []);
    });
  }
});

describe('the directory layout', () => {
  const cases = [
    ['an article saved as .txt', { 'articles/fear.md.txt': '' }, /file name > "fear.md.txt"/],
    ['a step without a day', { 'courses/calm/extra.md': '' }, /file name > "extra.md"/],
    ['a file beside the courses', { 'courses/notes.md': '' }, /A course is a folder/],
    ['a missing course.md', { 'courses/calm/course.md': null }, /course.md: This file is missing/],
    ['a missing list', { 'tips.json': null }, /^tips.json: This file is missing/],
    ['a gap in the days', { 'courses/calm/12-late.md': buildStep() }, /"12": Day 11 comes next/],
    ['a repeated day', { 'courses/calm/10-twin.md': buildStep() }, /"10": Day 11 comes next/],
    [
      'a repeated step id',
      { 'courses/calm/11-step1.md': buildStep() },
      /"calm-step1": This id is already used/,
    ],
    [
      'a course of nine days',
      { 'courses/calm/10-step10.md': null },
      /"9": A course must have 10 to 30 days/,
    ],
  ];
  for (const [description, files, expectedPattern] of cases) {
    test(`reports ${description}`, async () => {
      assert.match(await getOnlyProblem(files), expectedPattern);
    });
  }

  test('reports the problems of every file in one run', async () => {
    const problems = await listProblems({ [STEP_FILE]: '', [ARTICLE_FILE]: '', 'tips.json': '' });

    assert.equal(problems.length, 3);
  });
});
