import { getCompassDirection, type LatLon } from '@hoofway/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo } from 'react';
import { getDirectionArrows } from '../../lib/map/directionArrows';
import { findRouteGaps, type RouteGap } from '../../lib/planner/routeGaps';
import type { MapMarker } from '../../types/mapView';
import type { RouteDetails } from '../../types/models';
import { MarkerDisc } from '../map/MarkerDisc';
import { createHazardMarkers } from './hazardMarkers';

const ARROW_CONTENT = <MarkerDisc diameter={20} fillColor="route" icon={ChevronUp} />;

interface RouteOverlays {
  gaps: RouteGap[];
  connectors: LatLon[][];
  /** Direction arrows, then hazards. */
  markers: MapMarker[];
}

function createArrowMarkers(points: readonly LatLon[]): MapMarker[] {
  return getDirectionArrows(points).map(({ position, bearingDeg }, index) => ({
    id: `direction-${index}`,
    label: `Riding direction: ${getCompassDirection(bearingDeg)}`,
    position,
    rotationDeg: bearingDeg,
    content: ARROW_CONTENT,
  }));
}

/** What the map draws for `route` besides its line and the rider's points. */
export function useRouteOverlays(route: RouteDetails | null): RouteOverlays {
  return useMemo(() => {
    if (!route) return { gaps: [], connectors: [], markers: [] };
    const gaps = findRouteGaps(route);
    return {
      gaps,
      connectors: gaps.map(({ routePoint, requestedPoint }) => [routePoint, requestedPoint]),
      markers: [...createArrowMarkers(route.points), ...createHazardMarkers(route)],
    };
  }, [route]);
}
