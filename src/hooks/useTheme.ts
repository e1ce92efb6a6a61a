import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';
import { usePreferences } from '@/state/preferences';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferences((state) => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
