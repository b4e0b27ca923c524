/**
 * A loop is an outbound leg from the start to a via vertex, a path in a tree grown from the via, a
 * closing arc, and a path in a tree grown backwards from the start. Both trees avoid the outbound
 * leg. Every arc between them closes a loop of known length, so two searches yield thousands of
 * loops, from which those nearest the target length are taken without any iteration.
 */
import type { Graph } from '../graph/graph';
import { getRiddenFraction, type EdgePosition } from '../search/edgePosition';
import { getPrivateZone, traceArcs } from '../search/searchTree';
import { createMeasuredTree, getSeedsAt, growTree, type MeasuredTree } from '../search/growTree';
import { evaluateLoop, getSignedAreaM2, scoreLoop, type Loop } from './loopScore';
import { OUTBOUND_SHARE, selectViaVertices } from './viaVertices';

const REUSE_COST_MULTIPLIER = 12;
/** The share of the loop's length that a path in the onward or the inbound tree may take. */
const MAX_LEG_SHARE = 0.45;
/** Closing arcs per via whose loops are traced and measured exactly. */
const SHORTLIST_LENGTH = 30;

interface LoopSearch {
  graph: Graph;
  start: EdgePosition;
  targetM: number;
  maxLegM: number;
  /** A copy of the graph's arc costs, raised along the current outbound leg. */
  arcCosts: Float32Array;
  outbound: MeasuredTree;
  onward: MeasuredTree;
  inbound: MeasuredTree;
}

function scaleArcCosts({ graph, arcCosts }: LoopSearch, arcs: number[], multiplier: number): void {
  for (const arc of arcs) {
    arcCosts[arc] = graph.arcCosts[arc] * multiplier;
    arcCosts[arc ^ 1] = graph.arcCosts[arc ^ 1] * multiplier;
  }
}

function growReturnTrees(search: LoopSearch, via: number, outboundArcs: number[]): void {
  const { graph, start, arcCosts, outbound, maxLegM } = search;
  const startZone = getPrivateZone(graph, start);
  const viaSeed = {
    arc: outboundArcs[outboundArcs.length - 1],
    cost: outbound.costs[via],
    lengthM: outbound.lengthsM[via],
  };
  const inboundSeeds = getSeedsAt(graph, start, true).map((seed) =>
    seed.arc === outboundArcs[0] ? { ...seed, cost: seed.cost * REUSE_COST_MULTIPLIER } : seed,
  );
  const onwardOptions = { seeds: [viaSeed], maxLengthM: viaSeed.lengthM + maxLegM };
  growTree(graph, search.onward, { ...onwardOptions, arcCosts, startZone, isInbound: false });
  const inboundOptions = { seeds: inboundSeeds, maxLengthM: maxLegM };
  growTree(graph, search.inbound, { ...inboundOptions, arcCosts, startZone, isInbound: true });
}

/** The best closing arcs by an estimate that ignores repeats and takes the loop as a triangle. */
function shortlistClosingArcs(search: LoopSearch, via: number): number[] {
  const { graph, arcCosts, onward, inbound, targetM } = search;
  const { searchOffsets, searchArcs, arcTails, edgeLengthsM, vertexZones } = graph;
  const [root] = search.outbound.vertices;
  const shortlist: { arc: number; score: number }[] = [];
  let worstScore = Infinity;

  for (const tail of onward.vertices) {
    for (let offset = searchOffsets[tail]; offset < searchOffsets[tail + 1]; offset++) {
      const arc = searchArcs[offset];
      const head = arcTails[arc ^ 1];
      if (!inbound.isSettled[head] || vertexZones[head] !== vertexZones[tail]) continue;
      const isReversal = onward.parentArcs[tail] === (arc ^ 1) || inbound.parentArcs[head] === arc;
      // An arc of the inbound tree closes the same loop as the arc before it.
      const isDuplicate = inbound.parentArcs[tail] === (arc ^ 1);
      if (isReversal || isDuplicate) continue;
      const estimate = {
        lengthM: onward.lengthsM[tail] + edgeLengthsM[arc >> 1] + inbound.lengthsM[head],
        cost: onward.costs[tail] + arcCosts[arc] + inbound.costs[head],
        repeatedM: 0,
        enclosedAreaM2: Math.abs(getSignedAreaM2(graph, root, via, tail)),
      };
      const score = scoreLoop(estimate, targetM);
      if (!(score < worstScore)) continue;
      shortlist.push({ arc, score });
      if (shortlist.length < 2 * SHORTLIST_LENGTH) continue;
      shortlist.sort((first, second) => first.score - second.score).splice(SHORTLIST_LENGTH);
      worstScore = shortlist[SHORTLIST_LENGTH - 1].score;
    }
  }
  return shortlist.map(({ arc }) => arc);
}

