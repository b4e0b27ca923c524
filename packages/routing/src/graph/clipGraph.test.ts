import { getBounds } from '@hoofway/core';
import { expect, it } from 'vitest';
import { createGridWays, createTestGraph, getTestPoint } from '../../../../dev/routing/testGraph';
import { planRoute } from '../planRoute';
import { createNode, createWay } from '../testing/testRoutes';
import { clipGraph } from './clipGraph';
import { getEdgeCount } from './graph';
import { loadGraph } from './graphFormat';

const graph = createTestGraph({
  ways: [
    ...createGridWays({ size: 11, spacingM: 500, tags: { highway: 'unclassified' } }),
    createWay('bridleway', '0,0 250,250 500,500', { name: 'Green Lane' }),
    createWay('bridleway', '500,500 750,750 1000,1000'),
    createWay('track', '500,500 1000,600 1000,1000'),
  ],
  nodes: [createNode('250,250', { barrier: 'gate' }), createNode('750,750', { barrier: 'stile' })],
});

function clipTo(...corners) {
  return loadGraph(clipGraph(graph, getBounds(corners.map((corner) => getTestPoint(corner)))));
}

it('plans the same route, with its names, gates and stiles, as the full graph', () => {
  const request = { start: getTestPoint([200, 0]), end: getTestPoint([1200, 1000]) };
  expect(planRoute(clipTo([-100, -100], [1400, 1400]), request)).toEqual(planRoute(graph, request));
});

it('keeps only the edges that reach into the bounds', () => {
  expect(getEdgeCount(clipTo([2400, 2400], [2600, 2600]))).toBe(4);
});

it('covers only the bounds', () => {
  const request = { start: getTestPoint([0, 0]), end: getTestPoint([1500, 0]) };
  expect(() => planRoute(clipTo([-100, -100], [1400, 1400]), request)).toThrow(
    expect.objectContaining({ code: 'outside_coverage', pointIndex: 1 }),
  );
});

it('returns a valid empty graph for bounds without ways', () => {
  expect(getEdgeCount(clipTo([-900, -900], [-800, -800]))).toBe(0);
});
