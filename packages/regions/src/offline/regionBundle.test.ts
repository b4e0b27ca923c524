import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  getBounds,
  getTileKey,
  listTilesInBounds,
  padBounds,
  unpackMapArchive,
} from '@hoofway/core';
import { loadGraph } from '@hoofway/routing';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ensureSampleRegion } from '../../../../dev/sampleRegion/ensureSampleRegion';
import { SAMPLE_LANDMARKS } from '../../../../dev/sampleRegion/landmarks';
import { writeRegionBundle } from './regionBundle';

let outputDirectory;

/** Bundles the sample region with its bounds replaced by a square around the stable. */
async function writeBundle(radiusM) {
  const { region } = await ensureSampleRegion();
  const bounds = padBounds(getBounds([SAMPLE_LANDMARKS.stable]), radiusM);
  const outputPath = path.join(outputDirectory, 'region.zip');
  await writeRegionBundle({ ...region, bounds }, outputPath);
  return { bounds, ...unpackMapArchive(await readFile(outputPath)) };
}

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'hoofway-bundle-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

test('writes the tiles up to zoom 15 and the graph of the bounds', async () => {
  const { bounds, tiles, graphs } = await writeBundle(300);
  expect([...tiles.keys()]).toEqual(listTilesInBounds(bounds, 15).map(getTileKey));
  expect(loadGraph(graphs[0].bytes).bounds).toEqual(bounds);
});

test.each([40e3, 2_000e3])(
  'refuses a region of radius %i m and writes nothing',
  async (radiusM) => {
    await expect(writeBundle(radiusM)).rejects.toThrow('a bundle holds at most 4000');
    expect(await readdir(outputDirectory)).toEqual([]);
  },
);
