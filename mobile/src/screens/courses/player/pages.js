import ChoicePage from './ChoicePage.js';
import ExercisePage from './ExercisePage.js';
import QuestionPage from './QuestionPage.js';
import RatingPage from './RatingPage.js';
import ReadPage from './ReadPage.js';
import ReflectPage from './ReflectPage.js';

export const PHASES = ['read', 'try', 'reflect'];

/** An interaction type that is newer than the app leaves the exercise text alone on its page. */
function listExercisePages(interaction) {
  switch (interaction?.type) {
    case 'choice':
      return [{ Component: ChoicePage, questionIndex: 0 }];
    case 'rating':
      return [0, 1].map((questionIndex) => ({ Component: RatingPage, questionIndex }));
    case 'thought_record':
      return [
        { Component: ExercisePage },
        ...interaction.questions.map((_, questionIndex) => ({
          Component: QuestionPage,
          questionIndex,
        })),
      ];
    default:
      return [{ Component: ExercisePage }];
  }
}

/** Returns the pages of a step as `{ phase, Component, questionIndex? }`. */
export function listPages(interaction) {
  return [
    { phase: 'read', Component: ReadPage },
    ...listExercisePages(interaction).map((page) => ({ ...page, phase: 'try' })),
    { phase: 'reflect', Component: ReflectPage },
  ];
}
