import { selectPermissions } from '../store/deviceSlice';
import type { PermissionName, SystemSettingsPage } from '../types/adapters';
import { useAdapters } from './useAdapters';
import { useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

/** Returns the action that gets `name` granted: the system's question at first, later its settings. */
export function usePermissionRequest(
  name: PermissionName | undefined,
  settingsPage: SystemSettingsPage = 'app',
) {
  const runtime = useRuntime();
  const { linking } = useAdapters();
  const permissions = useAppSelector(selectPermissions);
  if (name && permissions?.[name] === 'undetermined') {
    return { label: 'Allow', onPress: () => runtime.requestPermission(name) };
  }
  return { label: 'Open settings', onPress: () => linking.openSystemSettings(settingsPage) };
}
