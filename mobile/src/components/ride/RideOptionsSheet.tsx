import Share2 from 'lucide-react-native/icons/share-2';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatContactNames } from '../../lib/contacts/contactNames';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { selectShareLink } from '../../store/rideSelectors';
import { selectSettings } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { GuidanceSettings } from '../settings/GuidanceSettings';
import { ReturnTimeControl } from './ReturnTimeControl';
import { useHasAlarm } from './useHasAlarm';

export function RideOptionsSheet({ onClose }: { onClose: () => void }) {
  const { sharing } = useAdapters();
  const shareLink = useAppSelector(selectShareLink);
  const alarmContacts = useAppSelector(selectAlarmContacts);
  const { inactivityMin } = useAppSelector(selectSettings);
  const hasAlarm = useHasAlarm();
  const share = useAsyncAction(() => sharing.shareText(`Follow my ride live: ${shareLink}`));
  return (
    <Sheet title="Ride options" onClose={onClose}>
      <AppText color="textSecondary">
        {hasAlarm
          ? `If you stay still for ${inactivityMin} minutes and don't answer, the alarm goes to ${formatContactNames(alarmContacts)}.`
          : 'Nobody gets an alarm on this ride.'}
      </AppText>
      {share.hasFailed && (
        <Banner tone="error" message="The link couldn't be shared. Please try again." />
      )}
      <RowGroup>
        <Row
          title="Share live link"
          subtitle={
            shareLink ? 'Anyone with it can follow this ride' : 'Ready as soon as you have signal'
          }
          icon={Share2}
          onPress={shareLink ? share.run : undefined}
        />
        {hasAlarm && <ReturnTimeControl />}
      </RowGroup>
      <GuidanceSettings />
    </Sheet>
  );
}
