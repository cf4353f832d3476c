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
  TEST_TIP,
} from './testLibrary.js';

const EIGHT_WORDS = 'Put both of your feet on the floor.';

describe('repeated sentences', () => {
  test('names both locations of a sentence of eight words', async () => {
    const problem = await getOnlyProblem({
      [STEP_FILE]: buildStep({ exercise: `Sit down. ${EIGHT_WORDS}` }),
      'tips.json': JSON.stringify([{ ...TEST_TIP, steps: ['Sit.', EIGHT_WORDS, 'Start.'] }]),
    });

    assert.equal(
      problem,
      'tips.json > exam-nerves > steps > item 2 > "Put both of your feet on the floor.": ' +
        'This sentence is also in courses/calm/01-step1.md > exercise. Reword one of them.',
    );
  });

  test('allows a repeated sentence of seven words', async () => {
    const sentence = 'Put both your feet on the floor.';

    assert.deepEqual(
      await listProblems({ [STEP_FILE]: buildStep({ exercise: sentence, whyItHelps: sentence }) }),
      [],
    );
  });

  test('sees through differences of formatting', async () => {
    const body = `${buildBody(250)}\n\n> PUT **both** of your feet,\n> on the floor`;

    const problem = await getOnlyProblem({
      [STEP_FILE]: buildStep({ exercise: EIGHT_WORDS }),
      [ARTICLE_FILE]: buildArticle({ body }),
    });

    assert.match(problem, /^articles\/anger.md > body .* is also in/);
  });

  test('allows one reviewer on many items', async () => {
    const review = {
      reviewedBy: 'The clinical psychology team of a large teaching hospital',
      reviewedOn: '2027-03-04',
    };

    assert.deepEqual(
      await listProblems({ [STEP_FILE]: buildStep(review), [ARTICLE_FILE]: buildArticle(review) }),
      [],
    );
  });
});
