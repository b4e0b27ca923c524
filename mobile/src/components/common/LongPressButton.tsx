import type { LucideIcon } from 'lucide-react-native';
import { Animated, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  spacing,
  touchTargets,
  type ColorName,
} from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLongPress } from '../../hooks/useLongPress';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';

interface LongPressButtonProps {
  label: string;
  onLongPress: () => void;
  /** Called on an early release, so that the screen can explain the long press. */
  onShortPress: () => void;
  variant?: ButtonVariant;
  /** Shown above the label, in a tile in place of a pill. */
  icon?: LucideIcon;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A saddle-sized button that acts after a 1 s press and fills up meanwhile. */
export function LongPressButton({
  label,
  onLongPress,
  onShortPress,
  variant = 'secondary',
  icon: Icon,
  iconColor,
  style,
}: LongPressButtonProps) {
  const { container, contentColor } = BUTTON_VARIANTS[variant];
  const { progress, pressHandlers } = useLongPress(onLongPress, onShortPress);
  const isShortWindow = useIsShortWindow();
  const tileTextVariant = isShortWindow ? 'captionStrong' : 'bodyStrong';
  const textVariant = Icon ? tileTextVariant : 'subheading';
  const fillColor = variant === 'secondary' ? colors.longPressFill : colors.longPressFillOnLight;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint="Hold for 1 second"
      accessibilityActions={[{ name: 'longpress', label }]}
      onAccessibilityAction={() => onLongPress()}
      pressRetentionOffset={spacing.page}
      style={[
        styles.button,
        container,
        Icon && styles.tile,
        Icon && !isShortWindow && styles.tallTile,
        style,
      ]}
      {...pressHandlers}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: fillColor, transform: [{ scaleX: progress }] }]}
      />
      {Icon && <Icon size={iconSizes.lg} color={colors[iconColor ?? contentColor]} />}
      <AppText
        variant={textVariant}
        color={contentColor}
        align="center"
        selectable={false}
        maxFontSizeMultiplier={isShortWindow ? 1.1 : COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.saddle,
    minWidth: touchTargets.saddle,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  tile: { borderRadius: radii.lg },
  tallTile: { paddingVertical: spacing.md },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left' },
});
