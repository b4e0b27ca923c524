import { describe, expect, it } from 'vitest';
import { createNode, createWay, planTestRoute } from './testing/testRoutes';

const DIRECT = '0,0 500,0 1000,0';
const DETOUR = '0,0 0,300 1000,300 1000,0';
const ENDS = '0,0 1000,0';

describe('choice of way', () => {
  it('takes a bridleway over a track and a road', () => {
    const ways = [
      createWay('unclassified', DIRECT),
      createWay('track', '0,0 500,-100 1000,0'),
      createWay('bridleway', '0,0 500,150 1000,0'),
    ];
    expect(planTestRoute(ways, ENDS).path).toBe('0,0 500,150 1000,0');
  });

  it('follows a track that runs parallel to a main road', () => {
    const route = planTestRoute([createWay('primary', DIRECT), createWay('track', DETOUR)], ENDS);
    expect(route).toMatchObject({ path: DETOUR, unpavedPct: 100 });
  });

  it('takes a main road where nothing else connects', () => {
    expect(planTestRoute([createWay('primary', DIRECT)], ENDS).path).toBe(DIRECT);
  });

  it('prefers a slightly longer bridge to crossing a main road', () => {
    const ways = [
      createWay('track', DIRECT),
      createWay('track', '0,0 500,200 1000,0'),
      createWay('primary', '500,-400 500,0 500,400'),
    ];
    expect(planTestRoute(ways, ENDS).path).toBe('0,0 500,200 1000,0');
  });

  it('rides a way with horse:backward=no out, and a detour back', () => {
    const ways = [
      createWay('track', DIRECT, { 'horse:backward': 'no' }),
      createWay('track', DETOUR),
    ];
    expect(planTestRoute(ways, ENDS).path).toBe(DIRECT);
    expect(planTestRoute(ways, '1000,0 0,0').path).toBe('1000,0 1000,300 0,300 0,0');
  });

  it('does not connect through a proposed way', () => {
    const ways = [createWay('proposed', DIRECT), createWay('secondary', DETOUR)];
    expect(planTestRoute(ways, ENDS).path).toBe(DETOUR);
  });
});

describe('steps', () => {
  it('takes a 1 km detour around 10 m of steps', () => {
    const ways = [
      createWay('track', '0,0 500,0'),
      createWay('steps', '500,0 510,0', { horse: 'yes' }),
      createWay('track', '510,0 1000,0'),
      createWay('track', '500,0 500,500 510,500 510,0'),
    ];
    expect(planTestRoute(ways, ENDS).path).toBe('0,0 500,0 500,500 510,500 510,0 1000,0');
  });

  it('ignores steps that touch a node of the route', () => {
    const ways = [createWay('track', DIRECT), createWay('steps', '500,0 500,20')];
    expect(planTestRoute(ways, ENDS).path).toBe(DIRECT);
  });

  it('finds a route next to steps that are nearer to the start', () => {
    const ways = [createWay('track', DIRECT), createWay('steps', '0,3 40,3')];
    expect(planTestRoute(ways, '10,3 1000,0').path).toBe('10,0 500,0 1000,0');
  });
});

describe('barriers', () => {
  const ways = [createWay('bridleway', DIRECT), createWay('unclassified', DETOUR)];

  it('passes an untagged gate instead of taking the road', () => {
    const nodes = [createNode('500,0', { barrier: 'gate' })];
    expect(planTestRoute({ ways, nodes }, ENDS).path).toBe(DIRECT);
  });

  it.each([
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', horse: 'no', foot: 'yes' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'fence' },
  ])('avoids %j', (tags) => {
    expect(planTestRoute({ ways, nodes: [createNode('500,0', tags)] }, ENDS).path).toBe(DETOUR);
  });

  it('avoids a stile on a junction node', () => {
    const network = {
      ways: [...ways, createWay('track', '500,-200 500,0')],
      nodes: [createNode('500,0', { barrier: 'stile' })],
    };
    expect(planTestRoute(network, ENDS).path).toBe(DETOUR);
  });

  it('rides around a locked gate between two near points', () => {
    const nodes = [createNode('500,0', { barrier: 'gate', locked: 'yes' })];
    expect(planTestRoute({ ways, nodes }, '490,0 510,0').path).toBe(`490,0 ${DETOUR} 510,0`);
  });

  it('finds no route if a locked gate closes the only way', () => {
    const nodes = [createNode('500,0', { barrier: 'gate', locked: 'yes' })];
    expect(() => planTestRoute({ ways: [ways[0]], nodes }, '450,0 550,0')).toThrow(
      expect.objectContaining({ code: 'no_route' }),
    );
  });
});

