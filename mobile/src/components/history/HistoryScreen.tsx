import { formatDistance } from '@hoofway/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import HistoryIcon from 'lucide-react-native/icons/history';
import RouteIcon from 'lucide-react-native/icons/route';
import { memo } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatDuration, getRideTitle } from '../../lib/history/rideFormat';
import { getMonthTotalsAt } from '../../lib/history/totals';
import { selectRideSummaries } from '../../store/historySlice';
import { selectUnits } from '../../store/settingsSlice';
import type { RideSummary } from '../../types/models';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { MapThumbnail } from '../map/MapThumbnail';
import { ThumbnailCard } from '../map/ThumbnailCard';
import { ThumbnailList } from '../map/ThumbnailList';
import { WeekCard } from './WeekCard';

const RideCard = memo(function RideCard({ ride }: { ride: RideSummary }) {
  const units = useAppSelector(selectUnits);
  return (
    <ThumbnailCard
      thumbnail={<MapThumbnail source="history" id={ride.id} />}
      title={getRideTitle(ride)}
      subtitle={format(ride.startedAt, 'EEEE d, HH:mm')}
      facts={[
        { icon: RouteIcon, text: formatDistance(ride.distanceM, units) },
        { icon: Clock, text: formatDuration(ride.durationMs) },
      ]}
      onPress={() => router.push(`/rides/${ride.id}`)}
    />
  );
});

export function HistoryScreen() {
  const rides = useAppSelector(selectRideSummaries);
  const units = useAppSelector(selectUnits);

  // A month's heading belongs to its newest ride, so that opening the list groups nothing.
  function renderRide({ item, index }: ListRenderItemInfo<RideSummary>) {
    const month = getMonthTotalsAt(rides, index);
    if (!month) return <RideCard ride={item} />;
    return (
      <Section
        title={`${format(item.startedAt, 'MMMM yyyy')} · ${formatDistance(month.distanceM, units)}`}
      >
        <RideCard ride={item} />
      </Section>
    );
  }

  return (
    <Screen header={<ScreenHeader title="History" />} isScrollable={false} hasTabBar>
      <ThumbnailList
        items={rides}
        renderItem={renderRide}
        header={rides.length > 0 ? <WeekCard rides={rides} /> : null}
        emptyState={
          <EmptyState
            icon={HistoryIcon}
            title="No rides yet"
            message="Every ride you finish is kept here."
            action={{ label: 'Go for a ride', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
