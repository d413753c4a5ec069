export const colors = {
  background: '#120E26',
  surface: '#1D1838',
  surfaceRaised: '#2A2350',
  surfaceSelected: '#3A3168',
  /** A translucent surface over the sky. */
  scrim: 'rgba(18, 14, 38, 0.72)',
  scrimBorder: 'rgba(255, 255, 255, 0.16)',
  /** Covers the screen behind a sheet. */
  backdrop: 'rgba(6, 4, 16, 0.62)',
  separator: 'rgba(255, 255, 255, 0.1)',
  text: '#F8F2EA',
  textMuted: '#B4ABCB',
  /** Secondary text over the sky, where textMuted lacks contrast. */
  textOnSky: '#E6DFF3',
  accent: '#FEC98D',
  onAccent: '#24123A',
  secondary: '#8E7BE0',
  secondaryText: '#B3A5F2',
  danger: '#F1808F',
  success: '#B5CC8E',
  sun: '#FDE7B4',
  nightBackground: '#000000',
  nightSurface: '#160D07',
  nightBorder: '#4A2E1D',
  nightText: '#B9744A',
  nightClock: '#8F5A3A',
  spring: '#F1A0B5',
  summer: '#9CCB9A',
  autumn: '#F2A45F',
  winter: '#9DB8EA',
} as const;

export type ColorName = keyof typeof colors;
export type Palette = Record<ColorName, string>;

/** Dim amber on black, which keeps Night mode and its sheets at a low luminance. */
export const nightPalette: Palette = {
  ...colors,
  background: colors.nightBackground,
  surface: colors.nightSurface,
  surfaceRaised: '#22140B',
  surfaceSelected: '#2E1B0F',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  separator: colors.nightBorder,
  text: '#CC8A5E',
  textMuted: colors.nightText,
  accent: colors.nightText,
  onAccent: colors.nightBackground,
  danger: '#D96C5F',
};
