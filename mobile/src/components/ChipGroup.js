import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';

/** Wrapping chips. Their touch targets are taller than they look, which spaces the lines. */
const ChipGroup = ({ justify, ...viewProps }) => {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.group, { justifyContent: justify }]} {...viewProps} />;
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  });

export default ChipGroup;
