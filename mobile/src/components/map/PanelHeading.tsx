import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';

/** Keeps the subtitle smaller than the title. */
const SUBTITLE_MAX_FONT_SCALE = 1.5;

interface PanelHeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PanelHeading({ title, subtitle, trailing }: PanelHeadingProps) {
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={trailing ? 2 : undefined}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={SUBTITLE_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
