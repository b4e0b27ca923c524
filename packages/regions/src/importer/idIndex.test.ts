import { expect, test } from 'vitest';
import { IdIndex, NOT_FOUND } from './idIndex';

test('finds each of many unordered ids after the table has grown', () => {
  const ids = Array.from({ length: 5_000 }, (_, index) =>
    index % 2 ? index * 2 ** 32 : -index - 1,
  );
  const idIndex = new IdIndex();
  for (const id of ids) idIndex.addId(id);
  expect(ids.map((id) => idIndex.getIndex(id))).toEqual([...ids.keys()]);
});

test('does not find an id that was never added', () => {
  const idIndex = new IdIndex();
  idIndex.addId(1);
  expect(idIndex.getIndex(2 ** 32 + 1)).toBe(NOT_FOUND);
});

test('gives no second index to a duplicate id', () => {
  const idIndex = new IdIndex();
  expect([idIndex.addId(8), idIndex.addId(8), idIndex.addId(9)]).toEqual([0, NOT_FOUND, 1]);
});
