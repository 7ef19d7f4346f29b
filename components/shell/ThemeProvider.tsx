import type {PropsWithChildren, ReactElement} from 'react';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/record-selectors';
import {ThemeContext} from '../../stylesheets/theme-context';
import {DARK_THEME, LIGHT_THEME} from '../../stylesheets/themes';

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const isDarkMode = useAppSelector(state => selectSettings(state).darkMode);
  return (
    <ThemeContext value={isDarkMode ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}
