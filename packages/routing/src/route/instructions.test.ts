import { describe, expect, it } from 'vitest';
import { createWay, planTestRoute } from '../testing/testRoutes';

const APPROACH = createWay('track', '0,-300 0,0');

/** The instructions before `arrive`, as "type: text". */
function getInstructions(ways, stops: string): string[] {
  const { instructions } = planTestRoute(ways, stops);
  return instructions.slice(0, -1).map(({ type, text }) => `${type}: ${text}`);
}

describe('no instruction', () => {
  it('at a bend', () => {
    expect(getInstructions([createWay('track', '0,-300 0,0 300,0')], '0,-300 300,0')).toEqual([]);
  });

  it('at a bend where one way ends and the next begins', () => {
    const ways = [APPROACH, createWay('residential', '0,0 300,0', { name: 'Mill Lane' })];
    expect(getInstructions(ways, '0,-300 300,0')).toEqual([]);
  });

  it('straight over a crossroads', () => {
    const ways = [createWay('track', '0,-300 0,0 0,300'), createWay('track', '-300,0 0,0 300,0')];
    expect(getInstructions(ways, '0,-300 0,300')).toEqual([]);
  });

  it('where another track merges from behind', () => {
    const ways = [APPROACH, createWay('track', '-100,-300 0,0 240,200')];
    expect(getInstructions(ways, '0,-300 240,200')).toEqual([]);
  });

  it('where a path forks off a road that runs straight on', () => {
    const ways = [createWay('unclassified', '0,-300 0,0 0,300'), createWay('path', '0,0 100,300')];
    expect(getInstructions(ways, '0,-300 0,300')).toEqual([]);
  });

  it('where an island divides the road', () => {
    const ways = [
      createWay('residential', '0,-300 0,0'),
      createWay('residential', '0,0 5,30 0,60', { oneway: 'yes' }),
      createWay('residential', '0,60 -5,30 0,0', { oneway: 'yes' }),
      createWay('residential', '0,60 0,300'),
    ];
    expect(getInstructions(ways, '0,-300 0,300')).toEqual([]);
  });

  it('at a waypoint that the route passes', () => {
    expect(getInstructions([APPROACH], '0,-300 0,-150 0,0')).toEqual([]);
  });
});

describe('turns', () => {
  const ways = [APPROACH, createWay('bridleway', '-300,0 0,0 300,0')];

  it('places the turn at the junction and the arrival at the last point', () => {
    expect(planTestRoute(ways, '0,-300 -300,0').instructions).toEqual([
      { atIndex: 1, type: 'left', text: 'Turn left onto the bridleway' },
      { atIndex: 2, type: 'arrive', text: 'Arrive at your destination' },
    ]);
  });

  it.each([
    ['residential', { name: 'Mühlweg' }, 'Mühlweg'],
    ['tertiary', { ref: 'K 1036;K 1040' }, 'K 1036'],
    ['track', { tracktype: 'grade1' }, 'the paved track'],
    ['path', { designation: 'public_bridleway', ref: 'E312' }, 'the bridleway'],
  ])('calls highway=%s with %j "%s"', (highway, tags, description) => {
    const crossWay = createWay(highway, '-300,0 0,0 300,0', tags);
    expect(getInstructions([APPROACH, crossWay], '0,-300 300,0')).toEqual([
      `right: Turn right onto ${description}`,
    ]);
  });

  it('counts a forbidden way as a wrong way', () => {
    const corner = [createWay('track', '0,-300 0,0 300,0'), createWay('footway', '0,0 0,300')];
    expect(getInstructions(corner, '0,-300 300,0')).toEqual(['right: Turn right onto the track']);
  });

  it('says when a named road itself turns at a junction', () => {
    const road = createWay('unclassified', '0,-300 0,0 -300,0', { name: 'Mill Lane' });
    expect(getInstructions([road, createWay('track', '0,0 0,300')], '0,-300 -300,0')).toEqual([
      'left: Turn left to stay on Mill Lane',
    ]);
  });

  it('announces a sharp turn', () => {
    const hairpin = [APPROACH, createWay('track', '0,300 0,0 100,-300')];
    expect(getInstructions(hairpin, '0,-300 100,-300')).toEqual([
      'right: Turn sharp right onto the track',
    ]);
  });

  it('announces a U-turn at a waypoint', () => {
    expect(getInstructions([APPROACH], '0,-300 0,-100 0,-200')).toEqual([
      'uturn: Turn around and ride back along the track',
    ]);
  });
});

describe('ambiguous junctions', () => {
  it('names the side of a fork, although the route runs straight', () => {
    const ways = [createWay('track', '0,-300 0,0 0,300'), createWay('track', '0,0 100,300')];
    expect(getInstructions(ways, '0,-300 0,300')).toEqual(['left: Keep left onto the track']);
  });

  it('says straight for the middle of three branches', () => {
    const ways = [
      createWay('track', '0,-300 0,0 0,300'),
      createWay('track', '-100,300 0,0 100,300'),
    ];
    expect(getInstructions(ways, '0,-300 0,300')).toEqual([
      'straight: Go straight ahead onto the track',
    ]);
  });

  it.each(['200,200', '300,0'])('says straight where the road bends away to %s', (roadEnd) => {
    const road = createWay('unclassified', `0,-300 0,0 ${roadEnd}`);
    expect(getInstructions([road, createWay('track', '0,0 0,300')], '0,-300 0,300')).toEqual([
      'straight: Go straight ahead onto the track',
    ]);
  });

  it('gives one instruction for a crossing that is staggered by a few metres', () => {
    const ways = [
      APPROACH,
      createWay('tertiary', '-300,0 0,0 8,0 300,0'),
      createWay('bridleway', '8,0 8,300'),
    ];
    expect(getInstructions(ways, '0,-300 8,300')).toEqual([
      'straight: Go straight ahead onto the bridleway',
    ]);
  });

  it('counts the exits of a roundabout', () => {
    const ways = [
      createWay('residential', '0,-300 0,-20'),
      createWay('residential', '0,-20 20,0 0,20 -14,14 -20,0 0,-20', { junction: 'roundabout' }),
      createWay('residential', '20,0 300,0'),
      createWay('residential', '0,20 0,300'),
      createWay('footway', '-14,14 -100,100'),
      createWay('residential', '-20,0 -300,0', { name: 'West Street' }),
    ];
    expect(getInstructions(ways, '0,-300 -300,0')).toEqual([
      'left: Take the third exit at the roundabout onto West Street',
    ]);
  });
});
