import { MOODS } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { formatDate } from '../../../locales/formatDate.js';
import { useTheme } from '../../../theme/useTheme.js';
import { buildChartGeometry, getMoodY } from './chartGeometry.js';

const MOODS_DESCENDING = [...MOODS].reverse();
const MAX_AXIS_FONT_SCALE = 1.3;
const PLOT_HEIGHT = 150;

// By the number of days shown.
const MARK_SIZES = {
  7: { dotRadius: 6, lineWidth: 2.5 },
  30: { dotRadius: 3.5, lineWidth: 1.5 },
  90: { dotRadius: 2, lineWidth: 1 },
};

const MoodChart = ({ range, rangeDays, dailyMoods }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { points, segments } = buildChartGeometry(range, dailyMoods);
  const { dotRadius, lineWidth } = MARK_SIZES[rangeDays];

  const renderAxisLabel = (text) => (
    <AppText
      key={text}
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    >
      {text}
    </AppText>
  );

  return (
    <Row aria-hidden gap="small" align="flex-start">
      <View style={styles.moodAxis}>
        {MOODS_DESCENDING.map((mood) => renderAxisLabel(t(`common.moods.${mood}`)))}
      </View>
      <Stack gap="none" isFlexible>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {MOODS.map(getMoodY).map((y) => (
            <Line key={y} x1="0%" x2="100%" y1={`${y}%`} y2={`${y}%`} stroke={colors.divider} />
          ))}
          {segments.map(({ start, end }) => (
            <Line
              key={end.date}
              x1={`${start.x}%`}
              y1={`${start.y}%`}
              x2={`${end.x}%`}
              y2={`${end.y}%`}
              stroke={colors.primary}
              strokeOpacity={0.55}
              strokeWidth={lineWidth}
            />
          ))}
          {points.map(({ date, mood, x, y }) => (
            <Circle
              key={date}
              cx={`${x}%`}
              cy={`${y}%`}
              r={dotRadius}
              fill={colors.moods[Math.round(mood) - 1]}
            />
          ))}
        </Svg>
        <Row justify="space-between">
          {[formatDate(range.startDate, 'short'), t('progress.mood.today')].map(renderAxisLabel)}
        </Row>
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  moodAxis: { height: PLOT_HEIGHT, justifyContent: 'space-around' },
});

export default MoodChart;
