import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  ARTICLE_FILE,
  buildArticle,
  buildCourseFiles,
  buildStep,
  loadValidLibrary,
  STEP_FILE,
} from '../testLibrary.js';
import { renderPreview } from './renderPreview.js';

const safetyReplies = { self_harm: 'Thank you for telling me.' };
const coachSections = [
  {
    title: 'Openers',
    reviewedBy: null,
    reviewedOn: null,
    lines: [{ id: 'open', text: 'What happened?' }],
  },
];

async function renderFiles(changedFiles) {
  return renderPreview({
    library: await loadValidLibrary(changedFiles),
    safetyReplies,
    coachSections,
  });
}

describe('renderPreview', () => {
  const expectedPatterns = {
    courses: /Ten calmer days/,
    steps: /Day 10: Start small/,
    articles: /<h3>Anger</,
    tips: /Nerves are normal/,
    'journal prompts': /What was best/,
    rewards: /badge · level 1/,
    'crisis lines': /Directory/,
    'safety replies': /Thank you for telling me/,
    'coach script': /What happened/,
  };
  for (const [description, expectedPattern] of Object.entries(expectedPatterns)) {
    test(`includes the ${description}`, async () => {
      assert.match(await renderFiles(), expectedPattern);
    });
  }

  const interactionCases = [
    [{ type: 'breathing' }, /60-second timer/],
    [{ type: 'grounding' }, /Five things you see/],
    [
      { type: 'rating', question: 'How tense?', lowLabel: 'Loose', highLabel: 'Tight' },
      /0 \(Loose\) to 10 \(Tight\)/,
    ],
    [
      {
        type: 'choice',
        situation: 'Late',
        options: [
          { text: 'Run', feedback: 'Quick' },
          { text: 'Walk', feedback: 'Slow' },
        ],
      },
      /Walk<\/dt><dd>Slow/,
    ],
    [
      {
        type: 'thought_record',
        questions: [{ prompt: 'When?' }, { prompt: 'Where?', examples: ['At home'] }],
      },
      /Where\?.*At home/,
    ],
  ];
  for (const [interaction, expectedPattern] of interactionCases) {
    test(`shows a ${interaction.type} interaction`, async () => {
      const step = buildStep({ interaction: JSON.stringify(interaction) });

      assert.match(await renderFiles({ [STEP_FILE]: step }), expectedPattern);
    });
  }

  const review = { reviewedBy: 'Reviewer', reviewedOn: '2027-03-04' };

  test('credits a review', async () => {
    assert.match(
      await renderFiles({ [ARTICLE_FILE]: buildArticle(review) }),
      /Reviewed by Reviewer on 2027-03-04/,
    );
  });

  test("does not extend a course's review to its steps", async () => {
    const html = await renderFiles(buildCourseFiles('calm', review));

    assert.equal(html.match(/Reviewed by/g).length, 1);
  });

  test('renders no image from a body', async () => {
    const library = await loadValidLibrary();
    library.articles[0].body = '<img src="a.png"> ![Cat](https://example.com/cat.png)';

    assert.doesNotMatch(renderPreview({ library, safetyReplies, coachSections }), /<img/);
  });
});
