import type { LatLon } from '@hoofway/core';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { findAreaAround } from '../../lib/offline/coverage';
import type { OfflineMapsState } from '../../lib/offline/offlineMaps';
import { selectStable } from '../../store/profileSlice';
import { navigateBack } from '../../utils/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton } from '../common/Skeleton';
import { AddAreaSheet } from './AddAreaSheet';
import { formatAreaTitle } from './areaText';
import { DownloadCard } from './DownloadCard';
import { MapKey } from './MapKey';
import { OfflineAreaOffer } from './OfflineAreaOffer';
import { StoredAreaCard } from './StoredAreaCard';
import { useOfflineMapsState } from './useOfflineMapsState';

const CARD_SKELETON_HEIGHT = 160;
const PURPOSE = 'See the way, reroute and get home without signal.';

function AreaList({ state, stable }: { state: OfflineMapsState; stable: LatLon | null }) {
  const { areas, downloads } = state;
  const stableArea = stable && findAreaAround(state, stable);
  const isStableOffered = stableArea && !stableArea.area && !stableArea.download;
  const bundledArea = areas.find(({ isBundled }) => isBundled);
  const idleAreas = areas.filter(
    ({ id, isBundled }) => !isBundled && !downloads.some((download) => download.id === id),
  );
  return (
    <>
      <AppText color="textSecondary">{PURPOSE}</AppText>
      {isStableOffered && <OfflineAreaOffer center={stable} />}
      {downloads.map((download) => (
        <DownloadCard
          key={download.id}
          title={formatAreaTitle(download, stable)}
          download={download}
          isUpdate={areas.some(({ id }) => id === download.id)}
        />
      ))}
      {idleAreas.map((area) => (
        <StoredAreaCard
          key={area.id}
          title={formatAreaTitle(area, stable)}
          area={area}
          isEditable
        />
      ))}
      {bundledArea && <StoredAreaCard title="Included with Hoofway" area={bundledArea} />}
      <AppText variant="caption" color="textMuted">
        The map along each saved route is kept too.
      </AppText>
      <MapKey />
    </>
  );
}

export function OfflineMapsScreen() {
  const { offlineMaps } = useRuntime();
  const state = useOfflineMapsState();
  const stable = useAppSelector(selectStable);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const isEmpty = !stable && state.areas.length === 0 && state.downloads.length === 0;
  const addAction = { label: 'Add an area', icon: Plus, onPress: () => setIsAddSheetOpen(true) };

  return (
    <Screen
      header={<ScreenHeader title="Offline maps" onBack={navigateBack} />}
      footer={state.status === 'ready' && !isEmpty && <Button {...addAction} variant="secondary" />}
    >
      {state.status === 'loading' && (
        <View accessible role="progressbar" aria-label="Getting your maps ready">
          <Skeleton height={CARD_SKELETON_HEIGHT} />
        </View>
      )}
      {state.status === 'failed' && (
        <ErrorState
          title="Your maps couldn't be opened"
          message="Your phone may be out of space. Your routes and rides aren't affected."
          onRetry={offlineMaps.retry}
        />
      )}
      {state.status === 'ready' &&
        (isEmpty ? (
          <EmptyState icon={MapIcon} title="No maps yet" message={PURPOSE} action={addAction} />
        ) : (
          <AreaList state={state} stable={stable} />
        ))}
      {isAddSheetOpen && <AddAreaSheet near={stable} onClose={() => setIsAddSheetOpen(false)} />}
    </Screen>
  );
}
