import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { useIsTallWindow } from '../hooks/useIsTallWindow.js';

/** A digit, or with `icon` an action. Without `onPress` it is an empty cell of the pad. */
const PinKey = ({ label, icon, isDisabled, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const size = useIsTallWindow() ? 74 : 60;
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (!onPress) return <View style={circle} />;

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      style={[styles.key, circle, !icon && styles.digit, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      {icon ? (
        <Icon icon={icon} color="onGradient" size={28} />
      ) : (
        <AppText variant="display" color="onGradient">
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    key: { alignItems: 'center' },
    digit: {
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.controlBorder,
      backgroundColor: colors.gradientPill,
    },
    disabled: { opacity: 0.35 },
  });

export default PinKey;
