/**
 * The fixed part of the sample region. Every line is straight here, which keeps junctions and
 * parcels simple; terrain.ts bends the whole plane afterwards.
 */
import type { Tags } from '@hoofway/regions';
import { getLength, getPointAlong, offsetSegment, type Segment, type Vector } from './plane';

export const ORIGIN = { lat: 53.2, lon: -7.6 };
export const COUNTRY = 'IE';
/** Half the side of the region's bounds. */
export const COVERAGE_EXTENT_M = 5_000;
/** Half the side of the generated square, which still covers the bounds after it is bent. */
export const EXTENT_M = 5_600;

export interface Line {
  points: readonly Vector[];
  tags: Tags;
}

/** A straight line that also divides the land. Both ends lie on an earlier one or on the border. */
export interface Divider extends Line {
  points: Segment;
}

function createSegment(fromX: number, fromY: number, toX: number, toY: number): Segment {
  return [
    { x: fromX, y: fromY },
    { x: toX, y: toY },
  ];
}

export const MOTORWAY = createSegment(3_500, -EXTENT_M - 50, 4_300, EXTENT_M + 50);
const VALLEY = createSegment(-EXTENT_M - 50, -1_450, EXTENT_M + 50, -2_650);
export const RAILWAY = offsetSegment(VALLEY, -150);
/** Strips that are not divided into fields, as offsets to the left of an axis. */
export const CORRIDORS = [
  { axis: MOTORWAY, minLeftM: -55, maxLeftM: 55 },
  { axis: VALLEY, minLeftM: -200, maxLeftM: 130 },
];

export const MAIN_ROAD = createSegment(-EXTENT_M, 2_720, EXTENT_M, 480);
const TOWN_CENTER = { x: 1_000, y: 1_400 };
const WEST_JUNCTION = { x: -3_000, y: 2_200 };
const NORTH_ROAD: Segment = [TOWN_CENTER, { x: 200, y: EXTENT_M }];
const SOUTH_ROAD: Segment = [TOWN_CENTER, { x: 2_000, y: -EXTENT_M }];
const WEST_ROAD: Segment = [WEST_JUNCTION, { x: -2_150, y: -EXTENT_M }];
const HILL_ROAD: Segment = [WEST_JUNCTION, { x: -3_950, y: EXTENT_M }];
const HOME_LANE: Segment = [getPointAlong(WEST_ROAD, 0.28), getPointAlong(SOUTH_ROAD, 0.28)];
const SOUTH_LANE: Segment = [getPointAlong(WEST_ROAD, 0.7), getPointAlong(SOUTH_ROAD, 0.74)];
const NORTH_LANE: Segment = [getPointAlong(HILL_ROAD, 0.42), getPointAlong(NORTH_ROAD, 0.6)];

export const RIVERSIDE_BRIDLEWAY = offsetSegment(VALLEY, CORRIDORS[1].maxLeftM);
export const STABLE_BRIDLEWAY: Segment = [
  getPointAlong(HOME_LANE, 0.2),
  getPointAlong(MAIN_ROAD, 0.36),
];
export const LEFT_TURN_BRIDLEWAY: Segment = [
  getPointAlong(STABLE_BRIDLEWAY, 0.45),
  getPointAlong(WEST_ROAD, 0.13),
];
export const FORD_TRACK: Segment = [getPointAlong(HOME_LANE, 0.55), getPointAlong(SOUTH_LANE, 0.4)];

const TRACK = { highway: 'track', tracktype: 'grade2', surface: 'gravel' };
const BRIDLEWAY = { highway: 'bridleway', surface: 'ground' };

function createRoad(points: Segment, highway: string, name: string): Divider {
  return { points, tags: { highway, name, surface: 'asphalt' } };
}

