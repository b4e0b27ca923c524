import type { TrackPoint } from '@hoofway/core';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { useStartRide } from '../../hooks/useStartRide';
import { createDrawnRoute } from '../../lib/gpx/drawnRoute';
import type { RideSummary } from '../../types/models';
import { Button } from '../common/Button';

/** Starts a ride that follows `track`. Disabled while the track is too short to follow. */
export function RideAgainButton({
  ride,
  track,
}: {
  ride: RideSummary;
  track: readonly TrackPoint[];
}) {
  const route = useMemo(() => createDrawnRoute(track), [track]);
  const { startRide, startRideSheet } = useStartRide();
  return (
    <>
      <Button
        label="Ride again"
        icon={Repeat}
        disabled={!route}
        onPress={() =>
          route && startRide({ type: 'route', route, routeId: null, routeName: ride.routeName })
        }
      />
      {startRideSheet}
    </>
  );
}
