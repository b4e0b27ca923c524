import { getDistanceM, type LatLon } from '@hoofway/core';
import { getCompactKey } from './normalizeText';

export interface PostalCodeEntry extends LatLon {
  code: string;
  /** Empty when the source names no place. */
  placeName: string;
}

/** The addresses of one postal code. */
interface AddressGroup {
  lats: number[];
  lons: number[];
  spellingCounts: Map<string, number>;
  cityCounts: Map<string, number>;
}

export interface PostalCodeCollector {
  /** `tagValue` may be a semicolon list. Values that are no postal code are ignored. */
  addAddress(tagValue: string, city: string | undefined, point: LatLon): void;
  /** One entry per code, at its most central address and named after its most frequent city. */
  getEntries(): PostalCodeEntry[];
}

/** `text` in upper case with single spaces, or null if it does not have a postal code's form. */
export function parsePostalCode(text: string): string | null {
  const code = text.trim().replace(/\s+/g, ' ').toUpperCase();
  return /^[A-Z\d][A-Z\d -]{1,9}$/.test(code) ? code : null;
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function getMostFrequentKey(counts: Map<string, number>): string {
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0] ?? '';
}

function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1];
}

/** The address nearest to the median position, which may itself lie between two villages. */
function findCentralAddress({ lats, lons }: AddressGroup): LatLon {
  const median = { lat: getMedian(lats), lon: getMedian(lons) };
  return lats
    .map((lat, index) => ({ lat, lon: lons[index] }))
    .reduce((best, point) =>
      getDistanceM(point, median) < getDistanceM(best, median) ? point : best,
    );
}

export function createPostalCodeCollector(): PostalCodeCollector {
  const groupsByKey = new Map<string, AddressGroup>();
  return {
    addAddress(tagValue, city, { lat, lon }) {
      for (const code of tagValue.split(/[;,]/).map(parsePostalCode)) {
        if (!code || !/\d/.test(code)) continue;
        const key = getCompactKey(code);
        let group = groupsByKey.get(key);
        if (!group) {
          group = { lats: [], lons: [], spellingCounts: new Map(), cityCounts: new Map() };
          groupsByKey.set(key, group);
        }
        group.lats.push(lat);
        group.lons.push(lon);
        incrementCount(group.spellingCounts, code);
        if (city) incrementCount(group.cityCounts, city);
      }
    },
    getEntries: () =>
      [...groupsByKey.values()].map((group) => ({
        code: getMostFrequentKey(group.spellingCounts),
        placeName: getMostFrequentKey(group.cityCounts),
        ...findCentralAddress(group),
      })),
  };
}

/**
 * Adds the entries of a postal code file that name a code, or a place of a code, which the extract
 * lacks. The extract wins otherwise, because GeoNames rounds many positions to arc minutes.
 */
export function mergePostalCodes(
  extractEntries: PostalCodeEntry[],
  fileEntries: PostalCodeEntry[],
): PostalCodeEntry[] {
  const knownKeys = new Set<string>();
  const merged: PostalCodeEntry[] = [];
  for (const entry of [...extractEntries, ...fileEntries]) {
    const codeKey = getCompactKey(entry.code);
    const entryKey = codeKey + getCompactKey(entry.placeName);
    if (knownKeys.has(entryKey)) continue;
    knownKeys.add(codeKey).add(entryKey);
    merged.push(entry);
  }
  return merged;
}
