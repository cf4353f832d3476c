import { View } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

/** `gap` is a key of the theme's spacing. */
const Row = ({
  gap = 'medium',
  align = 'center',
  justify = 'flex-start',
  isWrapping = false,
  style,
  ...viewProps
}) => {
  const { spacing } = useTheme();
  const layout = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };

  return <View style={[layout, style]} {...viewProps} />;
};

export default Row;
