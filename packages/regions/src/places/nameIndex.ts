import SearchableMap from 'minisearch/SearchableMap';
import { getSpellings } from './normalizeText';
import type { PlaceRecord } from './placeRecord';

/** Every riding stable is found by these too. */
const STABLE_SYNONYMS = [
  'Stable',
  'Stables',
  'Riding school',
  'Livery yard',
  'Reitstall',
  'Manege',
];

export interface IndexedPlace {
  record: PlaceRecord;
  nameWords: string[];
  localityWords: string[];
  townWords: string[];
}

export interface Posting {
  place: IndexedPlace;
  /** False when the key starts at a later word of the name. */
  isWholeName: boolean;
}

export type NameIndex = SearchableMap<Posting[]>;

/**
 * Keys have no spaces, so spacing never matters, and start at every word: "Am Alten Markt" is
 * stored under "amaltenmarkt", "altenmarkt" and "markt".
 */
export function buildNameIndex(records: readonly PlaceRecord[]): NameIndex {
  const index: NameIndex = new SearchableMap();
  const wordsBySettlement = new Map<string, string[]>();
  function getSettlementWords(name: string): string[] {
    if (!wordsBySettlement.has(name)) wordsBySettlement.set(name, getSpellings(name).flat());
    return wordsBySettlement.get(name)!;
  }

  for (const record of records) {
    const synonyms = record.placeType === 'stable' ? STABLE_SYNONYMS : [];
    const spellings = [...record.searchNames, ...synonyms].flatMap(getSpellings);
    const place = {
      record,
      nameWords: spellings.flat(),
      localityWords: getSettlementWords(record.locality),
      townWords: getSettlementWords(record.town),
    };
    for (const words of spellings) {
      const keyCount = record.placeType === 'postalCode' ? 1 : words.length;
      for (let start = 0; start < keyCount; start++) {
        index
          .fetch(words.slice(start).join(''), () => [])
          .push({ place, isWholeName: start === 0 });
      }
    }
  }
  return index;
}
