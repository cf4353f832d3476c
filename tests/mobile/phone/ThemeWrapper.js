import { createTheme } from '@stillspark/mobile/src/theme/theme.js';
import { ThemeContext } from '@stillspark/mobile/src/theme/useTheme.js';

const LIGHT_THEME = createTheme('light', null);

const ThemeWrapper = ({ children }) => <ThemeContext value={LIGHT_THEME}>{children}</ThemeContext>;

export default ThemeWrapper;
