import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  onGradient: { background: 'gradientPill', foreground: 'onGradient' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
  onGradientText: { foreground: 'onGradient' },
};

const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { background, foreground } = VARIANT_COLORS[variant];
  const fill = background && [styles.filled, { backgroundColor: colors[background] }];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      style={[styles.button, fill, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={20} />}
      <AppText variant="bodyStrong" color={foreground} isCentered>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={20} />}
    </Touchable>
  );
};

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      padding: spacing.small,
    },
    filled: {
      minHeight: sizes.button,
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.pill,
    },
    disabled: { opacity: 0.45 },
  });

export default Button;
