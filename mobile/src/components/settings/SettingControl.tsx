import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';

interface SettingControlProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A setting whose control sits beside its text, or beneath when there is no room. */
export function SettingControl({ title, subtitle, children }: SettingControlProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 100, flexShrink: 1 },
  control: { flexGrow: 1, minWidth: 156, maxWidth: '100%' },
});
