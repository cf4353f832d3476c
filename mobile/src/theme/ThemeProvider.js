import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSettings } from '../store/settingsSlice.js';
import { createTheme } from './theme.js';
import { ThemeContext } from './useTheme.js';

const ThemeProvider = ({ children }) => {
  const { appearance, rewardThemeId } = useSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => createTheme(colorScheme, rewardThemeId),
    [colorScheme, rewardThemeId],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export default ThemeProvider;
