import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { packMapArchive, unpackMapArchive } from './mapArchive';

const clip = {
  name: 'sample',
  bounds: { minLat: 48, minLon: 8, maxLat: 49, maxLon: 9 },
  extractTimestamp: null,
  graphFormatVersion: 1,
};
const archive = {
  graphs: [{ clip, bytes: Uint8Array.of(1, 2, 3) }],
  tiles: new Map([['15/1/2', Uint8Array.of(4, 5)]]),
};

test('unpacks what was packed', () => {
  expect(unpackMapArchive(packMapArchive(archive))).toEqual(archive);
});

test('rejects an archive truncated at any length', () => {
  const bytes = packMapArchive(archive);
  for (let length = 0; length < bytes.length; length++) {
    expect(() => unpackMapArchive(bytes.slice(0, length))).toThrow();
  }
});

test('ignores entries whose name is not a tile key', () => {
  const bytes = zipSync({ 'manifest.json': strToU8('{"clips":[]}'), '../1/2': Uint8Array.of(1) });
  expect(unpackMapArchive(bytes).tiles.size).toBe(0);
});
