import { expect, it } from 'vitest';
import { createWay, planTestRoute } from '../testing/testRoutes';

const NETWORK = createWay('track', '0,0 1000,0 2000,0');

it('snaps to the nearest point of an edge', () => {
  expect(planTestRoute([NETWORK], '320,40 2000,0').path).toBe('320,0 1000,0 2000,0');
});

it('skips an isolated way at 5 m for the network at 30 m', () => {
  const ways = [NETWORK, createWay('track', '50,35 150,35')];
  expect(planTestRoute(ways, '100,30 2000,0').path).toBe('100,0 1000,0 2000,0');
});

it('stays on an isolated track that holds both ends', () => {
  const ways = [NETWORK, createWay('track', '0,30 800,30')];
  expect(planTestRoute(ways, '100,28 700,28').path).toBe('100,30 700,30');
});

it('moves a waypoint beside a dead-end one-way to a way that can be left', () => {
  const ways = [NETWORK, createWay('residential', '1000,0 1100,100', { oneway: 'yes' })];
  expect(planTestRoute(ways, '0,0 1100,95 2000,0').path).toBe('0,0 1000,0 1100,0 2000,0');
});

it('does not snap to a forbidden way', () => {
  const ways = [NETWORK, createWay('footway', '1000,0 1000,100 0,100')];
  expect(planTestRoute(ways, '500,100 0,0').path).toBe('500,0 0,0');
});

it.each([
  ['outside_coverage', '0,0 90000,0', 1, 'end'],
  ['no_nearby_way', '0,600 2000,0', 0, 'start'],
  ['no_nearby_way', '0,0 500,0 1000,-600 2000,0', 2, 'waypoints[1]'],
  ['no_route', '0,1500 2000,0', 0, 'start'],
  ['no_route', '0,0 100,1500 2000,0', 1, 'waypoints[0]'],
])('throws %s for %s, naming point %i as %s', (code, stops, pointIndex, fieldName) => {
  const ways = [NETWORK, createWay('track', '0,1500 200,1500')];
  expect(() => planTestRoute(ways, stops)).toThrow(
    expect.objectContaining({ code, pointIndex, message: expect.stringContaining(fieldName) }),
  );
});

it('throws no_nearby_way on a graph without ways', () => {
  expect(() => planTestRoute([], '0,0 10,0')).toThrow(
    expect.objectContaining({ code: 'no_nearby_way' }),
  );
});
