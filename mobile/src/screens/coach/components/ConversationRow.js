import { useNavigation } from '@react-navigation/native';
import { toLocalDate } from '@stillspark/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconBadge from '../../../components/IconBadge.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { formatDate } from '../../../locales/formatDate.js';
import { selectLocalDate } from '../../../store/clockSlice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { getTopicBadge } from './topicBadges.js';

const ConversationRow = ({ conversation: { id, title, topic, preview, createdAt }, onDelete }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const currentYear = useSelector(selectLocalDate).slice(0, 4);
  const startDate = toLocalDate(new Date(createdAt));
  const dateText = formatDate(startDate, startDate.startsWith(currentYear) ? 'short' : 'medium');

  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, dateText, preview]}
        style={styles.content}
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      >
        {!isCompact && <IconBadge {...getTopicBadge(topic)} />}
        <Stack gap="none" isFlexible>
          <Row gap="small" align="baseline" isWrapping style={styles.titleRow}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {dateText}
            </AppText>
          </Row>
          {Boolean(preview) && (
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {preview}
            </AppText>
          )}
        </Stack>
      </Touchable>
      <IconButton
        label={t('coach.delete.action', { title, date: dateText })}
        icon={Trash}
        color="textMuted"
        onPress={onDelete}
      />
    </Card>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, padding: spacing.tiny, borderRadius: radii.row },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: spacing.small,
      paddingLeft: spacing.medium,
    },
    titleRow: { rowGap: 0 },
  });

export default ConversationRow;
