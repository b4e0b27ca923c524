import { offsetPoint } from '@hoofway/core';
import { getThumbnailLayout } from './thumbnail';

const ORIGIN = { lat: 48.6, lon: 8.8 };
const EDGE_LENGTH = 76;

test.each([0, 300, 5_000, 60_000])(
  'at most four tiles cover the thumbnail of a %i m line',
  (lengthM) => {
    const { tiles } = getThumbnailLayout([ORIGIN, offsetPoint(ORIGIN, lengthM, 0)], EDGE_LENGTH);
    const { frame: first } = tiles[0];
    const { frame: last } = tiles[tiles.length - 1];
    expect(tiles.length).toBeLessThanOrEqual(4);
    expect(Math.max(first.left, first.top)).toBeLessThanOrEqual(0);
    expect(Math.min(last.left + last.width, last.top + last.height)).toBeGreaterThanOrEqual(
      EDGE_LENGTH,
    );
  },
);

test('the path spans the thumbnail less its padding', () => {
  const { path } = getThumbnailLayout([ORIGIN, offsetPoint(ORIGIN, 5_000, 0)], EDGE_LENGTH);
  expect(path).toBe('M10.0 38.0L66.0 38.0');
});
