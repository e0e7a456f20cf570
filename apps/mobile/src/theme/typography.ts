/** The fonts that ship with the app, and the text styles built on them. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
};

function createTextStyle(fontFamily: keyof typeof FONT_ASSETS, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

/** The `code` variants are for what a pilot reads out: ICAO codes, tails, frequencies and Zulu times. */
export const TEXT_STYLES = {
  brand: createTextStyle('Inter_700Bold', 34, 40),
  screenTitle: createTextStyle('Inter_700Bold', 26, 32),
  headline: createTextStyle('Inter_700Bold', 22, 28),
  header: createTextStyle('Inter_700Bold', 18, 24),
  rowTitle: createTextStyle('Inter_600SemiBold', 15, 21),
  lead: createTextStyle('Inter_400Regular', 15, 22),
  body: createTextStyle('Inter_400Regular', 14, 20),
  bodyStrong: createTextStyle('Inter_600SemiBold', 14, 20),
  detail: createTextStyle('Inter_400Regular', 13, 18),
  label: createTextStyle('Inter_600SemiBold', 13, 18),
  caption: createTextStyle('Inter_600SemiBold', 12, 16),
  cardHeading: {
    ...createTextStyle('Inter_600SemiBold', 12, 16),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  codeLarge: createTextStyle('JetBrainsMono_700Bold', 24, 30),
  codeMedium: createTextStyle('JetBrainsMono_700Bold', 18, 24),
  code: createTextStyle('JetBrainsMono_700Bold', 15, 21),
  codeSmall: createTextStyle('JetBrainsMono_700Bold', 13, 18),
  codeLight: createTextStyle('JetBrainsMono_400Regular', 13, 18),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
