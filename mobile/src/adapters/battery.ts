import * as Battery from 'expo-battery';
import type { BatteryAdapter } from '../types/adapters';

export const batteryAdapter: BatteryAdapter = {
  async getStatus() {
    const [{ batteryLevel, batteryState, lowPowerMode }, isOptimizationEnabled] = await Promise.all(
      [Battery.getPowerStateAsync(), Battery.isBatteryOptimizationEnabledAsync()],
    );
    return {
      // The level is -1 when the device does not report one.
      levelPct: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging:
        batteryState === Battery.BatteryState.CHARGING ||
        batteryState === Battery.BatteryState.FULL,
      isLowPowerMode: lowPowerMode,
      isOptimizationEnabled,
    };
  },
};
