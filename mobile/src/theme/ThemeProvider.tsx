import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearanceStore';
import { colorsByScheme, type ColorScheme, type ThemeColors } from './colors';

const ColorSchemeContext = createContext<ColorScheme>('dark');

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ColorSchemeContext>
  );
}

export function useTheme(): { colors: ThemeColors; colorScheme: ColorScheme } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colors: colorsByScheme[colorScheme], colorScheme };
}

/** Builds a style sheet once per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