export const DIVIDERS: Divider[] = [
  { points: offsetSegment(MOTORWAY, CORRIDORS[0].minLeftM), tags: TRACK },
  { points: offsetSegment(MOTORWAY, CORRIDORS[0].maxLeftM), tags: TRACK },
  { points: offsetSegment(VALLEY, CORRIDORS[1].minLeftM), tags: TRACK },
  { points: RIVERSIDE_BRIDLEWAY, tags: { ...BRIDLEWAY, name: 'Riverside Ride' } },
  createRoad(MAIN_ROAD, 'primary', 'Great West Road'),
  createRoad(NORTH_ROAD, 'tertiary', 'Thornleigh Road'),
  createRoad(SOUTH_ROAD, 'secondary', 'Bridge Road'),
  createRoad(WEST_ROAD, 'tertiary', 'Ashcombe Road'),
  createRoad(HILL_ROAD, 'unclassified', 'Beacon Lane'),
  createRoad(HOME_LANE, 'unclassified', 'Fernside Lane'),
  createRoad(SOUTH_LANE, 'unclassified', 'Water Lane'),
  createRoad(NORTH_LANE, 'unclassified', 'Ridge Lane'),
  createRoad([HOME_LANE[0], { x: -EXTENT_M, y: 700 }], 'unclassified', 'Moor Lane'),
  createRoad([SOUTH_LANE[0], { x: -EXTENT_M, y: -4_300 }], 'unclassified', 'Quarry Lane'),
  createRoad([SOUTH_LANE[1], { x: EXTENT_M, y: -4_200 }], 'tertiary', 'Station Road'),
  createRoad([NORTH_LANE[1], { x: EXTENT_M, y: 3_200 }], 'unclassified', 'Heath Lane'),
  { points: STABLE_BRIDLEWAY, tags: { ...BRIDLEWAY, name: 'Drovers Way' } },
  { points: LEFT_TURN_BRIDLEWAY, tags: { ...BRIDLEWAY, name: 'Badger Ride' } },
  { points: FORD_TRACK, tags: { ...TRACK, name: 'Ford Track' } },
];

export interface Village {
  name: string;
  place: string;
  postalCode: string;
  center: Vector;
  radiusM: number;
}

function createVillage(name: string, postalCode: string, center: Vector, radiusM: number): Village {
  const place = radiusM > 500 ? 'town' : radiusM > 200 ? 'village' : 'hamlet';
  return { name, place, postalCode, center, radiusM };
}

export const HOME_VILLAGE = createVillage('Ashcombe', '48213', HOME_LANE[0], 360);
export const VILLAGES = [
  HOME_VILLAGE,
  createVillage('Market Elderby', '48210', TOWN_CENTER, 680),
  createVillage('Fernside', '48214', FORD_TRACK[0], 150),
  createVillage('Nether Wenlow', '48225', SOUTH_LANE[0], 320),
  createVillage('Wenlow Bridge', '48227', SOUTH_LANE[1], 400),
  createVillage('High Rookham', '48236', NORTH_LANE[0], 270),
  createVillage('Thornleigh', '48238', NORTH_LANE[1], 330),
];

export const STABLE = {
  name: 'Willowbrook Stables',
  position: getPointAlong(STABLE_BRIDLEWAY, 0.08, -70),
};

/** Leaves the main road, runs beside it and rejoins it. */
export const PARALLEL_TRACK = [
  getPointAlong(MAIN_ROAD, 0.38),
  getPointAlong(MAIN_ROAD, 0.388, 70),
  getPointAlong(MAIN_ROAD, 0.482, 70),
  getPointAlong(MAIN_ROAD, 0.49),
];

export const STEPS_FRACTION = 0.35;
/** Lead from the riverside bridleway down towards the river. */
export const STEPS: Segment = [
  getPointAlong(RIVERSIDE_BRIDLEWAY, STEPS_FRACTION),
  getPointAlong(RIVERSIDE_BRIDLEWAY, STEPS_FRACTION, -35),
];

export const LAKE = { name: 'Heron Mere', center: { x: -1_300, y: 3_000 }, radiusM: 190 };

/** Circles that no generated way enters, so that none offers a shortcut past a landmark. */
export const WAY_FREE_ZONES = [
  { center: getPointAlong(STABLE_BRIDLEWAY, 0.34, 170), radiusM: 280 },
  { center: STABLE.position, radiusM: 130 },
  { center: LAKE.center, radiusM: LAKE.radiusM * 1.35 },
];

export const FIXED_WAYS: Line[] = [
  ...DIVIDERS,
  { points: PARALLEL_TRACK, tags: { ...TRACK, name: 'Old Coach Track' } },
  { points: STEPS, tags: { highway: 'steps' } },
  {
    points: [getPointAlong(STABLE_BRIDLEWAY, 0.08), STABLE.position],
    tags: { highway: 'service', access: 'private', surface: 'gravel' },
  },
  { points: RAILWAY, tags: { railway: 'rail' } },
];

export const MOTORWAY_CARRIAGEWAYS: Line[] = [
  offsetSegment(MOTORWAY, 10),
  offsetSegment([MOTORWAY[1], MOTORWAY[0]], 10),
].map((points) => ({ points, tags: { highway: 'motorway', oneway: 'yes', ref: 'M14' } }));

export const RIVER: Line = {
  points: Array.from({ length: 451 }, (_, index) => {
    const alongM = (index / 450) * getLength(VALLEY);
    const phase = alongM / 95 + 1.6 * Math.sin(alongM / 410);
    return getPointAlong(VALLEY, index / 450, Math.sin(phase) * (55 + 25 * Math.sin(alongM / 270)));
  }),
  tags: { waterway: 'river', name: 'River Wenlow' },
};
