import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useCourseAction } from '../hooks/useCourseAction.js';
import CourseProgressBar from './CourseProgressBar.js';

const ActiveCourseCard = ({ course }) => {
  const { t } = useTranslation();
  const action = useCourseAction(course);
  const isCompact = useIsCompactLayout();
  const Layout = isCompact ? Stack : Row;
  const statusName = course.nextStep.status === 'tomorrow' ? 'doneToday' : course.state;
  const { completedCount, lengthDays } = course;
  const caption = `${t(`courses.statuses.${statusName}`)} · ${t('courses.progress', { completedCount, lengthDays })}`;
  const actionLabel = t(`courses.actions.${action.name}`);

  return (
    <Card
      gradient="brandGradient"
      label={[caption, course.title, actionLabel]}
      onPress={action.runAction}
    >
      <Layout>
        <Stack gap="tiny" isFlexible={!isCompact}>
          <AppText variant="caption" color="onGradientSecondary">
            {caption}
          </AppText>
          <AppText variant="heading" color="onGradient">
            {course.title}
          </AppText>
        </Stack>
        <Pill text={actionLabel} tone="onGradient" />
      </Layout>
      <CourseProgressBar course={course} color="onGradient" trackColor="gradientPill" />
    </Card>
  );
};

export default ActiveCourseCard;
