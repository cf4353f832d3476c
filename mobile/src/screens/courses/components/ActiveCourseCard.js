import { useTranslation } from 'react-i18next';

import BannerCard from '../../../components/BannerCard.js';
import { useCourseAction } from '../hooks/useCourseAction.js';
import CourseProgressBar from './CourseProgressBar.js';

const ActiveCourseCard = ({ course }) => {
  const { t } = useTranslation();
  const action = useCourseAction(course);
  const { completedCount, lengthDays, nextStep } = course;
  const status = t(
    `courses.statuses.${nextStep.status === 'tomorrow' ? 'doneToday' : course.state}`,
  );
  const progress = t('courses.progress', { completedCount, lengthDays });

  return (
    <BannerCard
      gradient="brandGradient"
      caption={`${status} · ${progress}`}
      title={course.title}
      actionLabel={t(`courses.actions.${action.name}`)}
      onPress={action.runAction}
    >
      <CourseProgressBar course={course} color="onGradient" trackColor="gradientPill" />
    </BannerCard>
  );
};

export default ActiveCourseCard;
