import { MINUTE_MS } from '@hoofway/core';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useRuntime } from '../../hooks/useRuntime';
import { selectExpectedReturnAtMs } from '../../store/rideSelectors';
import { formatTimeOfDay } from '../../utils/timeFormat';
import { Stepper } from '../common/Stepper';
import { SwitchRow } from '../common/SwitchRow';
import { SettingControl } from '../settings/SettingControl';

const STEP_MS = 15 * MINUTE_MS;
const DEFAULT_STEP_COUNT = 4;
const MAX_STEP_COUNT = 48;

export function ReturnTimeControl() {
  const { ride } = useRuntime();
  const expectedReturnAtMs = useAppSelector(selectExpectedReturnAtMs);
  const earliestMs = Math.ceil(useCurrentTimeMs(MINUTE_MS) / STEP_MS) * STEP_MS;
  return (
    <View>
      <SwitchRow
        title="Return time"
        subtitle="Contacts are told if you are 15 minutes late"
        icon={Clock}
        value={expectedReturnAtMs !== null}
        onChange={(isSet) =>
          ride.setExpectedReturn(isSet ? earliestMs + DEFAULT_STEP_COUNT * STEP_MS : null)
        }
      />
      {expectedReturnAtMs !== null && (
        <SettingControl title="Back by">
          <Stepper
            label="return time"
            value={expectedReturnAtMs}
            min={earliestMs}
            max={earliestMs + MAX_STEP_COUNT * STEP_MS}
            step={STEP_MS}
            formatValue={formatTimeOfDay}
            onChange={(timeMs) => ride.setExpectedReturn(Math.max(timeMs, earliestMs))}
          />
        </SettingControl>
      )}
    </View>
  );
}
