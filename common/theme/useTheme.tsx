import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../session/preferences';
import { darkColors, lightColors, type Colors } from './colors';

const DarkThemeContext = createContext(false);

/** Subscribes to the system's scheme and the user's choice once, for every text and icon below it. */
export function ColorSchemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const isDarkTheme = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return <DarkThemeContext value={isDarkTheme}>{children}</DarkThemeContext>;
}

export function useIsDarkTheme(): boolean {
  return use(DarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  defineStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
