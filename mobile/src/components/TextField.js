import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import FieldError from './FieldError.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Stack from './Stack.js';

// A longer text scrolls inside the field, which keeps the caret visible above the keyboard.
const MAX_MULTILINE_HEIGHT = 168;

/** `label` is always the accessibility label; `isLabelHidden` only removes the visible one. */
const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  errorCode,
  icon,
  trailingControl,
  minHeight,
  ...inputProps
}) => {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  if (!label) throw new TypeError(`TextField requires a non-empty label, received ${label}`);

  return (
    <Stack gap="small">
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      <Row
        gap="none"
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorCode && styles.invalidBox,
          icon && styles.boxWithIcon,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" size={20} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            minHeight && { minHeight },
          ]}
          {...inputProps}
        />
        {trailingControl}
      </Row>
      <FieldError errorCode={errorCode} />
      {hint && !errorCode && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
};

const createStyles = ({ colors, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    box: {
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.field,
      backgroundColor: colors.surface,
    },
    boxWithIcon: { paddingLeft: spacing.medium },
    focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalidBox: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: spacing.medium,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { maxHeight: MAX_MULTILINE_HEIGHT, textAlignVertical: 'top' },
  });

export default TextField;
