import { getInsetM, type LatLon, type RegionInfo } from '@hoofway/core';

/** An extract keeps whole ways, so routes can start and end a little beyond its bounds. */
export const ROUTING_MARGIN_M = 1_000;

/**
 * The regions whose bounds, extended by ROUTING_MARGIN_M, contain `point`. The one whose edge is
 * farthest from the point comes first.
 */
export function findRegionsAt<Candidate extends Pick<RegionInfo, 'bounds'>>(
  regions: readonly Candidate[],
  point: LatLon,
): Candidate[] {
  return regions
    .filter(({ bounds }) => getInsetM(bounds, point) >= -ROUTING_MARGIN_M)
    .sort((first, second) => getInsetM(second.bounds, point) - getInsetM(first.bounds, point));
}
