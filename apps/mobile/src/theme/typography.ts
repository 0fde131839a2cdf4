import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';

import Icons from '../../assets/icons/icons.ttf';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, PlusJakartaSans_700Bold, Icons };

const heading = { fontFamily: 'PlusJakartaSans_700Bold' };
const regular = { fontFamily: 'Inter_400Regular' };
const strong = { fontFamily: 'Inter_600SemiBold' };

export const typography = {
  display: { ...heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { ...heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { ...heading, fontSize: 16, lineHeight: 22 },
  input: { ...regular, fontSize: 16, lineHeight: 24 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { ...strong, fontSize: 15, lineHeight: 21 },
  small: { ...regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { ...strong, fontSize: 13, lineHeight: 18 },
  overline: {
    ...strong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
