import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing, touchTargets, type ColorName } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A list row. When pressable, it is a button labelled `title`, with `subtitle` as its hint. */
export function Row({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon: Icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: RowProps) {
  const isIconVisible = !useHasLargeText();
  const iconColor = isDestructive ? colors.destructive : colors.accent;
  const content = (
    <>
      {isIconVisible && (leading ?? (Icon && <Icon size={iconSizes.md} color={iconColor} />))}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'destructive' : 'textPrimary'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <ChevronRight size={iconSizes.md} color={colors.textMuted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
