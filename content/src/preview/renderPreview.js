import { readFileSync } from 'node:fs';

import { FOCUS_AREAS } from '@stillspark/core';
import MarkdownIt from 'markdown-it';
import Mustache from 'mustache';

// The default preset escapes HTML.
const markdown = new MarkdownIt().disable(['image', 'link', 'autolink']);

const PROMPT_KIND_TITLES = { day: 'The day', feelings: 'Feelings', letting_go: 'Letting go' };

function readAsset(fileName) {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8');
}

function formatLabel(identifier) {
  return identifier.replaceAll('_', ' ');
}

function buildStepView({ interaction, ...step }) {
  // Mustache cannot compare values, so the interaction goes under the name of its type.
  const interactions = interaction ? { [interaction.type]: interaction } : {};
  return { ...step, bodyHtml: markdown.render(step.body), interactions };
}

function buildCourseViews({ courses, steps }) {
  return courses.map((course) => ({
    ...course,
    steps: steps.filter((step) => step.courseId === course.id).map(buildStepView),
  }));
}

function buildArticleViews(articles) {
  return FOCUS_AREAS.flatMap((topic) => articles.filter((article) => article.topic === topic)).map(
    (article) => ({ ...article, bodyHtml: markdown.render(article.body) }),
  );
}

function buildPromptGroups(journalPrompts) {
  return Object.entries(PROMPT_KIND_TITLES).map(([kind, title]) => ({
    title,
    prompts: journalPrompts.filter((prompt) => prompt.kind === kind),
  }));
}

function summarizeReviews(anchor, title, items) {
  const reviewedCount = items.filter((item) => item.reviewedBy).length;
  return { anchor, title, reviewedCount, itemCount: items.length };
}

/** Returns one self-contained HTML page with every text and its review status. */
export function renderPreview({ library, safetyReplies, coachSections }) {
  const courses = buildCourseViews(library);
  const replies = Object.entries(safetyReplies).map(([id, text]) => ({
    title: formatLabel(id),
    text,
  }));
  const view = {
    sections: [
      summarizeReviews('safety-replies', 'Safety replies', replies),
      summarizeReviews('tips', 'Quick help', library.tips),
      ...courses.map((course) =>
        summarizeReviews(`course-${course.id}`, course.title, [course, ...course.steps]),
      ),
      summarizeReviews('articles', 'Learn', library.articles),
      summarizeReviews('journal-prompts', 'Journal prompts', library.journalPrompts),
      summarizeReviews('coach', 'Coach script', coachSections),
      summarizeReviews('countries', 'Crisis lines', library.countries),
      summarizeReviews('rewards', 'Rewards', library.rewards),
    ],
    replies,
    tips: library.tips.map((tip) => ({ ...tip, area: formatLabel(tip.area) })),
    courses,
    articles: buildArticleViews(library.articles),
    promptGroups: buildPromptGroups(library.journalPrompts),
    coachSections,
    countries: library.countries.map((country) => ({
      ...country,
      helplines: country.helplines.map((line) => ({ ...line, topics: line.topics.join(', ') })),
    })),
    rewards: library.rewards,
    stylesheet: readAsset('preview.css'),
  };
  const partials = { review: readAsset('review.mustache'), step: readAsset('step.mustache') };
  return Mustache.render(readAsset('page.mustache'), view, partials);
}
