import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_COLOR } from '../constants/palette';
import { createTheme, type Theme } from '../domain/display/theme';

export const ThemeContext = createContext(createTheme(DEFAULT_COLOR.light, 'light'));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook for a stylesheet that is built once per theme and shared by all instances. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) => {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
};
