import type { LatLon } from '@hoofway/core';
import { useMemo } from 'react';
import { findRouteGaps, type RouteGap } from '../../lib/planner/routeGaps';
import type { MapMarker } from '../../types/mapView';
import type { RouteDetails } from '../../types/models';
import { createDirectionMarkers } from '../map/markers';
import { createHazardMarkers } from './hazardMarkers';

interface RouteOverlays {
  gaps: RouteGap[];
  connectors: LatLon[][];
  /** Direction arrows, then hazards. */
  markers: MapMarker[];
}

/** What the map draws for `route` besides its line and the rider's points. */
export function useRouteOverlays(route: RouteDetails | null): RouteOverlays {
  return useMemo(() => {
    if (!route) return { gaps: [], connectors: [], markers: [] };
    const gaps = findRouteGaps(route);
    return {
      gaps,
      connectors: gaps.map(({ routePoint, requestedPoint }) => [routePoint, requestedPoint]),
      markers: [...createDirectionMarkers(route.points), ...createHazardMarkers(route)],
    };
  }, [route]);
}
