import { router } from 'expo-router';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import {
  getBlockingIssue,
  getReadinessWarnings,
  type BlockingIssue,
} from '../../lib/readiness/rideReadiness';
import { selectAlarmContacts, selectContacts } from '../../store/contactsSlice';
import { selectBattery, selectPermissions } from '../../store/deviceSlice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ISSUE_DESCRIPTIONS, ReadinessBanner } from './ReadinessBanner';

interface PreRideSheetProps {
  hasStartFailed: boolean;
  isStarting: boolean;
  onStart: () => void;
  onClose: () => void;
}

function BlockedRideSheet({ issue, onClose }: { issue: BlockingIssue; onClose: () => void }) {
  const { message, permission, settingsPage } = ISSUE_DESCRIPTIONS[issue];
  const action = usePermissionRequest(permission, settingsPage);
  return (
    <Sheet title="Location is needed" onClose={onClose} footer={<Button {...action} />}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}

/** Shows the blocking issue or the warnings before a ride, and updates while it is open. */
export function PreRideSheet({ hasStartFailed, isStarting, onStart, onClose }: PreRideSheetProps) {
  const permissions = useAppSelector(selectPermissions);
  const battery = useAppSelector(selectBattery);
  const hasContacts = useAppSelector(selectContacts).length > 0;
  const hasAlarmContact = useAppSelector(selectAlarmContacts).length > 0;

  const blockingIssue = getBlockingIssue(permissions);
  if (blockingIssue) return <BlockedRideSheet issue={blockingIssue} onClose={onClose} />;

  const warnings = getReadinessWarnings(permissions, battery);
  const footer = hasAlarmContact ? (
    <Button
      label={warnings.length > 0 ? 'Start anyway' : 'Start now'}
      isBusy={isStarting}
      onPress={onStart}
    />
  ) : (
    <>
      <Button
        label={hasContacts ? 'Check contacts' : 'Add a contact'}
        onPress={() => router.push('/contacts')}
      />
      <Button
        label="Start without alarm"
        variant="secondary"
        isBusy={isStarting}
        onPress={onStart}
      />
    </>
  );
  return (
    <Sheet
      title={hasAlarmContact ? 'Before you set off' : 'Nobody would get the alarm'}
      onClose={onClose}
      footer={footer}
    >
      {hasStartFailed && (
        <Banner tone="error" message="The ride couldn't be started. Please try again." />
      )}
      {!hasAlarmContact && (
        <AppText color="textSecondary">
          The safety alarm needs a contact to send it to. Without one, Hoofway still guides you and
          records your ride.
        </AppText>
      )}
      {warnings.map((warning) => (
        <ReadinessBanner key={warning} issue={warning} />
      ))}
      {hasAlarmContact && warnings.length === 0 && !hasStartFailed && (
        <AppText color="textSecondary">
          Everything is ready, and the safety alarm will be on.
        </AppText>
      )}
    </Sheet>
  );
}
