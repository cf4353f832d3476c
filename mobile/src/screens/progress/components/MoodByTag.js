import { calculateMoodByTag, MIN_ENTRIES_PER_TAG, MOODS } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Row from '../../../components/Row.js';
import SectionHeading from '../../../components/SectionHeading.js';
import Stack from '../../../components/Stack.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

const MoodByTag = ({ entries, rangeDays }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const results = calculateMoodByTag(entries);

  function renderResult({ tag, entryCount, meanMood }) {
    const roundedMood = Math.round(meanMood);
    const textValues = { tag, entryCount, mood: t(`common.moods.${roundedMood}`) };
    const barStyle = {
      width: `${(meanMood / MOODS.length) * 100}%`,
      backgroundColor: colors.moods[roundedMood - 1],
    };
    return (
      <Stack
        key={tag}
        accessible
        role="group"
        aria-label={t('progress.tags.resultLabel', textValues)}
        gap="tiny"
      >
        <Row gap="tiny" justify="space-between" isWrapping>
          <AppText variant="bodyStrong">{tag}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t('progress.tags.result', textValues)}
          </AppText>
        </Row>
        <View style={styles.bar}>
          <View style={[styles.bar, barStyle]} />
        </View>
      </Stack>
    );
  }

  return (
    <Card>
      <SectionHeading title={t('progress.tags.title')} />
      {results.map(renderResult)}
      <AppText variant="detail" color="textSecondary">
        {results.length > 0
          ? t('progress.tags.note', { rangeDays })
          : t('progress.tags.notEnoughData', { rangeDays, entryCount: MIN_ENTRIES_PER_TAG })}
      </AppText>
    </Card>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({ bar: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceMuted } });

export default MoodByTag;
