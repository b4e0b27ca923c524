import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  spacing,
  touchTargets,
} from '../../constants/theme';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

const SIZES = {
  small: { minHeight: touchTargets.minimum, textVariant: 'captionStrong', iconSize: iconSizes.sm },
  regular: { minHeight: touchTargets.regular, textVariant: 'bodyStrong', iconSize: iconSizes.md },
  saddle: { minHeight: touchTargets.saddle, textVariant: 'bodyStrong', iconSize: iconSizes.md },
  large: { minHeight: touchTargets.saddle, textVariant: 'heading', iconSize: iconSizes.lg },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  disabled,
  isBusy,
  style,
}: ButtonProps) {
  const { container, contentColor } = BUTTON_VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, container, { minHeight }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {Icon && !isBusy && <Icon size={iconSize} color={colors[contentColor]} />}
      <AppText
        variant={textVariant}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
