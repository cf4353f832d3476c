import { View } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

/** Draws a decorative Lucide `icon`. `color` is a key of the theme's colours, or a colour value. */
const Icon = ({ icon: LucideIcon, color = 'text', size = 22, ...iconProps }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <LucideIcon color={colors[color] ?? color} size={size} {...iconProps} />
    </View>
  );
};

export default Icon;
