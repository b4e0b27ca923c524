import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
}

export function Figure({ label, value, unit }: FigureProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
      <View style={styles.quantity}>
        <AppText variant={isShortWindow ? 'compactFigure' : 'figure'}>{value}</AppText>
        {!!unit && (
          <AppText
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {unit}
          </AppText>
        )}
      </View>
      <AppText
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
