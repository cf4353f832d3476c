import { createContext, useContext, useMemo } from 'react';

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(theme)`, rebuilt only when the theme changes. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
