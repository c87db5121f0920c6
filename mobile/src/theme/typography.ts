import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  data: 'JetBrainsMono_400Regular',
  dataMedium: 'JetBrainsMono_500Medium',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  dataDisplay: { fontFamily: fonts.dataMedium, fontSize: 28, lineHeight: 36 },
  dataLarge: { fontFamily: fonts.dataMedium, fontSize: 18, lineHeight: 24 },
  dataStrong: { fontFamily: fonts.dataMedium, fontSize: 16, lineHeight: 22 },
  data: { fontFamily: fonts.data, fontSize: 14, lineHeight: 20 },
  dataSmall: { fontFamily: fonts.data, fontSize: 12, lineHeight: 17 },
  dataTiny: { fontFamily: fonts.dataMedium, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Caps the system text scale where the space is fixed: headers, tabs, tags and figures. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;
