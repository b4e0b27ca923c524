import { simplifyPath, type LatLon } from '@hoofway/core';
import type { IncrementalTask } from '../../incrementalTask';

const CHUNK_POINT_COUNT = 1_000;

/** `simplifyPath` for long lines, on which Douglas-Peucker is quadratic at worst. */
export function* simplifyInChunks<Point extends LatLon>(
  points: readonly Point[],
  toleranceM: number,
): IncrementalTask<Point[]> {
  const keptPoints = points.slice(0, 1);
  for (let firstIndex = 0; firstIndex < points.length - 1; firstIndex += CHUNK_POINT_COUNT) {
    const chunk = points.slice(firstIndex, firstIndex + CHUNK_POINT_COUNT + 1);
    keptPoints.push(...simplifyPath(chunk, toleranceM).slice(1));
    yield firstIndex / points.length;
  }
  return keptPoints;
}
