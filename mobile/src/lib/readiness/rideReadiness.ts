import type { BatteryStatus, Permissions } from '../../types/adapters';

const LOW_BATTERY_PCT = 25;

/** A ride cannot start with one of these. */
export type BlockingIssue = 'locationDenied' | 'locationServiceOff' | 'locationApproximate';

export type ReadinessWarning =
  | 'foregroundLocationOnly'
  | 'notificationsDenied'
  | 'exactAlarmsDenied'
  | 'lowBattery'
  | 'lowPowerMode'
  | 'batteryOptimization';

export type ReadinessIssue = BlockingIssue | ReadinessWarning;

export function getBlockingIssue(permissions: Permissions | null): BlockingIssue | null {
  if (!permissions) return null;
  if (!permissions.isLocationServiceEnabled) return 'locationServiceOff';
  if (permissions.foregroundLocation !== 'granted') return 'locationDenied';
  if (!permissions.isLocationPrecise) return 'locationApproximate';
  return null;
}

export function isBatteryLow(battery: BatteryStatus | null): boolean {
  return (
    !!battery &&
    battery.levelPct !== null &&
    battery.levelPct <= LOW_BATTERY_PCT &&
    !battery.isCharging
  );
}

/** Conditions that threaten the recording or the alarm, most serious first. */
export function getReadinessWarnings(
  permissions: Permissions | null,
  battery: BatteryStatus | null,
): ReadinessWarning[] {
  const warnings: ReadinessWarning[] = [];
  if (permissions && permissions.backgroundLocation !== 'granted')
    warnings.push('foregroundLocationOnly');
  if (permissions && permissions.notifications !== 'granted') warnings.push('notificationsDenied');
  if (permissions && !permissions.canScheduleExactAlarms) warnings.push('exactAlarmsDenied');
  if (isBatteryLow(battery)) warnings.push('lowBattery');
  if (battery?.isLowPowerMode) warnings.push('lowPowerMode');
  if (battery?.isOptimizationEnabled) warnings.push('batteryOptimization');
  return warnings;
}
