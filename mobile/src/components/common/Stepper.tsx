import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value in the buttons' labels: "Decrease <label>", "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step, formatValue, onChange }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="bodyStrong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 60, flexGrow: 1 },
});
