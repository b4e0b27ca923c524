import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTargets } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Absent on a tab's root, which gets the large title. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
      <AppText
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTargets.saddle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
