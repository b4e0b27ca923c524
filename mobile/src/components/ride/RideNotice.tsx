import BatteryLow from 'lucide-react-native/icons/battery-low';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOutsideCoverage } from '../../hooks/useIsOutsideCoverage';
import { getBlockingIssue, isBatteryLow } from '../../lib/readiness/rideReadiness';
import { getRideView } from '../../lib/ride/rideView';
import { selectBattery, selectPermissions, selectStorageStatus } from '../../store/deviceSlice';
import { selectHasUnconfirmedCancel, selectSyncStatus } from '../../store/rideSelectors';
import { selectHasOrphanedAlarm } from '../../store/serverAlarmsSlice';
import { OrphanedAlarmBanner } from '../alarm/OrphanedAlarmBanner';
import { UnconfirmedCancelBanner } from '../alarm/UnconfirmedCancelBanner';
import { Banner } from '../common/Banner';
import { ReadinessBanner } from '../startRide/ReadinessBanner';
import { StorageFailureBanner } from '../storage/StorageFailureBanner';
import { useRideValue } from './useRideValue';

/** To about 1 km, so that the notice does not re-render with every fix. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** The one thing that the rider most needs to know besides the next turn. */
export function RideNotice() {
  const hasOrphanedAlarm = useAppSelector(selectHasOrphanedAlarm);
  const hasUnconfirmedCancel = useAppSelector(selectHasUnconfirmedCancel);
  const storageStatus = useAppSelector(selectStorageStatus);
  const blockingIssue = getBlockingIssue(useAppSelector(selectPermissions));
  const battery = useAppSelector(selectBattery);
  const syncStatus = useAppSelector(selectSyncStatus);
  const status = useRideValue((ride) => {
    const { gpsStatus, guidanceStatus } = getRideView(ride, ride.clockMs);
    return { gpsStatus, guidanceStatus };
  });
  const isOutsideCoverage = useIsOutsideCoverage(
    useRideValue(
      ({ position: { latestFix } }) =>
        latestFix && { lat: roundCoordinate(latestFix.lat), lon: roundCoordinate(latestFix.lon) },
    ),
  );

  if (hasOrphanedAlarm) return <OrphanedAlarmBanner />;
  if (hasUnconfirmedCancel) return <UnconfirmedCancelBanner />;
  if (blockingIssue) return <ReadinessBanner issue={blockingIssue} isCompact />;
  if (storageStatus !== 'ok') return <StorageFailureBanner />;
  if (isBatteryLow(battery)) {
    return (
      <Banner
        isCompact
        tone="caution"
        icon={BatteryLow}
        message={`Battery at ${battery?.levelPct} %. Think about heading home.`}
      />
    );
  }
  if (status?.gpsStatus === 'weak')
    return <Banner isCompact icon={SatelliteDish} message="Weak GPS. Your path may have a gap." />;
  if (status?.guidanceStatus === 'backtracking')
    return <Banner isCompact icon={Undo2} message="Retracing your own path." />;
  if (syncStatus === 'offline')
    return (
      <Banner isCompact icon={CloudOff} message="No signal. Your ride is saved on this phone." />
    );
  if (isOutsideCoverage)
    return <Banner isCompact message="No map here. Recording and the alarm still work." />;
  return null;
}
