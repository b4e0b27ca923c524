import {
  createSeededRandom,
  MAX_LOOP_DISTANCE_M,
  type LoopRequest,
  type PlannedRoute,
} from '@hoofway/core';
import type { Graph } from './graph/graph';
import { findLoops } from './loops/findLoops';
import { getOverlap, type Loop } from './loops/loopScore';
import { PlanningError } from './planningError';
import { buildRoute } from './route/buildRoute';
import { snapLoopStart } from './search/snapping';

const MAX_LOOP_COUNT = 3;
const MAX_OVERLAP = 0.5;
/** A loop that scores this much worse than the best is no alternative worth showing. */
const MAX_SCORE_GAP = 1.5;

function selectDistinctLoops(loops: Loop[]): Loop[] {
  const [best, ...others] = loops.sort((first, second) => first.score - second.score);
  const selected = [best];
  for (const loop of others) {
    if (selected.length === MAX_LOOP_COUNT || loop.score > best.score + MAX_SCORE_GAP) break;
    if (selected.every((other) => getOverlap(loop, other) <= MAX_OVERLAP)) selected.push(loop);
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
  const position = snapLoopStart(graph, start);
  const random = createSeededRandom(seed);
  for (let reachM = distanceM; reachM < 2 * MAX_LOOP_DISTANCE_M; reachM *= 2) {
    const loops = findLoops(graph, position, { targetM: distanceM, reachM, random });
    if (loops.length === 0) continue;
    return selectDistinctLoops(loops).map(({ path }) => buildRoute(graph, [path], []));
  }
  throw new PlanningError('no_route', 0, 'The ways open to horses around start form no loop.');
}
