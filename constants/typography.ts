import type { TextStyle } from 'react-native';

// Weight is selected by family, because Android ignores fontWeight on a loaded font.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
};

const { medium, semiBold, bold } = FONT_FAMILIES;

// Line heights are at least the font's own 1.26 em, below which Android clips glyphs. The sizes
// that show the user's text have more, for Devanagari vowel signs.
export const TYPOGRAPHY = {
  displayLarge: { fontFamily: bold, fontSize: 52, lineHeight: 66 },
  displaySmall: { fontFamily: bold, fontSize: 36, lineHeight: 46 },
  headlineLarge: { fontFamily: semiBold, fontSize: 36, lineHeight: 46 },
  headlineSmall: { fontFamily: medium, fontSize: 22, lineHeight: 30 },
  titleLarge: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  titleMedium: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  titleSmall: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  bodyLarge: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: medium, fontSize: 14, lineHeight: 21, letterSpacing: 0.1 },
  labelLarge: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: semiBold, fontSize: 13, lineHeight: 20 },
  labelSmall: { fontFamily: medium, fontSize: 12, lineHeight: 18, letterSpacing: 0.15 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MIN_FONT_SIZE = 12;

/** The font scale limit of text in bars and keys, whose size is fixed. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.3;
