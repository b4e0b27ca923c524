import { expect, it } from 'vitest';
import { createNode, createWay, planTestRoute } from '../testing/testRoutes';

const ENDS = '0,0 900,0';
const TRACK = createWay('track', '0,0 300,0 305,0 900,0');

/** Hazards of a route whose middle third is a way with `tags`. */
function getMiddleHazards(tags, country = 'DE') {
  const ways = [
    createWay('bridleway', '0,0 300,0'),
    createWay('track', '300,0 600,0', tags),
    createWay('bridleway', '600,0 900,0'),
  ];
  return planTestRoute({ ways, country }, ENDS).hazards;
}

it('reports none on a plain track', () => {
  expect(getMiddleHazards({})).toEqual([]);
});

it.each([
  [
    { highway: 'primary', ref: 'B 28' },
    { type: 'mainRoad', detail: 'B 28' },
  ],
  [{ access: 'forestry' }, { type: 'restrictedAccess' }],
  [{ horse: 'dismount' }, { type: 'dismount' }],
  [{ 'horse:conditional': 'no @ wet' }, { type: 'conditionalAccess', detail: 'no @ wet' }],
])('reports a stretch with %j', (tags, hazard) => {
  expect(getMiddleHazards(tags)).toEqual([{ ...hazard, atIndex: 1, lengthM: 300 }]);
});

it('reports a penalised country default as unconfirmed access', () => {
  expect(getMiddleHazards({}, 'AT')).toEqual([
    { type: 'unconfirmedAccess', atIndex: 1, lengthM: 300 },
  ]);
});

it('reports a ford that is mapped as a way', () => {
  expect(getMiddleHazards({ ford: 'yes' })).toEqual([{ type: 'ford', atIndex: 1 }]);
});

it('joins consecutive main roads into one stretch', () => {
  const ways = [
    createWay('secondary', '0,0 300,0'),
    createWay('primary', '300,0 900,0', { name: 'High Street' }),
  ];
  expect(planTestRoute(ways, ENDS).hazards).toEqual([
    { type: 'mainRoad', atIndex: 0, lengthM: 900, detail: 'High Street' },
  ]);
});

it('reports crossing both carriageways of a main road once', () => {
  const ways = [
    TRACK,
    createWay('primary', '300,-100 300,0 300,100', { ref: 'A6003' }),
    createWay('primary', '305,-100 305,0 305,100', { ref: 'A6003' }),
  ];
  expect(planTestRoute(ways, ENDS).hazards).toEqual([
    { type: 'mainRoadCrossing', atIndex: 1, detail: 'A6003' },
  ]);
});

it('reports no crossing for a main road on a bridge', () => {
  expect(planTestRoute([TRACK, createWay('primary', '450,-99 450,99')], ENDS).hazards).toEqual([]);
});

it.each([
  [{ barrier: 'gate' }, 'gate'],
  [{ ford: 'yes' }, 'ford'],
  [{ railway: 'level_crossing' }, 'levelCrossing'],
])('reports a node with %j', (tags, type) => {
  const network = { ways: [TRACK], nodes: [createNode('305,0', tags)] };
  expect(planTestRoute(network, ENDS).hazards).toEqual([{ type, atIndex: 2 }]);
});

it('reports each of two adjacent gates', () => {
  const nodes = ['300,0', '305,0'].map((position) => createNode(position, { barrier: 'gate' }));
  expect(planTestRoute({ ways: [TRACK], nodes }, ENDS).hazards).toHaveLength(2);
});
