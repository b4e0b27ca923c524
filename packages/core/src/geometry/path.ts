import { getDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from './sphere';

export interface SegmentProjection {
  /** Position of the nearest point on the segment: 0 at `start`, 1 at `end`. */
  fraction: number;
  distanceM: number;
}

export function projectOntoSegment(point: LatLon, start: LatLon, end: LatLon): SegmentProjection {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const pointX = (point.lon - start.lon) * lonScale;
  const pointY = point.lat - start.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const unclamped =
    squaredLength === 0 ? 0 : (pointX * segmentX + pointY * segmentY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, unclamped));
  const offsetX = pointX - fraction * segmentX;
  const offsetY = pointY - fraction * segmentY;
  return {
    fraction,
    distanceM: Math.sqrt(offsetX * offsetX + offsetY * offsetY) * METERS_PER_DEGREE,
  };
}

export interface PathProjection {
  segmentIndex: number;
  segmentFraction: number;
  distanceM: number;
}

/** The position on `points` nearest to `point`; of equally near ones, the first. */
export function projectOntoPath(point: LatLon, points: readonly LatLon[]): PathProjection {
  let nearest = { segmentIndex: 0, segmentFraction: 0, distanceM: Infinity };
  for (let index = 0; index < points.length - 1; index++) {
    const { distanceM, fraction } = projectOntoSegment(point, points[index], points[index + 1]);
    if (distanceM >= nearest.distanceM) continue;
    nearest = { segmentIndex: index, segmentFraction: fraction, distanceM };
  }
  return nearest;
}

export function interpolatePoint(start: LatLon, end: LatLon, fraction: number): LatLon {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** Element `i` is the distance along `points` from index 0 to index `i`. */
export function getCumulativeDistancesM(points: readonly LatLon[]): Float64Array {
  const distancesM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index]);
  }
  return distancesM;
}

export function getPathLengthM(points: readonly LatLon[]): number {
  return getCumulativeDistancesM(points)[points.length - 1] ?? 0;
}

/** Douglas-Peucker simplification. Returns a subset of `points` that includes both ends. */
export function simplifyPath<Point extends LatLon>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const keptIndexes = new Set([0, points.length - 1]);
  const ranges: [number, number][] = [[0, points.length - 1]];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const [firstIndex, lastIndex] = range;
    let farthestIndex = -1;
    let farthestM = toleranceM;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const { distanceM } = projectOntoSegment(
        points[index],
        points[firstIndex],
        points[lastIndex],
      );
      if (distanceM > farthestM) {
        farthestIndex = index;
        farthestM = distanceM;
      }
    }
    if (farthestIndex !== -1) {
      keptIndexes.add(farthestIndex);
      ranges.push([firstIndex, farthestIndex], [farthestIndex, lastIndex]);
    }
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
