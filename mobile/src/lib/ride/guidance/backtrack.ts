import { getDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@hoofway/core';

/** Two track points this close count as the same position on the same way. */
const SAME_POSITION_M = 15;
/** Cell keys are `row * CELL_KEY_STRIDE + column`. */
const CELL_KEY_STRIDE = 2 ** 15;
const NEIGHBOR_KEY_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELL_KEY_STRIDE + column),
);

/** Returns a lookup of the lowest index whose point is within `SAME_POSITION_M` of point `index`. */
function createEarliestVisitFinder(points: readonly LatLon[]): (index: number) => number {
  const [origin] = points;
  const rowsPerDegree = METERS_PER_DEGREE / SAME_POSITION_M;
  const columnsPerDegree = rowsPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const cellKeys = points.map(
    ({ lat, lon }) =>
      Math.floor((lat - origin.lat) * rowsPerDegree) * CELL_KEY_STRIDE +
      Math.floor((lon - origin.lon) * columnsPerDegree),
  );
  const cells = new Map<number, number[]>();
  cellKeys.forEach((key, index) => {
    const cell = cells.get(key);
    if (cell) cell.push(index);
    else cells.set(key, [index]);
  });

  return (index) => {
    let earliestIndex = index;
    for (const keyOffset of NEIGHBOR_KEY_OFFSETS) {
      for (const candidate of cells.get(cellKeys[index] + keyOffset) ?? []) {
        if (candidate >= earliestIndex) break;
        if (getDistanceM(points[candidate], points[index]) <= SAME_POSITION_M) {
          earliestIndex = candidate;
        }
      }
    }
    return earliestIndex;
  };
}

/** Index of the point nearest to `target` on the last pass that came about as near as any. */
function findClosestApproachIndex(track: readonly LatLon[], target: LatLon): number {
  const distancesM = track.map((point) => getDistanceM(point, target));
  const limitM = distancesM.reduce((first, second) => Math.min(first, second)) + SAME_POSITION_M;
  let index = track.length - 1;
  while (distancesM[index] > limitM) index--;
  let closestIndex = index;
  for (; index >= 0 && distancesM[index] <= limitM; index--) {
    if (distancesM[index] < distancesM[closestIndex]) closestIndex = index;
  }
  return closestIndex;
}

/**
 * The rider's `track` in reverse, from `position` to its closest approach to `target`, without
 * loops and dead ends. Has one point if the track never came closer than `position`.
 */
export function createBacktrackPath(
  track: readonly LatLon[],
  position: LatLon,
  target: LatLon,
): LatLon[] {
  const fullTrack = [...track, position];
  const points = fullTrack.slice(findClosestApproachIndex(fullTrack, target));
  const findEarliestVisit = createEarliestVisitFinder(points);
  const path: LatLon[] = [];
  for (let index = points.length - 1; index >= 0;) {
    path.push({ lat: points[index].lat, lon: points[index].lon });
    index = Math.min(findEarliestVisit(index), index - 1);
  }
  return path;
}
