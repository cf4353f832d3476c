import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 800;

/** Returns true when the window has room for large keys and the logo. */
export function useIsTallWindow() {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
