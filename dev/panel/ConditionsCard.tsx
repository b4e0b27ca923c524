import type { BatteryStatus } from '../../mobile/src/types/adapters';
import type { PhoneHandle } from '../preview/types';
import { Card, Choice, Toggle } from './controls';

const BATTERY_LEVELS = [
  [82, '82%'],
  [25, '25%'],
  [8, '8%'],
] as const;

export function ConditionsCard({ phone }: { phone: PhoneHandle }) {
  const { device, runtime, simulator } = phone;
  const battery = device.battery.getStatus();

  function setBatteryStatus(changes: Partial<BatteryStatus>) {
    device.battery.setStatus(changes);
    void runtime.refreshDeviceStatus();
  }

  return (
    <Card title="Conditions">
      <Toggle
        label="Network"
        value={device.network.isOnline()}
        onChange={device.network.setOnline}
      />
      <Toggle
        label="Screen"
        value={device.appState.isForeground()}
        onChange={simulator.setScreenOn}
      />
      <Choice
        label="Battery"
        value={battery.levelPct}
        options={BATTERY_LEVELS}
        onChange={(levelPct) => setBatteryStatus({ levelPct })}
      />
      <Toggle
        label="Power saving"
        value={battery.isLowPowerMode}
        onChange={(isLowPowerMode) => setBatteryStatus({ isLowPowerMode })}
      />
    </Card>
  );
}
