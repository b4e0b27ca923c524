import { formatShortDistance, getDistanceQuantity, MINUTE_MS, type WayType } from '@hoofway/core';
import type { ColorName } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { getDurationQuantity } from '../../lib/history/rideFormat';
import { listWayTypeShares } from '../../lib/planner/wayTypes';
import { selectUnits } from '../../store/settingsSlice';
import type { RouteDetails } from '../../types/models';
import { Figure, FigureRow } from '../common/Figure';
import { ShareBar } from '../common/ShareBar';
import { HazardSummary } from './HazardSummary';

const WAY_TYPE_COLORS: Record<WayType, ColorName> = {
  bridleway: 'wayBridleway',
  track: 'accent',
  path: 'wayPath',
  lane: 'textMuted',
  road: 'caution',
  mainRoad: 'destructive',
};

/** Distance, time and surface, then way types and hazards, as far as the route has them. */
export function RouteFigures({ route }: { route: RouteDetails }) {
  const units = useAppSelector(selectUnits);
  const shares = listWayTypeShares(route.wayTypes).map(({ type, name, lengthM }) => ({
    label: `${name} ${formatShortDistance(lengthM, units)}`,
    amount: lengthM,
    color: WAY_TYPE_COLORS[type],
  }));
  return (
    <>
      <FigureRow>
        <Figure label="Distance" {...getDistanceQuantity(route.distanceM, units)} />
        <Figure label="Walk and trot" {...getDurationQuantity(route.estMinutes * MINUTE_MS)} />
        {route.unpavedPct !== null && (
          <Figure label="Unpaved" value={String(route.unpavedPct)} unit="%" />
        )}
      </FigureRow>
      {shares.length > 0 && <ShareBar label="Way types" shares={shares} />}
      {route.hazards.length > 0 && <HazardSummary route={route} units={units} />}
    </>
  );
}
