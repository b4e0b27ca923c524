import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTargets, type ColorName } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';

interface AreaCardProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** The frame that an area keeps from offer through download to stored map. */
export function AreaCard({ icon, iconColor, title, subtitle, children }: AreaCardProps) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={icon} color={iconColor} diameter={touchTargets.minimum} />
        <View style={styles.text}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
