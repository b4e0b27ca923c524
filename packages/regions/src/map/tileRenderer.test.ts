import { loadImage } from '@napi-rs/canvas';
import { getBounds } from '@hoofway/core';
import { expect, test, vi } from 'vitest';
import { AREA_STYLES, MAP_COLORS } from './mapStyle';
import { createRectangle, createTestSource, getPoint, readColor, TILE } from './testing/testMap';
import { createTileRenderer } from './tileRenderer';

const MEADOW = { landuse: 'meadow' };
const WATER = { natural: 'water' };
const EAST_TILE = { ...TILE, x: TILE.x + 1 };

const drawTile = (content, tile = TILE) =>
  createTileRenderer([createTestSource(content)]).drawTile(tile);
const createBounds = (...box) => getBounds(createRectangle(...box).map(getPoint));

/** The colours of a column of the tile, one per display point. */
const readColumn = (canvas, x) => Array.from({ length: 256 }, (_, y) => readColor(canvas, [x, y]));

test('encodes a tile as a 512 px WebP image', async () => {
  const bytes = await createTileRenderer([createTestSource({})]).renderTile(TILE);
  expect(bytes.toString('latin1', 8, 12)).toBe('WEBP');
  expect(await loadImage(bytes)).toMatchObject({ width: 512, height: 512 });
});

test('leaves the inner ring of a multipolygon unfilled', () => {
  const rings = [createRectangle(-900, -900, 900, 900), createRectangle(100, 100, 150, 150)];
  const canvas = drawTile({ multipolygons: [[MEADOW, rings]] });
  expect(readColor(canvas, [50, 50])).toBe(AREA_STYLES.meadow.fill);
  expect(readColor(canvas, [125, 125])).toBe(MAP_COLORS.land);
});

test('fills a multipolygon whose other members lie outside the extract', () => {
  const outline = createRectangle(100, -500, 600, 100).slice(2);
  const canvas = drawTile({
    multipolygons: [[MEADOW, [outline]]],
    bounds: createBounds(-400, -400, 400, 400),
  });
  expect(readColor(canvas, [200, 50])).toBe(AREA_STYLES.meadow.fill);
  expect(readColor(canvas, [50, 200])).toBe(MAP_COLORS.land);
});

test('draws a small area over the larger one that encloses it', () => {
  const ways = [
    [MEADOW, createRectangle(100, 100, 150, 150)],
    [{ landuse: 'forest' }, createRectangle(0, 0, 250, 250)],
  ];
  expect(readColor(drawTile({ ways }), [125, 125])).toBe(AREA_STYLES.meadow.fill);
});

test('draws the edge of a road whose centre line lies in the next tile', () => {
  const road = createRectangle(258, 0, 258, 250).slice(1, 3);
  const canvas = drawTile({ ways: [[{ highway: 'motorway' }, road]] });
  expect(readColor(canvas, [255, 100])).not.toBe(MAP_COLORS.land);
});

test('draws the same dashes on both sides of a tile edge', () => {
  const path = createRectangle(256, -333, 256, 400).slice(1, 3);
  const content = { ways: [[{ highway: 'bridleway' }, path]] };
  const [westDashes, eastDashes] = [
    readColumn(drawTile(content), 255.5),
    readColumn(drawTile(content, EAST_TILE), 0),
  ].map((colors) => colors.map((color) => color === MAP_COLORS.bridleway));
  expect(new Set(westDashes)).toEqual(new Set([true, false]));
  expect(eastDashes).toEqual(westDashes);
});

test('draws a name that crosses a tile edge in both tiles', () => {
  const content = { nodes: [[{ place: 'village', name: 'Oberjesingen' }, [256, 100]]] };
  expect(readColumn(drawTile(content), 250)).toContain(MAP_COLORS.halo);
  expect(readColumn(drawTile(content, EAST_TILE), 6)).toContain(MAP_COLORS.halo);
});

test('omits a name that would reach into a tile outside coverage', () => {
  const canvas = drawTile({
    nodes: [[{ place: 'village', name: 'Oberjesingen' }, [245, 100]]],
    bounds: createBounds(0, 0, 250, 256),
  });
  expect(new Set(readColumn(canvas, 240))).toEqual(new Set([MAP_COLORS.land]));
});

test('draws two regions in one tile and leaves the gap transparent', () => {
  const sources = [
    [MEADOW, [0, 0, 100, 256]],
    [WATER, [150, 0, 256, 256]],
  ].map(([tags, box]) =>
    createTestSource({ ways: [[tags, createRectangle(...box)]], bounds: createBounds(...box) }),
  );
  const canvas = createTileRenderer(sources).drawTile(TILE);
  expect([50, 125, 200].map((x) => readColor(canvas, [x, 100]))).toEqual([
    AREA_STYLES.meadow.fill,
    'transparent',
    AREA_STYLES.water.fill,
  ]);
});

test('does not load a region that is far from the tile', () => {
  const distantSource = { bounds: createBounds(9_000, 0, 9_500, 500), loadMap: vi.fn() };
  createTileRenderer([createTestSource({}), distantSource]).drawTile(TILE);
  expect(distantSource.loadMap).not.toHaveBeenCalled();
});
