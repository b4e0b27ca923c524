import { expect, test } from 'vitest';
import { getExtractBounds } from './extractBounds';

const DATA_BOUNDS = { minLat: 48, minLon: 9, maxLat: 48.1, maxLon: 9.1 };
const HIGHWAY_ENDS = Array.from({ length: 1_000 }, (_, index) =>
  index % 2 ? { lat: 48, lon: 9 } : { lat: 48.1, lon: 9.1 },
);

test('takes the header bounds when ways reach past them', () => {
  const headerBounds = { minLat: 48.01, minLon: 9.01, maxLat: 48.09, maxLon: 9.09 };
  expect(getExtractBounds(headerBounds, HIGHWAY_ENDS)).toEqual(headerBounds);
});

test('shrinks header bounds that span the planet to the data', () => {
  const headerBounds = { minLat: -90, minLon: -180, maxLat: 90, maxLon: 180 };
  expect(getExtractBounds(headerBounds, HIGHWAY_ENDS).maxLat).toBeCloseTo(48.118, 3);
});

test('ignores header bounds that miss the data', () => {
  const headerBounds = { minLat: 0, minLon: 0, maxLat: 0, maxLon: 0 };
  expect(getExtractBounds(headerBounds, HIGHWAY_ENDS)).toEqual(DATA_BOUNDS);
});

test('ignores header bounds that hold only one part of a merged extract', () => {
  const headerBounds = { minLat: 48, minLon: 9, maxLat: 48.05, maxLon: 9.05 };
  expect(getExtractBounds(headerBounds, HIGHWAY_ENDS)).toEqual(DATA_BOUNDS);
});

test('ignores the far end of a long way when there are no header bounds', () => {
  expect(getExtractBounds(null, [...HIGHWAY_ENDS, { lat: 49, lon: 8 }])).toEqual(DATA_BOUNDS);
});
