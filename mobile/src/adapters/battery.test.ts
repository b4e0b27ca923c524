import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { batteryAdapter } from './battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery/build/Battery.types'),
  getPowerStateAsync: jest.fn(),
  isBatteryOptimizationEnabledAsync: async () => false,
}));

it.each([
  [0.456, BatteryState.UNPLUGGED, { levelPct: 46, isCharging: false }],
  [1, BatteryState.FULL, { levelPct: 100, isCharging: true }],
  [-1, BatteryState.UNKNOWN, { levelPct: null, isCharging: false }],
])('reads level %d in state %i as %j', async (batteryLevel, batteryState, expected) => {
  jest.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel, batteryState });
  expect(await batteryAdapter.getStatus()).toMatchObject(expected);
});
