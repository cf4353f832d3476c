import { countCharacters, MAX_COACH_MESSAGE_LENGTH } from '@stillspark/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import FieldError from '../../../components/FieldError.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDraft } from '../../../hooks/useDraft.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { selectRemainingMessageCount } from '../../../store/coach/coachSlice.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';
import CharacterCount from './CharacterCount.js';

const MIN_LENGTH_FOR_COUNTER = 900;
const MAX_COUNT_FOR_ALLOWANCE = 5;
// A longer text scrolls inside the field, which leaves room for the reply above the keyboard.
const MAX_INPUT_HEIGHT = 112;

/** `onSend(text)` rejects when the message is refused, and its text then returns to the field. */
const Composer = ({ draftId, onSend }) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const remainingCount = useSelector(selectRemainingMessageCount);
  const draft = useDraft(draftId, { text: '' });
  const text = draft.values?.text ?? '';
  const length = countCharacters(text);

  const sending = useAsyncAction(async () => {
    // The field empties at once, so that the first letters of the next message are not erased.
    draft.updateValues({ text: '' });
    try {
      await onSend(text);
    } catch (error) {
      draft.updateValues({ text });
      // With large text, the error and the field do not both fit above the keyboard.
      if (isCompact) Keyboard.dismiss();
      throw error;
    }
    draft.discardDraft();
  });

  function changeText(nextText) {
    sending.clearError();
    draft.updateValues({ text: nextText });
  }

  if (draft.values === null) return null;
  return (
    <>
      <FieldError errorCode={sending.errorCode} />
      {remainingCount > 0 && remainingCount <= MAX_COUNT_FOR_ALLOWANCE && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('coach.composer.remaining', { count: remainingCount })}
        </AppText>
      )}
      {length >= MIN_LENGTH_FOR_COUNTER && (
        <CharacterCount length={length} limit={MAX_COACH_MESSAGE_LENGTH} />
      )}
      <Row gap="small" align="flex-end">
        <TextInput
          aria-label={t('coach.composer.label')}
          placeholder={t(isCompact ? 'coach.composer.label' : 'coach.composer.placeholder')}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoComplete="off"
          multiline
          style={styles.input}
          value={text}
          onChangeText={changeText}
        />
        <IconButton
          label={t('coach.composer.send')}
          icon={ArrowUp}
          color="onPrimary"
          style={styles.sendButton}
          onPress={sending.runAction}
        />
      </Row>
    </>
  );
};

const createStyles = ({ colors, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      maxHeight: MAX_INPUT_HEIGHT,
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.large,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.card,
      fontSize: typography.body.fontSize,
      color: colors.text,
      backgroundColor: colors.surface,
    },
    sendButton: { borderRadius: radii.pill, backgroundColor: colors.primary },
  });

export default Composer;
