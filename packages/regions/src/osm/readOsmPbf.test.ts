import { PbfWriter } from 'pbf';
import { expect, test } from 'vitest';
import {
  encodeBlocks,
  encodeFileBlock,
  encodeOsmPbf,
} from '../../../../dev/sampleRegion/encodeOsmPbf';
import { writeTestFile } from '../testing/testExtract';
import { readOsmPbf } from './readOsmPbf';

const DOCUMENT = {
  bounds: { minLat: -34.5, minLon: -1.25, maxLat: 52.5, maxLon: 9 },
  timestamp: '2026-04-14T20:21:30.000Z',
  nodes: [
    { id: -3, lat: -33.1234567, lon: -0.7412201, tags: null },
    { id: 12_000_000_001, lat: 48.5, lon: 8.9, tags: { barrier: 'gate', name: 'Törle' } },
  ],
  ways: [{ id: 7, tags: { highway: 'track' }, nodeIds: [12_000_000_001, -3] }],
  relations: [{ id: 9, tags: { type: 'multipolygon' }, wayIds: [7, 5] }],
};
const HEADER_BLOCK = encodeFileBlock('OSMHeader', encodeBlocks(DOCUMENT)[0].content);

async function readExtract(bytes) {
  const elements = { nodes: [], ways: [], relations: [] };
  const header = await readOsmPbf(writeTestFile(bytes), {
    onNode: (node) => elements.nodes.push(node),
    onWay: (way) => elements.ways.push(way),
    onRelation: (relation) => elements.relations.push(relation),
  });
  return { ...header, ...elements };
}

test('reads the header and all elements, with negative and 64-bit ids', async () => {
  expect(await readExtract(encodeOsmPbf(DOCUMENT))).toMatchObject(DOCUMENT);
});

test('reads a non-dense node on a block grid with its own granularity and offsets', async () => {
  const block = new PbfWriter();
  const writeNode = (_, node) => {
    node.writeSVarintField(1, 5);
    node.writeSVarintField(8, 500_000);
    node.writeSVarintField(9, 250_000);
  };
  block.writeMessage(2, (_, group) => group.writeMessage(1, writeNode, null), null);
  block.writeVarintField(17, 1_000);
  block.writeVarintField(19, 48e9);
  block.writeVarintField(20, -9e9);

  const bytes = Buffer.concat([HEADER_BLOCK, encodeFileBlock('OSMData', block.finish())]);

  expect((await readExtract(bytes)).nodes).toEqual([{ id: 5, lat: 48.5, lon: -8.75, tags: null }]);
});

test.each([
  ['an empty file', ''],
  ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ['an HTML error page', '<!doctype html><title>404</title>'],
])('rejects %s as not PBF', async (_, content) => {
  await expect(readExtract(content)).rejects.toThrow('is not an OpenStreetMap PBF file');
});

test('names the byte at which a file is truncated', async () => {
  const bytes = encodeOsmPbf(DOCUMENT).subarray(0, -10);
  await expect(readExtract(bytes)).rejects.toThrow(`truncated at byte ${bytes.length}`);
});

test('rejects a history file by the feature that it requires', async () => {
  const header = new PbfWriter();
  header.writeStringField(4, 'HistoricalInformation');
  await expect(readExtract(encodeFileBlock('OSMHeader', header.finish()))).rejects.toThrow(
    'unsupported feature "HistoricalInformation"',
  );
});

test('rejects a block that inflates past 32 MiB', async () => {
  const block = encodeFileBlock('OSMData', new Uint8Array(33 * 1024 * 1024));
  await expect(readExtract(Buffer.concat([HEADER_BLOCK, block]))).rejects.toThrow('33554432 bytes');
});

test('passes on an error of the handler unchanged', async () => {
  const error = new TypeError('handler failed');
  const onWay = () => {
    throw error;
  };
  await expect(readOsmPbf(writeTestFile(encodeOsmPbf(DOCUMENT)), { onWay })).rejects.toBe(error);
});
