import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing, type ColorName } from '../../constants/theme';
import { AppText, type AppTextProps } from './AppText';

interface IconLabelProps extends AppTextProps {
  icon: LucideIcon;
  iconColor?: ColorName;
}

/** A short fact after a small icon. */
export function IconLabel({
  icon: Icon,
  iconColor = 'textSecondary',
  ...textProps
}: IconLabelProps) {
  return (
    <View style={styles.row}>
      <View>
        <Icon size={iconSizes.sm} color={colors[iconColor]} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    flexShrink: 1,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
