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

export interface LocationDescription {
  /** "1.9 km west of Kuppingen" or "in Kuppingen"; null if the region has no settlement. */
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
  const locatedRegions = regions.map((region) => ({
    ...region,
    findSettlement: createSettlementLocator(loadSettlements(region)),
  }));
  return (point, units = 'km') => {
    const region = findRegionsAt(locatedRegions, point).at(0);
    if (!region) return null;
    const settlement = region.findSettlement(point);
    return {
      text: settlement && formatLocation(settlement, point, units),
      country: region.country,
    };
  };
}
