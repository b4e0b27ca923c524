import { normalizeRouteName, validateRouteName } from './routeName';

test('normalizeRouteName cleans pasted text', () => {
  expect(normalizeRouteName('  Mill\n\tloop ')).toBe('Mill loop');
});

test.each([
  [' \n', 'Give the route a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
  [` ${'x'.repeat(60)} `, undefined],
])('validateRouteName(%j) is %j', (text, expectedError) => {
  expect(validateRouteName(text)).toBe(expectedError);
});
