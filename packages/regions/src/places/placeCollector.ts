import { getBounds, getBoundsCenter, getPathLengthM, type LatLon } from '@hoofway/core';
import type { Tags } from '../osm/osmTypes';
import { createPostalCodeCollector, type PostalCodeEntry } from './postalCodes';
import { isSettlementType, type Settlement } from './settlements';

const NAME_KEYS = ['name', 'alt_name', 'short_name', 'official_name', 'loc_name', 'name:en'];
/** Values of `place` that are searchable, but too small to describe a location by. */
const MINOR_PLACE_TYPES = ['quarter', 'neighbourhood', 'isolated_dwelling', 'farm', 'locality'];
const NON_STREET_HIGHWAYS = ['proposed', 'construction', 'platform', 'elevator', 'corridor'];

export interface NamedFeature extends LatLon {
  /** The display name first. Empty only for an unnamed stable. */
  names: string[];
}

export interface CollectedPlaces {
  settlements: (NamedFeature & Settlement)[];
  minorPlaces: (NamedFeature & { type: string })[];
  stables: NamedFeature[];
  /** One per way, at its middle node. */
  streetSegments: (NamedFeature & { type: string; lengthM: number })[];
  postalCodes: PostalCodeEntry[];
}

export interface PlaceCollector {
  /** `points` is a node's position, or the geometry of a way or multipolygon. */
  addFeature(tags: Tags, points: LatLon[]): void;
  getPlaces(): CollectedPlaces;
}

function isStable(tags: Tags): boolean {
  if (tags.leisure === 'horse_riding' || tags.amenity === 'stables') return true;
  // Unnamed ones are single pitches and sheds.
  const isEquestrian =
    /equestrian|horse_riding/.test(tags.sport ?? '') ||
    ['stable', 'riding_hall'].includes(tags.building);
  return isEquestrian && Boolean(tags.name) && !tags.shop && !tags.highway;
}

function getPostalCodeTag(tags: Tags): string | undefined {
  return tags['addr:postcode'] ?? tags.postal_code;
}

function getNames(tags: Tags): string[] {
  const names = NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []).map((name) => name.trim());
  return [...new Set(names)].filter((name) => name !== '');
}

/** False only for tags that `addFeature` would ignore. */
export function isPlaceFeature(tags: Tags): boolean {
  return Boolean(tags.name || getPostalCodeTag(tags)) || isStable(tags);
}

export function createPlaceCollector(): PlaceCollector {
  const postalCodes = createPostalCodeCollector();
  const places: Omit<CollectedPlaces, 'postalCodes'> = {
    settlements: [],
    minorPlaces: [],
    stables: [],
    streetSegments: [],
  };

  function addNamedFeature(tags: Tags, points: LatLon[], center: LatLon): void {
    const names = getNames(tags);
    if (isStable(tags)) places.stables.push({ names, ...center });
    if (names.length === 0) return;
    if (isSettlementType(tags.place)) {
      places.settlements.push({ names, name: names[0], type: tags.place, ...center });
    } else if (MINOR_PLACE_TYPES.includes(tags.place)) {
      places.minorPlaces.push({ names, type: tags.place, ...center });
    } else if (tags.highway && points.length > 1 && !NON_STREET_HIGHWAYS.includes(tags.highway)) {
      const { lat, lon } = points[points.length >> 1];
      places.streetSegments.push({
        names,
        type: tags.highway,
        lat,
        lon,
        lengthM: getPathLengthM(points),
      });
    }
  }

  return {
    addFeature(tags, points) {
      if (points.length === 0 || !isPlaceFeature(tags)) return;
      const center = getBoundsCenter(getBounds(points));
      const postalCode = getPostalCodeTag(tags);
      if (postalCode) {
        const city = tags['addr:city'] ?? (tags.place ? tags.name : undefined);
        postalCodes.addAddress(postalCode, city, center);
      }
      if (tags.name || isStable(tags)) addNamedFeature(tags, points, center);
    },
    getPlaces: () => ({ ...places, postalCodes: postalCodes.getEntries() }),
  };
}
