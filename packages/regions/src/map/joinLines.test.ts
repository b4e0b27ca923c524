import { describe, expect, test } from 'vitest';
import { closeRing, joinLines } from './joinLines';
import { isClosed, isInsideRings } from './planarGeometry';

describe('joinLines', () => {
  test('assembles a ring from members in mixed order and direction', () => {
    const rings = joinLines([
      [10, 0, 10, 10],
      [0, 0, 0, 10, 10, 10],
      [0, 0, 10, 0],
    ]);
    expect(rings).toHaveLength(1);
    expect(rings[0]).toHaveLength(10);
    expect(isClosed(rings[0])).toBe(true);
  });

  test('does not bridge a gap', () => {
    const lines = [
      [0, 0, 10, 0],
      [11, 0, 20, 0],
    ];
    expect(joinLines(lines)).toEqual(lines);
  });
});

describe('closeRing', () => {
  const extractBox = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

  test.each([
    ['clockwise', [60, -5, 60, 40, 105, 40]],
    ['anticlockwise', [105, 40, 60, 40, 60, -5]],
  ])('fills the corner that a %s outline cuts off', (_direction, chain) => {
    const rings = [closeRing(chain, extractBox)];
    expect(isInsideRings(rings, 98, 2)).toBe(true);
    expect(isInsideRings(rings, 30, 70)).toBe(false);
  });

  test('bridges a gap far from the edge directly', () => {
    expect(closeRing([40, 40, 60, 50, 40, 60], extractBox)).toEqual([
      40, 40, 60, 50, 40, 60, 40, 40,
    ]);
  });
});
