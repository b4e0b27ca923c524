import { describeLengthError, describeReversal } from './loopNotices';

test.each([
  [8_400, 8_000, 'km', null],
  [8_500, 8_000, 'km', '500 m longer than the 8 km you asked for.'],
  [14_200, 20_000, 'km', '5.8 km shorter than the 20 km you asked for.'],
  [11_265, 8_047, 'mi', '2.0 mi longer than the 5 mi you asked for.'],
])('describes %d m for a target of %d m in %s', (distanceM, targetM, units, expectedText) => {
  expect(describeLengthError({ distanceM }, targetM, units)).toBe(expectedText);
});

test.each([
  [undefined, null],
  [60, null],
  [400, expect.stringMatching(/^Not an exact reverse: 400 m /)],
])('describes an unreversedM of %s', (unreversedM, expectedText) => {
  expect(describeReversal({ unreversedM }, 'km')).toEqual(expectedText);
});

test('says so when no part of a loop is reversed', () => {
  const loop = { distanceM: 974, unreversedM: 974 };
  expect(describeReversal(loop, 'km')).toMatch(/^This loop can't be reversed/);
});
