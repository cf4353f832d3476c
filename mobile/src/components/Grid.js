import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { useThemedStyles } from '../theme/useTheme.js';

/** Equal columns that become one column in the compact layout. */
const Grid = ({ columnCount = 2, children }) => {
  const styles = useThemedStyles(createStyles);
  const width = useIsCompactLayout() ? '100%' : `${Math.floor(10000 / columnCount) / 100}%`;

  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.medium / 2 },
    cell: { padding: spacing.medium / 2 },
  });

export default Grid;
