import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsBox, intersectsBox, TILE_SIZE_PT } from '../planarGeometry';
import { createTestSource, TILE } from '../testing/testMap';
import { overlapsLabel } from './label';
import { placeLabels } from './placeLabels';

const METATILE_SIZE_PT = 1_024;
const PROPERTY_OPTIONS = { seed: 6, numRuns: 30 };

function getMetatileBox(columnIndex) {
  const minX = TILE.x * TILE_SIZE_PT + columnIndex * METATILE_SIZE_PT;
  const minY = TILE.y * TILE_SIZE_PT;
  return { minX, minY, maxX: minX + METATILE_SIZE_PT, maxY: minY + METATILE_SIZE_PT };
}

const getLabels = (content, columnIndex = 0) =>
  placeLabels(createTestSource(content).loadMap(), getMetatileBox(columnIndex), TILE.z, () => true);
const getTexts = (content) => getLabels(content).map(({ text }) => text.value);
const createStreet = (...path) => [{ highway: 'residential', name: 'Church Lane' }, path];

/** Dense places and streets around the edge between the first two metatiles. */
const positionArbitrary = fc.tuple(fc.integer({ min: 600, max: 1_450 }), fc.nat(300));
const nameArbitrary = fc.stringMatching(/^[a-z]{3,24}$/);
const contentArbitrary = fc.record({
  nodes: fc.array(
    fc.tuple(
      fc.record({ place: fc.constantFrom('town', 'village', 'hamlet'), name: nameArbitrary }),
      positionArbitrary,
    ),
    { minLength: 30 },
  ),
  ways: fc.array(
    fc.tuple(
      fc.record({ highway: fc.constantFrom('residential', 'track'), name: nameArbitrary }),
      fc.tuple(positionArbitrary, positionArbitrary),
    ),
    { minLength: 20 },
  ),
});

test('no two labels overlap', () => {
  fc.assert(
    fc.property(contentArbitrary, (content) => {
      const labels = getLabels(content);
      for (const label of labels) {
        expect(labels.filter((other) => overlapsLabel(label, other))).toEqual([label]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('adjacent metatiles agree on the labels that cross their edge', () => {
  const boxes = [getMetatileBox(0), getMetatileBox(1)];
  const crossesEdge = (label) => boxes.every((box) => intersectsBox(box, label.box));
  fc.assert(
    fc.property(contentArbitrary, (content) => {
      expect(getLabels(content, 0).filter(crossesEdge)).toEqual(
        getLabels(content, 1).filter(crossesEdge),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a town takes precedence over a village', () => {
  const nodes = [
    [{ place: 'village', name: 'Haslach' }, [100, 100]],
    [{ place: 'town', name: 'Herrenberg' }, [110, 105]],
  ];
  expect(getTexts({ nodes })).toEqual(['Herrenberg']);
});

test('a settlement takes precedence over a way name', () => {
  const nodes = [[{ place: 'hamlet', name: 'Haslach' }, [150, 100]]];
  expect(getTexts({ nodes, ways: [createStreet([100, 100], [200, 100])] })).toEqual(['Haslach']);
});

test('a street split into short ways is named once', () => {
  const ways = [100, 140, 180, 220].map((x) => createStreet([x, 100], [x + 40, 100]));
  expect(getTexts({ ways })).toEqual(['Church Lane']);
});

test('a way name is upright when the way runs from right to left', () => {
  const [label] = getLabels({ ways: [createStreet([300, 120], [100, 100])] });
  expect(label.text.angleRad).toBeCloseTo(Math.atan(0.1), 2);
});

test('a way name is not placed across a sharp bend', () => {
  expect(getTexts({ ways: [createStreet([100, 100], [150, 100], [150, 150])] })).toEqual([]);
});

test('a way name stays inside its metatile', () => {
  const [label] = getLabels({ ways: [createStreet([800, 100], [1_248, 100])] });
  expect(containsBox(getMetatileBox(0), label.box)).toBe(true);
});
