import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AnswerList from '../../components/AnswerList.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import LoadingIndicator from '../../components/LoadingIndicator.js';
import Notice from '../../components/Notice.js';
import PageTitle from '../../components/PageTitle.js';
import Screen from '../../components/Screen.js';
import { useRecordQuery } from '../../hooks/useRecordQuery.js';
import { selectUserCourse } from '../../store/courses/courseSelectors.js';
import { listReflectionAnswers } from '../../store/courses/stepDraft.js';
import { listReflections } from '../../store/courses/stepThunks.js';
import CaptionedTitle from './components/CaptionedTitle.js';
import TopicCard from './components/TopicCard.js';

/** Returns `{ step, answers }` for each step with at least one answer, in day order. */
function listAnsweredDays(steps, reflections) {
  return steps.flatMap((step) => {
    const answers = reflections
      .filter(({ stepId }) => stepId === step.id)
      .flatMap(listReflectionAnswers);
    return answers.length > 0 ? [{ step, answers }] : [];
  });
}

/** Shows only the user's own records, so it needs no premium access. */
const CourseRecapScreen = ({ route }) => {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const course = useSelector((state) => selectUserCourse(state, courseId));
  const { data, errorCode, isLoading } = useRecordQuery(listReflections, courseId);
  const answeredDays = listAnsweredDays(course.steps, data?.records ?? []);
  const isFinished = course.state === 'completed';

  return (
    <Screen
      header={<Header title={t(isFinished ? 'courses.recap.title' : 'courses.recap.answers')} />}
    >
      <TopicCard item={course}>
        <PageTitle
          title={course.title}
          description={t(isFinished ? 'courses.recap.finished' : 'courses.recap.partial', {
            completedCount: course.completedCount,
            lengthDays: course.lengthDays,
          })}
        />
      </TopicCard>
      {isLoading && <LoadingIndicator />}
      {errorCode && <Notice tone="spark" text={t('courses.recap.unavailable')} isAnnounced />}
      {data?.unreadableCount > 0 && (
        <Notice
          tone="spark"
          text={t('courses.recap.unreadable', { count: data.unreadableCount })}
        />
      )}
      {data && answeredDays.length === 0 && (
        <EmptyState
          icon={NotebookPen}
          tone="neutral"
          title={t('courses.recap.empty.title')}
          description={t('courses.recap.empty.description')}
        />
      )}
      {answeredDays.map(({ step, answers }) => (
        <Card key={step.id}>
          <CaptionedTitle
            caption={t('courses.day', { dayIndex: step.dayIndex })}
            title={step.title}
            variant="heading"
          />
          <AnswerList answers={answers} />
        </Card>
      ))}
    </Screen>
  );
};

export default CourseRecapScreen;
