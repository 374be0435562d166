/** Resolves the theme from the settings and the system appearance. */
import { useEffect, useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { createTheme } from '../../domain/display/theme';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { ThemeContext } from '../../hooks/useTheme';

interface ThemeProviderProps {
  children: ReactNode;
}

export const ThemeProvider = ({ children }: ThemeProviderProps) => {
  const { systemAppearance } = useServices();
  const themeColor = useSetting('themeColor');
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(themeColor, scheme), [themeColor, scheme]);

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  return (
    <ThemeContext value={theme}>
      {/* The status bar lies over the header, which is a dark colour in both appearances. */}
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeContext>
  );
};
