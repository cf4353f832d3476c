import { FlatList, StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import ScreenFrame from './ScreenFrame.js';

/** A screen whose content is a virtualized list. The remaining props go to FlatList. */
const ListScreen = ({ header, footer, ...listProps }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <ScreenFrame header={header} footer={footer}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </ScreenFrame>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      gap: spacing.small,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.large,
    },
  });

export default ListScreen;
