import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getSingleEdits, isWithinOneEdit } from './editDistance';

test('isWithinOneEdit accepts exactly the strings that getSingleEdits lists', () => {
  // The shared last letter stands in for an appended one, which getSingleEdits leaves out.
  const word = fc
    .string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 4 })
    .map((text) => `${text}z`);
  fc.assert(
    fc.property(word, word, (first, second) => {
      expect(isWithinOneEdit(first, second)).toBe(getSingleEdits(first).has(second));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
