import { getDistanceM, projectToMercator, type LatLon } from '@hoofway/core';
import Flatbush from 'flatbush';

/** Typical radius of the built-up area for each value of the `place` tag, largest first. */
const SETTLEMENT_RADII_M = {
  city: 3_000,
  town: 1_600,
  village: 900,
  suburb: 700,
  hamlet: 400,
};
export type SettlementType = keyof typeof SETTLEMENT_RADII_M;

export interface Settlement extends LatLon {
  name: string;
  type: SettlementType;
}

export type SettlementLocator<Item = Settlement> = (point: LatLon) => Item | null;

export function isSettlementType(placeTag: string): placeTag is SettlementType {
  return Object.hasOwn(SETTLEMENT_RADII_M, placeTag);
}

/** Distance from the settlement's centre in units of its radius: below 1 is inside it. */
export function getRelativeDistance(settlement: Settlement, point: LatLon): number {
  return getDistanceM(settlement, point) / SETTLEMENT_RADII_M[settlement.type];
}

function createNearestLookup<Item extends LatLon>(settlements: Item[]): (point: LatLon) => Item {
  const spatialIndex = new Flatbush(settlements.length);
  for (const { x, y } of settlements.map(projectToMercator)) spatialIndex.add(x, y);
  spatialIndex.finish();
  return (point) => {
    const { x, y } = projectToMercator(point);
    return settlements[spatialIndex.neighbors(x, y, 1)[0]];
  };
}

/** The locator returns the settlement at the least relative distance, or null if there are none. */
export function createSettlementLocator<Item extends Settlement>(
  settlements: readonly Item[],
): SettlementLocator<Item> {
  const lookups = Object.keys(SETTLEMENT_RADII_M)
    .map((type) => settlements.filter((settlement) => settlement.type === type))
    .filter((group) => group.length > 0)
    .map(createNearestLookup);
  return (point) =>
    lookups
      .map((findNearest) => findNearest(point))
      .sort(
        (first, second) => getRelativeDistance(first, point) - getRelativeDistance(second, point),
      )
      .at(0) ?? null;
}
