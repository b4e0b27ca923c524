import { getCompassDirection, getDistanceM, type LatLon } from '@hoofway/core';
import House from 'lucide-react-native/icons/house';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { getDirectionArrows } from '../../lib/map/directionArrows';
import { MARKER_SIZE, type MapMarker } from '../../types/mapView';
import { MarkerDisc } from './MarkerDisc';

const ENDPOINT_TOLERANCE_M = 60;

/** The halo is wider than the stable's disc, so it still shows when the rider is at the stable. */
const POSITION_DOT = (
  <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="0 0 44 44">
    <Circle cx={22} cy={22} r={22} fill={colors.riderHalo} />
    <Circle cx={22} cy={22} r={9} fill={colors.route} stroke={colors.lineCasing} strokeWidth={3} />
  </Svg>
);

const HEADING_ARROW = (
  <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="0 0 44 44">
    <Circle cx={22} cy={22} r={21} fill={colors.lineCasing} stroke={colors.markerShadow} />
    <Path d="M22 8 32.5 33 22 27.5 11.5 33Z" fill={colors.route} />
  </Svg>
);

const DIRECTION_ARROW = (
  <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="0 0 44 44">
    <Path
      d="M22 12 30 30 22 26 14 30Z"
      fill={colors.background}
      stroke={colors.lineCasing}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  </Svg>
);

/** Arrows along `points` that show the riding direction. */
export function createDirectionMarkers(points: readonly LatLon[]): MapMarker[] {
  return getDirectionArrows(points).map(({ position, bearingDeg }, index) => ({
    id: `direction-${index}`,
    label: `Riding direction: ${getCompassDirection(bearingDeg)}`,
    position,
    rotationDeg: bearingDeg,
    content: DIRECTION_ARROW,
  }));
}

export function createRiderMarker(position: LatLon, headingDeg: number | null): MapMarker {
  const marker = { label: 'Your position', position };
  return headingDeg === null
    ? { ...marker, id: 'rider-dot', content: POSITION_DOT }
    : { ...marker, id: 'rider-arrow', content: HEADING_ARROW, rotationDeg: headingDeg };
}

export function createStableMarker(position: LatLon): MapMarker {
  return {
    id: 'stable',
    label: 'Stable',
    position,
    content: <MarkerDisc diameter={32} fillColor="background" contentColor="accent" icon={House} />,
  };
}

export function createStartMarker(position: LatLon): MapMarker {
  return {
    id: 'start',
    label: 'Start point',
    position,
    content: <MarkerDisc diameter={34} fillColor="route" text="A" />,
  };
}

export function createWaypointMarker(position: LatLon, waypointNumber: number): MapMarker {
  return {
    id: `waypoint-${waypointNumber}`,
    label: `Waypoint ${waypointNumber}`,
    position,
    content: <MarkerDisc diameter={28} fillColor="route" text={String(waypointNumber)} />,
  };
}

export function createEndMarker(position: LatLon): MapMarker {
  return {
    id: 'end',
    label: 'End point',
    position,
    content: <MarkerDisc diameter={34} fillColor="background" text="B" />,
  };
}

function isWithinTolerance(point: LatLon, other: LatLon | null): boolean {
  return other !== null && getDistanceM(point, other) <= ENDPOINT_TOLERANCE_M;
}

/** Marks both ends of `points`, except where the marker would cover the stable's or the start's. */
export function createEndpointMarkers(
  points: readonly LatLon[],
  stable: LatLon | null,
): MapMarker[] {
  if (points.length === 0) return [];
  const start = points[0];
  const end = points[points.length - 1];
  return [
    ...(isWithinTolerance(start, stable) ? [] : [createStartMarker(start)]),
    ...(isWithinTolerance(end, stable) || isWithinTolerance(end, start)
      ? []
      : [createEndMarker(end)]),
  ];
}
