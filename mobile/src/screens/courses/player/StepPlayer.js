import { useNavigation } from '@react-navigation/native';
import { isBlank, validateReflectionText } from '@stillspark/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import IconButton from '../../../components/IconButton.js';
import RecordsNotice from '../../../components/RecordsNotice.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDraft } from '../../../hooks/useDraft.js';
import { useHardwareBack } from '../../../hooks/useHardwareBack.js';
import { createStepDraft, getStepDraftId } from '../../../store/courses/stepDraft.js';
import { completeStep } from '../../../store/courses/stepThunks.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { listPages } from './pages.js';
import PhaseBar from './PhaseBar.js';

/** Returns the key of `courses.player.actions` for the button that leaves `page`. */
function getActionName({ phase, questionIndex }, responseText) {
  if (phase === 'read') return 'try';
  if (phase === 'reflect') return 'finish';
  return questionIndex !== undefined && isBlank(responseText) ? 'skip' : 'next';
}

const StepPlayer = ({ header, courseTitle, step }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {
    values: draft,
    updateValues,
    discardDraft,
  } = useDraft(getStepDraftId(step.id), createStepDraft(step));

  const completion = useAsyncAction(async () => {
    const stepKey = { courseId: step.courseId, stepId: step.id };
    const award = await dispatch(completeStep({ ...stepKey, draft }));
    await discardDraft();
    navigation.replace('StepComplete', { ...stepKey, award });
  });

  function changeDraft(changes) {
    completion.clearError();
    updateValues(changes);
  }

  const openPreviousPage = () => changeDraft({ pageIndex: draft.pageIndex - 1 });
  const openNextPage = () => changeDraft({ pageIndex: draft.pageIndex + 1 });
  useHardwareBack(draft?.pageIndex > 0 ? openPreviousPage : null);

  if (draft === null) return <Screen header={header} gradient="practiceGradient" />;

  const page = listPages(draft.practice.interaction)[draft.pageIndex];
  const isLastPage = page.phase === 'reflect';
  const response = isLastPage ? draft.text : draft.responses[page.questionIndex];
  const responseText = String(response ?? '');
  const actionName = getActionName(page, responseText);

  function changeResponse(value) {
    if (isLastPage) changeDraft({ text: value });
    else changeDraft({ responses: { ...draft.responses, [page.questionIndex]: value } });
  }

  const footer = (
    <>
      <ErrorNotice errorCode={completion.errorCode} />
      <Row>
        {draft.pageIndex > 0 && (
          <IconButton
            label={t('courses.player.previous')}
            icon={ChevronLeft}
            style={styles.previousButton}
            onPress={openPreviousPage}
          />
        )}
        <Button
          label={t(`courses.player.actions.${actionName}`, { dayIndex: step.dayIndex })}
          variant={actionName === 'skip' ? 'secondary' : 'primary'}
          isBusy={completion.isPending}
          isDisabled={validateReflectionText(responseText) !== null}
          style={[styles.nextButton, actionName === 'skip' && styles.skipButton]}
          onPress={isLastPage ? completion.runAction : openNextPage}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer} gradient="practiceGradient" pageKey={draft.pageIndex}>
      <PhaseBar phase={page.phase} />
      <RecordsNotice />
      <page.Component
        courseTitle={courseTitle}
        step={step}
        draft={draft}
        questionIndex={page.questionIndex}
        response={response}
        onChange={changeResponse}
      />
    </Screen>
  );
};

const createStyles = ({ cardEdge, colors, radii, sizes }) =>
  StyleSheet.create({
    previousButton: {
      ...cardEdge,
      width: sizes.button,
      height: sizes.button,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    nextButton: { flex: 1 },
    skipButton: { ...cardEdge, backgroundColor: colors.surface },
  });

export default StepPlayer;
