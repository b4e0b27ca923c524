import { expect, test } from 'vitest';
import { getZoomScale, WORLD_SIZE } from './planarGeometry';
import { createRectangle, createTestSource } from './testing/testMap';

const PATH = [
  [0, 0],
  [50, 0],
];

function listFeatureTypes(content, zoom = 16) {
  const worldSizePt = WORLD_SIZE * getZoomScale(zoom);
  const worldBox = { minX: 0, minY: 0, maxX: worldSizePt, maxY: worldSizePt };
  const features = createTestSource(content)
    .loadMap()
    .findFeatures(worldBox, zoom, () => true);
  return features.map(({ type }) => type);
}

test('an extract without features gives an empty map', () => {
  expect(listFeatureTypes({})).toEqual([]);
});

test('a gate between two tracks is stored once', () => {
  const ways = [PATH, PATH.toReversed()].map((path) => [{ highway: 'track' }, path]);
  const types = listFeatureTypes({ nodes: [[{ barrier: 'gate' }, PATH[1]]], ways });
  expect(types.sort()).toEqual(['gate', 'track', 'track']);
});

test('a gate on a way that is forbidden to horses is omitted', () => {
  const ways = [[{ highway: 'footway' }, PATH]];
  expect(listFeatureTypes({ nodes: [[{ barrier: 'gate' }, PATH[1]]], ways })).toEqual([
    'forbidden',
  ]);
});

test('a way tagged as a ford gets a symbol', () => {
  expect(listFeatureTypes({ ways: [[{ highway: 'track', ford: 'yes' }, PATH]] })).toContain('ford');
});

test('a riding centre mapped as an area gets a symbol', () => {
  const ways = [[{ leisure: 'horse_riding' }, createRectangle(0, 0, 50, 50)]];
  expect(listFeatureTypes({ ways })).toEqual(['ridingGround', 'stable']);
});

test('an open way is not an area', () => {
  expect(listFeatureTypes({ ways: [[{ landuse: 'forest' }, PATH]] })).toEqual([]);
});

test('a small area is omitted at overview zoom', () => {
  const ways = [[{ landuse: 'forest' }, createRectangle(0, 0, 20, 20)]];
  expect(listFeatureTypes({ ways }, 11)).toEqual([]);
});
