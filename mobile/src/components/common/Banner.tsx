import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  spacing,
  touchTargets,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { backgroundColor: colors.raised, color: 'textSecondary', defaultIcon: Info },
  caution: { backgroundColor: colors.cautionTint, color: 'caution', defaultIcon: TriangleAlert },
  error: {
    backgroundColor: colors.destructiveTint,
    color: 'destructive',
    defaultIcon: TriangleAlert,
  },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Makes the whole banner a button with this label. */
  action?: { label: string; onPress: () => void };
  /** Limits text scaling, for a banner over the map. */
  isCompact?: boolean;
}

export function Banner({ message, tone = 'neutral', icon, action, isCompact }: BannerProps) {
  const { backgroundColor, color, defaultIcon } = TONES[tone];
  const Icon = icon ?? defaultIcon;
  const textProps = isCompact && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  const content = (
    <>
      <Icon size={iconSizes.md} color={colors[color]} />
      <View style={styles.text}>
        <AppText variant="caption" {...textProps}>
          {message}
        </AppText>
        {action && (
          <AppText
            variant="captionStrong"
            color={tone === 'neutral' ? 'accent' : color}
            {...textProps}
          >
            {action.label}
          </AppText>
        )}
      </View>
      {action && <ChevronRight size={iconSizes.md} color={colors[color]} />}
    </>
  );
  const style = [styles.banner, { backgroundColor }];
  if (!action) {
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={action.label}
      accessibilityHint={message}
      onPress={() => action.onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
