import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Stack from './Stack.js';

/** A card of ListRows with dividers between them, under an optional `title`. */
const RowGroup = ({ title, children }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Stack gap="small">
      {title && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </Card>
    </Stack>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    title: { paddingHorizontal: spacing.tiny },
    card: { gap: 0, padding: 0, borderRadius: radii.row },
    divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  });

export default RowGroup;
