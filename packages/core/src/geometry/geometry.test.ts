import { expect, test } from 'vitest';
import {
  containsPoint,
  getBearingDeg,
  getBounds,
  getCompassDirection,
  getDestinationPoint,
  getDistanceM,
  getPathLengthM,
  getTurnAngleDeg,
  offsetPoint,
  padBounds,
  projectOntoSegment,
  projectToMercator,
  simplifyPath,
  unprojectFromMercator,
} from '..';

const ORIGIN = { lat: 48.6, lon: 8.87 };
const createPoint = (eastM, northM) => offsetPoint(ORIGIN, eastM, northM);

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 10, lon: 5 }, { lat: 11, lon: 5 })).toBeCloseTo(111_195, 0);
});

test('a destination point lies at the given bearing', () => {
  expect(getBearingDeg(ORIGIN, getDestinationPoint(ORIGIN, 250, 500))).toBeCloseTo(250, 1);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 180, 90],
])('the turn from %d to %d degrees is %d', (from, to, expected) => {
  expect(getTurnAngleDeg(from, to)).toBe(expected);
});

test('a bearing just under 360 degrees is north', () => {
  expect(getCompassDirection(355)).toBe('north');
});

test('projects a point perpendicularly onto a segment', () => {
  expect(projectOntoSegment(createPoint(25, 10), ORIGIN, createPoint(100, 0))).toEqual({
    fraction: expect.closeTo(0.25, 3),
    distanceM: expect.closeTo(10, 2),
  });
});

test('projects onto a zero-length segment', () => {
  expect(projectOntoSegment(createPoint(0, 10), ORIGIN, ORIGIN).distanceM).toBeCloseTo(10, 2);
});

test('an empty path has length 0', () => {
  expect(getPathLengthM([])).toBe(0);
});

test('simplification keeps a corner and drops a near-collinear point', () => {
  const points = [ORIGIN, createPoint(50, 1), createPoint(100, 0), createPoint(100, 100)];
  expect(simplifyPath(points, 5)).toEqual([points[0], points[2], points[3]]);
});

test.each([
  [99, true],
  [101, false],
])('bounds padded by 100 m contain a point at %d m: %s', (northM, expected) => {
  expect(containsPoint(padBounds(getBounds([ORIGIN]), 100), createPoint(0, northM))).toBe(expected);
});

test('the Mercator projection round-trips', () => {
  expect(getDistanceM(unprojectFromMercator(projectToMercator(ORIGIN)), ORIGIN)).toBeLessThan(
    0.001,
  );
});
