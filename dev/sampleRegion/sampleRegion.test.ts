import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getDistanceM, projectOntoSegment, type LatLon, type PlannedRoute } from '@hoofway/core';
import { createPlaceSearch, loadPlaceRecords, loadRegionGraph } from '@hoofway/regions';
import { planLoops, planRoute } from '@hoofway/routing';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestDirectory } from '../../packages/regions/src/testing/testExtract';
import { ensureSampleRegion } from './ensureSampleRegion';
import { SAMPLE_LANDMARKS } from './landmarks';
import { VILLAGES } from './layout';
import { getPosition } from './terrain';

const { stable, postalCode, parallelTrack, besideSteps, leftTurn } = SAMPLE_LANDMARKS;

function getDistanceToRouteM({ points }: PlannedRoute, point: LatLon): number {
  return Math.min(
    ...points.slice(1).map((end, index) => projectOntoSegment(point, points[index], end).distanceM),
  );
}

const cacheDirectory = createTestDirectory();
let samples;
let graph;
let searchPlaces;
beforeAll(async () => {
  samples = await Promise.all([
    ensureSampleRegion(cacheDirectory),
    ensureSampleRegion(cacheDirectory),
  ]);
  graph = loadRegionGraph(samples[0].region);
  searchPlaces = createPlaceSearch(loadPlaceRecords(samples[0].region));
});

describe('cache', () => {
  test('concurrent callers share one build', () => {
    expect(samples[1]).toEqual(samples[0]);
    expect(readdirSync(cacheDirectory)).toEqual([path.basename(samples[0].regionDirectory)]);
  });

  test('a separate build has the same content', async () => {
    expect((await ensureSampleRegion()).region.revision).toBe(samples[0].region.revision);
  });
});

describe('landmarks', () => {
  test('the postal code is found in its village', () => {
    const [place] = searchPlaces(postalCode.code);
    expect(place.name).toBe(`${postalCode.code} ${postalCode.placeName}`);
    expect(getDistanceM(place, postalCode)).toBeLessThan(400);
  });

  test('the stable is found by its name', () => {
    expect(getDistanceM(searchPlaces(stable.name)[0], stable)).toBeLessThan(1);
  });

  test('the route beside the main road follows the parallel track', () => {
    const route = planRoute(graph, parallelTrack);
    expect(getDistanceToRouteM(route, parallelTrack.trackMidpoint)).toBeLessThan(2);
    expect(getDistanceToRouteM(route, parallelTrack.roadMidpoint)).toBeGreaterThan(50);
  });

  test('the route beside the steps passes their top', () => {
    expect(getDistanceToRouteM(planRoute(graph, besideSteps), besideSteps.steps)).toBeLessThan(1);
  });

  test('the left-turn route has that one turn', () => {
    const { points, instructions } = planRoute(graph, leftTurn);
    expect(instructions.map(({ type }) => type)).toEqual(['left', 'arrive']);
    expect(getDistanceM(points[instructions[0].atIndex], leftTurn.turn)).toBeLessThan(1);
  });
});

describe('network', () => {
  test.each(VILLAGES)('connects the stable to $name', ({ center }) => {
    const end = getPosition(center);
    expect(getDistanceToRouteM(planRoute(graph, { start: stable, end }), end)).toBeLessThan(1);
  });

  test.each([5_000, 10_000, 20_000])(
    'has three loops of about %d m from the stable',
    (distanceM) => {
      const loops = planLoops(graph, { start: stable, distanceM });
      expect(loops).toHaveLength(3);
      expect(Math.abs(loops[0].distanceM / distanceM - 1)).toBeLessThan(0.05);
    },
  );
});
