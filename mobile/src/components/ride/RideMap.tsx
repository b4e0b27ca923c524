import { touchTargets } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { MAP_ZOOMS } from '../../lib/map/focus';
import { selectStable } from '../../store/profileSlice';
import { selectFollowedRoute } from '../../store/rideSelectors';
import { PANEL_OVERLAP } from '../common/BottomPanel';
import { AppMap } from '../map/AppMap';
import { useLiveTrack } from './useLiveTrack';
import { useRideValue } from './useRideValue';

const INSETS = { top: PANEL_OVERLAP + touchTargets.saddle, bottom: PANEL_OVERLAP };

export function RideMap() {
  const stable = useAppSelector(selectStable);
  const route = useAppSelector(selectFollowedRoute);
  const track = useLiveTrack();
  const rider = useRideValue(
    ({ position: { latestFix, headingDeg } }) =>
      latestFix && { lat: latestFix.lat, lon: latestFix.lon, acc: latestFix.acc, headingDeg },
  );
  const center = rider ?? route?.points[0] ?? stable;
  return (
    <AppMap
      focus={center && { type: 'follow', point: center, zoom: MAP_ZOOMS.junction }}
      insets={INSETS}
      route={route?.points}
      track={track}
      stable={stable}
      rider={rider}
      isHeadingShown
    />
  );
}
