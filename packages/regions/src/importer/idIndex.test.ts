import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IdIndex, NOT_FOUND } from './idIndex';

const idLists = fc.array(fc.integer({ min: -300, max: 300 }), { maxLength: 400, size: 'max' });

test.each([
  ['sorted', idLists.map((ids) => ids.toSorted((first, second) => first - second))],
  ['unsorted', idLists],
])('agrees with indexOf on %s ids with duplicates', (_, addedIdLists) => {
  fc.assert(
    fc.property(addedIdLists, idLists, (addedIds, queriedIds) => {
      const idIndex = new IdIndex();
      for (const id of addedIds) idIndex.addId(id);
      const distinctIds = [...new Set(addedIds)];
      expect(queriedIds.map((id) => idIndex.getIndex(id))).toEqual(
        queriedIds.map((id) => distinctIds.indexOf(id)),
      );
    }),
    { seed: 1 },
  );
});

test('tells apart ids that differ only above 32 bits', () => {
  const idIndex = new IdIndex();
  idIndex.addId(1);
  expect(idIndex.getIndex(2 ** 32 + 1)).toBe(NOT_FOUND);
});

test('gives no second index to a duplicate id', () => {
  const idIndex = new IdIndex();
  expect([idIndex.addId(8), idIndex.addId(8), idIndex.addId(9)]).toEqual([0, NOT_FOUND, 1]);
});
