import { describe, expect, it } from 'vitest';
import { createGridWays, createTestGraph, getTestPoint } from '../../../dev/routing/testGraph';
import { planLoops } from './planLoops';
import { createWay, formatPath, parsePath } from './testing/testRoutes';

const RING = createWay('track', '0,0 1000,0 1000,1000 0,1000 0,0');

function planTestLoops(ways, start: string, distanceM: number, seed?: number) {
  const request = { start: getTestPoint(parsePath(start)[0]), distanceM, seed };
  return planLoops(createTestGraph({ ways }), request).map((loop) => ({
    ...loop,
    path: formatPath(loop.points),
  }));
}

function getSegments({ path }): string[] {
  const positions = path.split(' ');
  return positions.slice(1).map((position, index) => [positions[index], position].sort().join(' '));
}

describe('on a grid with a dead end at every junction', () => {
  const grid = createGridWays({ size: 17, spacingM: 250 });
  const deadEnds = grid
    .filter(({ path }) => path[0][1] === path[1][1])
    .flatMap(({ path }) => path)
    .map(([eastM, northM]) =>
      createWay('bridleway', `${eastM},${northM} ${eastM + 100},${northM + 100}`),
    );
  const ways = [...grid, ...deadEnds];
  const loops = planTestLoops(ways, '2100,2000', 10_000);

  it('returns three loops within 5% of 10 km', () => {
    expect(loops).toHaveLength(3);
    for (const { distanceM } of loops) expect(Math.abs(distanceM - 10_000)).toBeLessThan(500);
  });

  it('starts and ends each loop at the start', () => {
    for (const { path } of loops) expect(path).toMatch(/^2100,2000 .* 2100,2000$/);
  });

  it('rides no segment twice', () => {
    for (const segments of loops.map(getSegments)) {
      expect(new Set(segments).size).toBe(segments.length);
    }
  });

  it('shares at most half of a loop with another', () => {
    const [first, second, third] = loops.map(getSegments);
    for (const [one, other] of [
      [first, second],
      [first, third],
      [second, third],
    ]) {
      const sharedCount = one.filter((segment) => other.includes(segment)).length;
      expect(sharedCount).toBeLessThanOrEqual(one.length / 2 + 1);
    }
  });

  it('repeats the loops for the same seed', () => {
    expect(planTestLoops(ways, '2100,2000', 10_000)).toEqual(loops);
  });

  it('finds other loops for another seed', () => {
    const paths = loops.map(({ path }) => path);
    expect(paths).not.toContain(planTestLoops(ways, '2100,2000', 10_000, 1)[0].path);
  });
});

describe('in a network that cannot give the distance', () => {
  it.each([
    ['500,0', 20_000],
    ['0,0', 20_000],
    ['500,0', 1_000],
  ])('returns the only ring from %s for %i m, with its true length', (start, distanceM) => {
    expect(planTestLoops([RING], start, distanceM).map((loop) => loop.distanceM)).toEqual([4_000]);
  });

  it('prefers a ring that is too long to one that is far too short', () => {
    const ways = [
      createWay(
        'track',
        '0,0 400,0 800,0 1200,0 1200,400 1200,800 800,800 400,800 0,800 0,400 0,0',
      ),
      createWay('track', '0,0 -100,0 -100,-100 0,-100 0,0'),
    ];
    expect(planTestLoops(ways, '0,0', 3_000)[0].distanceM).toBe(4_000);
  });

  it('throws no_route if the ways form no cycle', () => {
    const ways = [createWay('track', '0,0 1000,0 2000,0'), createWay('track', '1000,0 1000,900')];
    expect(() => planTestLoops(ways, '100,0', 3_000)).toThrow(
      expect.objectContaining({ code: 'no_route', pointIndex: 0 }),
    );
  });
});

it('offers a main-road loop of the target length after a quiet loop of another length', () => {
  const ways = [
    createWay('track', '0,0 500,0 1000,0 1000,500 1000,1000 500,1000 0,1000 0,500 0,0'),
    createWay('secondary', '0,0 0,-600 0,-1200'),
    createWay('secondary', '0,-1200 -1200,-1200'),
    createWay('secondary', '-1200,-1200 -1200,0 0,0'),
  ];
  const distancesM = planTestLoops(ways, '0,0', 4_800).map(({ distanceM }) => distanceM);
  expect(distancesM).toEqual([4_000, 4_800]);
});

it('leaves and returns along the private drive of the stable', () => {
  const drive = createWay('service', '0,-200 0,0', { access: 'private' });
  const [loop] = planTestLoops([RING, drive], '0,-200', 4_400);
  expect(loop.path).toMatch(/^0,-200 0,0 .* 1000,1000 .* 0,0 0,-200$/);
});

it('does not take a private way to reach the target distance', () => {
  const shortcut = createWay('track', '1000,0 0,1000', { access: 'private' });
  expect(planTestLoops([RING, shortcut], '0,0', 3_400)[0].distanceM).toBe(4_000);
});

it('follows the direction of a one-way', () => {
  const ways = [
    createWay('track', '0,0 1000,0 1000,1000'),
    createWay('residential', '0,0 0,1000 1000,1000', { oneway: 'yes' }),
  ];
  const paths = planTestLoops(ways, '500,0', 4_000).map(({ path }) => path);
  expect(paths).toEqual(['500,0 0,0 0,1000 1000,1000 1000,0 500,0']);
});

it('starts on the network instead of a nearer isolated way', () => {
  const ways = [RING, createWay('track', '450,-30 550,-30')];
  expect(planTestLoops(ways, '500,-30', 4_000)[0].distanceM).toBe(4_000);
});

it.each([0, 500_000, NaN])('refuses distanceM=%d', (distanceM) => {
  expect(() => planTestLoops([RING], '0,0', distanceM)).toThrow(`distanceM is ${distanceM}`);
});
