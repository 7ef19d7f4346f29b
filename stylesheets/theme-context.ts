import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type Theme} from './themes';

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByThemeName = {
    dark: StyleSheet.create(buildStyles(DARK_THEME)),
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
  };
  return function useStyles(): T {
    return stylesByThemeName[useTheme().name];
  };
}
