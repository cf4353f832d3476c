import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  getCoursePosition,
  getStepStatus,
  suggestCourse,
  validateReflectionText,
} from './courses.js';

const STEPS = ['one', 'two', 'three'].map((id) => ({ id, courseId: 'sleep' }));
const ENROLLMENT = {
  completedStepIds: ['one'],
  lastCompletionDate: '2027-03-01',
  lastActivityDate: '2027-03-01',
};

describe('getCoursePosition', () => {
  const getPosition = (overrides) =>
    getCoursePosition({ steps: STEPS, contentDates: {}, localDate: '2027-03-04', ...overrides });

  test('returns null for a course that was never started', () => {
    assert.equal(getPosition({ contentDates: { 'step:exams:one': '2027-03-01' } }), null);
  });

  test('derives the position from step events alone', () => {
    const contentDates = { 'step:sleep:one': '2027-03-01', 'step:sleep:two': '2027-03-03' };

    assert.deepEqual(getPosition({ contentDates }), {
      state: 'active',
      completedStepIds: ['one', 'two'],
      lastCompletionDate: '2027-03-03',
      lastActivityDate: '2027-03-03',
    });
  });

  test('keeps a stored step that has no event', () => {
    const contentDates = { 'step:sleep:two': '2027-03-02' };

    const position = getPosition({ enrollment: ENROLLMENT, contentDates });

    assert.deepEqual(position.completedStepIds, ['one', 'two']);
  });

  test('counts a stored step with an event once', () => {
    const contentDates = { 'step:sleep:one': '2027-03-01' };

    const position = getPosition({ enrollment: ENROLLMENT, contentDates });

    assert.deepEqual(position.completedStepIds, ['one']);
  });

  test('stays active after 13 days without activity', () => {
    assert.equal(getPosition({ enrollment: ENROLLMENT, localDate: '2027-03-14' }).state, 'active');
  });

  test('pauses after 14 days without activity', () => {
    assert.equal(getPosition({ enrollment: ENROLLMENT, localDate: '2027-03-15' }).state, 'paused');
  });

  test('keeps a completion date of tomorrow, as after travelling west', () => {
    const position = getPosition({ enrollment: ENROLLMENT, localDate: '2027-02-28' });

    assert.equal(position.lastCompletionDate, '2027-03-01');
  });

  test('ignores a completion date from a clock that was a year ahead', () => {
    const enrollment = { ...ENROLLMENT, lastCompletionDate: '2028-03-01' };

    const position = getPosition({ enrollment, contentDates: { 'step:sleep:two': '2027-03-04' } });

    assert.equal(position.lastCompletionDate, '2027-03-04');
  });
});

describe('getStepStatus', () => {
  const listStatuses = (position, localDate) =>
    STEPS.map((step) => getStepStatus(step, { steps: STEPS, position, localDate }));

  test('offers only day 1 of a new course', () => {
    assert.deepEqual(listStatuses(null, '2027-03-01'), ['available', 'locked', 'locked']);
  });

  test('defers the next step on the completion date', () => {
    assert.deepEqual(listStatuses(ENROLLMENT, '2027-03-01'), ['completed', 'tomorrow', 'locked']);
  });

  test('offers one step after several missed days', () => {
    assert.deepEqual(listStatuses(ENROLLMENT, '2027-03-09'), ['completed', 'available', 'locked']);
  });
});

describe('suggestCourse', () => {
  const courses = [
    { id: 'stress', focusAreas: ['stress'] },
    { id: 'friendships', focusAreas: ['social'] },
  ];

  test('prefers the earliest focus area', () => {
    assert.equal(suggestCourse(courses, ['social', 'stress']).id, 'friendships');
  });

  test('falls back to the first course', () => {
    assert.equal(suggestCourse(courses, ['emotions']).id, 'stress');
  });

  test('returns null without courses', () => {
    assert.equal(suggestCourse([], ['emotions']), null);
  });
});

describe('validateReflectionText', () => {
  test('accepts 5,000 emoji', () => {
    assert.equal(validateReflectionText('🙂'.repeat(5000)), null);
  });

  test('rejects 5,001 characters', () => {
    assert.equal(validateReflectionText('a'.repeat(5001)), 'reflection_too_long');
  });
});
