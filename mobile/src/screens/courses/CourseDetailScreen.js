import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Chip from '../../components/Chip.js';
import Header from '../../components/Header.js';
import IconBadge from '../../components/IconBadge.js';
import Notice from '../../components/Notice.js';
import PageTitle from '../../components/PageTitle.js';
import RecordsNotice from '../../components/RecordsNotice.js';
import ReviewCredit from '../../components/ReviewCredit.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import SectionHeading from '../../components/SectionHeading.js';
import { selectUserCourse } from '../../store/courses/courseSelectors.js';
import { activateCourse } from '../../store/courses/courseThunks.js';
import DayRow from './components/DayRow.js';
import TagRow from './components/TagRow.js';
import TopicCard from './components/TopicCard.js';
import { useCourseAction } from './hooks/useCourseAction.js';
import { useCourseTags } from './hooks/useCourseTags.js';

const CourseDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { courseId } = route.params;
  const course = useSelector((state) => selectUserCourse(state, courseId));
  const action = useCourseAction(course);
  const tags = useCourseTags(course);
  const shouldResume = course.state === 'paused' && course.isAccessible;

  useEffect(() => {
    if (shouldResume) dispatch(activateCourse(courseId));
  }, [courseId, dispatch, shouldResume]);

  const footer =
    action.name === 'view' ? (
      <Notice icon={Moon} text={t('courses.nextUnlock', { dayIndex: course.nextStep.dayIndex })} />
    ) : (
      <Button
        label={t(`courses.actions.${action.name}`)}
        trailingIcon={ArrowRight}
        onPress={action.runAction}
      />
    );

  return (
    <Screen header={<Header title={t('courses.detail.title')} />} footer={footer}>
      <RecordsNotice />
      <TopicCard item={course}>
        <PageTitle title={course.title} description={course.summary} />
        <TagRow tags={tags} />
      </TopicCard>
      <Card>
        <SectionHeading title={t('courses.detail.outcomes')} />
        {course.outcomes.map((outcome) => (
          <Row key={outcome} align="flex-start">
            <IconBadge icon={Check} tone={course.topic} size={26} />
            <AppText>{outcome}</AppText>
          </Row>
        ))}
      </Card>
      <SectionHeading title={t('courses.detail.days')}>
        {course.completedCount > 0 && course.nextStep && (
          <Chip
            label={t('courses.recap.answers')}
            icon={NotebookPen}
            tone="primary"
            onPress={() => navigation.navigate('CourseRecap', { courseId })}
          />
        )}
      </SectionHeading>
      <RowGroup>
        {course.steps.map((step) => (
          <DayRow key={step.id} step={step} onStart={action.runAction} />
        ))}
      </RowGroup>
      <ReviewCredit item={course} />
    </Screen>
  );
};

export default CourseDetailScreen;
