import type { Tags } from '@hoofway/regions';
import type { DocumentBuilder } from './documentBuilder';
import { STABLE, STABLE_BRIDLEWAY, VILLAGES, type Line } from './layout';
import { findVillage, type Parcel } from './parcels';
import {
  getCenter,
  getDistanceToSegment,
  getEdges,
  getLength,
  getPointAlong,
  locatePoint,
  type Segment,
  type Vector,
} from './plane';
import { getPosition, isForest, projectPoint, warpPoint } from './terrain';

const PLOT_WIDTH_M = 23;
const HOUSE_SETBACK_M = 15;
const MIN_HOUSE_SPACING_M = 18;
const EMPTY_PLOT_PROBABILITY = 0.15;
const MIN_FARM_TRACK_LENGTH_M = 700;
const FARM_PROBABILITY = 0.22;
const FARM_NAMES = ['Home', 'Larkfield', 'Grange', 'Oakridge', 'Brook', 'Highfield', 'Willow'];

interface Footprint {
  center: Vector;
  /** The long side is parallel to this. */
  frontage: Segment;
  widthM: number;
  depthM: number;
}

/** Only the centre and direction are warped, which keeps the corners square. */
function addBuilding(builder: DocumentBuilder, footprint: Footprint, tags: Tags): void {
  const { center, frontage, widthM, depthM } = footprint;
  const { fraction, leftM } = locatePoint(frontage, center);
  const ahead = getPointAlong(frontage, fraction + 1 / getLength(frontage), leftM);
  const axis: Segment = [warpPoint(center), warpPoint(ahead)];
  const halfFraction = widthM / 2 / getLength(axis);
  const corners = [
    getPointAlong(axis, -halfFraction, -depthM / 2),
    getPointAlong(axis, halfFraction, -depthM / 2),
    getPointAlong(axis, halfFraction, depthM / 2),
    getPointAlong(axis, -halfFraction, depthM / 2),
  ];
  builder.addWay([...corners, corners[0]].map(projectPoint), tags);
}

/** Lines the inside of a village block with houses. */
function addHouses(builder: DocumentBuilder, { polygon }: Parcel, getRandom: () => number): void {
  const village = findVillage(getCenter(polygon))!;
  const edges = getEdges(polygon);
  const centers: Vector[] = [];
  for (const frontage of edges) {
    const plotCount = Math.floor(getLength(frontage) / PLOT_WIDTH_M);
    for (let plot = 0; plot < plotCount; plot++) {
      const setbackM = HOUSE_SETBACK_M + 4 * getRandom();
      const center = getPointAlong(frontage, (plot + 0.5) / plotCount, setbackM);
      const hasClearance =
        edges.every((edge) => locatePoint(edge, center).leftM >= HOUSE_SETBACK_M) &&
        centers.every((other) => getLength([other, center]) >= MIN_HOUSE_SPACING_M);
      if (!hasClearance || getRandom() < EMPTY_PLOT_PROBABILITY) continue;
      centers.push(center);
      addBuilding(
        builder,
        { center, frontage, widthM: 9 + 6 * getRandom(), depthM: 8 + 3 * getRandom() },
        { building: 'house', 'addr:postcode': village.postalCode, 'addr:city': village.name },
      );
    }
  }
}

/** A house and two barns around a yard at `center`, which is open towards the left of `way`. */
function addFarmBuildings(builder: DocumentBuilder, way: Segment, center: Vector): void {
  const { fraction, leftM } = locatePoint(way, center);
  const getOffsetPoint = (aheadM: number, offsetLeftM: number) =>
    getPointAlong(way, fraction + aheadM / getLength(way), leftM + offsetLeftM);
  const footprints = [
    { center: getOffsetPoint(0, -24), widthM: 38, depthM: 14 },
    { center: getOffsetPoint(28, 2), widthM: 12, depthM: 28 },
    { center: getOffsetPoint(-26, 4), widthM: 11, depthM: 15 },
  ];
  for (const footprint of footprints) {
    addBuilding(builder, { ...footprint, frontage: way }, { building: 'farm' });
  }
}

function addFarms(builder: DocumentBuilder, ways: Line[], getRandom: () => number): void {
  const segments = ways.map(({ points }): Segment => [points[0], points[1]]);
  const names = [...FARM_NAMES];
  for (const [index, track] of segments.entries()) {
    if (ways[index].tags.highway !== 'track' || getLength(track) < MIN_FARM_TRACK_LENGTH_M)
      continue;
    const center = getPointAlong(track, 0.3, -30);
    const hasClearance = segments.every(
      (other) => other === track || getDistanceToSegment(other, center) > 70,
    );
    if (!hasClearance || isForest(center) || getRandom() > FARM_PROBABILITY) continue;
    addFarmBuildings(builder, track, center);
    const name = names.shift();
    if (name) builder.addNode(getPosition(center), { place: 'farm', name: `${name} Farm` });
  }
}

/** Adds the villages with their houses and postal codes, outlying farms and the stable. */
export function addSettlements(
  builder: DocumentBuilder,
  parcels: Parcel[],
  borderWays: Line[],
  getRandom: () => number,
): void {
  for (const { center, name, place } of VILLAGES) {
    builder.addNode(getPosition(center), { place, name });
  }
  for (const parcel of parcels) {
    if (parcel.use === 'village') addHouses(builder, parcel, getRandom);
  }
  addFarms(builder, borderWays, getRandom);
  addFarmBuildings(builder, STABLE_BRIDLEWAY, STABLE.position);
  builder.addNode(getPosition(STABLE.position), { leisure: 'horse_riding', name: STABLE.name });
}
