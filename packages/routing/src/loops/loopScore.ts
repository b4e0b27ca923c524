import type { Graph } from '../graph/graph';
import { getRiddenFraction, type Path } from '../search/edgePosition';

/** Adds to the logarithm of the cost, so that a long main road outweighs any fault of shape. */
const LINEAR_COST_WEIGHT = 0.08;
const LENGTH_TOLERANCE = 0.045;
const LENGTH_MISS_PENALTY = 0.6;
const LENGTH_ERROR_WEIGHT = 4;
const REPEAT_WEIGHT = 6;
const ROUNDNESS_WEIGHT = 1;

export interface LoopMeasures {
  lengthM: number;
  cost: number;
  repeatedM: number;
  enclosedAreaM2: number;
}

export interface Loop extends LoopMeasures {
  path: Path;
  /** Ridden length per edge, repeats included. */
  edgeLengthsM: Map<number, number>;
  score: number;
}

function getLengthError(lengthM: number, targetM: number): number {
  return Math.abs(lengthM - targetM) / targetM;
}

export function hasTargetLength({ lengthM }: LoopMeasures, targetM: number): boolean {
  return getLengthError(lengthM, targetM) <= LENGTH_TOLERANCE;
}

/** Lower is better: cheap ways, the right length, no repeats, and a round rather than thin shape. */
export function scoreLoop(measures: LoopMeasures, targetM: number): number {
  const { lengthM, cost, repeatedM, enclosedAreaM2 } = measures;
  const lengthError = getLengthError(lengthM, targetM);
  // The isoperimetric quotient: 1 for a circle, 0 for a ride out and back.
  const roundness = (4 * Math.PI * enclosedAreaM2) / (lengthM * lengthM);
  return (
    Math.log(cost / lengthM) +
    (LINEAR_COST_WEIGHT * cost) / lengthM +
    LENGTH_ERROR_WEIGHT * lengthError +
    (lengthError > LENGTH_TOLERANCE ? LENGTH_MISS_PENALTY : 0) +
    (REPEAT_WEIGHT * repeatedM) / lengthM -
    ROUNDNESS_WEIGHT * Math.sqrt(roundness)
  );
}

/** Area of the triangle of three vertices; positive if they are in counter-clockwise order. */
export function getSignedAreaM2(
  graph: Graph,
  first: number,
  second: number,
  third: number,
): number {
  const positionsM = graph.vertexPositionsM;
  const secondX = positionsM[2 * second] - positionsM[2 * first];
  const secondY = positionsM[2 * second + 1] - positionsM[2 * first + 1];
  const thirdX = positionsM[2 * third] - positionsM[2 * first];
  const thirdY = positionsM[2 * third + 1] - positionsM[2 * first + 1];
  return (secondX * thirdY - secondY * thirdX) / 2;
}

/** Measures and scores `path`, which ends where it starts. */
export function evaluateLoop(graph: Graph, path: Path, targetM: number): Loop {
  const { arcTails, arcCosts } = graph;
  const { arcs } = path;
  const edgeLengthsM = new Map<number, number>();
  let lengthM = 0;
  let cost = 0;
  let repeatedM = 0;
  let signedAreaM2 = 0;
  arcs.forEach((arc, index) => {
    const fraction = getRiddenFraction(path, index);
    if (fraction === 0) return;
    const stepM = fraction * graph.edgeLengthsM[arc >> 1];
    const earlierM = edgeLengthsM.get(arc >> 1) ?? 0;
    // Returning in the direction of departure completes the start's edge and repeats none of it.
    const isCompletion =
      index === arcs.length - 1 && arc === arcs[0] && earlierM < graph.edgeLengthsM[arc >> 1];
    if (!isCompletion) repeatedM += Math.min(earlierM, stepM);
    edgeLengthsM.set(arc >> 1, earlierM + stepM);
    lengthM += stepM;
    cost += fraction * arcCosts[arc];
    signedAreaM2 += getSignedAreaM2(graph, arcTails[arcs[0] ^ 1], arcTails[arc], arcTails[arc ^ 1]);
  });
  const measures = { lengthM, cost, repeatedM, enclosedAreaM2: Math.abs(signedAreaM2) };
  return { ...measures, path, edgeLengthsM, score: scoreLoop(measures, targetM) };
}

/** The share of the shorter loop's length that both loops ride. */
export function getOverlap(first: Loop, second: Loop): number {
  let sharedM = 0;
  first.edgeLengthsM.forEach((lengthM, edge) => {
    sharedM += Math.min(lengthM, second.edgeLengthsM.get(edge) ?? 0);
  });
  return sharedM / Math.min(first.lengthM, second.lengthM);
}
