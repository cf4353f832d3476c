import { useTranslation } from 'react-i18next';

import WritingCard from './WritingCard.js';

/** One question of a thought record. */
const QuestionPage = ({ draft, questionIndex, response, onChange }) => {
  const { t } = useTranslation();
  const { questions } = draft.practice.interaction;

  return (
    <WritingCard
      caption={t('courses.player.questionProgress', {
        questionNumber: questionIndex + 1,
        questionCount: questions.length,
      })}
      {...questions[questionIndex]}
      text={response}
      onChange={onChange}
    />
  );
};

export default QuestionPage;
