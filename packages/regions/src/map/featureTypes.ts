/** The lowest zoom at which each type is drawn, per geometry. */
const AREA_MIN_ZOOMS = {
  settlement: 8,
  farmland: 15,
  meadow: 11,
  orchard: 11,
  scrub: 11,
  forest: 5,
  wetland: 11,
  rock: 10,
  sand: 11,
  ridingGround: 13,
  water: 5,
  building: 14,
};

const LINE_MIN_ZOOMS = {
  hedge: 15,
  ditch: 15,
  stream: 13,
  river: 8,
  railway: 10,
  forbidden: 14,
  steps: 15,
  privateWay: 14,
  unconfirmedWay: 13,
  path: 13,
  pavedTrack: 12,
  track: 12,
  driveway: 14,
  closedRoad: 13,
  lane: 12,
  road: 11,
  mainRoad: 8,
  motorway: 5,
  bridleway: 11,
};

/** In label priority order. */
const POINT_MIN_ZOOMS = {
  city: 5,
  town: 8,
  village: 11,
  suburb: 12,
  stable: 13,
  hamlet: 13,
  peak: 13,
  barrier: 15,
  ford: 15,
  gate: 15,
  drinkingWater: 15,
  farm: 15,
  locality: 16,
};

export type AreaType = keyof typeof AREA_MIN_ZOOMS;
export type LineType = keyof typeof LINE_MIN_ZOOMS;
export type PointType = keyof typeof POINT_MIN_ZOOMS;
export type FeatureType = AreaType | LineType | PointType;

export const MIN_ZOOMS = { ...AREA_MIN_ZOOMS, ...LINE_MIN_ZOOMS, ...POINT_MIN_ZOOMS };

/** The map file stores indexes into this array, so a change needs a new MAP_FORMAT_VERSION. */
export const FEATURE_TYPES = Object.keys(MIN_ZOOMS) as FeatureType[];

export function isAreaType(type: FeatureType): type is AreaType {
  return type in AREA_MIN_ZOOMS;
}

export function isLineType(type: FeatureType): type is LineType {
  return type in LINE_MIN_ZOOMS;
}

export function isPointType(type: FeatureType): type is PointType {
  return type in POINT_MIN_ZOOMS;
}

/** Vertical order of lines. The map file stores the index. */
export const LEVELS = ['tunnel', 'ground', 'bridge'] as const;
export type Level = (typeof LEVELS)[number];
