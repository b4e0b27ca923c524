import { planRoute } from '@hoofway/routing';
import { expect, test } from 'vitest';
import { createTestGraph, getTestPoint, getTestPosition } from '../../../dev/routing/testGraph';
import { reverseLoop } from './reverseLoop';

const TRACK = { highway: 'track' };
const ONE_WAY = { highway: 'residential', oneway: 'yes' };

function parsePath(text: string) {
  return text.split(' ').map((position) => position.split(',').map(Number));
}

function createWay(tags, pathText: string) {
  return { tags, path: parsePath(pathText) };
}

/** Reverses the loop that leads through the positions of `pathText` in order. */
function reversePath(network, pathText: string) {
  const graph = createTestGraph(network);
  const [start, ...waypoints] = parsePath(pathText).map((position) => getTestPoint(position));
  const reversed = reverseLoop(graph, planRoute(graph, { start, waypoints, end: start }));
  const path = reversed.points.map((point) => getTestPosition(point).join()).join(' ');
  return { ...reversed, path };
}

const CLOCKWISE = '0,0 0,1000 1000,1000 1000,0';
const ANTICLOCKWISE_RING = '0,0 1000,0 1000,1000 0,1000 0,0';
const RING = createWay(TRACK, ANTICLOCKWISE_RING);

test('follows the loop and ignores a shortcut', () => {
  const ways = [RING, createWay(TRACK, '0,0 1000,1000')];
  expect(reversePath({ ways }, CLOCKWISE)).toMatchObject({
    path: ANTICLOCKWISE_RING,
    unreversedM: 0,
    waypoints: [],
  });
});

test('turns left where the loop turned right', () => {
  const ways = [RING, createWay(TRACK, '1500,1000 1000,1000 1000,1500')];
  const { instructions } = reversePath({ ways }, CLOCKWISE);
  expect(instructions.map(({ type }) => type)).toEqual(['left', 'arrive']);
});

test('places hazards along the new direction', () => {
  const nodes = [{ tags: { barrier: 'gate' }, position: [0, 1_000] }];
  expect(reversePath({ ways: [RING], nodes }, CLOCKWISE).hazards).toEqual([
    { type: 'gate', atIndex: 3 },
  ]);
});

test('bypasses a one-way without riding up to it and back', () => {
  const ways = [
    createWay(TRACK, '0,0 0,1000 200,1000 300,1000 400,1000'),
    createWay(ONE_WAY, '400,1000 500,1000 600,1000'),
    createWay(TRACK, '600,1000 700,1000 800,1000 1000,1000 1000,0 0,0'),
    createWay(TRACK, '200,1000 500,1500 800,1000'),
  ];
  expect(reversePath({ ways }, '0,0 0,1000 500,1000 1000,0')).toMatchObject({
    path: '0,0 1000,0 1000,1000 800,1000 500,1500 200,1000 0,1000 0,0',
    unreversedM: 600,
  });
});

test('leaves and returns by the private drive of the start', () => {
  const ways = [RING, createWay({ ...TRACK, access: 'private' }, '-200,0 -100,0 0,0')];
  expect(reversePath({ ways }, `-200,0 ${CLOCKWISE}`).path).toBe(
    `-200,0 -100,0 ${ANTICLOCKWISE_RING} -100,0 -200,0`,
  );
});

test('keeps the direction of a loop that is one-way throughout', () => {
  const ways = [createWay(ONE_WAY, `${CLOCKWISE} 0,0`)];
  expect(reversePath({ ways }, CLOCKWISE)).toMatchObject({
    path: `${CLOCKWISE} 0,0`,
    unreversedM: 4_000,
  });
});

test('keeps a loop whole if no part of it can be ridden in reverse', () => {
  const ways = [
    createWay(ONE_WAY, '1000,0 0,0 0,1000'),
    createWay(TRACK, '0,1000 250,1000 500,1000 750,1000 1000,1000'),
    createWay(ONE_WAY, '1000,1000 2000,1000 2000,0 1000,0'),
    createWay(ONE_WAY, '1000,1000 1000,0'),
  ];
  expect(reversePath({ ways }, '0,0 500,1000 2000,0')).toMatchObject({
    distanceM: 6_000,
    unreversedM: 6_000,
  });
});
