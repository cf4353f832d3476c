import { StyleSheet, View } from 'react-native';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  primary: { background: 'primaryTint', foreground: 'primary' },
  selected: { background: 'primary', foreground: 'onPrimary' },
  spark: { background: 'sparkTint', foreground: 'sparkText' },
  success: { background: 'successTint', foreground: 'success' },
  onGradient: { background: 'gradientPill', foreground: 'onGradient' },
};

/** A rounded label. Chip makes it a control. */
const Pill = ({ text, tone = 'neutral', icon, iconColor, isSmall = false, maxFontScale }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.pill, isSmall && styles.small, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={iconColor ?? foreground} size={isSmall ? 14 : 17} />}
      <AppText
        variant={isSmall ? 'caption' : 'label'}
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
      >
        {text}
      </AppText>
    </View>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      maxWidth: '100%',
      paddingVertical: 9,
      paddingHorizontal: 14,
      borderRadius: radii.pill,
    },
    small: { gap: spacing.tiny, paddingVertical: 3, paddingHorizontal: 10 },
  });

export default Pill;
