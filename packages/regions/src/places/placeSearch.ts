import { getDistanceM, type LatLon, type Place } from '@hoofway/core';
import SearchableMap from 'minisearch/SearchableMap';
import { getTranspositions, isWithinOneEdit } from './editDistance';
import { getSpellings } from './normalizeText';
import type { PlaceRecord } from './placeRecord';

export const MAX_PLACE_RESULT_COUNT = 10;

const MAX_QUERY_WORD_COUNT = 10;
const MIN_TYPO_LENGTH = 4;
/** Shorter parts of a query, such as house numbers, would be a prefix of thousands of keys. */
const MIN_PARTIAL_PREFIX_LENGTH = 3;

// A result's score is the sum of these terms.
const EXACT_SCORE = 100;
const TYPO_SCORE = 68;
const PREFIX_SCORE = 65;
/** Multiplied by the part of the key that the prefix covers. */
const PREFIX_COVERAGE_SCORE = 15;
const INNER_WORD_SCORE = -25;
const CONTEXT_WORD_SCORE = -2;
const UNKNOWN_WORD_SCORE = -55;
const IMPORTANCE_SCORE = 20;
const PROXIMITY_SCORE = 15;
const PROXIMITY_HALVING_DISTANCE_M = 10_000;

/** Overlapping regions each hold the same place, at slightly different positions. */
const DUPLICATE_DISTANCE_M = 500;

interface IndexedPlace {
  record: PlaceRecord;
  /** Words of the names and the context, computed on first use. */
  contextWords: string[] | null;
}

interface Posting {
  place: IndexedPlace;
  /** False when the key starts at a later word of the name. */
  isWholeName: boolean;
}

/** Returns the best matches of `query`, best first. `near` favours places close to it. */
export type PlaceSearch = (query: string, near?: LatLon) => Place[];

/**
 * Keys have no spaces, so spacing never matters, and start at every word: "Am Alten Markt" is
 * stored under "amaltenmarkt", "altenmarkt" and "markt".
 */
function buildIndex(records: readonly PlaceRecord[]): SearchableMap<Posting[]> {
  const index = new SearchableMap<Posting[]>();
  for (const record of records) {
    const place = { record, contextWords: null };
    for (const words of record.searchNames.flatMap(getSpellings)) {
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

function isContextWord(place: IndexedPlace, word: string): boolean {
  const { placeType, searchNames, context } = place.record;
  const isAddressNumber = (placeType === 'street' || placeType === 'stable') && /\d/.test(word);
  if (isAddressNumber) return true;
  place.contextWords ??= [...searchNames, ...context].flatMap(getSpellings).flat();
  return place.contextWords.some(
    (contextWord) =>
      contextWord.startsWith(word) ||
      (word.length >= MIN_TYPO_LENGTH && isWithinOneEdit(word, contextWord)),
  );
}

/** Scores the places whose name matches `key`, given the rest of the query as `otherWords`. */
function scoreMatches(
  index: SearchableMap<Posting[]>,
  key: string,
  otherWords: string[],
  scores: Map<IndexedPlace, number>,
): void {
  function addPostings(postings: Posting[] | undefined, keyScore: number): void {
    for (const { place, isWholeName } of postings ?? []) {
      const unknownCount = otherWords.filter((word) => !isContextWord(place, word)).length;
      // "Kuppingen, Germany" finds Kuppingen, but "Nowhere Street" does not find every street.
      if (unknownCount > 0 && !(isWholeName && keyScore === EXACT_SCORE)) continue;
      const score =
        keyScore +
        (isWholeName ? 0 : INNER_WORD_SCORE) +
        (otherWords.length - unknownCount) * CONTEXT_WORD_SCORE +
        unknownCount * UNKNOWN_WORD_SCORE;
      scores.set(place, Math.max(score, scores.get(place) ?? -Infinity));
    }
  }

  addPostings(index.get(key), EXACT_SCORE);
  if (otherWords.length === 0 || key.length >= MIN_PARTIAL_PREFIX_LENGTH) {
    for (const [fullKey, postings] of index.atPrefix(key)) {
      addPostings(postings, PREFIX_SCORE + (PREFIX_COVERAGE_SCORE * key.length) / fullKey.length);
    }
  }
  if (key.length >= MIN_TYPO_LENGTH) {
    for (const [postings] of index.fuzzyGet(key, 1).values()) addPostings(postings, TYPO_SCORE);
    for (const swapped of getTranspositions(key)) addPostings(index.get(swapped), TYPO_SCORE);
  }
}

function getPriorScore(record: PlaceRecord, near: LatLon | undefined): number {
  const proximity = near ? 1 / (1 + getDistanceM(near, record) / PROXIMITY_HALVING_DISTANCE_M) : 0;
  return record.importance * IMPORTANCE_SCORE + proximity * PROXIMITY_SCORE;
}

function selectBestPlaces(scores: Map<IndexedPlace, number>, near: LatLon | undefined): Place[] {
  const ranked = [...scores]
    .map(([{ record }, score]) => ({ record, score: score + getPriorScore(record, near) }))
    .sort((first, second) => second.score - first.score);
  const places: Place[] = [];
  for (const { record } of ranked) {
    const { name, description, placeType, lat, lon } = record;
    const isDuplicate = (other: Place) =>
      other.name === name &&
      other.placeType === placeType &&
      getDistanceM(other, record) < DUPLICATE_DISTANCE_M;
    if (!places.some(isDuplicate)) places.push({ name, description, placeType, lat, lon });
    if (places.length === MAX_PLACE_RESULT_COUNT) break;
  }
  return places;
}

/** Any run of a query's words may be the name; the others must then fit the place's context. */
export function createPlaceSearch(records: readonly PlaceRecord[]): PlaceSearch {
  const index = buildIndex(records);
  return (query, near) => {
    const scores = new Map<IndexedPlace, number>();
    for (const spelling of getSpellings(query)) {
      const words = spelling.slice(0, MAX_QUERY_WORD_COUNT);
      for (let start = 0; start < words.length; start++) {
        for (let end = start + 1; end <= words.length; end++) {
          const key = words.slice(start, end).join('');
          scoreMatches(index, key, words.toSpliced(start, end - start), scores);
        }
      }
    }
    return selectBestPlaces(scores, near);
  };
}
