import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createTestDirectory } from '../testing/testExtract';
import { findRegionsAt } from './findRegions';
import { FORMAT_VERSION } from './manifest';
import { listRegions, openRegion, readRegionFile } from './readRegion';
import { writeRegion } from './writeRegion';

const BOUNDS = { minLat: 48, minLon: 9, maxLat: 49, maxLon: 10 };
const REIMPORT_COMMAND = 'npm run region:import -- <file or URL> --country DE --name home';

/** Writes a region each of whose files holds the single byte `version`. */
function writeVersion(regionDirectory: string, version: number, name = 'home') {
  const bytes = Uint8Array.of(version);
  const files = { graph: bytes, map: bytes, places: bytes, settlements: bytes };
  return writeRegion(regionDirectory, name, {
    country: 'DE',
    bounds: BOUNDS,
    extractTimestamp: null,
    files,
  });
}

describe('listing', () => {
  test('lists regions by name', async () => {
    const directory = createTestDirectory();
    await writeVersion(directory, 1, 'west');
    await writeVersion(directory, 1, 'east');
    expect(await listRegions(directory)).toMatchObject([{ name: 'east' }, { name: 'west' }]);
  });

  test('lists nothing for a missing directory', async () => {
    expect(await listRegions(path.join(createTestDirectory(), 'missing'))).toEqual([]);
  });

  test('skips stray files and an import that was killed before its manifest', async () => {
    const directory = createTestDirectory();
    writeFileSync(path.join(directory, '.DS_Store'), '');
    mkdirSync(path.join(directory, 'home/0123456789abcdef'), { recursive: true });
    expect(await listRegions(directory)).toEqual([]);
  });
});

describe('replacing', () => {
  test('opens the new revision', async () => {
    const directory = createTestDirectory();
    await writeVersion(directory, 1);
    await writeVersion(directory, 2);
    expect(readRegionFile(await openRegion(directory, 'home'), 'graph')).toEqual(Uint8Array.of(2));
  });

  test('keeps the previous revision readable for a running server', async () => {
    const directory = createTestDirectory();
    const previous = await writeVersion(directory, 1);
    await writeVersion(directory, 2);
    await writeVersion(directory, 2);
    expect(readRegionFile(previous, 'graph')).toEqual(Uint8Array.of(1));
  });

  test('removes all older revisions', async () => {
    const directory = createTestDirectory();
    await writeVersion(directory, 1);
    const previous = await writeVersion(directory, 2);
    const current = await writeVersion(directory, 3);
    expect(readdirSync(path.join(directory, 'home')).sort()).toEqual(
      [previous.revision, current.revision, 'manifest.json'].sort(),
    );
  });

  test('repairs a corrupt file when the same extract is imported again', async () => {
    const directory = createTestDirectory();
    truncateSync(path.join((await writeVersion(directory, 1)).directory, 'map.bin'));
    expect(readRegionFile(await writeVersion(directory, 1), 'map')).toEqual(Uint8Array.of(1));
  });
});

describe('validation', () => {
  test('a format mismatch names both versions and the command to run', async () => {
    const directory = createTestDirectory();
    await writeVersion(directory, 1);
    const manifestPath = path.join(directory, 'home/manifest.json');
    writeFileSync(
      manifestPath,
      readFileSync(manifestPath, 'utf8').replace(FORMAT_VERSION, '0.0.0'),
    );

    await expect(listRegions(directory)).rejects.toThrow(
      `has format version 0.0.0, expected ${FORMAT_VERSION}. Import it again: ${REIMPORT_COMMAND}`,
    );
  });

  test('a truncated file is found when the region is opened', async () => {
    const directory = createTestDirectory();
    truncateSync(path.join((await writeVersion(directory, 1)).directory, 'map.bin'));
    await expect(listRegions(directory)).rejects.toThrow('has 0 bytes in map.bin, expected 1');
  });

  test('a changed byte is found when the file is read', async () => {
    const region = await writeVersion(createTestDirectory(), 1);
    writeFileSync(path.join(region.directory, 'graph.bin'), Uint8Array.of(9));
    expect(() => readRegionFile(region, 'graph')).toThrow('checksum mismatch in graph.bin');
  });
});

describe('findRegionsAt', () => {
  const west = { bounds: BOUNDS };
  const east = { bounds: { ...BOUNDS, minLon: 9.8, maxLon: 11 } };

  test('puts the region whose edge is farthest from the point first', () => {
    expect(findRegionsAt([west, east], { lat: 48.5, lon: 9.95 })).toEqual([east, west]);
  });

  test.each([
    [49.008, [west]],
    [49.01, []],
  ])('reaches 1 km past the bounds: latitude %d', (lat, expected) => {
    expect(findRegionsAt([west, east], { lat, lon: 9.5 })).toEqual(expected);
  });
});
