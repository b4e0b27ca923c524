import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be hit with a glove. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccent },
});
