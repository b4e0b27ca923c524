import type { LatLon } from '@hoofway/core';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOutsideCoverage } from '../../hooks/useIsOutsideCoverage';
import { formatContactNames } from '../../lib/contacts/contactNames';
import { getBlockingIssue, getReadinessWarnings } from '../../lib/readiness/rideReadiness';
import { selectAlarmContacts, selectContacts } from '../../store/contactsSlice';
import { selectIsOnline, selectPermissions, selectStorageStatus } from '../../store/deviceSlice';
import { selectHasUnconfirmedCancel } from '../../store/rideSelectors';
import { selectHasOrphanedAlarm } from '../../store/serverAlarmsSlice';
import { OrphanedAlarmBanner } from '../alarm/OrphanedAlarmBanner';
import { UnconfirmedCancelBanner } from '../alarm/UnconfirmedCancelBanner';
import { Banner } from '../common/Banner';
import { ReadinessBanner } from '../startRide/ReadinessBanner';
import { StorageFailureBanner } from '../storage/StorageFailureBanner';

/** The most serious thing to fix before a ride. One at a time, so that the map stays visible. */
export function HomeBanner({ position }: { position: LatLon | null }) {
  const hasOrphanedAlarm = useAppSelector(selectHasOrphanedAlarm);
  const hasUnconfirmedCancel = useAppSelector(selectHasUnconfirmedCancel);
  const storageStatus = useAppSelector(selectStorageStatus);
  const permissions = useAppSelector(selectPermissions);
  const contacts = useAppSelector(selectContacts);
  const alarmContacts = useAppSelector(selectAlarmContacts);
  const isOnline = useAppSelector(selectIsOnline);
  const isOutsideCoverage = useIsOutsideCoverage(position);

  if (hasOrphanedAlarm) return <OrphanedAlarmBanner />;
  if (hasUnconfirmedCancel) return <UnconfirmedCancelBanner />;
  if (storageStatus !== 'ok') return <StorageFailureBanner />;

  const blockingIssue = getBlockingIssue(permissions);
  if (blockingIssue) return <ReadinessBanner issue={blockingIssue} isCompact />;

  const contactBannerProps = {
    tone: 'caution',
    icon: ShieldOff,
    isCompact: true,
    action: {
      label: contacts.length > 0 ? 'Check contacts' : 'Add a contact',
      onPress: () => router.push('/contacts'),
    },
  } as const;
  const unsubscribedContacts = contacts.filter((contact) => contact.isUnsubscribed);
  if (unsubscribedContacts.length > 0) {
    return (
      <Banner
        {...contactBannerProps}
        message={`${formatContactNames(unsubscribedContacts)} stopped Hoofway's messages.`}
      />
    );
  }
  if (alarmContacts.length === 0)
    return <Banner {...contactBannerProps} message="Nobody gets your alarm yet." />;

  const [warning] = getReadinessWarnings(permissions, null);
  if (warning) return <ReadinessBanner issue={warning} isCompact />;

  if (!isOnline)
    return (
      <Banner
        icon={CloudOff}
        isCompact
        message="You're offline. You can still ride; messages go out when you have signal."
      />
    );
  if (isOutsideCoverage)
    return (
      <Banner
        isCompact
        message="There is no map for this area. Recording, the live link, the alarm and retracing still work."
      />
    );
  return null;
}
