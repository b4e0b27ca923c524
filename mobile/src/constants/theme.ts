import { palette } from '@hoofway/core';
import type { TextStyle } from 'react-native';

export const colors = {
  ...palette,
  onAccent: palette.background,
  scrim: 'rgba(6, 9, 7, 0.72)',
  cautionTint: '#2B2517',
  illustrationFar: '#C9DBB6',
  illustrationNear: '#7FA479',
  destructiveTint: '#2E1F1A',
  longPressFill: 'rgba(169, 199, 160, 0.28)',
  longPressFillOnLight: 'rgba(14, 18, 16, 0.22)',
  markerShadow: 'rgba(14, 18, 16, 0.35)',
  riderHalo: 'rgba(31, 86, 217, 0.35)',
  accuracyFill: 'rgba(31, 86, 217, 0.16)',
  mapCreditFill: 'rgba(244, 240, 226, 0.85)',
  wayBridleway: '#D79BE0',
  wayPath: '#DCC9A0',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;

export const radii = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const touchTargets = { minimum: 44, regular: 56, saddle: 64 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32, hero: 48 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const fonts = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

const FIGURE: TextStyle = { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] };

export const typography = {
  countdown: { ...FIGURE, fontSize: 112, lineHeight: 128 },
  turnDistance: { ...FIGURE, fontSize: 56, lineHeight: 64 },
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  figure: { ...FIGURE, fontSize: 28, lineHeight: 36 },
  compactFigure: { ...FIGURE, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  mapCredit: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bounds for the system text scale. Larger styles scale less, as the systems' own do. */
export const maxFontScales: Record<TextVariant, number> = {
  countdown: 1,
  turnDistance: 1,
  display: 1.1,
  title: 1.25,
  figure: 1.2,
  compactFigure: 1.2,
  heading: 1.6,
  subheading: 1.7,
  body: 2,
  bodyStrong: 2,
  caption: 2,
  captionStrong: 2,
  small: 2,
  mapCredit: 1,
  overline: 1.5,
};

/** Bound for text in controls that share a fixed row or lie over the map. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
