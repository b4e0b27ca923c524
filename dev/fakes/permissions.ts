import type {
  PermissionName,
  Permissions,
  PermissionsAdapter,
  PermissionStatus,
} from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

export const GRANTED_PERMISSIONS: Permissions = {
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  motion: 'granted',
  isLocationPrecise: true,
  isLocationServiceEnabled: true,
  canScheduleExactAlarms: true,
};

/** The permissions of a fresh install. */
export const UNDETERMINED_PERMISSIONS: Permissions = {
  ...GRANTED_PERMISSIONS,
  foregroundLocation: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
  motion: 'undetermined',
};

export function createFakePermissions(initialPermissions: Permissions) {
  let permissions = initialPermissions;
  const answers = new Map<PermissionName, PermissionStatus>();
  const requests: PermissionName[] = [];

  return {
    /** Every name that the app has requested, in order. */
    requests,
    getPermissions: () => permissions,
    /** The app sees the change when it next reads its permissions. */
    setPermissions(changes: Partial<Permissions>) {
      permissions = { ...permissions, ...changes };
    },
    /** Sets the rider's answer to the system dialog; the default is `granted`. */
    setAnswer(name: PermissionName, status: PermissionStatus) {
      answers.set(name, status);
    },
    createAdapter: (process: AppProcess): PermissionsAdapter => ({
      getPermissions: process.guardAsync(() => permissions),
      requestPermission: process.guardAsync((name) => {
        requests.push(name);
        const isDialogShown = ['undetermined', 'denied'].includes(permissions[name]);
        if (isDialogShown) permissions = { ...permissions, [name]: answers.get(name) ?? 'granted' };
      }),
    }),
  };
}
