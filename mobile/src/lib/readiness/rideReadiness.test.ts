import { getBlockingIssue, getReadinessWarnings } from './rideReadiness';

const PERMISSIONS = {
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  motion: 'granted',
  isLocationPrecise: true,
  isLocationServiceEnabled: true,
  canScheduleExactAlarms: true,
};
const BATTERY = {
  levelPct: 80,
  isCharging: false,
  isLowPowerMode: false,
  isOptimizationEnabled: false,
};

test.each([
  [{}, null],
  [{ foregroundLocation: 'denied' }, 'locationDenied'],
  [{ foregroundLocation: 'undetermined' }, 'locationDenied'],
  [{ isLocationServiceEnabled: false }, 'locationServiceOff'],
  [{ isLocationPrecise: false }, 'locationApproximate'],
  [{ backgroundLocation: 'denied' }, null],
])('the blocking issue for %o is %s', (overrides, expected) => {
  expect(getBlockingIssue({ ...PERMISSIONS, ...overrides })).toBe(expected);
});

test.each([
  [{ backgroundLocation: 'blocked' }, ['foregroundLocationOnly']],
  [{ notifications: 'denied' }, ['notificationsDenied']],
  [{ canScheduleExactAlarms: false }, ['exactAlarmsDenied']],
  [{ motion: 'denied' }, []],
])('the warnings for permissions %o are %o', (overrides, expected) => {
  expect(getReadinessWarnings({ ...PERMISSIONS, ...overrides }, BATTERY)).toEqual(expected);
});

test.each([
  [{ levelPct: 25 }, ['lowBattery']],
  [{ levelPct: 10, isCharging: true }, []],
  [{ levelPct: null }, []],
  [{ isLowPowerMode: true }, ['lowPowerMode']],
  [{ isOptimizationEnabled: true }, ['batteryOptimization']],
])('the warnings for battery %o are %o', (overrides, expected) => {
  expect(getReadinessWarnings(PERMISSIONS, { ...BATTERY, ...overrides })).toEqual(expected);
});