describe('private ways', () => {
  const ways = [
    createWay('secondary', '-100,0 0,0 0,900 1000,900 1000,0 1100,0'),
    createWay('service', DIRECT, { access: 'private' }),
    createWay('service', '500,0 500,-200', { access: 'private' }),
  ];

  it('leaves a stable at the end of a private drive', () => {
    expect(planTestRoute(ways, '500,-200 1100,0').path).toBe('500,-200 500,0 1000,0 1100,0');
  });

  it('reaches a stable at the end of a private drive', () => {
    expect(planTestRoute(ways, '-100,0 500,-200').path).toBe('-100,0 0,0 500,0 500,-200');
  });

  it('does not pass through private land, even from its entrance', () => {
    expect(planTestRoute(ways, ENDS).path).toBe('0,0 0,900 1000,900 1000,0');
  });

  it('does not take a private way that joins two public junctions', () => {
    const path = planTestRoute(ways.slice(0, 2), '-100,0 1100,0').path;
    expect(path).toBe('-100,0 0,0 0,900 1000,900 1000,0 1100,0');
  });

  it('leaves an untagged yard behind a private drive', () => {
    const yard = createWay('service', '500,-200 500,-300');
    expect(planTestRoute([...ways, yard], '500,-300 0,0').path).toBe('500,-300 500,-200 500,0 0,0');
  });

  it('leaves through a private gate', () => {
    const network = {
      ways: [ways[0], createWay('track', '0,0 0,-50 0,-200')],
      nodes: [createNode('0,-50', { barrier: 'gate', access: 'private' })],
    };
    expect(planTestRoute(network, '0,-200 -100,0').path).toBe('0,-200 0,-50 0,0 -100,0');
  });

  it('moves a waypoint on private land to a public way', () => {
    expect(planTestRoute(ways, '-100,0 100,-20 0,900').path).toBe('-100,0 0,0 0,900');
  });
});

describe('geometry', () => {
  it('rides part of an edge that holds both ends', () => {
    const route = planTestRoute([createWay('track', DIRECT)], '800,10 200,-10');
    expect(route).toMatchObject({ path: '800,0 500,0 200,0', distanceM: 600 });
  });

  it('rides around the block to a point behind the start on a one-way', () => {
    const ways = [createWay('residential', DIRECT, { oneway: 'yes' }), createWay('track', DETOUR)];
    expect(planTestRoute(ways, '300,0 200,0').path).toBe(
      '300,0 500,0 1000,0 1000,300 0,300 0,0 200,0',
    );
  });

  it('returns an empty route if start equals end', () => {
    expect(planTestRoute([createWay('track', DIRECT)], '200,0 200,0')).toMatchObject({
      path: '200,0',
      distanceM: 0,
      estMinutes: 0,
      unpavedPct: 0,
      instructions: [{ atIndex: 0, type: 'arrive' }],
    });
  });

  it('follows the full geometry of the longer of two parallel ways', () => {
    const ways = [createWay('track', DIRECT), createWay('track', DETOUR)];
    expect(planTestRoute(ways, '0,0 600,300').path).toBe('0,0 0,300 600,300');
  });

  it('takes the short side of a closed way', () => {
    const ring = createWay('track', '0,0 400,0 400,400 0,400 0,0');
    expect(planTestRoute([ring], '100,0 0,100').path).toBe('100,0 0,0 0,100');
  });

  it('visits ten waypoints in order', () => {
    const stops = '0,0 900,0 100,0 800,0 200,0 700,0 300,0 600,0 400,0 550,0 450,0 1000,0';
    const route = planTestRoute([createWay('track', ENDS)], stops);
    expect(route.path).toBe(stops);
    expect(route.waypoints).toHaveLength(10);
  });
});

describe('summary', () => {
  const ways = [
    createWay('bridleway', '0,0 4000,0'),
    createWay('track', '4000,0 6000,0', { surface: 'asphalt' }),
    createWay('tertiary', '6000,0 8000,0'),
  ];

  it('gives the length per way type and the unpaved share', () => {
    expect(planTestRoute(ways, '0,0 8000,0')).toMatchObject({
      distanceM: 8_000,
      unpavedPct: 50,
      wayTypes: { bridleway: 4_000, track: 2_000, road: 2_000 },
    });
  });

  it('estimates 8 km/h off road and 6 km/h on roads', () => {
    expect(planTestRoute(ways, '0,0 8000,0').estMinutes).toBe(45 + 20);
  });
});
