import { StyleSheet } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  touchTargets,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onAccent' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: touchTargets.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
});
