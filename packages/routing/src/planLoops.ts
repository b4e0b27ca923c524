import {
  createSeededRandom,
  MAX_LOOP_DISTANCE_M,
  MIN_LOOP_DISTANCE_M,
  type LoopRequest,
  type PlannedRoute,
} from '@hoofway/core';
import type { Graph } from './graph/graph';
import { findLoops } from './loops/findLoops';
import { getOverlap, hasTargetLength, type Loop } from './loops/loopScore';
import { PlanningError } from './planningError';
import { buildRoute } from './route/buildRoute';
import { snapLoopStart } from './search/snapping';

const MAX_LOOP_COUNT = 3;
const MAX_OVERLAP = 0.5;
/** A best loop below this share of the target length prompts a wider search. */
const MIN_LENGTH_SHARE = 0.8;
/** A loop that scores this much worse than the best is no alternative worth showing. */
const MAX_SCORE_GAP = 1.5;

/**
 * A quiet loop of another length can outrank all loops of `targetM`. The best distinct one of those
 * then comes second, whatever its score, so that the rider can choose.
 */
function selectDistinctLoops(loops: Loop[], targetM: number): Loop[] {
  const selected = loops.sort((first, second) => first.score - second.score).slice(0, 1);
  const [best] = selected;
  const isDistinct = (loop: Loop) =>
    selected.every((other) => getOverlap(loop, other) <= MAX_OVERLAP);

  if (best && !hasTargetLength(best, targetM)) {
    const alternative = loops.find((loop) => hasTargetLength(loop, targetM) && isDistinct(loop));
    if (alternative) selected.push(alternative);
  }
  for (const loop of loops) {
    if (selected.length === MAX_LOOP_COUNT || loop.score > best.score + MAX_SCORE_GAP) break;
    if (isDistinct(loop)) selected.push(loop);
  }
  return selected;
}

/**
 * Plans one to three distinct loops of about `distanceM`, best first; the same `seed` gives the
 * same loops. Where the network has none of that length, returns the nearest. Throws PlanningError.
 */
export function planLoops(
  graph: Graph,
  { start, distanceM, seed = 0 }: LoopRequest,
): PlannedRoute[] {
  if (!(distanceM >= MIN_LOOP_DISTANCE_M && distanceM <= MAX_LOOP_DISTANCE_M)) {
    throw new RangeError(
      `distanceM is ${distanceM}, but must be ${MIN_LOOP_DISTANCE_M} to ${MAX_LOOP_DISTANCE_M}.`,
    );
  }
  const position = snapLoopStart(graph, start);
  const random = createSeededRandom(seed);
  function selectLoopsWithin(reachM: number, knownLoops: Loop[]): Loop[] {
    const newLoops = findLoops(graph, position, { targetM: distanceM, reachM, random });
    return selectDistinctLoops([...knownLoops, ...newLoops], distanceM);
  }

  let loops = selectLoopsWithin(distanceM, []);
  // In a sparse network, the loop nearest the target may be longer than the first search reaches.
  if (loops.length === 0 || loops[0].lengthM < MIN_LENGTH_SHARE * distanceM) {
    loops = selectLoopsWithin(2 * distanceM, loops);
  }
  if (loops.length === 0) loops = selectLoopsWithin(MAX_LOOP_DISTANCE_M, []);
  if (loops.length === 0) {
    throw new PlanningError('no_route', 0, 'The ways open to horses around start form no loop.');
  }
  return loops.map(({ path }) => buildRoute(graph, [path], []));
}
