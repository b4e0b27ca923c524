import { offsetPoint } from '@hoofway/core';
import { describeRouteGaps, findRouteGaps } from './routeGaps';

const getPoint = (eastM: number, northM: number) =>
  offsetPoint({ lat: 48.6, lon: 8.8 }, eastM, northM);

/** The gaps of a route that leads 1 km north, for points that lie east of it. */
function findGaps({ startM = 0, endM = 0, waypoints = [] }) {
  return findRouteGaps({
    points: [getPoint(0, 0), getPoint(0, 1_000)],
    waypoints,
    requestedEndpoints: { start: getPoint(startM, 0), end: getPoint(endM, 1_000) },
  });
}

test('a point within 20 m of the route has no gap', () => {
  expect(findGaps({ startM: 15, endM: 25 }).map(({ role }) => role)).toEqual(['end']);
});

test('a waypoint connects to the nearest point of the line', () => {
  expect(findGaps({ waypoints: [getPoint(300, 500)] })).toMatchObject([
    { role: 'waypoint', lengthM: expect.closeTo(300, 0) },
  ]);
});

test('a route without requested endpoints has no gaps', () => {
  expect(findRouteGaps({ points: [getPoint(0, 0), getPoint(0, 1_000)], waypoints: [] })).toEqual(
    [],
  );
});

test.each([
  [{ startM: 300 }, 'Starts 300 m from your point.'],
  [{ endM: 450 }, 'Ends 450 m short of your point.'],
  [{ startM: 200, endM: 200 }, 'Starts and ends 200 m from your point.'],
  [{ startM: 120, endM: 400 }, 'Starts 120 m and ends 400 m from your points.'],
])('describes %j', (offsets, expectedText) => {
  expect(describeRouteGaps(findGaps(offsets), 'km')).toContain(expectedText);
});

test('a gap under 100 m is not described', () => {
  expect(describeRouteGaps(findGaps({ startM: 90 }), 'km')).toBeNull();
});
