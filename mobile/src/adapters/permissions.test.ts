import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';
import { permissionsAdapter } from './permissions';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  hasServicesEnabledAsync: async () => false,
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: { getPermissionsAsync: async () => ({ status: 'granted' }) },
}));
jest.mock('react-native-permissions', () => ({ canScheduleExactAlarms: jest.fn() }));

function getPermissionsFor(foregroundResponse) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foregroundResponse);
  return permissionsAdapter.getPermissions();
}

describe('permissions adapter', () => {
  it.each([
    [{ status: 'granted', canAskAgain: false }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    expect((await getPermissionsFor(response)).foregroundLocation).toBe(expectedStatus);
  });

  it.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
  ])('reads %j as isLocationPrecise=%s', async (details, expected) => {
    const permissions = await getPermissionsFor({ status: 'granted', ...details });
    expect(permissions.isLocationPrecise).toBe(expected);
  });

  it('reports location services that are off despite a granted permission', async () => {
    const permissions = await getPermissionsFor({ status: 'granted' });
    expect(permissions.isLocationServiceEnabled).toBe(false);
  });

  it.each([true, false])('reads canScheduleExactAlarms=%s on Android', async (expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(canScheduleExactAlarms).mockResolvedValue(expected);
    const permissions = await getPermissionsFor({ status: 'granted' });
    expect(permissions.canScheduleExactAlarms).toBe(expected);
  });

  it('reports exact alarms on iOS, where the library rejects the check', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(canScheduleExactAlarms).mockRejectedValue(new Error('Only supported by Android'));
    const permissions = await getPermissionsFor({ status: 'granted' });
    expect(permissions.canScheduleExactAlarms).toBe(true);
  });
});
