import { isBlank } from '@stillspark/core';

import { i18n } from '../../locales/index.js';

export const getStepDraftId = (stepId) => `step-${stepId}`;

/**
 * Returns the player's initial values. They include the step's questions, so that a draft keeps
 * its meaning when a new content version changes them. `responses` is keyed by question index.
 */
export function createStepDraft(step) {
  const { exercise, whyItHelps, interaction, reflectionPrompt, reflectionExamples } = step;
  return {
    practice: { exercise, whyItHelps, interaction, reflectionPrompt, reflectionExamples },
    pageIndex: 0,
    responses: {},
    text: '',
  };
}

function formatRatings({ lowLabel, highLabel }, responses) {
  const ratings = Object.entries(responses).map(([questionIndex, value]) =>
    i18n.t(`courses.rating.results.${questionIndex}`, { value }),
  );
  if (ratings.length === 0) return '';
  return i18n.t('courses.rating.answer', { ratings: ratings.join(' · '), lowLabel, highLabel });
}

function listAnswers(interaction, responses) {
  switch (interaction?.type) {
    case 'choice':
      return [{ q: interaction.situation, a: interaction.options[responses[0]]?.text ?? '' }];
    case 'rating':
      return [{ q: interaction.question, a: formatRatings(interaction, responses) }];
    case 'thought_record':
      return interaction.questions.map(({ prompt }, index) => ({
        q: prompt,
        a: responses[index] ?? '',
      }));
    default:
      return [];
  }
}

/** Returns a reflection's `{ prompt, text, answers }`. Skipped questions are left out. */
export function convertDraftToReflection({ practice, responses, text }) {
  const answers = listAnswers(practice.interaction, responses).filter(({ a }) => !isBlank(a));
  return { prompt: practice.reflectionPrompt, text, answers };
}

/** Returns everything that `reflection` holds as `{ q, a }`, with its own text last. */
export function listReflectionAnswers({ answers, prompt, text }) {
  return isBlank(text) ? answers : [...answers, { q: prompt, a: text }];
}
