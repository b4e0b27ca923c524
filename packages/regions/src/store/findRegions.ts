import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoofway/core';
import type { Bounds, LatLon, RegionInfo } from '@hoofway/core';

/** An extract keeps whole ways, so routes can start and end a little beyond its bounds. */
export const ROUTING_MARGIN_M = 1_000;

/** Distance from `point` to the nearest side of `bounds`; negative outside. */
function getInsetM(bounds: Bounds, { lat, lon }: LatLon): number {
  const latInset = Math.min(lat - bounds.minLat, bounds.maxLat - lat);
  const lonInset = Math.min(lon - bounds.minLon, bounds.maxLon - lon);
  return Math.min(latInset, lonInset * Math.cos(lat * RADIANS_PER_DEGREE)) * METERS_PER_DEGREE;
}

/**
 * The regions whose bounds, extended by ROUTING_MARGIN_M, contain `point`. The one with the most room
 * around the point comes first.
 */
export function findRegionsAt<Candidate extends Pick<RegionInfo, 'bounds'>>(
  regions: readonly Candidate[],
  point: LatLon,
): Candidate[] {
  return regions
    .filter(({ bounds }) => getInsetM(bounds, point) >= -ROUTING_MARGIN_M)
    .sort((first, second) => getInsetM(second.bounds, point) - getInsetM(first.bounds, point));
}
