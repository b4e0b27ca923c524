import { expect, test } from 'vitest';
import { formatDistance, formatShortDistance } from './units';

test.each([
  ['km', '8.2 km'],
  ['mi', '5.1 mi'],
])('formats 8,200 m in %s', (units, expected) => {
  expect(formatDistance(8_200, units)).toBe(expected);
});

test.each([
  [8, 'km', '8 m'],
  [123, 'km', '120 m'],
  [996, 'km', '1.0 km'],
  [200, 'mi', '220 yd'],
  [1_609, 'mi', '1.0 mi'],
])('formats the short distance %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatShortDistance(distanceM, units)).toBe(expected);
});
