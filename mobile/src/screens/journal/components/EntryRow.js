import { useNavigation } from '@react-navigation/native';
import { getEntryTexts, isBlank } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { formatDate } from '../../../locales/formatDate.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import MoodDot from './MoodDot.js';
import SwipeToDelete from './SwipeToDelete.js';
import TagList from './TagList.js';

const PREVIEW_LENGTH = 100;

function getPreview(entry) {
  const text = getEntryTexts(entry).find((candidate) => !isBlank(candidate));
  return Array.from(text.trim().replace(/\s+/g, ' ')).slice(0, PREVIEW_LENGTH).join('');
}

const EntryRow = ({ entry, onDelete }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { id, date } = entry;
  const weekday = formatDate(date, 'weekdayShort');
  const dayNumber = formatDate(date, 'day');
  const moodName = t(`common.moods.${entry.mood}`);
  const preview = getPreview(entry);

  return (
    <SwipeToDelete onDelete={() => onDelete(entry)}>
      <Card
        label={[`${weekday} ${dayNumber}`, moodName, preview, ...entry.tags]}
        style={styles.card}
        onPress={() => navigation.navigate('EntryDetail', { entryKey: { id, date } })}
      >
        <Row gap="large">
          <Stack gap="none" align="center" style={styles.date}>
            <AppText variant="caption" color="textSecondary">
              {weekday}
            </AppText>
            <AppText variant="heading">{dayNumber}</AppText>
          </Stack>
          <Stack gap="tiny" isFlexible>
            <Row gap="small">
              <MoodDot mood={entry.mood} />
              <AppText variant="bodyStrong">{moodName}</AppText>
            </Row>
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {preview}
            </AppText>
            <TagList tags={entry.tags} />
          </Stack>
          {entry.stickerId && <RewardArtwork rewardId={entry.stickerId} size={36} />}
        </Row>
      </Card>
    </SwipeToDelete>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    card: {
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.large,
      borderRadius: radii.row,
    },
    date: { minWidth: spacing.huge },
  });

export default EntryRow;
