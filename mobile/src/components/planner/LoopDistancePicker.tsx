import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import {
  convertLengthToMeters,
  convertMetersToLength,
  getLoopLengthRange,
  listLoopLengths,
} from '../../lib/planner/loopDistances';
import { selectUnits } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

const FOUR_CHIP_MIN_WIDTH = 350;

interface LoopDistancePickerProps {
  distanceM: number;
  onChange: (distanceM: number) => void;
}

export function LoopDistancePicker({ distanceM, onChange }: LoopDistancePickerProps) {
  const units = useAppSelector(selectUnits);
  /** Non-null while the sheet is open. */
  const [customLength, setCustomLength] = useState<number | null>(null);
  const selectedLength = convertMetersToLength(distanceM, units);
  const chipCount = useIsNarrowForText(FOUR_CHIP_MIN_WIDTH) ? 3 : 4;
  const range = getLoopLengthRange(units);
  const formatLength = (length: number) => `${length} ${units}`;

  function selectLength(length: number) {
    setCustomLength(null);
    onChange(convertLengthToMeters(length, units));
  }

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Loop length" style={[styles.row, styles.chips]}>
        {listLoopLengths(selectedLength, units, chipCount).map((length) => (
          <Chip
            key={length}
            label={formatLength(length)}
            isSelected={length === selectedLength}
            onPress={() => selectLength(length)}
          />
        ))}
      </View>
      <IconButton
        label="Other length"
        icon={Plus}
        onPress={() => setCustomLength(selectedLength)}
      />
      {customLength !== null && (
        <Sheet
          title="Loop length"
          onClose={() => setCustomLength(null)}
          footer={<Button label="Find loops" onPress={() => selectLength(customLength)} />}
        >
          <AppText color="textSecondary">
            Anything from {range.min} to {formatLength(range.max)}.
          </AppText>
          <Card>
            <Stepper
              label="length"
              value={customLength}
              {...range}
              step={1}
              formatValue={formatLength}
              onChange={setCustomLength}
            />
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  chips: { flex: 1 },
});
