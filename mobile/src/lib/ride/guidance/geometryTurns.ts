import { getCumulativeDistancesM, type Instruction, type LatLon } from '@hoofway/core';
import { runTaskSync } from '../../incrementalTask';
import { getLengthM, getTurnAngleAt } from '../polyline';
import { simplifyInChunks } from './simplifyInChunks';

/** About the error of a recorded track. */
const CORNER_TOLERANCE_M = 8;
const MIN_TURN_DEG = 50;
const MIN_UTURN_DEG = 150;
/** Corners this close to each other or to an end of the line are one turn or none. */
const CORNER_SPACING_M = 25;

/** The indexes of `points` that remain after simplification by `toleranceM`, ascending. */
function findCornerIndexes(points: readonly LatLon[], toleranceM: number): number[] {
  const indexedPoints = points.map(({ lat, lon }, index) => ({ lat, lon, index }));
  return runTaskSync(simplifyInChunks(indexedPoints, toleranceM)).map(({ index }) => index);
}

export function createTurnInstruction(atIndex: number, angleDeg: number): Instruction {
  if (Math.abs(angleDeg) >= MIN_UTURN_DEG) return { atIndex, type: 'uturn', text: 'Turn round' };
  if (angleDeg >= MIN_TURN_DEG) return { atIndex, type: 'right', text: 'Turn right' };
  if (angleDeg <= -MIN_TURN_DEG) return { atIndex, type: 'left', text: 'Turn left' };
  return { atIndex, type: 'straight', text: 'Continue straight' };
}

/** Instructions for a line whose junctions are unknown: each sharp corner, then `arrivalText`. */
export function createGeometryInstructions(
  points: readonly LatLon[],
  arrivalText: string,
): Instruction[] {
  const cornerIndexes = findCornerIndexes(points, CORNER_TOLERANCE_M);
  const corners = cornerIndexes.map((index) => points[index]);
  const outline = { points: corners, distancesM: getCumulativeDistancesM(corners) };
  const lastM = getLengthM(outline) - CORNER_SPACING_M;

  const turns: { atIndex: number; atM: number; angleDeg: number }[] = [];
  cornerIndexes.forEach((atIndex, cornerIndex) => {
    const atM = outline.distancesM[cornerIndex];
    if (atM < CORNER_SPACING_M || atM > lastM) return;
    const angleDeg = getTurnAngleAt(outline, atM);
    if (Math.abs(angleDeg) < MIN_TURN_DEG) return;
    const previous = turns.at(-1);
    const isSameTurn =
      previous && atM - previous.atM < CORNER_SPACING_M && previous.angleDeg * angleDeg > 0;
    if (!isSameTurn) turns.push({ atIndex, atM, angleDeg });
    else if (Math.abs(angleDeg) > Math.abs(previous.angleDeg)) previous.angleDeg = angleDeg;
  });
  return [
    ...turns.map(({ atIndex, angleDeg }) => createTurnInstruction(atIndex, angleDeg)),
    { atIndex: points.length - 1, type: 'arrive', text: arrivalText },
  ];
}
