import { View } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

/** A column. `gap` is a key of the theme's spacing; `isFlexible` fills the free space of a Row. */
const Stack = ({ gap = 'medium', align = 'stretch', isFlexible = false, style, ...viewProps }) => {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], alignItems: align, flex: isFlexible ? 1 : undefined };

  return <View style={[layout, style]} {...viewProps} />;
};

export default Stack;
