import type { LatLon } from '@hoofway/core';
import { MAP_ZOOMS, type MapFocus } from '../map/focus';
import type { Plan } from './plan';

/**
 * A loop fills the view. While the rider places points, the camera moves only when the route
 * leaves the view, so that the map does not move between taps.
 */
export function getPlannerFocus(
  plan: Plan,
  routePoints: readonly LatLon[] | undefined,
  defaultStart: LatLon | null,
): MapFocus | null {
  if (routePoints && plan.mode === 'loop')
    return { type: 'fit', points: [...plan.points, ...routePoints] };
  if (plan.points.length > 0)
    return { type: 'reveal', points: [...plan.points, ...(routePoints ?? [])] };
  return defaultStart && { type: 'follow', point: defaultStart, zoom: MAP_ZOOMS.surroundings };
}
