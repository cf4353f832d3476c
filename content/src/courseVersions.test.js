import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assignCourseVersions } from './courseVersions.js';

function createLibrary({ version = 1, title = 'Calm', body = 'Breathe.' } = {}) {
  return {
    courses: [
      { id: 'calm', title, version },
      { id: 'brave', title: 'Brave', version },
    ],
    steps: [{ id: 'calm-start', courseId: 'calm', body }],
  };
}

function listVersions(publishedLibrary, library) {
  return assignCourseVersions(publishedLibrary, library).courses.map(({ version }) => version);
}

describe('assignCourseVersions', () => {
  const publishedLibrary = createLibrary({ version: 3 });

  test('starts at 1 on the first publication', () => {
    assert.deepEqual(listVersions(null, createLibrary()), [1, 1]);
  });

  test('keeps the published version of an unchanged course', () => {
    assert.deepEqual(listVersions(publishedLibrary, createLibrary()), [3, 3]);
  });

  test('raises the version of a changed course', () => {
    assert.deepEqual(listVersions(publishedLibrary, createLibrary({ title: 'Calmer' })), [4, 3]);
  });

  test('raises the version of a course whose step changed', () => {
    assert.deepEqual(listVersions(publishedLibrary, createLibrary({ body: 'Pause.' })), [4, 3]);
  });
});
