import type { WayType } from '@hoofway/core';
import { hasValue, type Tags } from './tags';

interface CategoryProperties {
  wayType: WayType;
  /** The rider's word for an unnamed way. */
  noun: string;
  /** Visual prominence at a junction. */
  rank: number;
}

export const CATEGORIES = {
  steps: { wayType: 'path', noun: 'steps', rank: 0 },
  construction: { wayType: 'path', noun: 'closed road', rank: 0 },
  footway: { wayType: 'path', noun: 'path', rank: 1 },
  cycleway: { wayType: 'path', noun: 'cycle path', rank: 1 },
  path: { wayType: 'path', noun: 'path', rank: 1 },
  bridleway: { wayType: 'bridleway', noun: 'bridleway', rank: 2 },
  track: { wayType: 'track', noun: 'track', rank: 2 },
  serviceRoad: { wayType: 'lane', noun: 'access road', rank: 2 },
  street: { wayType: 'lane', noun: 'street', rank: 3 },
  lane: { wayType: 'lane', noun: 'lane', rank: 3 },
  road: { wayType: 'road', noun: 'road', rank: 4 },
  mainRoad: { wayType: 'mainRoad', noun: 'main road', rank: 5 },
  motorway: { wayType: 'mainRoad', noun: 'motorway', rank: 5 },
} satisfies Record<string, CategoryProperties>;

export type WayCategory = keyof typeof CATEGORIES;

const HIGHWAY_CATEGORIES = new Map<string | undefined, WayCategory>([
  ['motorway', 'motorway'],
  ['motorway_link', 'motorway'],
  ['trunk', 'mainRoad'],
  ['trunk_link', 'mainRoad'],
  ['primary', 'mainRoad'],
  ['primary_link', 'mainRoad'],
  ['secondary', 'mainRoad'],
  ['secondary_link', 'mainRoad'],
  ['tertiary', 'road'],
  ['tertiary_link', 'road'],
  ['unclassified', 'lane'],
  ['road', 'lane'],
  ['residential', 'street'],
  ['living_street', 'street'],
  ['service', 'serviceRoad'],
  ['track', 'track'],
  ['bridleway', 'bridleway'],
  ['path', 'path'],
  ['via_ferrata', 'path'],
  ['footway', 'footway'],
  ['pedestrian', 'footway'],
  ['cycleway', 'cycleway'],
  ['steps', 'steps'],
  ['construction', 'construction'],
]);

const ROAD_WAY_TYPES: WayType[] = ['lane', 'road', 'mainRoad'];
const TRAIL_CATEGORIES: WayCategory[] = ['track', 'path', 'footway', 'cycleway'];

const RIDING_DESIGNATIONS = [
  'bridleway',
  'public_bridleway',
  'permissive_bridleway',
  'byway',
  'public_byway',
  'restricted_byway',
  'byway_open_to_all_traffic',
];

const UNPAVED_SURFACES = [
  'unpaved',
  'compacted',
  'fine_gravel',
  'gravel',
  'pebblestone',
  'rock',
  'ground',
  'dirt',
  'earth',
  'soil',
  'clay',
  'grass',
  'mud',
  'sand',
  'shells',
  'woodchips',
];

export function isRoad(category: WayCategory): boolean {
  return ROAD_WAY_TYPES.includes(CATEGORIES[category].wayType);
}

export function hasRidingDesignation(tags: Tags): boolean {
  return hasValue(tags.designation, RIDING_DESIGNATIONS);
}

/** Returns null for a `highway` value that is no way on the ground, such as `proposed`. */
export function getCategory(tags: Tags): WayCategory | null {
  const category = HIGHWAY_CATEGORIES.get(tags.highway);
  if (!category) return null;
  if (tags.motorroad === 'yes') return 'motorway';
  const isForRiding = hasRidingDesignation(tags) || tags.horse === 'designated';
  return TRAIL_CATEGORIES.includes(category) && isForRiding ? 'bridleway' : category;
}

export function hasUnpavedSurface(tags: Tags): boolean {
  if (tags.surface !== undefined) return hasValue(tags.surface, UNPAVED_SURFACES);
  return hasValue(tags.highway, ['track', 'path', 'bridleway']) && tags.tracktype !== 'grade1';
}
