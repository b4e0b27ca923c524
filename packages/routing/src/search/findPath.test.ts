import { createSeededRandom } from '@hoofway/core';
import { expect, it } from 'vitest';
import { createTestGraph, getTestPoint } from '../../../../dev/routing/testGraph';
import { getRiddenFraction } from './edgePosition';
import { findPath } from './findPath';
import { snapRoutePoints } from './snapping';

const GRID_SIZE = 9;
const SPACING_M = 100;
const WAY_TAGS = [
  { highway: 'track' },
  { highway: 'track', 'horse:forward': 'no' },
  { highway: 'track', surface: 'asphalt' },
  { highway: 'bridleway' },
  { highway: 'path', ford: 'yes' },
  { highway: 'residential', oneway: 'yes' },
  { highway: 'tertiary' },
  { highway: 'primary' },
  { highway: 'steps' },
];
const NODE_TAGS = [{ barrier: 'gate' }, { barrier: 'stile' }, { railway: 'level_crossing' }];

/** A grid with displaced junctions, random tags and barriers, and some ways doubled. */
function createRandomGraph(random) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const junctions = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => [
    ((index % GRID_SIZE) + random() / 2) * SPACING_M,
    (Math.floor(index / GRID_SIZE) + random() / 2) * SPACING_M,
  ]);
  const ways = junctions.flatMap((from, index) => {
    const east = (index + 1) % GRID_SIZE === 0 ? undefined : junctions[index + 1];
    const neighbors = [east, junctions[index + GRID_SIZE], random() < 0.1 ? east : undefined];
    return neighbors.filter(Boolean).map((to) => {
      const bend = from.map((fromM, axis) => (fromM + to[axis]) / 2 + 30 * random());
      return { tags: pickItem(WAY_TAGS), path: [from, bend, to] };
    });
  });
  const nodes = junctions
    .filter(() => random() < 0.08)
    .map((position) => ({ position, tags: pickItem(NODE_TAGS) }));
  return createTestGraph({ ways, nodes });
}

/** Links every two of the edge's ends and the positions on it, at their share of its cost. */
function getEdgeLinks(graph, edge, positionsByName) {
  const stops = [
    { id: graph.arcTails[2 * edge], fraction: 0 },
    { id: graph.arcTails[2 * edge + 1], fraction: 1 },
    ...Object.entries(positionsByName)
      .filter(([, position]) => position.edge === edge)
      .map(([id, position]) => ({ id, fraction: position.lengthFraction })),
  ];
  return stops.flatMap((tail) =>
    stops.map((head) => {
      const share = head.fraction - tail.fraction;
      const arcCost = graph.arcCosts[share > 0 ? 2 * edge : 2 * edge + 1];
      return { tail: tail.id, head: head.id, cost: share === 0 ? 0 : Math.abs(share) * arcCost };
    }),
  );
}

/** Textbook Dijkstra, without heap, heuristic or the graph's adjacency lists. */
function findReferenceCost(graph, from, to) {
  const edges = [...graph.edgeLengthsM.keys()];
  const links = edges.flatMap((edge) => getEdgeLinks(graph, edge, { from, to }));
  const openCosts = new Map([['from', 0]]);
  const settled = new Set();
  for (;;) {
    const [id, cost] = [...openCosts].reduce((min, entry) => (entry[1] < min[1] ? entry : min));
    if (id === 'to') return cost;
    openCosts.delete(id);
    settled.add(id);
    for (const link of links.filter(({ tail, head }) => tail === id && !settled.has(head))) {
      openCosts.set(link.head, Math.min(cost + link.cost, openCosts.get(link.head) ?? Infinity));
    }
  }
}

function getPathCost(graph, path) {
  return path.arcs.reduce((sum, arc, index) => {
    const fraction = getRiddenFraction(path, index);
    return fraction === 0 ? sum : sum + fraction * graph.arcCosts[arc];
  }, 0);
}

it.each(Array.from({ length: 25 }, (_, seed) => seed))(
  'finds a connected path at the cost of a reference Dijkstra on random graph %i',
  (seed) => {
    const random = createSeededRandom(seed);
    const graph = createRandomGraph(random);
    const drawPoint = () => getTestPoint([0, 0].map(() => random() * GRID_SIZE * SPACING_M));

    for (let pairIndex = 0; pairIndex < 12; pairIndex++) {
      const [from, to] = snapRoutePoints(graph, [drawPoint(), drawPoint()]);
      const path = findPath(graph, from, to);
      const heads = path.arcs.slice(0, -1).map((arc) => graph.arcTails[arc ^ 1]);
      expect(heads).toEqual(path.arcs.slice(1).map((arc) => graph.arcTails[arc]));
      expect(getPathCost(graph, path)).toBeCloseTo(findReferenceCost(graph, from, to), 1);
    }
  },
);
