import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Grid from '../../../components/Grid.js';
import { selectFinishedCourseCount } from '../../../store/courses/courseSelectors.js';
import { selectProgress } from '../../../store/sparks/sparksSlice.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

const Statistics = () => {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { streakDays, activeDayCount } = useSelector(selectProgress);
  const finishedCourseCount = useSelector(selectFinishedCourseCount);

  function renderStatistic(name, count, tone) {
    const unit = t(`progress.statistics.${name}`, { count });
    return (
      <View
        accessible
        role="group"
        aria-label={`${count} ${unit}`}
        style={[styles.box, { backgroundColor: tone.tint }]}
      >
        <AppText variant="display" style={{ color: tone.foreground }}>
          {count}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {unit}
        </AppText>
      </View>
    );
  }

  return (
    <Grid columnCount={3}>
      {renderStatistic('streak', streakDays, tones.stress)}
      {renderStatistic('activeDays', activeDayCount, tones.confidence)}
      {renderStatistic('courses', finishedCourseCount, tones.overthinking)}
    </Grid>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    box: {
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.tiny,
      borderRadius: radii.row,
    },
  });

export default Statistics;
