import { StyleSheet, Text } from 'react-native';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';

// Large type grows less with the system's text size, as it does in iOS and Android.
const MAX_FONT_SCALES = { numeral: 1.2, display: 1.4, title: 1.5, heading: 1.8 };

/** `variant` is a key of the theme's typography, and `color` a key of its colours. */
const AppText = ({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const createStyles = ({ typography }) =>
  StyleSheet.create({
    ...typography,
    text: { flexShrink: 1, maxWidth: '100%' },
    centered: { textAlign: 'center' },
  });

export default AppText;