/** Removes each ride into a dead end and back. The first and the last arc hold the start. */
function removeSpurs(arcs: readonly number[]): number[] {
  const innerArcs: number[] = [];
  for (const arc of arcs.slice(1, -1)) {
    if (innerArcs[innerArcs.length - 1] === (arc ^ 1)) innerArcs.pop();
    else innerArcs.push(arc);
  }
  return [arcs[0], ...innerArcs, arcs[arcs.length - 1]];
}

function hasReversal({ path }: Loop): boolean {
  const riddenArcs = path.arcs.filter((_, index) => getRiddenFraction(path, index) > 0);
  return riddenArcs.some((arc, index) => index > 0 && arc === (riddenArcs[index - 1] ^ 1));
}

function findLoopsThrough(search: LoopSearch, via: number): Loop[] {
  const { graph, start } = search;
  const outboundArcs = traceArcs(graph, search.outbound, via);
  scaleArcCosts(search, outboundArcs, REUSE_COST_MULTIPLIER);
  growReturnTrees(search, via, outboundArcs);
  const closingArcs = shortlistClosingArcs(search, via);
  scaleArcCosts(search, outboundArcs, 1);

  const onwardPaths = closingArcs.map((arc) => [
    ...outboundArcs,
    ...traceArcs(graph, search.onward, graph.arcTails[arc]).slice(1),
    arc,
  ]);
  // The outbound leg and the inbound tree alone also form a loop, which has no closing arc.
  if (search.inbound.isSettled[via]) onwardPaths.push(outboundArcs);

  return onwardPaths.map((onwardArcs) => {
    const lastVertex = graph.arcTails[onwardArcs[onwardArcs.length - 1] ^ 1];
    const inboundArcs = traceArcs(graph, search.inbound, lastVertex).map((arc) => arc ^ 1);
    const arcs = removeSpurs([...onwardArcs, ...inboundArcs.reverse()]);
    return evaluateLoop(graph, { from: start, to: start, arcs }, search.targetM);
  });
}

/** Loops from `start`, scored against `targetM` and searched for lengths of about `reachM`. */
export function findLoops(
  graph: Graph,
  start: EdgePosition,
  { targetM, reachM, random }: { targetM: number; reachM: number; random: () => number },
): Loop[] {
  const search: LoopSearch = {
    graph,
    start,
    targetM,
    maxLegM: reachM * MAX_LEG_SHARE,
    arcCosts: graph.arcCosts.slice(),
    outbound: createMeasuredTree(graph),
    onward: createMeasuredTree(graph),
    inbound: createMeasuredTree(graph),
  };
  growTree(graph, search.outbound, {
    seeds: getSeedsAt(graph, start, false),
    arcCosts: graph.arcCosts,
    isInbound: false,
    maxLengthM: reachM * OUTBOUND_SHARE.max,
    startZone: getPrivateZone(graph, start),
  });
  return selectViaVertices(graph, search.outbound, reachM, random)
    .flatMap((via) => findLoopsThrough(search, via))
    .filter((loop) => loop.lengthM > 0 && !hasReversal(loop));
}
