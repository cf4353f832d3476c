import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import { getContentIcon } from '../../../components/contentIcons.js';
import IconBadge from '../../../components/IconBadge.js';
import Notice from '../../../components/Notice.js';
import Row from '../../../components/Row.js';
import SegmentBar from '../../../components/SegmentBar.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useCourseAction } from '../../courses/hooks/useCourseAction.js';

const TodayCourseCard = ({ course }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const action = useCourseAction(course);
  const { completedCount, lengthDays, nextStep } = course;
  const getText = (name) =>
    t(`courses.today.${action.name}.${name}`, {
      courseTitle: course.title,
      stepTitle: nextStep?.title,
      dayIndex: nextStep?.dayIndex,
      completedCount,
      lengthDays,
    });

  return (
    <Card>
      <Touchable
        label={[getText('caption'), getText('title')]}
        onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      >
        <Row>
          {!isCompact && (
            <IconBadge icon={getContentIcon(course.icon)} tone={course.topic} size={48} />
          )}
          <Stack gap="none" isFlexible>
            <AppText variant="caption" color="textSecondary">
              {getText('caption')}
            </AppText>
            <AppText variant="heading">{getText('title')}</AppText>
          </Stack>
        </Row>
      </Touchable>
      {course.state === 'new' ? (
        <AppText variant="detail" color="textSecondary">
          {course.summary}
        </AppText>
      ) : (
        <SegmentBar
          label={t('courses.progress', { completedCount, lengthDays })}
          segmentCount={lengthDays}
          filledCount={completedCount}
        />
      )}
      {action.name === 'view' ? (
        <Notice icon={Moon} text={t('courses.nextUnlock', { dayIndex: nextStep.dayIndex })} />
      ) : (
        <Button
          label={getText('action')}
          trailingIcon={isCompact ? undefined : ArrowRight}
          onPress={action.runAction}
        />
      )}
    </Card>
  );
};

export default TodayCourseCard;
