import { formatDistance, MINUTE_MS } from '@hoofway/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RouteIcon from 'lucide-react-native/icons/route';
import { memo, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStartRide } from '../../hooks/useStartRide';
import { formatDuration } from '../../lib/history/rideFormat';
import { selectRouteSummaries } from '../../store/routesSlice';
import { selectUnits } from '../../store/settingsSlice';
import type { RouteSummary } from '../../types/models';
import { IconButton } from '../common/IconButton';
import { MapThumbnail } from '../map/MapThumbnail';
import { ThumbnailCard } from '../map/ThumbnailCard';
import { ThumbnailList } from '../map/ThumbnailList';
import { RouteOptionsSheet } from './RouteOptionsSheet';

interface RouteCardProps {
  summary: RouteSummary;
  onOpenOptions: (summary: RouteSummary) => void;
}

const RouteCard = memo(function RouteCard({ summary, onOpenOptions }: RouteCardProps) {
  const units = useAppSelector(selectUnits);
  return (
    <ThumbnailCard
      thumbnail={<MapThumbnail source="routes" id={summary.id} />}
      title={summary.name}
      subtitle={format(summary.createdAt, 'd MMM yyyy')}
      facts={[
        { icon: RouteIcon, text: formatDistance(summary.distanceM, units) },
        { icon: Clock, text: formatDuration(summary.estMinutes * MINUTE_MS) },
      ]}
      trailing={
        <IconButton
          label={`Options for ${summary.name}`}
          icon={Ellipsis}
          variant="text"
          onPress={() => onOpenOptions(summary)}
        />
      }
      onPress={() => router.push(`/routes/${summary.id}`)}
    />
  );
});

interface SavedRouteListProps {
  header?: ReactElement | null;
  emptyState: ReactElement;
}

export function SavedRouteList({ header, emptyState }: SavedRouteListProps) {
  const summaries = useAppSelector(selectRouteSummaries);
  const [selectedSummary, setSelectedSummary] = useState<RouteSummary | null>(null);
  const { startRide, startRideSheet } = useStartRide();
  return (
    <>
      <ThumbnailList
        items={summaries}
        renderItem={({ item }) => <RouteCard summary={item} onOpenOptions={setSelectedSummary} />}
        header={header}
        emptyState={emptyState}
      />
      {selectedSummary && (
        <RouteOptionsSheet
          summary={selectedSummary}
          onStartRide={startRide}
          onClose={() => setSelectedSummary(null)}
        />
      )}
      {startRideSheet}
    </>
  );
}
