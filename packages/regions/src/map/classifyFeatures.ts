import { classifyNode, classifyWay } from '@hoofway/routing';
import type { Tags } from '../osm/osmTypes';
import type { AreaType, Level, LineType, PointType } from './featureTypes';

/** Maps each space-separated tag value to the type under which it is listed. */
function indexByValue<Type extends string>(valuesByType: Partial<Record<Type, string>>) {
  const entries = Object.entries(valuesByType) as [Type, string][];
  return new Map(
    entries.flatMap(([type, values]) => values.split(' ').map((value) => [value, type] as const)),
  );
}

const LANDUSE_TYPES = indexByValue<AreaType>({
  settlement: 'residential commercial retail industrial farmyard garages railway',
  farmland: 'farmland farm',
  meadow: 'meadow grass village_green recreation_ground cemetery allotments',
  orchard: 'orchard vineyard plant_nursery',
  forest: 'forest',
  rock: 'quarry',
  water: 'reservoir basin',
});
const NATURAL_TYPES = indexByValue<AreaType>({
  meadow: 'grassland',
  scrub: 'scrub heath moor',
  forest: 'wood',
  wetland: 'wetland',
  rock: 'bare_rock scree shingle glacier',
  sand: 'sand beach',
  water: 'water',
});
const LEISURE_TYPES = indexByValue<AreaType>({ meadow: 'park pitch golf_course common' });
const WATERWAY_TYPES = indexByValue<LineType>({
  river: 'river canal',
  stream: 'stream',
  ditch: 'ditch drain',
});
const PLACE_TYPES = indexByValue<PointType>({
  city: 'city',
  town: 'town',
  village: 'village',
  suburb: 'suburb',
  hamlet: 'hamlet',
  farm: 'farm isolated_dwelling',
  locality: 'locality',
});
const RAILWAY_VALUES = new Set(['rail', 'light_rail', 'narrow_gauge', 'preserved']);

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function isRidingFacility(tags: Tags): boolean {
  return (
    tags.leisure === 'horse_riding' ||
    tags.amenity === 'stables' ||
    tags.tourism === 'trail_riding_station' ||
    (tags.sport === 'equestrian' && tags.leisure !== 'pitch' && tags.leisure !== 'track')
  );
}

export function classifyMapArea(tags: Tags): AreaType | null {
  if (isSet(tags.building)) return 'building';
  if (isRidingFacility(tags) || tags.sport === 'equestrian') return 'ridingGround';
  if (tags.waterway === 'riverbank') return 'water';
  return (
    NATURAL_TYPES.get(tags.natural) ??
    LANDUSE_TYPES.get(tags.landuse) ??
    LEISURE_TYPES.get(tags.leisure) ??
    null
  );
}

/** Access comes from the router's rules, so the map never shows a forbidden way as open. */
function classifyHighway(tags: Tags, country: string): LineType | null {
  const way = classifyWay(tags, country);
  const isOmitted =
    tags.area === 'yes' || tags.footway === 'sidewalk' || tags.service === 'parking_aisle';
  if (!way || isOmitted) return null;
  const { category, access, isUnpaved } = way;
  const isClosed = access === 'forbidden' || access === 'private';
  switch (category) {
    case 'motorway':
    case 'steps':
      return category;
    case 'mainRoad':
      return access === 'forbidden' ? 'motorway' : category;
    case 'road':
      return isClosed ? 'closedRoad' : category;
    case 'street':
    case 'lane':
      return isClosed ? 'closedRoad' : 'lane';
    case 'serviceRoad':
      return access === 'forbidden' ? 'forbidden' : 'driveway';
  }
  if (access === 'forbidden') return 'forbidden';
  if (access === 'private') return 'privateWay';
  if (access === 'permitted' || category === 'bridleway') return 'bridleway';
  if (access === 'unconfirmed') return 'unconfirmedWay';
  if (category !== 'track') return 'path';
  return isUnpaved ? 'track' : 'pavedTrack';
}

export function classifyMapLine(tags: Tags, country: string): LineType | null {
  if (tags.highway) return classifyHighway(tags, country);
  if (RAILWAY_VALUES.has(tags.railway)) return tags.service ? null : 'railway';
  if (tags.barrier === 'hedge' || tags.natural === 'tree_row') return 'hedge';
  if (tags.natural === 'coastline') return 'river';
  return WATERWAY_TYPES.get(tags.waterway) ?? null;
}

export function classifyMapPoint(tags: Tags): PointType | null {
  const node = classifyNode(tags);
  if (node?.access === 'blocked') return 'barrier';
  if (node?.hazards.includes('ford')) return 'ford';
  if (node?.hazards.includes('gate')) return 'gate';
  if (isRidingFacility(tags)) return 'stable';
  if (tags.amenity === 'drinking_water' || tags.amenity === 'watering_place') {
    return 'drinkingWater';
  }
  if (!tags.name) return null;
  return tags.natural === 'peak' ? 'peak' : (PLACE_TYPES.get(tags.place) ?? null);
}

export function getLevel(tags: Tags): Level {
  if (isSet(tags.bridge)) return 'bridge';
  return isSet(tags.tunnel) && tags.tunnel !== 'building_passage' ? 'tunnel' : 'ground';
}
