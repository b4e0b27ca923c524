import type { PermissionResponse } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';
import type { PermissionName, PermissionsAdapter, PermissionStatus } from '../types/adapters';

const REQUESTS: Record<PermissionName, () => Promise<PermissionResponse>> = {
  foregroundLocation: () => Location.requestForegroundPermissionsAsync(),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  motion: () => Accelerometer.requestPermissionsAsync(),
};

function toStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const permissionsAdapter: PermissionsAdapter = {
  async getPermissions() {
    const [
      foreground,
      background,
      notifications,
      motion,
      isLocationServiceEnabled,
      hasExactAlarms,
    ] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
      Accelerometer.getPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
      // The check by which expo-notifications chooses an inexact alarm. It rejects on iOS.
      Platform.OS !== 'android' || canScheduleExactAlarms(),
    ]);
    return {
      foregroundLocation: toStatus(foreground),
      backgroundLocation: toStatus(background),
      notifications: toStatus(notifications),
      motion: toStatus(motion),
      isLocationPrecise:
        foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
      isLocationServiceEnabled,
      canScheduleExactAlarms: hasExactAlarms,
    };
  },
  async requestPermission(name) {
    await REQUESTS[name]();
  },
};
