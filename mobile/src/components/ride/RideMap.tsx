import { useAppSelector } from '../../hooks/useAppStore';
import { MAP_ZOOMS } from '../../lib/map/focus';
import { selectStable } from '../../store/profileSlice';
import { PANEL_OVERLAP } from '../common/BottomPanel';
import { AppMap } from '../map/AppMap';
import { useLiveTrack } from './useLiveTrack';
import { useRideValue } from './useRideValue';
import { useRouteAhead } from './useRouteAhead';

/** `overlayHeight` is the height of the controls that lie over the top of the map. */
export function RideMap({ overlayHeight }: { overlayHeight: number }) {
  const stable = useAppSelector(selectStable);
  const route = useRouteAhead();
  const track = useLiveTrack();
  const rider = useRideValue(
    ({ position: { latestFix, headingDeg } }) =>
      latestFix && { lat: latestFix.lat, lon: latestFix.lon, acc: latestFix.acc, headingDeg },
  );
  const center = rider ?? route?.[0] ?? stable;
  return (
    <AppMap
      focus={center && { type: 'follow', point: center, zoom: MAP_ZOOMS.junction }}
      insets={{ top: PANEL_OVERLAP + overlayHeight, bottom: PANEL_OVERLAP }}
      route={route}
      track={track}
      stable={stable}
      rider={rider}
      isHeadingShown
    />
  );
}
