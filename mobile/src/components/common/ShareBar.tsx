import { StyleSheet, View } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { AppText } from './AppText';

export interface Share {
  label: string;
  amount: number;
  color: ColorName;
}

/** A bar divided in proportion to the shares' amounts, with a legend. */
export function ShareBar({ label, shares }: { label: string; shares: readonly Share[] }) {
  const description = shares.map((share) => share.label).join(', ');
  return (
    <View accessible role="img" aria-label={`${label}: ${description}`} style={styles.container}>
      <View style={styles.bar}>
        {shares.map(({ label, amount, color }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: amount, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ label, color }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
