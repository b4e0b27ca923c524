import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: Omit<ButtonProps, 'style'>;
}

export function EmptyState({ icon, iconColor, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} color={iconColor} diameter={80} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
