/** The active color scheme, and style sheets that follow it. */
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferenceStore } from '../stores/preferences';
import { PALETTES, type ColorScheme, type Palette } from '../theme/palette';

/** Provided at the root. A screen that is always dark can provide it again. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The user's choice, or the system's when the user has made none. */
export function usePreferredColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferenceStore((preferences) => preferences.theme);
  return preference === 'system' ? systemScheme : preference;
}

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet for the active scheme, built once per scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = use(ColorSchemeContext);
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(PALETTES[scheme])));
  };
}
