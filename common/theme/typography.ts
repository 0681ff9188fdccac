import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const MAX_FONT_SCALE = 1.5;
/** The header and the tab bar grow less, as the platforms' own bars do, to leave the screen to its content. */
export const MAX_BAR_FONT_SCALE = 1.2;

const regular = 'Inter_400Regular';
const semibold = 'Inter_600SemiBold';
const bold = 'Inter_700Bold';

export const typography = {
  figure: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  headline: { fontFamily: bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: semibold, fontSize: 20, lineHeight: 24, letterSpacing: -0.2 },
  stat: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  section: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
