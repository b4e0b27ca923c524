import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getTileAt, projectToMercator } from '@hoofway/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getTestDataPath } from '../../../../dev/testData';
import { importRegion } from '../importer/importRegion';
import { AREA_STYLES } from './mapStyle';
import { TILE_SIZE_PT } from './planarGeometry';
import { createRegionRenderer } from './regionRenderer';
import { readColor } from './testing/testMap';

const ZOOM = 14;

let regionDirectory, renderer;

/** The share of forest colour in the 40 points east of `point`, where ways cover only a few. */
function getForestShare(point) {
  const tile = getTileAt(point, ZOOM);
  const canvas = renderer.drawTile(tile);
  const { x, y } = projectToMercator(point);
  const left = Math.min(TILE_SIZE_PT - 40, (x * 2 ** ZOOM - tile.x) * TILE_SIZE_PT);
  const top = (y * 2 ** ZOOM - tile.y) * TILE_SIZE_PT;
  const colors = Array.from({ length: 40 }, (_, index) => readColor(canvas, [left + index, top]));
  return colors.filter((color) => color === AREA_STYLES.forest.fill).length / colors.length;
}

beforeAll(async () => {
  regionDirectory = await mkdtemp(path.join(tmpdir(), 'hoofway-tiles-'));
  const source = getTestDataPath('osm/de-herrenberg.osm.pbf');
  renderer = createRegionRenderer([await importRegion({ source, regionDirectory, country: 'DE' })]);
});
afterAll(() => rm(regionDirectory, { recursive: true }));

test('fills the Schönbuch forest, which the edge of the extract cuts', () => {
  expect(getForestShare({ lat: 48.612, lon: 8.915 })).toBeGreaterThan(0.6);
});

test('does not extend a cut forest over the fields north of Kuppingen', () => {
  expect(getForestShare({ lat: 48.62, lon: 8.85 })).toBe(0);
});
