import {
  formatShortDistance,
  getBearingDeg,
  getCompassDirection,
  getDistanceM,
  type LatLon,
  type Units,
} from '@hoofway/core';
import {
  createSettlementLocator,
  findRegionsAt,
  loadSettlements,
  type Region,
  type Settlement,
} from '@hoofway/regions';

const SETTLEMENT_CENTER_RADIUS_M = 250;
const MAX_SETTLEMENT_DISTANCE_M = 50_000;

export interface LocationDescription {
  /** "1.9 km west of Kuppingen" or "in Kuppingen"; null with no settlement in 50 km. */
  text: string | null;
  /** ISO 3166-1 alpha-2 code of the region. */
  country: string;
}

/** Returns null outside every region. */
export type LocationDescriber = (point: LatLon, units?: Units) => LocationDescription | null;

function formatLocation(settlement: Settlement, point: LatLon, units: Units): string {
  const distanceM = getDistanceM(settlement, point);
  if (distanceM <= SETTLEMENT_CENTER_RADIUS_M) return `in ${settlement.name}`;
  const direction = getCompassDirection(getBearingDeg(settlement, point));
  return `${formatShortDistance(distanceM, units)} ${direction} of ${settlement.name}`;
}

/**
 * Loads the settlements at once. The describer then runs synchronously on the calling thread, so an
 * alarm message never waits for a file or a planning worker.
 */
export function createLocationDescriber(regions: readonly Region[]): LocationDescriber {
  // One locator for all regions: where their bounds overlap, only one of them may have data.
  const findSettlement = createSettlementLocator(
    regions.flatMap((region) =>
      loadSettlements(region).map((settlement) => ({ ...settlement, region })),
    ),
  );
  return (point, units = 'km') => {
    const coveringRegions = findRegionsAt(regions, point);
    if (coveringRegions.length === 0) return null;
    const settlement = findSettlement(point);
    if (!settlement || getDistanceM(settlement, point) > MAX_SETTLEMENT_DISTANCE_M) {
      return { text: null, country: coveringRegions[0].country };
    }
    const region = coveringRegions.includes(settlement.region)
      ? settlement.region
      : coveringRegions[0];
    return { text: formatLocation(settlement, point, units), country: region.country };
  };
}
