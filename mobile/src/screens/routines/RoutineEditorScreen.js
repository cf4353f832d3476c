import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import Notice from '../../components/Notice.js';
import RestoredDraftNotice from '../../components/RestoredDraftNotice.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import TextField from '../../components/TextField.js';
import TimeField from '../../components/TimeField.js';
import { useToast } from '../../components/ToastProvider.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useFormAction } from '../../hooks/useFormAction.js';
import { selectRoutineById } from '../../store/routines/routinesSlice.js';
import {
  createRoutine,
  deleteRoutine,
  getRoutineDraftId,
  updateRoutine,
} from '../../store/routines/routineThunks.js';
import ActivityPicker from './components/ActivityPicker.js';
import DayPicker from './components/DayPicker.js';

const BLANK_ROUTINE = { name: '', days: [], time: '19:00', activity: 'journal' };

const pickEditableFields = ({ name, days, time, activity }) => ({ name, days, time, activity });

/** Edits the routine with the param `routineId`, or creates one, optionally from the param `idea`. */
const RoutineEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { routineId, idea = BLANK_ROUTINE } = route.params ?? {};
  const routine = useSelector((state) => selectRoutineById(state, routineId));
  const draft = useDraft(getRoutineDraftId(routineId), pickEditableFields(routine ?? idea));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { values } = draft;

  const saving = useFormAction(['name', 'days'], async () => {
    await dispatch(routineId ? updateRoutine(routineId, values) : createRoutine(values));
    await draft.discardDraft();
    showToast({ text: t('routines.saved') });
    navigation.goBack();
  });

  function changeValues(changes) {
    saving.clearError();
    draft.updateValues(changes);
  }

  async function deleteAndClose() {
    await dispatch(deleteRoutine(routineId));
    navigation.goBack();
  }

  const header = <Header title={t(routineId ? 'routines.edit' : 'routines.new')} />;
  if (values === null) return <Screen header={header} />;

  return (
    <Screen
      header={header}
      footer={
        <>
          {saving.errorField ? (
            // The field and its error may be scrolled out of view.
            <Notice tone="danger" text={t(`routines.editor.invalidField.${saving.errorField}`)} />
          ) : (
            <ErrorNotice errorCode={saving.formErrorCode} />
          )}
          <Button label={t('common.save')} isBusy={saving.isPending} onPress={saving.runAction} />
        </>
      }
    >
      {draft.isRestored && <RestoredDraftNotice onDiscard={draft.resetDraft} />}
      <TextField
        label={t('routines.editor.name')}
        placeholder={t('routines.editor.namePlaceholder')}
        hint={t('routines.editor.nameHint')}
        autoComplete="off"
        enterKeyHint="done"
        value={values.name}
        errorCode={saving.getFieldErrorCode('name')}
        onChangeText={(name) => changeValues({ name })}
      />
      <DayPicker
        days={values.days}
        errorCode={saving.getFieldErrorCode('days')}
        onChange={(days) => changeValues({ days })}
      />
      <Stack gap="small">
        <AppText variant="bodyStrong">{t('routines.editor.time')}</AppText>
        <TimeField
          label={t('routines.editor.time')}
          value={values.time}
          onChange={(time) => changeValues({ time })}
        />
      </Stack>
      <ActivityPicker
        activity={values.activity}
        onChange={(activity) => changeValues({ activity })}
      />
      {routineId && (
        <Button
          label={t('common.delete')}
          variant="dangerText"
          icon={Trash}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('routines.delete.title')}
          message={t('routines.delete.message')}
          confirmLabel={t('routines.delete.confirm')}
          onConfirm={deleteAndClose}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
};

export default RoutineEditorScreen;
