import { simplifyPath, type TrackPoint } from '@hoofway/core';
import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HistoryIcon from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { createRideGpxFile } from '../../lib/gpx/writeGpx';
import { getRideTitle } from '../../lib/history/rideFormat';
import { selectRideSummary } from '../../store/historySlice';
import { selectStable } from '../../store/profileSlice';
import { selectAreContactsUnnotified } from '../../store/rideSelectors';
import { selectHasOrphanedAlarm } from '../../store/serverAlarmsSlice';
import type { RideSummary } from '../../types/models';
import { navigateBack } from '../../utils/navigation';
import { formatTimeOfDay } from '../../utils/timeFormat';
import { OrphanedAlarmBanner } from '../alarm/OrphanedAlarmBanner';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { MissingItemScreen } from '../common/MissingItemScreen';
import { MapScreenLayout } from '../map/MapScreenLayout';
import { createEndpointMarkers } from '../map/markers';
import { PanelHeading } from '../map/PanelHeading';
import { RideAgainButton } from './RideAgainButton';
import { RideSummaryFigures } from './RideSummaryFigures';

const NO_TRACK: TrackPoint[] = [];
/** Below GPS error, so the drawn line looks the same with a fraction of the points. */
const LINE_TOLERANCE_M = 2;

function navigateHome() {
  router.dismissTo('/');
}

/** An orphaned alarm keeps the upload open even with signal, until the rider cancels it. */
function UnnotifiedContactsBanner() {
  const hasOrphanedAlarm = useAppSelector(selectHasOrphanedAlarm);
  if (hasOrphanedAlarm) return <OrphanedAlarmBanner />;
  return (
    <Banner
      isCompact
      tone="caution"
      icon={CloudOff}
      message="Your contacts haven't been told yet that you're back. Keep Hoofway open until you have signal."
    />
  );
}

function RideDetail({ ride, isSummary }: { ride: RideSummary; isSummary: boolean }) {
  const { id, startedAt, endedAt } = ride;
  const { history } = useRuntime();
  const { sharing } = useAdapters();
  const stable = useAppSelector(selectStable);
  const areContactsUnnotified = useAppSelector((state) => selectAreContactsUnnotified(state, id));
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const { result, retry } = useAsyncData(useCallback(() => history.loadTrack(id), [history, id]));
  const track = result.status === 'loaded' ? result.data : NO_TRACK;
  const line = useMemo(() => simplifyPath(track, LINE_TOLERANCE_M), [track]);
  const title = getRideTitle(ride);
  const gpxExport = useAsyncAction(() => sharing.shareFile(createRideGpxFile(title, track)));
  const closeScreen = isSummary ? navigateHome : navigateBack;

  async function deleteRide() {
    await history.deleteRide(id);
    closeScreen();
  }

  const timeSpan = `${formatTimeOfDay(startedAt)} – ${formatTimeOfDay(endedAt)}`;
  return (
    <MapScreenLayout
      map={{
        focus:
          line.length > 0
            ? { type: 'fit', points: line }
            : stable && { type: 'fit', points: [stable] },
        track: line,
        stable,
        markers: createEndpointMarkers(line, stable),
      }}
      toolbar={
        <>
          {!isSummary && (
            <IconButton label="Back" icon={ChevronLeft} variant="dark" onPress={navigateBack} />
          )}
          <View style={styles.actions}>
            {track.length > 0 && (
              <IconButton
                label="Export as GPX"
                icon={Share}
                variant="dark"
                onPress={gpxExport.run}
              />
            )}
            <IconButton
              label="Delete ride"
              icon={Trash}
              variant="dark"
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          </View>
        </>
      }
      footer={
        isSummary ? (
          <Button label="Done" onPress={navigateHome} />
        ) : (
          <RideAgainButton ride={ride} track={track} />
        )
      }
    >
      {areContactsUnnotified && <UnnotifiedContactsBanner />}
      <PanelHeading
        title={isSummary ? 'Ride saved' : title}
        subtitle={`${isSummary ? title : format(startedAt, 'EEE d MMMM yyyy')} · ${timeSpan}`}
      />
      {result.status === 'failed' && (
        <Banner
          isCompact
          tone="error"
          message="The track couldn't be read from this phone. It has not been deleted."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {result.status === 'loaded' && track.length === 0 && (
        <Banner isCompact message="No position was recorded on this ride." />
      )}
      {gpxExport.hasFailed && (
        <Banner isCompact tone="error" message="The ride couldn't be exported. Please try again." />
      )}
      <RideSummaryFigures ride={ride} track={track} />
      {isDeleteSheetOpen && (
        <ConfirmSheet
          title="Delete this ride?"
          message="Its track and figures will be removed, also from its live link."
          confirmLabel="Delete for good"
          onConfirm={deleteRide}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </MapScreenLayout>
  );
}

/** With the parameter `isSummary=true`, this is the summary that follows the end of a ride. */
export function RideDetailScreen() {
  const { id, isSummary } = useLocalSearchParams<{ id: string; isSummary?: string }>();
  const storedRide = useAppSelector((state) => selectRideSummary(state, id));
  // A deletion removes the summary before it succeeds or fails; the screen must outlast it.
  const [initialRide] = useState(storedRide);
  const ride = storedRide ?? initialRide;
  if (!ride) return <MissingItemScreen icon={HistoryIcon} itemName="Ride" />;
  return <RideDetail ride={ride} isSummary={isSummary === 'true'} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
});
