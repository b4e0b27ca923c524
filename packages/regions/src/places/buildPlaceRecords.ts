import { containsPoint, getDistanceM, type Bounds, type LatLon } from '@hoofway/core';
import type { PlaceType } from '@hoofway/core';
import type { CollectedPlaces, NamedFeature } from './placeCollector';
import type { PlaceRecord } from './placeRecord';
import { mergePostalCodes, type PostalCodeEntry } from './postalCodes';
import {
  createSettlementLocator,
  getRelativeDistance,
  type Settlement,
  type SettlementLocator,
  type SettlementType,
} from './settlements';

const SETTLEMENT_IMPORTANCE: Record<SettlementType, number> = {
  city: 1,
  town: 0.9,
  village: 0.8,
  suburb: 0.7,
  hamlet: 0.6,
};
const STABLE_IMPORTANCE = 0.6;
const POSTAL_CODE_IMPORTANCE = 0.4;
const MINOR_PLACE_IMPORTANCE = 0.3;
const STREET_IMPORTANCE = 0.2;

const OFF_ROAD_HIGHWAYS = ['bridleway', 'track', 'path', 'footway', 'cycleway', 'steps'];
const POSTAL_CODE_LABEL = 'Postal code';
const STABLE_LABEL = 'Riding stable';
/** A settlement's node and outline, or a stable's yard and buildings, are one place. */
const SAME_SETTLEMENT_DISTANCE_M = 3_000;
const SAME_SITE_DISTANCE_M = 400;
/** Ways of one name in one settlement are one street within this distance. */
const SAME_STREET_DISTANCE_M = 1_500;

interface PlaceCategory {
  placeType: PlaceType;
  /** The first words of the description. */
  label: string;
  importance: number;
}

interface Locators {
  findSettlement: SettlementLocator;
  findTown: SettlementLocator;
}

/** Keeps the first of each group of features that share a name and lie within `distanceM`. */
function dropDuplicates<Feature extends NamedFeature>(features: Feature[], distanceM: number) {
  const keptByName = new Map<string, Feature[]>();
  for (const feature of features) {
    const kept = keptByName.get(feature.names[0]) ?? [];
    if (kept.every((other) => getDistanceM(other, feature) > distanceM)) kept.push(feature);
    keptByName.set(feature.names[0], kept);
  }
  return [...keptByName.values()].flat();
}

/** "in Kuppingen", "near Kuppingen", or empty without a settlement. */
function formatVicinity(settlement: Settlement | null, point: LatLon): string {
  if (!settlement) return '';
  return `${getRelativeDistance(settlement, point) <= 1 ? 'in' : 'near'} ${settlement.name}`;
}

function formatTagValue(tagValue: string): string {
  return tagValue[0].toUpperCase() + tagValue.slice(1).replace('_', ' ');
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

function createRecord(
  feature: NamedFeature,
  { findSettlement, findTown }: Locators,
  { placeType, label, importance }: PlaceCategory,
): PlaceRecord {
  const settlement = findSettlement(feature);
  const town = findTown(feature);
  const [name] = feature.names;
  const isOwnSettlement = (other: Settlement | null) =>
    placeType === 'settlement' && other?.name === name;
  const reference = [settlement, town].find((other) => !isOwnSettlement(other)) ?? null;
  return {
    name,
    description: `${label} ${formatVicinity(reference, feature)}`.trim(),
    placeType,
    lat: roundDegrees(feature.lat),
    lon: roundDegrees(feature.lon),
    searchNames: feature.names,
    locality: settlement?.name ?? '',
    town: town?.name ?? '',
    importance,
  };
}

function createStableRecords(stables: NamedFeature[], locators: Locators): PlaceRecord[] {
  const named = stables.filter(({ names }) => names.length > 0);
  const unnamed = stables
    .filter(({ names }) => names.length === 0)
    .filter((stable) => named.every((other) => getDistanceM(other, stable) > SAME_SITE_DISTANCE_M));
  const searchable = [...named, ...unnamed].map((stable) => ({
    ...stable,
    names: [...stable.names, STABLE_LABEL],
  }));
  return dropDuplicates(searchable, SAME_SITE_DISTANCE_M).map((stable) =>
    createRecord(stable, locators, {
      placeType: 'stable',
      label: STABLE_LABEL,
      importance: STABLE_IMPORTANCE,
    }),
  );
}

/** One record per street and settlement, at the longest way of the street. */
function createStreetRecords(segments: CollectedPlaces['streetSegments'], locators: Locators) {
  const recordsByName = new Map<string, PlaceRecord[]>();
  for (const segment of segments.toSorted((first, second) => second.lengthM - first.lengthM)) {
    const label = OFF_ROAD_HIGHWAYS.includes(segment.type)
      ? formatTagValue(segment.type)
      : 'Street';
    const record = createRecord(segment, locators, {
      placeType: 'street',
      label,
      importance: STREET_IMPORTANCE,
    });
    const sameNameRecords = recordsByName.get(record.name) ?? [];
    const isSameStreet = (other: PlaceRecord) =>
      other.locality === record.locality &&
      (other.description === record.description ||
        getDistanceM(other, record) < SAME_STREET_DISTANCE_M);
    if (!sameNameRecords.some(isSameStreet))
      recordsByName.set(record.name, [...sameNameRecords, record]);
  }
  return [...recordsByName.values()].flat();
}

function createPostalCodeRecord(entry: PostalCodeEntry, locators: Locators): PlaceRecord {
  const feature = { ...entry, names: [entry.code] };
  const record = createRecord(feature, locators, {
    placeType: 'postalCode',
    label: POSTAL_CODE_LABEL,
    importance: POSTAL_CODE_IMPORTANCE,
  });
  return {
    ...record,
    name: `${entry.code} ${entry.placeName}`.trim(),
    description: POSTAL_CODE_LABEL,
    locality: entry.placeName,
  };
}

/** Turns the collected features inside `bounds` into search records with descriptions. */
export function buildPlaceRecords(
  places: CollectedPlaces,
  filePostalCodes: PostalCodeEntry[],
  bounds: Bounds,
): { records: PlaceRecord[]; settlements: Settlement[] } {
  const settlements = dropDuplicates(places.settlements, SAME_SETTLEMENT_DISTANCE_M);
  const locators = {
    findSettlement: createSettlementLocator(settlements),
    findTown: createSettlementLocator(
      settlements.filter(({ type }) => type === 'city' || type === 'town'),
    ),
  };
  const addPlaceName = (entry: PostalCodeEntry) => ({
    ...entry,
    placeName: entry.placeName || (locators.findSettlement(entry)?.name ?? ''),
  });
  const createSettlementRecord = (place: NamedFeature & { type: string }, importance: number) =>
    createRecord(place, locators, {
      placeType: 'settlement',
      label: formatTagValue(place.type),
      importance,
    });
  const records = [
    ...settlements.map((place) => createSettlementRecord(place, SETTLEMENT_IMPORTANCE[place.type])),
    ...dropDuplicates(places.minorPlaces, SAME_SITE_DISTANCE_M).map((place) =>
      createSettlementRecord(place, MINOR_PLACE_IMPORTANCE),
    ),
    ...createStableRecords(places.stables, locators),
    ...createStreetRecords(places.streetSegments, locators),
    ...mergePostalCodes(places.postalCodes.map(addPlaceName), filePostalCodes).map((entry) =>
      createPostalCodeRecord(addPlaceName(entry), locators),
    ),
  ];
  return {
    records: records.filter((record) => containsPoint(bounds, record)),
    settlements: settlements.map(({ name, type, lat, lon }) => ({ name, type, lat, lon })),
  };
}
