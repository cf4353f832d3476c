import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import { findBreakingChanges, writeManifest } from './manifest.js';
import {
  ARTICLE_FILE,
  buildCourseFiles,
  buildStep,
  getOnlyProblem,
  listProblems,
  loadValidLibrary,
  STEP_FILE,
  TEST_TIP,
  runWithTestDirectory,
} from './testLibrary.js';

const publishedLibrary = await loadValidLibrary();

function listChanges(library) {
  return findBreakingChanges(publishedLibrary, library).map(({ file, field, value }) => [
    file,
    field,
    value,
  ]);
}

describe('findBreakingChanges', () => {
  const allowedChanges = {
    'a reworded step': { [STEP_FILE]: buildStep({ title: 'Start smaller' }) },
    'a step after the last day': { 'courses/calm/11-extra.md': buildStep() },
    'a new course': buildCourseFiles('brave'),
    'a retired course': buildCourseFiles('calm', { retired: true }),
  };
  for (const [description, files] of Object.entries(allowedChanges)) {
    test(`allows ${description}`, async () => {
      assert.deepEqual(listChanges(await loadValidLibrary(files)), []);
    });
  }

  test('refuses a renamed step', async () => {
    const library = await loadValidLibrary({
      [STEP_FILE]: null,
      'courses/calm/01-intro.md': buildStep(),
    });

    assert.deepEqual(listChanges(library), [['courses/calm', 'day 1', 'calm-step1']]);
  });

  test('refuses swapped steps', async () => {
    const library = await loadValidLibrary({
      'courses/calm/01-step1.md': null,
      'courses/calm/02-step2.md': null,
      'courses/calm/01-step2.md': buildStep(),
      'courses/calm/02-step1.md': buildStep(),
    });

    assert.deepEqual(listChanges(library), [
      ['courses/calm', 'day 1', 'calm-step1'],
      ['courses/calm', 'day 2', 'calm-step2'],
    ]);
  });

  test('reports a removed course once', () => {
    const library = { ...publishedLibrary, courses: [], steps: [] };

    assert.deepEqual(listChanges(library), [['courses/calm', 'id', 'calm']]);
  });

  test('refuses a changed tip id', () => {
    const library = { ...publishedLibrary, tips: [{ ...TEST_TIP, id: 'test-nerves' }] };

    assert.deepEqual(listChanges(library), [['tips.json', 'id', 'exam-nerves']]);
  });
});

const manifestText = await runWithTestDirectory({}, async (directory) => {
  await writeManifest(publishedLibrary, directory);
  return readFile(path.join(directory, 'published.json'), 'utf8');
});

describe('a directory with a manifest', () => {
  test('has no problems while it is unchanged', async () => {
    assert.deepEqual(await listProblems({ 'published.json': manifestText }), []);
  });

  test('refuses the removal of a published article', async () => {
    const problem = await getOnlyProblem({ 'published.json': manifestText, [ARTICLE_FILE]: null });

    assert.match(problem, /^articles\/anger.md > id > "anger": This has been published/);
  });

  test('does not report an unreadable step as removed', async () => {
    assert.match(
      await getOnlyProblem({ 'published.json': manifestText, [STEP_FILE]: '' }),
      /This file is empty/,
    );
  });

  test('does not report the ids of an unreadable list as removed', async () => {
    assert.match(
      await getOnlyProblem({ 'published.json': manifestText, 'tips.json': '[' }),
      /can't be read/,
    );
  });

  test('reports a truncated manifest', async () => {
    assert.match(
      await getOnlyProblem({ 'published.json': manifestText.slice(0, 50) }),
      /^published.json > line/,
    );
  });
});
