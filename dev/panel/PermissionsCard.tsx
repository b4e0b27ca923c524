import type { Permissions } from '../../mobile/src/types/adapters';
import type { PhoneHandle } from '../preview/types';
import { Card, Choice, Toggle } from './controls';

const PERMISSION_LABELS = [
  ['foregroundLocation', 'Location'],
  ['backgroundLocation', 'Location always'],
  ['notifications', 'Notifications'],
  ['motion', 'Motion'],
] as const;
const STATUSES = [
  ['undetermined', 'Not asked'],
  ['granted', 'Granted'],
  ['blocked', 'Denied'],
] as const;

export function PermissionsCard({ phone: { device, runtime } }: { phone: PhoneHandle }) {
  const permissions = device.permissions.getPermissions();

  function setPermissions(changes: Partial<Permissions>) {
    device.permissions.setPermissions(changes);
    void runtime.refreshDeviceStatus();
  }

  return (
    <Card title="Permissions">
      {PERMISSION_LABELS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          value={permissions[name]}
          options={STATUSES}
          onChange={(status) => setPermissions({ [name]: status })}
        />
      ))}
      <Toggle
        label="Precise location"
        value={permissions.isLocationPrecise}
        onChange={(isLocationPrecise) => setPermissions({ isLocationPrecise })}
      />
      <Toggle
        label="Location services"
        value={permissions.isLocationServiceEnabled}
        onChange={(isLocationServiceEnabled) => setPermissions({ isLocationServiceEnabled })}
      />
      <Toggle
        label="Exact alarms"
        value={permissions.canScheduleExactAlarms}
        onChange={(canScheduleExactAlarms) => setPermissions({ canScheduleExactAlarms })}
      />
    </Card>
  );
}
