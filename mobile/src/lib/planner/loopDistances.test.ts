import { loopRequestSchema } from '@hoofway/core';
import { convertLengthToMeters, getLoopLengthRange, listLoopLengths } from './loopDistances';

test.each(['km', 'mi'] as const)('the server accepts both ends of the range in %s', (units) => {
  for (const length of Object.values(getLoopLengthRange(units))) {
    const request = { start: { lat: 0, lon: 0 }, distanceM: convertLengthToMeters(length, units) };
    expect(loopRequestSchema.safeParse(request).success).toBe(true);
  }
});

test('a custom length replaces the longest preset', () => {
  expect(listLoopLengths(6, 'km', 4)).toEqual([5, 6, 8, 12]);
});
