import type { DocumentBuilder } from './documentBuilder';
import {
  FIXED_WAYS,
  FORD_TRACK,
  MOTORWAY,
  MOTORWAY_CARRIAGEWAYS,
  RIVER,
  type Line,
} from './layout';
import {
  densifyLine,
  findLineCrossing,
  getDistanceToSegment,
  getLength,
  getPointAlong,
  getSegments,
  locatePoint,
  type Segment,
  type Vector,
} from './plane';
import { getPosition } from './terrain';

const NODE_SPACING_M = 25;
const TOUCH_TOLERANCE_M = 0.05;
const BRIDGE_HALF_LENGTH_M = 26;
const GATE_PROBABILITY = 0.14;
const RIVER_SEGMENTS = getSegments(RIVER.points);

function findCrossing(first: Segment, second: Segment): Vector | null {
  return findLineCrossing(second, first) && findLineCrossing(first, second);
}

/** Where two segments touch or cross. A touch returns the end point itself, which both then share. */
function findJunction(first: Segment, second: Segment): Vector | null {
  const findEndOn = (ends: Segment, other: Segment) =>
    ends.find((end) => getDistanceToSegment(other, end) < TOUCH_TOLERANCE_M);
  return findEndOn(first, second) ?? findEndOn(second, first) ?? findCrossing(first, second);
}

function findCrossings(segment: Segment, obstacles: Segment[]): Vector[] {
  return obstacles.flatMap((obstacle) => findCrossing(segment, obstacle) ?? []);
}

/** One straight segment of a line, with the points that must become nodes of it. */
interface Leg {
  line: Line;
  segment: Segment;
  stops: Vector[];
}

function connectLegs(builder: DocumentBuilder, legs: Leg[]): void {
  for (const [index, leg] of legs.entries()) {
    for (const other of legs.slice(index + 1)) {
      const junction = findJunction(leg.segment, other.segment);
      if (!junction) continue;
      leg.stops.push(junction);
      other.stops.push(junction);
      if (leg.line.tags.railway || other.line.tags.railway) {
        builder.addNode(getPosition(junction), { railway: 'level_crossing' });
      }
    }
  }
}

/** Adds the leg as one way, or as several where a bridge carries it over the river or motorway. */
function addLeg(builder: DocumentBuilder, { line, segment, stops }: Leg): void {
  const getFraction = (point: Vector) => locatePoint(segment, point).fraction;
  const obstacles = line.points === FORD_TRACK ? [] : [MOTORWAY, ...RIVER_SEGMENTS];
  const halfSpan = BRIDGE_HALF_LENGTH_M / getLength(segment);
  const bridgeFractions = findCrossings(segment, obstacles).map(getFraction);
  const bridgeEnds = bridgeFractions.flatMap((fraction) =>
    [-halfSpan, halfSpan].map((offset) => getPointAlong(segment, fraction + offset)),
  );
  const points = [...segment, ...stops, ...bridgeEnds].sort(
    (first, second) => getFraction(first) - getFraction(second),
  );

  let startIndex = 0;
  let isBridge = false;
  for (const [index, point] of points.entries()) {
    if (index < points.length - 1 && !bridgeEnds.includes(point)) continue;
    const positions = densifyLine(points.slice(startIndex, index + 1), NODE_SPACING_M).map(
      getPosition,
    );
    builder.addWay(positions, isBridge ? { ...line.tags, bridge: 'yes', layer: '1' } : line.tags);
    startIndex = index;
    isBridge = !isBridge;
  }
}

/** Adds the fixed ways and `borderWays` with shared junction nodes, and the river and motorway. */
export function addWayNetwork(
  builder: DocumentBuilder,
  borderWays: Line[],
  getRandom: () => number,
) {
  const legs = [...FIXED_WAYS, ...borderWays].flatMap((line) =>
    getSegments(line.points).map((segment): Leg => ({ line, segment, stops: [] })),
  );
  connectLegs(builder, legs);

  for (const leg of legs) {
    const { line, segment, stops } = leg;
    if (line.points === FORD_TRACK) {
      const [ford] = findCrossings(segment, RIVER_SEGMENTS);
      stops.push(ford);
      builder.addNode(getPosition(ford), { ford: 'yes' });
    }
    if (borderWays.includes(line) && !line.tags.name && getRandom() < GATE_PROBABILITY) {
      const gate = getPointAlong(segment, 0.1 + 0.8 * getRandom());
      stops.push(gate);
      builder.addNode(getPosition(gate), {
        barrier: line.tags.highway === 'footway' ? 'stile' : 'gate',
      });
    }
    addLeg(builder, leg);
  }

  for (const { points, tags } of [RIVER, ...MOTORWAY_CARRIAGEWAYS]) {
    builder.addWay(densifyLine(points, NODE_SPACING_M * 2).map(getPosition), tags);
  }
}
