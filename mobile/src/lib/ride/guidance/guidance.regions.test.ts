import { planRoute } from '@hoofway/routing';
import { beforeAll, describe, expect, it } from 'vitest';
import { RideSession } from '../../../../../dev/simulation/RideSession';
import { GAIT_SPEEDS_MPS, simulateRide } from '../../../../../dev/simulation/simulateFixes';
import { loadExtract } from '../../../../../bench/routing/extracts';
import { tryPlanning } from '../../../../../bench/routing/samples';
import { rideRoutes, sampleRoutes } from '../../../../../bench/guidance/realRoutes';

const ROUTE_COUNT = 8;
/** A shorter way to another route's start may lie entirely on the route. */
const MIN_WRONG_WAY_M = 2_000;

describe.each(['de-north-bayreuth', 'de-herrenberg'])('routes and loops in %s', (name) => {
  let graph;
  let routes;
  beforeAll(async () => {
    const extract = await loadExtract(name);
    graph = extract.graph;
    routes = sampleRoutes(extract, ROUTE_COUNT, 1);
  });

  it.each(Object.entries(GAIT_SPEEDS_MPS))(
    'are guided at a %s with 8 m of GPS error',
    (_, speedMps) => {
      const expectedResult = {
        unannouncedTurnCount: 0,
        repeatedPromptCount: 0,
        offRouteCueCount: 0,
        hasArrived: true,
      };

      expect(rideRoutes(routes, speedMps, 1)).toMatchObject(
        Array(ROUTE_COUNT).fill(expectedResult),
      );
    },
  );

  it.each([
    ['on the graph', true],
    ['along the own track', false],
  ])('are rejoined %s after a wrong turn, and ridden to their end', (_, hasGraph) => {
    const findRoute = (request) => (hasGraph ? tryPlanning(() => planRoute(graph, request)) : null);
    const results = routes.map((route, seed) => {
      const session = new RideSession({ startMs: 0, route, findRoute });
      const ridePoints = (points) =>
        simulateRide(points, { startMs: session.nowMs + 1_000, speedMps: 3, errorM: 5, seed });
      const { atIndex } = route.instructions[0];
      const wrongWay = routes
        .map(({ points }) => planRoute(graph, { start: route.points[atIndex], end: points[0] }))
        .find(({ distanceM }) => distanceM > MIN_WRONG_WAY_M);
      for (const fix of ridePoints([...route.points.slice(0, atIndex), ...wrongWay.points])) {
        if (session.route.rejoinIndex === 0) session.deliverFixes([fix]);
      }
      session.deliverFixes(ridePoints(session.route.points));
      const cues = session.getEffects('vibrate').filter(({ cue }) => cue === 'offRoute');
      return [cues.length, session.view.guidanceStatus];
    });

    expect(results).toEqual(Array(ROUTE_COUNT).fill([1, 'arrived']));
  });
});
