import { StyleSheet, View } from 'react-native';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import Gradient from './Gradient.js';
import Touchable from './Touchable.js';

/** `gradient` names a gradient of the theme. With `onPress` and `label`, the card is a control. */
const Card = ({ gradient, style, children, ...containerProps }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  const fill = gradient
    ? [styles.clipped, { backgroundColor: colors[gradient][0] }]
    : styles.surface;

  return (
    <Container style={[styles.card, fill, style]} {...containerProps}>
      {gradient && <Gradient name={gradient} direction="diagonal" />}
      {children}
    </Container>
  );
};

const createStyles = ({ cardEdge, colors, radii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.medium, padding: spacing.gutter, borderRadius: radii.card },
    surface: { ...cardEdge, backgroundColor: colors.surface },
    clipped: { overflow: 'hidden' },
  });

export default Card;
