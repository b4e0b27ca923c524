import { truncateSync } from 'node:fs';
import { planRoute } from '@hoofway/routing';
import { describe, expect, test } from 'vitest';
import {
  encodeBlocks,
  encodeFileBlock,
  encodeOsmPbf,
} from '../../../../dev/sampleRegion/encodeOsmPbf';
import { listRegions, loadRegionGraph } from '../store/readRegion';
import {
  createDocument,
  createNode,
  createTestDirectory,
  createWay,
  getPoint,
  importDocument,
  writeTestFile,
} from '../testing/testExtract';
import { MAX_EXTRACT_BYTES } from './extractSource';

const STRAIGHT_TRACK = createWay(
  { highway: 'track' },
  [0, 0],
  [900, 0],
  [1_800, 0],
  [2_700, 0],
  [3_600, 0],
);
const END_TO_END = { start: getPoint(0, 0), end: getPoint(3_600, 0) };

describe('content', () => {
  test('routes along an imported way', async () => {
    const region = await importDocument(createDocument([STRAIGHT_TRACK]));
    expect(planRoute(loadRegionGraph(region), END_TO_END).distanceM).toBe(3_600);
  });

  test('passes node tags to the graph', async () => {
    const gate = createNode({ barrier: 'gate' }, 1_800, 0);
    const region = await importDocument(createDocument([STRAIGHT_TRACK, gate]));
    expect(planRoute(loadRegionGraph(region), END_TO_END).hazards).toMatchObject([
      { type: 'gate' },
    ]);
  });

  test('does not bridge the gap at a missing node', async () => {
    const document = createDocument([STRAIGHT_TRACK]);
    document.nodes.splice(2, 1);
    const graph = loadRegionGraph(await importDocument(document));
    expect(() => planRoute(graph, END_TO_END)).toThrow(
      expect.objectContaining({ code: 'no_route' }),
    );
  });

  test('imports a multipolygon with a missing member', async () => {
    const relations = [
      { id: 1, tags: { type: 'multipolygon', landuse: 'forest' }, wayIds: [1, 99] },
    ];
    await expect(importDocument({ ...createDocument(), relations })).resolves.toMatchObject({
      name: 'test',
    });
  });

  test('ignores the duplicates in a merged extract', async () => {
    const { nodes, ways } = createDocument();
    const original = await importDocument({ nodes, ways });
    const merged = await importDocument({ nodes: [...nodes, ...nodes], ways: [...ways, ...ways] });
    expect(merged.revision).toBe(original.revision);
  });

  test('records the timestamp of the header', async () => {
    const timestamp = '2026-04-14T20:21:30.000Z';
    const region = await importDocument({ ...createDocument(), timestamp });
    expect(region.extractTimestamp).toBe(timestamp);
  });

  test('reports progress up to the end of the file', async () => {
    const reports = [];
    await importDocument(createDocument(), { onProgress: (progress) => reports.push(progress) });
    expect(reports).toContainEqual({ phase: 'read', fraction: 1 });
  });
});

describe('options', () => {
  test.each([
    ['de', 'DE'],
    ['UK', 'GB'],
  ])('reads country %s as %s', async (country, expected) => {
    expect((await importDocument(createDocument(), { country })).country).toBe(expected);
  });

  test.each(['Germany', 'XX', ''])('rejects country "%s"', async (country) => {
    await expect(importDocument(createDocument(), { country })).rejects.toThrow(
      'not an ISO 3166-1 code',
    );
  });

  test('derives the name from the file name of a repeated download', async () => {
    const source = writeTestFile(encodeOsmPbf(createDocument()), 'rutland-latest.osm (1).pbf');
    expect((await importDocument(createDocument(), { source })).name).toBe('rutland-latest.osm-1');
  });

  test.each(['../outside', '.hidden', 'a/b', ''])('rejects name "%s"', async (name) => {
    await expect(importDocument(createDocument(), { name })).rejects.toThrow('Pass --name');
  });
});

describe('a failed import names the cause and leaves the existing region intact', () => {
  const extract = encodeOsmPbf(createDocument());
  const [header, nodes, ways] = encodeBlocks(createDocument()).map(({ type, content }) =>
    encodeFileBlock(type, content),
  );

  function createOversizedFile() {
    const filePath = writeTestFile(extract);
    truncateSync(filePath, MAX_EXTRACT_BYTES + 1);
    return filePath;
  }

  test.each([
    ['does not exist', () => `${createTestDirectory()}/missing.osm.pbf`],
    ['is not a file', createTestDirectory],
    ['is not an OpenStreetMap PBF file', () => writeTestFile('postcode,lat,lon')],
    ['is truncated at byte', () => writeTestFile(extract.subarray(0, -5))],
    ['holds no roads or paths', () => writeTestFile(Buffer.concat([header, nodes]))],
    ['has nodes after ways', () => writeTestFile(Buffer.concat([header, ways, nodes]))],
    ['exceeds the limit of 500 MB', createOversizedFile],
  ])('the extract %s', async (expectedMessage, createSource) => {
    const options = { regionDirectory: createTestDirectory(), name: 'home' };
    const existing = await importDocument(createDocument(), options);

    const failedImport = importDocument(createDocument(), { ...options, source: createSource() });

    await expect(failedImport).rejects.toThrow(expectedMessage);
    expect(await listRegions(options.regionDirectory)).toEqual([existing]);
  });
});
