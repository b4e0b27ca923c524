import type { LatLon } from '@hoofway/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { touchTargets } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { findAreaAround, isInBundledRegion } from '../../lib/offline/coverage';
import { selectUnits } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Skeleton } from '../common/Skeleton';
import { AreaCard } from './AreaCard';
import { formatAreaRadius, formatAreaTitle, formatSize } from './areaText';
import { DownloadCard } from './DownloadCard';
import { StoredAreaCard } from './StoredAreaCard';
import { useAreaEstimate } from './useAreaEstimate';
import { useOfflineMapsState } from './useOfflineMapsState';

interface OfflineAreaOfferProps {
  center: LatLon;
  /** The place at `center`; omitted for the stable. */
  name?: string;
}

function DownloadOffer({ center, name, title }: OfflineAreaOfferProps & { title: string }) {
  const { offlineMaps } = useRuntime();
  const units = useAppSelector(selectUnits);
  const isBundled = isInBundledRegion(useOfflineMapsState().areas, center);
  const { estimate, retry } = useAreaEstimate(center);
  const download = useAsyncAction((sizeBytes: number) =>
    offlineMaps.downloadArea({ center, name: name ?? null, sizeBytes }),
  );
  const bundleNote = isBundled && (
    <Banner message="Hoofway came with a map of this area, which already works offline." />
  );

  if (estimate.status === 'failed' && estimate.errorCode === 'outsideCoverage') {
    return (
      <AreaCard icon={MapPinOff} iconColor="caution" title={title} subtitle="No map to download">
        {bundleNote || (
          <AppText color="textSecondary">
            Hoofway has no map of this area yet, so it can't plan routes here. You can still record
            and share rides, the alarm works, and Home to stable leads back along your own track.
          </AppText>
        )}
      </AreaCard>
    );
  }
  if (estimate.status === 'failed') {
    return (
      <AreaCard icon={CloudOff} iconColor="caution" title={title} subtitle="Can't reach Hoofway">
        <AppText color="textSecondary">
          Check your connection. You can download the map from Settings at any time.
        </AppText>
        {bundleNote}
        <Button label="Try again" variant="secondary" onPress={retry} />
      </AreaCard>
    );
  }
  return (
    <AreaCard
      icon={MapIcon}
      title={title}
      subtitle={`${formatAreaRadius(units)} in every direction`}
    >
      {bundleNote}
      {download.hasFailed && (
        <Banner
          tone="error"
          message="The download couldn't start. Free some space and try again."
        />
      )}
      {estimate.status === 'loading' ? (
        <View accessible role="progressbar" aria-label="Checking the size">
          <Skeleton height={touchTargets.regular} />
        </View>
      ) : (
        <Button
          label={`Download about ${formatSize(estimate.sizeBytes)}`}
          icon={Download}
          isBusy={download.isPending}
          onPress={() => download.run(estimate.sizeBytes)}
        />
      )}
    </AreaCard>
  );
}

/** Offers the area around `center`, then shows its download, which outlives this component. */
export function OfflineAreaOffer({ center, name }: OfflineAreaOfferProps) {
  const { area, download } = findAreaAround(useOfflineMapsState(), center);
  const title = formatAreaTitle({ center, name: name ?? null }, center);
  if (download) return <DownloadCard title={title} download={download} isUpdate={!!area} />;
  if (area) return <StoredAreaCard title={title} area={area} />;
  return <DownloadOffer center={center} name={name} title={title} />;
}
