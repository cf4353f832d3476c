import { useNavigation } from '@react-navigation/native';
import { addTags, getEntryTexts, isBlank } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Header from '../../../components/Header.js';
import RestoredDraftNotice from '../../../components/RestoredDraftNotice.js';
import Screen from '../../../components/Screen.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import TextField from '../../../components/TextField.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDraft } from '../../../hooks/useDraft.js';
import { formatDate } from '../../../locales/formatDate.js';
import { getEntryDraftId } from '../../../store/journal/journalThunks.js';
import MoodPicker from './MoodPicker.js';
import StickerPicker from './StickerPicker.js';
import TagPicker from './TagPicker.js';

const FREE_TEXT_MIN_HEIGHT = 112;

/** A draft without text would otherwise give a new entry an earlier date and that date's prompts. */
const isOutdatedDraft = (storedEntry, initialEntry) =>
  storedEntry.date !== initialEntry.date && getEntryTexts(storedEntry).every(isBlank);

/** `onSave(entry)` resolves to the sparks earned, if any. `selectableDates` is for a new entry. */
const EntryEditor = ({ initialEntry, selectableDates = [], onSave }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const initialValues = { ...initialEntry, typedTag: '' };
  const draft = useDraft(getEntryDraftId(initialEntry.id), initialValues, isOutdatedDraft);
  const { values } = draft;

  const saving = useAsyncAction(async () => {
    const { typedTag, ...entry } = values;
    const sparkCount = await onSave({ ...entry, tags: addTags(entry.tags, typedTag) });
    await draft.discardDraft();
    showToast({ text: t('journal.saved'), sparkCount });
    navigation.goBack();
  });

  if (values === null)
    return (
      <Screen header={<Header variant="plain" leading="close" />} gradient="practiceGradient" />
    );

  function changeValues(changes) {
    saving.clearError();
    draft.updateValues(changes);
  }

  function changeAnswer(promptIndex, answer) {
    const prompts = values.prompts.map((prompt, index) =>
      index === promptIndex ? { ...prompt, a: answer } : prompt,
    );
    changeValues({ prompts });
  }

  const dateOptions = [...new Set([values.date, ...selectableDates])]
    .sort()
    .map((date) => ({ value: date, label: formatDate(date, 'weekdayAndDate') }));

  return (
    <Screen
      gradient="practiceGradient"
      header={
        <Header variant="plain" leading="close" title={formatDate(values.date, 'weekdayAndDate')} />
      }
      footer={
        <>
          <ErrorNotice errorCode={saving.errorCode} />
          <Button label={t('common.save')} isBusy={saving.isPending} onPress={saving.runAction} />
        </>
      }
    >
      {draft.isRestored && <RestoredDraftNotice onDiscard={draft.resetDraft} />}
      {dateOptions.length > 1 && (
        <SegmentedControl
          label={t('journal.editor.dateChoice')}
          options={dateOptions}
          value={values.date}
          onChange={(date) => changeValues({ date })}
        />
      )}
      <MoodPicker mood={values.mood} onChange={(mood) => changeValues({ mood })} />
      {values.prompts.map((prompt, index) => (
        <Card key={prompt.q}>
          <TextField
            label={prompt.q}
            placeholder={t(`journal.editor.placeholders.${index}`)}
            multiline
            value={prompt.a}
            onChangeText={(answer) => changeAnswer(index, answer)}
          />
        </Card>
      ))}
      <Card>
        <TextField
          label={t('journal.editor.freeText')}
          placeholder={t('journal.editor.freeTextPlaceholder')}
          multiline
          minHeight={FREE_TEXT_MIN_HEIGHT}
          value={values.freeText}
          onChangeText={(freeText) => changeValues({ freeText })}
        />
      </Card>
      <TagPicker tags={values.tags} typedTag={values.typedTag} onChange={changeValues} />
      <StickerPicker
        stickerId={values.stickerId}
        onChange={(stickerId) => changeValues({ stickerId })}
      />
    </Screen>
  );
};

export default EntryEditor;
