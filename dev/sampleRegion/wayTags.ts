import type { Tags } from '@hoofway/regions';
import { VILLAGES, WAY_FREE_ZONES, type Line } from './layout';
import { getDistanceToSegment, getLength, getPointAlong, type Segment } from './plane';
import { isForest } from './terrain';

const MAX_STREET_LENGTH_M = 520;

const STREET_NAME_STEMS = `Church Mill Orchard School Chapel Forge Meadow Hazel Barley Saddler Elm
  Well Manor Rowan Cooper Abbey Pound Tanner Holly Glebe Linden Spring Weaver Malt`.split(/\s+/);
const STREET_NAME_ENDINGS = ['Street', 'Lane', 'Close', 'Row', 'Way'];

/** Weights are relative within one table. */
type WeightedTags = [weight: number, tags: Tags][];

const FIELD_WAYS: WeightedTags = [
  [30, { highway: 'track', tracktype: 'grade2', surface: 'gravel' }],
  [28, { highway: 'track', tracktype: 'grade4', surface: 'grass' }],
  [14, { highway: 'track', tracktype: 'grade1', surface: 'asphalt' }],
  [12, { highway: 'bridleway', surface: 'grass' }],
  [8, { highway: 'path', surface: 'ground' }],
  [8, { highway: 'footway', surface: 'ground' }],
];
const FOREST_WAYS: WeightedTags = [
  [45, { highway: 'track', tracktype: 'grade3', surface: 'compacted' }],
  [25, { highway: 'bridleway', surface: 'ground' }],
  [22, { highway: 'path', surface: 'ground' }],
  [8, { highway: 'path', surface: 'ground', horse: 'no' }],
];

function pickTags(table: WeightedTags, random: number): Tags {
  let remaining = random * table.reduce((sum, [weight]) => sum + weight, 0);
  return table.find(([weight]) => (remaining -= weight) < 0)![1];
}

function getStreetName(streetIndex: number): string {
  const stem = STREET_NAME_STEMS[streetIndex % STREET_NAME_STEMS.length];
  return `${stem} ${STREET_NAME_ENDINGS[streetIndex % STREET_NAME_ENDINGS.length]}`;
}

/** Turns parcel borders into streets in the villages, and tracks and paths elsewhere. */
export function createBorderWays(borders: Segment[], getRandom: () => number): Line[] {
  let streetCount = 0;

  function getTags(border: Segment): Tags {
    const entersVillage = VILLAGES.some(
      ({ center, radiusM }) => getDistanceToSegment(border, center) < radiusM * 0.8,
    );
    if (entersVillage) {
      const highway = getLength(border) < MAX_STREET_LENGTH_M ? 'residential' : 'unclassified';
      return { highway, name: getStreetName(streetCount++), surface: 'asphalt' };
    }
    return pickTags(isForest(getPointAlong(border, 0.5)) ? FOREST_WAYS : FIELD_WAYS, getRandom());
  }

  return borders
    .filter((border) =>
      WAY_FREE_ZONES.every(({ center, radiusM }) => getDistanceToSegment(border, center) > radiusM),
    )
    .map((border) => ({ points: border, tags: getTags(border) }));
}
