import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Pill from '../../../components/Pill.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const MessageBubble = ({ message: { role, text, hasSharedEntry } }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const maxWidth = useIsCompactLayout() ? '95%' : '84%';
  const isFromUser = role === 'user';
  const attachmentName = hasSharedEntry && t('coach.share.entry');
  const label = t(isFromUser ? 'coach.speakers.user' : 'coach.speakers.coach', { text });

  return (
    <View
      accessible
      tabIndex={0}
      role="group"
      aria-label={[label, attachmentName].filter(Boolean).join(' ')}
      style={[styles.bubble, isFromUser ? styles.userBubble : styles.coachBubble, { maxWidth }]}
    >
      <AppText color={isFromUser ? 'onPrimary' : 'text'} selectable>
        {text}
      </AppText>
      {attachmentName && <Pill text={attachmentName} icon={NotebookPen} tone="primary" isSmall />}
    </View>
  );
};

const createStyles = ({ cardEdge, colors, spacing }) =>
  StyleSheet.create({
    bubble: {
      alignItems: 'flex-start',
      gap: spacing.small,
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.large,
      borderRadius: 20,
    },
    userBubble: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: 6,
      backgroundColor: colors.primary,
    },
    coachBubble: {
      ...cardEdge,
      alignSelf: 'flex-start',
      borderBottomLeftRadius: 6,
      backgroundColor: colors.surface,
    },
  });

export default MessageBubble;
