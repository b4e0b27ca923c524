import { getDistanceQuantity, MINUTE_MS, type TrackPoint } from '@hoofway/core';
import { useMemo } from 'react';
import type { ColorName } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { estimateGaitDurationsMs, type Gait } from '../../lib/history/gaits';
import {
  formatDuration,
  getAverageSpeedQuantity,
  getDurationQuantity,
} from '../../lib/history/rideFormat';
import { selectUnits } from '../../store/settingsSlice';
import type { RideSummary } from '../../types/models';
import { Figure, FigureRow } from '../common/Figure';
import { Section } from '../common/Section';
import { ShareBar } from '../common/ShareBar';

const GAITS: { gait: Gait; name: string; color: ColorName }[] = [
  { gait: 'walk', name: 'Walk', color: 'accent' },
  { gait: 'trot', name: 'Trot', color: 'wayPath' },
  { gait: 'canter', name: 'Canter', color: 'wayBridleway' },
];

export function RideSummaryFigures({
  ride,
  track,
}: {
  ride: RideSummary;
  track: readonly TrackPoint[];
}) {
  const units = useAppSelector(selectUnits);
  const durationsMs = useMemo(() => estimateGaitDurationsMs(track), [track]);
  const shares = GAITS.filter(({ gait }) => durationsMs[gait] >= MINUTE_MS).map(
    ({ gait, name, color }) => ({
      label: `${name} ${formatDuration(durationsMs[gait])}`,
      amount: durationsMs[gait],
      color,
    }),
  );
  return (
    <>
      <FigureRow>
        <Figure label="Distance" {...getDistanceQuantity(ride.distanceM, units)} />
        <Figure label="Time" {...getDurationQuantity(ride.durationMs)} />
        <Figure label="Average" {...getAverageSpeedQuantity(ride, units)} />
      </FigureRow>
      {shares.length > 0 && (
        <Section title="Gaits, estimated from speed">
          <ShareBar label="Gaits" shares={shares} />
        </Section>
      )}
    </>
  );
}
