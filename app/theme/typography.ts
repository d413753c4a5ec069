import type { TextStyle } from 'react-native';

/** One family per weight: a bundled font ignores fontWeight. */
export const fontFamilies = {
  figureThin: 'Outfit-ExtraLight',
  figureLight: 'Outfit-Light',
  figure: 'Outfit-Regular',
  serif: 'NotoSerifJP-Regular',
} as const;

export type TextVariantStyle = TextStyle & { fontSize: number; lineHeight: number };

const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

// prettier-ignore
export const textVariants = {
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  title: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  article: { fontSize: 16, lineHeight: 25 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 36 },
  seasonName: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 31, letterSpacing: 2 },
  figure: { fontFamily: fontFamilies.figure, fontSize: 16, lineHeight: 21, ...TABULAR_NUMERALS },
  figureLarge: { fontFamily: fontFamilies.figureLight, fontSize: 24, lineHeight: 31, ...TABULAR_NUMERALS },
  clock: { fontFamily: fontFamilies.figureThin, fontSize: 64, lineHeight: 74, ...TABULAR_NUMERALS },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;
