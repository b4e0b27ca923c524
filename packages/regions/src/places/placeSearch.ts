import { getDistanceM, type LatLon, type Place } from '@hoofway/core';
import SearchableMap from 'minisearch/SearchableMap';
import { getSingleEdits, getTranspositions, isWithinOneEdit } from './editDistance';
import { getCompactKey, getSpellings } from './normalizeText';
import type { PlaceRecord } from './placeRecord';

const MAX_PLACE_RESULT_COUNT = 10;
const MAX_QUERY_WORD_COUNT = 10;
const MIN_TYPO_LENGTH = 4;
const MAX_MISTYPED_PREFIX_LENGTH = 24;
const MIN_PREFIX_LENGTH = 2;
/** Shorter parts of a query, such as house numbers, would be a prefix of thousands of keys. */
const MIN_PARTIAL_PREFIX_LENGTH = 3;

// A result's score is the sum of these terms.
const EXACT_SCORE = 100;
const TYPO_SCORE = 68;
const PREFIX_SCORE = 65;
const TYPO_PREFIX_SCORE = 40;
/** Multiplied by the part of the key that the prefix covers. */
const PREFIX_COVERAGE_SCORE = 15;
const INNER_WORD_SCORE = -25;
const CONTEXT_WORD_SCORE = -2;
const NEARBY_TOWN_WORD_SCORE = -27;
const NUMBER_WORD_SCORES = { street: -2, stable: -2, settlement: -20, postalCode: null };
const UNKNOWN_WORD_SCORE = -55;
const IMPORTANCE_SCORE = 20;
const PROXIMITY_SCORE = 15;
const PROXIMITY_HALVING_DISTANCE_M = 10_000;

/** Overlapping regions each hold the same place, at slightly different positions. */
const DUPLICATE_DISTANCE_M = 500;

interface IndexedPlace {
  record: PlaceRecord;
  nameWords: string[];
  localityWords: string[];
  townWords: string[];
}

interface Posting {
  place: IndexedPlace;
  /** False when the key starts at a later word of the name. */
  isWholeName: boolean;
}

interface KeyMatch {
  postings: Posting[];
  keyScore: number;
}

type NameIndex = SearchableMap<Posting[]>;
type Scores = Map<IndexedPlace, number>;

/** Returns the best matches of `query`, best first. `near` favours places close to it. */
export type PlaceSearch = (query: string, near?: LatLon) => Place[];

/**
 * Keys have no spaces, so spacing never matters, and start at every word: "Am Alten Markt" is
 * stored under "amaltenmarkt", "altenmarkt" and "markt".
 */
function buildIndex(records: readonly PlaceRecord[]): NameIndex {
  const index: NameIndex = new SearchableMap();
  const wordsBySettlement = new Map<string, string[]>();
  function getSettlementWords(name: string): string[] {
    if (!wordsBySettlement.has(name)) wordsBySettlement.set(name, getSpellings(name).flat());
    return wordsBySettlement.get(name)!;
  }

  for (const record of records) {
    const spellings = record.searchNames.flatMap(getSpellings);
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

function matchesAnyWord(word: string, candidates: string[]): boolean {
  return candidates.some(
    (candidate) =>
      candidate.startsWith(word) ||
      (word.length >= MIN_TYPO_LENGTH && isWithinOneEdit(word, candidate)),
  );
}

/** Scores a word of the query beside the matched name. Null if it does not fit the place. */
function getOtherWordScore(place: IndexedPlace, word: string): number | null {
  if (matchesAnyWord(word, place.localityWords)) return CONTEXT_WORD_SCORE;
  if (matchesAnyWord(word, place.nameWords)) return CONTEXT_WORD_SCORE;
  if (matchesAnyWord(word, place.townWords)) return NEARBY_TOWN_WORD_SCORE;
  // A house number or postal code.
  return /\d/.test(word) ? NUMBER_WORD_SCORES[place.record.placeType] : null;
}

function addScores(scores: Scores, { postings, keyScore }: KeyMatch, otherWords: string[]): void {
  for (const { place, isWholeName } of postings) {
    // "Kuppingen, Germany" finds Kuppingen, but "Nowhere Street" does not find every street.
    const unknownWordScore =
      isWholeName && keyScore === EXACT_SCORE ? UNKNOWN_WORD_SCORE : -Infinity;
    let score = isWholeName ? keyScore : keyScore + INNER_WORD_SCORE;
    for (const word of otherWords) score += getOtherWordScore(place, word) ?? unknownWordScore;
    if (score > (scores.get(place) ?? -Infinity)) scores.set(place, score);
  }
}

function* findPrefixMatches(index: NameIndex, prefix: string, baseScore: number) {
  for (const [key, postings] of index.atPrefix(prefix)) {
    yield { postings, keyScore: baseScore + (PREFIX_COVERAGE_SCORE * prefix.length) / key.length };
  }
}

function* findMatches(index: NameIndex, key: string, isWholeQuery: boolean): Generator<KeyMatch> {
  yield { postings: index.get(key) ?? [], keyScore: EXACT_SCORE };
  if (key.length >= (isWholeQuery ? MIN_PREFIX_LENGTH : MIN_PARTIAL_PREFIX_LENGTH)) {
    yield* findPrefixMatches(index, key, PREFIX_SCORE);
  }
  if (key.length < MIN_TYPO_LENGTH) return;
  for (const [postings] of index.fuzzyGet(key, 1).values()) {
    yield { postings, keyScore: TYPO_SCORE };
  }
  for (const swapped of getTranspositions(key)) {
    yield { postings: index.get(swapped) ?? [], keyScore: TYPO_SCORE };
  }
}

/** Any run of the words may be the name; the others must then fit the place's context. */
function scoreWords(index: NameIndex, words: string[], scores: Scores): void {
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const key = words.slice(start, end).join('');
      const otherWords = words.toSpliced(start, end - start);
      for (const match of findMatches(index, key, otherWords.length === 0)) {
        addScores(scores, match, otherWords);
      }
    }
  }
}

/** Finds a name that is both mistyped and unfinished, which the radix tree has no query for. */
function scoreMistypedPrefix(index: NameIndex, key: string, scores: Scores): void {
  if (key.length <= MIN_TYPO_LENGTH || key.length > MAX_MISTYPED_PREFIX_LENGTH) return;
  for (const prefix of getSingleEdits(key)) {
    for (const match of findPrefixMatches(index, prefix, TYPO_PREFIX_SCORE)) {
      addScores(scores, match, []);
    }
  }
}

function getPriorScore(record: PlaceRecord, near: LatLon | undefined): number {
  const proximity = near ? 1 / (1 + getDistanceM(near, record) / PROXIMITY_HALVING_DISTANCE_M) : 0;
  return record.importance * IMPORTANCE_SCORE + proximity * PROXIMITY_SCORE;
}

function selectBestPlaces(scores: Scores, near: LatLon | undefined): Place[] {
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

export function createPlaceSearch(records: readonly PlaceRecord[]): PlaceSearch {
  const index = buildIndex(records);
  return (query, near) => {
    const scores: Scores = new Map();
    for (const words of getSpellings(query)) {
      scoreWords(index, words.slice(0, MAX_QUERY_WORD_COUNT), scores);
    }
    if (scores.size === 0) scoreMistypedPrefix(index, getCompactKey(query), scores);
    return selectBestPlaces(scores, near);
  };
}
