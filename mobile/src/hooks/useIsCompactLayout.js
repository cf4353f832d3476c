import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE_FOR_COLUMNS = 1.3;
const MIN_WIDTH_FOR_COLUMNS = 340;

/** Returns true when large text or a narrow phone leaves no room for side-by-side content. */
export function useIsCompactLayout() {
  const { fontScale, width } = useWindowDimensions();
  return fontScale > MAX_FONT_SCALE_FOR_COLUMNS || width < MIN_WIDTH_FOR_COLUMNS;
}
