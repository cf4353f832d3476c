import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

/** The system's switch as a picture. The Touchable around it takes the tap and has the role. */
const SwitchIndicator = ({ value }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden inert style={styles.container}>
      <Switch
        value={value}
        trackColor={{ false: colors.controlBorder, true: colors.progressGradient[1] }}
        ios_backgroundColor={colors.controlBorder}
        thumbColor={colors.onGradient}
        activeThumbColor={colors.onGradient}
      />
    </View>
  );
};

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });

export default SwitchIndicator;
