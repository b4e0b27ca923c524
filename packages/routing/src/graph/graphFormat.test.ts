import { expect, it } from 'vitest';
import { buildTestGraphBytes } from '../../../../dev/routing/testGraph';
import { createWay } from '../testing/testRoutes';
import { GRAPH_FORMAT_VERSION, GraphFormatError, loadGraph } from './graphFormat';

const NAME = 'Mühlweg <b>"東"</b>';

function buildBytes() {
  return buildTestGraphBytes({ ways: [createWay('track', '0,0 500,0', { name: NAME })] });
}

it('preserves names', () => {
  expect(loadGraph(buildBytes()).names).toEqual([NAME]);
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
