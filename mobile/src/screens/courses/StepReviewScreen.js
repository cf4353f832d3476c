import { useTranslation } from 'react-i18next';

import AnswerList from '../../components/AnswerList.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Header from '../../components/Header.js';
import RichText from '../../components/RichText.js';
import ReviewCredit from '../../components/ReviewCredit.js';
import Screen from '../../components/Screen.js';
import SectionHeading from '../../components/SectionHeading.js';
import { useRecordQuery } from '../../hooks/useRecordQuery.js';
import { listReflectionAnswers } from '../../store/courses/stepDraft.js';
import { findReflection } from '../../store/courses/stepThunks.js';
import CaptionedTitle from './components/CaptionedTitle.js';
import ContentDownload from './components/ContentDownload.js';
import ExerciseCard from './components/ExerciseCard.js';
import WhyItHelps from './components/WhyItHelps.js';
import { useCourseStep } from './hooks/useCourseStep.js';

/** A completed day: the user's answers, then the step's text for as long as they have access. */
const StepReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { course, step } = useCourseStep(route.params);
  const { data: reflection, errorCode, isLoading } = useRecordQuery(findReflection, route.params);
  const answers = reflection ? listReflectionAnswers(reflection) : [];

  return (
    <Screen header={<Header title={t('courses.day', { dayIndex: step.dayIndex })} />}>
      <CaptionedTitle caption={course.title} title={step.title} />
      <Card>
        <SectionHeading title={t('courses.recap.answers')} />
        {answers.length > 0 && <AnswerList answers={answers} />}
        {answers.length === 0 && !isLoading && (
          <AppText color="textSecondary">
            {t(errorCode ? 'courses.recap.unavailable' : 'courses.recap.emptyDay')}
          </AppText>
        )}
      </Card>
      {course.isAccessible && !step.body && <ContentDownload subject="step" />}
      {course.isAccessible && step.body && (
        <>
          <Card>
            <RichText nodes={step.bodyNodes} />
          </Card>
          <ExerciseCard practice={step} />
          <WhyItHelps text={step.whyItHelps} />
          <ReviewCredit item={step} />
        </>
      )}
    </Screen>
  );
};

export default StepReviewScreen;
