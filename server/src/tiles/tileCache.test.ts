import { expect, test, vi } from 'vitest';
import { createTileCache } from './tileCache';

const getAddress = (x) => ({ z: 15, x, y: 0 });
const createRenderer = () => vi.fn(async () => new Uint8Array(100));

test('renders a tile once for concurrent and later requests', async () => {
  const renderTile = createRenderer();
  const getTile = createTileCache(renderTile, 1_000);
  await Promise.all([getTile(getAddress(1)), getTile(getAddress(1))]);
  await getTile(getAddress(1));
  expect(renderTile).toHaveBeenCalledTimes(1);
});

test('evicts the least recently used tile beyond maxSizeBytes', async () => {
  const renderTile = createRenderer();
  const getTile = createTileCache(renderTile, 250);
  for (const x of [1, 2, 1, 3, 1, 2]) await getTile(getAddress(x));
  expect(renderTile.mock.calls.map(([{ x }]) => x)).toEqual([1, 2, 3, 2]);
});

test('answers every request when more tiles are pending than fit', async () => {
  const getTile = createTileCache(createRenderer(), 100);
  const images = await Promise.all([1, 2, 3, 4].map((x) => getTile(getAddress(x))));
  expect(images.map(({ length }) => length)).toEqual([100, 100, 100, 100]);
});

test('does not cache a failure', async () => {
  const getTile = createTileCache(createRenderer().mockRejectedValueOnce(new Error('busy')), 1_000);
  await expect(getTile(getAddress(1))).rejects.toThrow('busy');
  expect(await getTile(getAddress(1))).toHaveLength(100);
});
