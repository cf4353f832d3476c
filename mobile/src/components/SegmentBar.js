import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';

/** Progress through a small number of pages or days, with one segment for each. */
const SegmentBar = ({ label, segmentCount, filledCount }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 7, borderRadius: 4, backgroundColor: colors.divider },
    filledSegment: { backgroundColor: colors.primary },
  });

export default SegmentBar;
