import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import { activateCourse } from '../../store/courses/courseThunks.js';
import ContentDownload from './components/ContentDownload.js';
import { useCourseStep } from './hooks/useCourseStep.js';
import StepPlayer from './player/StepPlayer.js';

const StepScreen = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { course, step } = useCourseStep(route.params);
  // The step is kept as it was on opening: a later bundle may change or withhold its text.
  const [openedStep, setOpenedStep] = useState(null);
  if (openedStep === null && step.body) setOpenedStep(step);

  useEffect(() => {
    dispatch(activateCourse(course.id));
  }, [course.id, dispatch]);

  const title = t('courses.dayOfLength', {
    dayIndex: step.dayIndex,
    lengthDays: course.lengthDays,
  });
  const header = <Header variant="plain" leading="close" title={title} />;

  if (openedStep !== null)
    return <StepPlayer header={header} courseTitle={course.title} step={openedStep} />;
  return (
    <Screen header={header} gradient="practiceGradient" isCentered>
      <ContentDownload subject="step" />
    </Screen>
  );
};

export default StepScreen;
