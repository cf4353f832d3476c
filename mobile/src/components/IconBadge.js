import { StyleSheet, View } from 'react-native';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import Icon from './Icon.js';

/** An outline icon in a tinted square. `tone` is a key of the theme's tones. */
const IconBadge = ({ icon, tone = 'primary', size = 44 }) => {
  const { foreground, tint } = useTheme().tones[tone];
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tint }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
};

const createStyles = ({ radii }) =>
  StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  });

export default IconBadge;
