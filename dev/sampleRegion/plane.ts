/** Plane geometry in metres: x points east and y north. */

export interface Vector {
  x: number;
  y: number;
}

export type Segment = readonly [Vector, Vector];

/** A convex polygon's corners in counter-clockwise order. */
export type Polygon = Vector[];

export function getLength([start, end]: Segment): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The point at `fraction` of the segment, moved `leftM` to its left. */
export function getPointAlong(segment: Segment, fraction: number, leftM = 0): Vector {
  const [start, end] = segment;
  const leftFraction = leftM / getLength(segment);
  return {
    x: start.x + (end.x - start.x) * fraction - (end.y - start.y) * leftFraction,
    y: start.y + (end.y - start.y) * fraction + (end.x - start.x) * leftFraction,
  };
}

export function offsetSegment(segment: Segment, leftM: number): Segment {
  return [getPointAlong(segment, 0, leftM), getPointAlong(segment, 1, leftM)];
}

/** The inverse of `getPointAlong`. */
export function locatePoint(segment: Segment, { x, y }: Vector) {
  const [start, end] = segment;
  const length = getLength(segment);
  return {
    fraction: ((x - start.x) * (end.x - start.x) + (y - start.y) * (end.y - start.y)) / length ** 2,
    leftM: ((y - start.y) * (end.x - start.x) - (x - start.x) * (end.y - start.y)) / length,
  };
}

export function getDistanceToSegment(segment: Segment, point: Vector): number {
  const fraction = Math.min(1, Math.max(0, locatePoint(segment, point).fraction));
  return getLength([getPointAlong(segment, fraction), point]);
}

/** Where `segment` passes from one side of the infinite `line` to the other, if it does. */
export function findLineCrossing(segment: Segment, line: Segment): Vector | null {
  const [startM, endM] = segment.map((point) => locatePoint(line, point).leftM);
  return startM > 0 === endM > 0 ? null : getPointAlong(segment, startM / (startM - endM));
}

export function getSegments(points: readonly Vector[]): Segment[] {
  return points.slice(1).map((point, index) => [points[index], point]);
}

export function getEdges(polygon: Polygon): Segment[] {
  return getSegments([...polygon, polygon[0]]);
}

export function getArea(polygon: Polygon): number {
  return getEdges(polygon).reduce((sum, [from, to]) => sum + from.x * to.y - to.x * from.y, 0) / 2;
}

export function getCenter(polygon: Polygon): Vector {
  return {
    x: polygon.reduce((sum, { x }) => sum + x, 0) / polygon.length,
    y: polygon.reduce((sum, { y }) => sum + y, 0) / polygon.length,
  };
}

/** Zero inside the polygon. */
export function getDistanceToPolygon(polygon: Polygon, point: Vector): number {
  const edges = getEdges(polygon);
  if (edges.every((edge) => locatePoint(edge, point).leftM >= 0)) return 0;
  return Math.min(...edges.map((edge) => getDistanceToSegment(edge, point)));
}

export interface PolygonSplit {
  parts: Polygon[];
  chord: Segment;
}

/** Splits `polygon` along the infinite `line`. Returns null if the line misses or only grazes it. */
export function splitPolygon(polygon: Polygon, line: Segment): PolygonSplit | null {
  const left: Polygon = [];
  const right: Polygon = [];
  const crossings: Vector[] = [];
  for (const edge of getEdges(polygon)) {
    (locatePoint(line, edge[0]).leftM > 0 ? left : right).push(edge[0]);
    const crossing = findLineCrossing(edge, line);
    if (crossing) for (const points of [left, right, crossings]) points.push(crossing);
  }
  const parts = [left, right].map((part) =>
    part.filter((corner, index) => getLength([corner, part.at(index - 1)!]) > 0.01),
  );
  if (parts.some((part) => part.length < 3 || getArea(part) < 1)) return null;
  return { parts, chord: [crossings[0], crossings[1]] };
}

/** Inserts points so that none is more than `maxSpacingM` from the next. */
export function densifyLine(points: readonly Vector[], maxSpacingM: number): Vector[] {
  const followingPoints = getSegments(points).flatMap((segment) => {
    const stepCount = Math.max(1, Math.ceil(getLength(segment) / maxSpacingM));
    const innerPoints = Array.from({ length: stepCount - 1 }, (_, index) =>
      getPointAlong(segment, (index + 1) / stepCount),
    );
    return [...innerPoints, segment[1]];
  });
  return [points[0], ...followingPoints];
}
