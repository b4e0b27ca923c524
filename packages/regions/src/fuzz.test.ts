/** Corrupts extracts and region files at random. The only allowed failure is a RegionError. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  encodeBlocks,
  encodeFileBlock,
  encodeOsmPbf,
} from '../../../dev/sampleRegion/encodeOsmPbf';
import { buildRegionContent } from './importer/buildRegionContent';
import { loadPlaceRecords, loadSettlements } from './places/placeRecord';
import { readPostalCodeFile } from './places/postalCodeFile';
import { RegionError } from './regionError';
import { listRegions, loadRegionGraph, readRegionFile } from './store/readRegion';
import {
  createDocument,
  createNode,
  createTestDirectory,
  createWay,
  DIAGONAL_TRACK,
  importDocument,
  writeTestFile,
} from './testing/testExtract';

const RUN_OPTIONS = { seed: 1, numRuns: 200, timeout: 10_000 };
const MAX_RSS_KB = 600_000;

const DOCUMENT = {
  ...createDocument([
    DIAGONAL_TRACK,
    createWay({ highway: 'residential', name: 'Mühlweg' }, [5_000, 5_000], [5_400, 5_000]),
    createWay({ building: 'yes', 'addr:postcode': '71083' }, [90, 0], [99, 0], [99, 9], [90, 0]),
    createNode({ barrier: 'gate' }, 5_000, 5_000),
    createNode({ place: 'village', name: 'Kayh' }, 5_200, 5_100),
  ]),
  bounds: { minLat: 48, minLon: 9, maxLat: 48.1, maxLon: 9.15 },
  timestamp: '2026-01-01T00:00:00Z',
  relations: [{ id: 1, tags: { type: 'multipolygon', landuse: 'forest' }, wayIds: [1, 2] }],
};

/** `original` with a few bytes overwritten, inserted or deleted, or with its end cut off. */
function createCorruptions(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(original.length - 1)),
    deleteCount: fc.constantFrom(1, 1, 1, 1, 0, 2, original.length),
    inserted: fc.oneof(
      { weight: 4, arbitrary: fc.uint8Array({ minLength: 1, maxLength: 1 }) },
      { weight: 1, arbitrary: fc.uint8Array({ maxLength: 10 }) },
    ),
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const bytes = [...original];
    for (const { offset, deleteCount, inserted } of edits)
      bytes.splice(offset, deleteCount, ...inserted);
    return Uint8Array.from(bytes);
  });
}

/** Writes each input to `filePath` and calls `readFile`. Some inputs must be rejected. */
async function fuzzFile(
  filePath: string,
  inputs: fc.Arbitrary<Uint8Array>,
  readFile: () => Promise<unknown>,
) {
  let rejectionCount = 0;
  await fc.assert(
    fc.asyncProperty(inputs, async (bytes) => {
      writeFileSync(filePath, bytes);
      await readFile().catch((error) => {
        if (!(error instanceof RegionError)) throw error;
        rejectionCount++;
      });
    }),
    RUN_OPTIONS,
  );
  expect(rejectionCount).toBeGreaterThan(0);
  expect(process.resourceUsage().maxRSS).toBeLessThan(MAX_RSS_KB);
}

function fuzzExtract(extracts: fc.Arbitrary<Uint8Array>) {
  const filePath = writeTestFile('');
  const options = {
    filePath,
    source: filePath,
    country: 'DE',
    postalCodeFile: null,
    onProgress() {},
  };
  return fuzzFile(filePath, extracts, () => buildRegionContent(options));
}

test('the importer does not crash on a corrupt extract file', async () => {
  await fuzzExtract(createCorruptions(encodeOsmPbf(DOCUMENT)));
});

// zlib's checksum catches most damage to a file, so these corrupt a block before compression.
test.each([
  ['header', 0],
  ['node', 1],
  ['way', 2],
  ['relation', 3],
])('the importer does not crash on a corrupt %s block', async (_, blockIndex) => {
  const blocks = encodeBlocks(DOCUMENT);
  const encodeWithBlock = (corruptContent: Uint8Array) =>
    Buffer.concat(
      blocks.map(({ type, content }, index) =>
        encodeFileBlock(type, index === blockIndex ? corruptContent : content),
      ),
    );
  await fuzzExtract(createCorruptions(blocks[blockIndex].content).map(encodeWithBlock));
});

test.each(['../manifest.json', 'graph.bin', 'map.bin', 'places.json', 'settlements.json'])(
  'the region loader does not crash on a corrupt %s',
  async (fileName) => {
    const regionDirectory = createTestDirectory();
    const { directory } = await importDocument(DOCUMENT, { regionDirectory });
    const filePath = path.join(directory, fileName);
    await fuzzFile(filePath, createCorruptions(readFileSync(filePath)), async () => {
      const [region] = await listRegions(regionDirectory);
      loadRegionGraph(region);
      readRegionFile(region, 'map');
      loadPlaceRecords(region);
      loadSettlements(region);
    });
  },
);

test('the postal code reader does not crash on a corrupt file', async () => {
  const filePath = writeTestFile('zipcode,place,lat,lon\n71083,"Herrenberg, Kayh",48.59,8.87\n');
  await fuzzFile(filePath, createCorruptions(readFileSync(filePath)), () =>
    readPostalCodeFile(filePath),
  );
});
