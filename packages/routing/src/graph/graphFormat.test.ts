import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { buildTestGraphBytes, getTestPoint } from '../../../../dev/routing/testGraph';
import { planRoute } from '../planRoute';
import { createWay, formatPath } from '../testing/testRoutes';
import { GRAPH_FORMAT_VERSION, GraphFormatError, loadGraph } from './graphFormat';

const NAME = 'Mühlweg <b>"東"</b>';

function buildBytes() {
  return buildTestGraphBytes({ ways: [createWay('track', '0,0 500,0', { name: NAME })] });
}

it('preserves names', () => {
  expect(loadGraph(buildBytes()).names).toEqual([NAME]);
});

it('plans on a graph that was stored in format version 2', () => {
  // A primary road, and beside it a track with a gate that continues as the bridleway "Mill Ride".
  const graph = loadGraph(readFileSync(new URL('testing/version2.bin', import.meta.url)));
  const route = planRoute(graph, { start: getTestPoint([0, 0]), end: getTestPoint([1_000, 0]) });
  expect(formatPath(route.points)).toBe('0,0 0,200 500,200 1000,200 1000,0');
  expect(route.hazards).toMatchObject([{ type: 'gate' }]);
  expect(graph.names).toContain('Mill Ride');
});

it.each([3, 8])('loads bytes at offset %i of their buffer', (byteOffset) => {
  const bytes = buildBytes();
  const shifted = Buffer.concat([Buffer.alloc(byteOffset), bytes]).subarray(byteOffset);
  expect(loadGraph(shifted).pointCoordinates).toEqual(loadGraph(bytes).pointCoordinates);
});

it.each([0, 4_096])('rejects %i bytes of another format', (byteLength) => {
  expect(() => loadGraph(new Uint8Array(byteLength))).toThrow('do not start with a graph header');
});

it('rejects another format version, naming both', () => {
  const bytes = buildBytes();
  new Uint32Array(bytes.buffer)[1] = 999;
  expect(() => loadGraph(bytes)).toThrow(`version 999, but version ${GRAPH_FORMAT_VERSION}`);
});

it('rejects truncated bytes, naming both lengths', () => {
  const bytes = buildBytes();
  expect(() => loadGraph(bytes.subarray(0, 201))).toThrow(
    `has 201 bytes, but its header declares ${bytes.length}`,
  );
});

it('rejects a flipped bit in any byte', () => {
  const bytes = buildBytes();
  for (let index = 0; index < bytes.length; index++) {
    expect(() => loadGraph(bytes.with(index, bytes[index] ^ 0x80))).toThrow(GraphFormatError);
  }
});
