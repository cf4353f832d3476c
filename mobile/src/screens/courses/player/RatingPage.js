import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import Notice from '../../../components/Notice.js';
import CaptionedTitle from '../components/CaptionedTitle.js';
import ExercisePage from './ExercisePage.js';
import RatingScale from './RatingScale.js';

/** Question 0 is the rating before the exercise, and question 1 the rating after it. */
const RatingPage = ({ draft, questionIndex, response, onChange }) => {
  const { t } = useTranslation();
  const { question, lowLabel, highLabel } = draft.practice.interaction;
  const isSecondRating = questionIndex === 1;
  const firstRating = draft.responses[0];

  return (
    <ExercisePage draft={draft} isHighlighted={isSecondRating}>
      <Card>
        <CaptionedTitle
          caption={t(`courses.rating.captions.${questionIndex}`)}
          title={question}
          variant="heading"
        />
        <RatingScale
          value={response}
          lowLabel={lowLabel}
          highLabel={highLabel}
          onChange={onChange}
        />
        {isSecondRating && firstRating !== undefined && (
          <Notice tone="neutral" text={t('courses.rating.comparison', { value: firstRating })} />
        )}
      </Card>
    </ExercisePage>
  );
};

export default RatingPage;
