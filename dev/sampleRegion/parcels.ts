import { CORRIDORS, DIVIDERS, EXTENT_M, VILLAGES, type Village } from './layout';
import {
  getArea,
  getCenter,
  getDistanceToPolygon,
  getEdges,
  getLength,
  getPointAlong,
  locatePoint,
  splitPolygon,
  type Polygon,
  type PolygonSplit,
  type Segment,
  type Vector,
} from './plane';
import { isForest } from './terrain';

const SQUARE_METERS_PER_HECTARE = 10_000;
/** Land is divided by ways down to this size, and by field borders below it. */
const MIN_WAY_BLOCK_HECTARES = 36;
const FIELD_HECTARES = { min: 3, max: 9 };
const VILLAGE_BLOCK_HECTARES = 2.4;

export interface Parcel {
  polygon: Polygon;
  use: 'corridor' | 'village' | 'forest' | 'field';
}

export interface Subdivision {
  parcels: Parcel[];
  /** Borders that carry a way. Each ends on an earlier one or on a divider. */
  wayBorders: Segment[];
}

export function findVillage(point: Vector): Village | undefined {
  return VILLAGES.find(({ center, radiusM }) => getLength([center, point]) < radiusM);
}

function isInCorridor(point: Vector): boolean {
  return CORRIDORS.some(({ axis, minLeftM, maxLeftM }) => {
    const { leftM } = locatePoint(axis, point);
    return leftM > minLeftM && leftM < maxLeftM;
  });
}

function splitByDividers(): Polygon[] {
  let polygons = [
    [
      { x: -EXTENT_M, y: -EXTENT_M },
      { x: EXTENT_M, y: -EXTENT_M },
      { x: EXTENT_M, y: EXTENT_M },
      { x: -EXTENT_M, y: EXTENT_M },
    ],
  ];
  for (const { points } of DIVIDERS) {
    polygons = polygons.flatMap((polygon) => {
      const split = splitPolygon(polygon, points);
      if (!split) return [polygon];
      const { fraction } = locatePoint(points, getPointAlong(split.chord, 0.5));
      return fraction > 0 && fraction < 1 ? split.parts : [polygon];
    });
  }
  return polygons;
}

/** A split that starts on one of the edges, at roughly a right angle to it. */
function createRandomSplit(polygon: Polygon, edge: Segment, getRandom: () => number) {
  const fraction = 0.32 + 0.36 * getRandom();
  const skew = (getRandom() - 0.5) * 0.5;
  return splitPolygon(polygon, [
    getPointAlong(edge, fraction),
    getPointAlong(edge, fraction + skew, getLength(edge)),
  ]);
}

/** Prefers a short border between similar areas, which avoids slivers and sharp forks. */
function splitAtRandom(polygon: Polygon, getRandom: () => number) {
  const getSplitCost = ({ chord, parts }: PolygonSplit) =>
    getLength(chord) / Math.sqrt(Math.min(...parts.map(getArea)));
  return getEdges(polygon)
    .flatMap((edge) => createRandomSplit(polygon, edge, getRandom) ?? [])
    .sort((first, second) => getSplitCost(first) - getSplitCost(second))
    .at(0);
}

/** Divides the land between the layout's lines recursively into parcels and the ways among them. */
export function subdivideLand(getRandom: () => number): Subdivision {
  const subdivision: Subdivision = { parcels: [], wayBorders: [] };

  function subdivide(polygon: Polygon, hasWayAccess: boolean): void {
    const center = getCenter(polygon);
    const hectares = getArea(polygon) / SQUARE_METERS_PER_HECTARE;
    const touchesVillage = VILLAGES.some(
      (village) => getDistanceToPolygon(polygon, village.center) < village.radiusM * 0.8,
    );
    const needsWay =
      hasWayAccess && hectares > (touchesVillage ? VILLAGE_BLOCK_HECTARES : MIN_WAY_BLOCK_HECTARES);
    const isVillageBlock = touchesVillage && findVillage(center) !== undefined;
    const fieldHectares =
      FIELD_HECTARES.min + (FIELD_HECTARES.max - FIELD_HECTARES.min) * getRandom();
    const needsBorder = hectares > fieldHectares && ![center, ...polygon].every(isForest);

    const split = needsWay || needsBorder ? splitAtRandom(polygon, getRandom) : null;
    if (!split) {
      const use = isVillageBlock ? 'village' : isForest(center) ? 'forest' : 'field';
      subdivision.parcels.push({ polygon, use });
      return;
    }
    if (needsWay) subdivision.wayBorders.push(split.chord);
    for (const part of split.parts) subdivide(part, needsWay);
  }

  for (const polygon of splitByDividers()) {
    if (isInCorridor(getCenter(polygon))) subdivision.parcels.push({ polygon, use: 'corridor' });
    else subdivide(polygon, true);
  }
  return subdivision;
}
