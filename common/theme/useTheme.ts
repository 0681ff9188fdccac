import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../session/preferences';
import { darkColors, lightColors, type Colors } from './colors';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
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
