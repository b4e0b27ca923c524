import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  touchTargets,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.background },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTargets.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    // The border insets the selected fill without shrinking the touch target.
    borderWidth: spacing.xs,
    borderColor: colors.background,
  },
  selectedSegment: { backgroundColor: colors.accent },
});
