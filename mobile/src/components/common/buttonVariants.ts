import type { ViewStyle } from 'react-native';
import { colors, type ColorName } from '../../constants/theme';

interface ButtonAppearance {
  container: ViewStyle;
  contentColor: ColorName;
}

export const BUTTON_VARIANTS = {
  primary: { container: { backgroundColor: colors.accent }, contentColor: 'onAccent' },
  secondary: {
    container: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
    contentColor: 'textPrimary',
  },
  destructive: {
    container: {
      backgroundColor: colors.destructiveTint,
      borderColor: colors.destructive,
      borderWidth: 1,
    },
    contentColor: 'destructive',
  },
  text: { container: {}, contentColor: 'accent' },
  /** For the map and the countdown's light background. */
  dark: { container: { backgroundColor: colors.background }, contentColor: 'textPrimary' },
  darkOutline: {
    container: { borderColor: colors.background, borderWidth: 2 },
    contentColor: 'background',
  },
  alarm: { container: { backgroundColor: colors.alarm }, contentColor: 'textPrimary' },
} as const satisfies Record<string, ButtonAppearance>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
