import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import CompletionEmblem from '../../components/CompletionEmblem.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import AwardCard from './components/AwardCard.js';
import LevelRewardCard from './components/LevelRewardCard.js';
import { useCourseStep } from './hooks/useCourseStep.js';

const StepCompleteScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { courseId, award } = route.params;
  const { course, step } = useCourseStep(route.params);
  const { nextStep } = course;
  const title = t(nextStep ? 'courses.complete.day' : 'courses.complete.course', {
    dayIndex: step.dayIndex,
  });
  useAnnouncement(title);

  function getDescription() {
    if (!nextStep)
      return t('courses.complete.courseDetail', {
        title: course.title,
        lengthDays: course.lengthDays,
      });
    const textKey =
      nextStep.status === 'tomorrow' ? 'courses.nextUnlock' : 'courses.complete.nextReady';
    return t(textKey, { dayIndex: nextStep.dayIndex });
  }

  const footer = (
    <>
      {!nextStep && (
        <Button
          label={t('courses.actions.recap')}
          onPress={() => navigation.replace('CourseRecap', { courseId })}
        />
      )}
      <Button
        label={t('common.done')}
        variant={nextStep ? 'primary' : 'text'}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen
      header={<Header variant="plain" leading="none" />}
      footer={footer}
      gradient="practiceGradient"
      isCentered
    >
      <CompletionEmblem />
      <Stack gap="tiny">
        <AppText role="heading" variant="display" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {getDescription()}
        </AppText>
      </Stack>
      <AwardCard award={award} />
      {award.reachedLevel && <LevelRewardCard level={award.reachedLevel} />}
    </Screen>
  );
};

export default StepCompleteScreen;
