import { getDistanceM, type LatLon, type Place } from '@hoofway/core';
import { getSingleEdits, getTranspositions, isWithinOneEdit } from './editDistance';
import { buildNameIndex, type IndexedPlace, type NameIndex, type Posting } from './nameIndex';
import { getCompactKey, getSpellings } from './normalizeText';
import type { PlaceRecord } from './placeRecord';

const MAX_PLACE_RESULT_COUNT = 10;
const MAX_QUERY_WORD_COUNT = 10;
const FILLER_WORDS = ['in', 'near', 'bei'];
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
const MISTYPED_WORD_SCORE = -12;
const UNKNOWN_WORD_SCORE = -55;
/** For each comma-separated part that is left off the query's end, such as a county or country. */
const OMITTED_PART_SCORE = -30;
const MAX_OMITTED_PART_COUNT = 3;
const IMPORTANCE_SCORE = 20;
const PROXIMITY_SCORE = 15;
const PROXIMITY_HALVING_DISTANCES_M = { rider: 10_000, postalCode: 2_000 };

/** Overlapping regions each hold the same place, at slightly different positions. */
const DUPLICATE_DISTANCE_M = 500;

interface KeyMatch {
  postings: Posting[];
  keyScore: number;
}

/** Places rank higher the nearer they are to any of `points`. */
interface Bias {
  points: LatLon[];
  halvingDistanceM: number;
}

type MatchFinder = (words: string[], isWholeQuery: boolean) => KeyMatch[];
type Scores = Map<IndexedPlace, number>;

/** Returns the best matches of `query`, best first. `near` favours places close to it. */
export type PlaceSearch = (query: string, near?: LatLon) => Place[];

/** Null if `word` matches none of `candidates`. */
function getWordScore(word: string, candidates: string[], matchScore: number): number | null {
  if (candidates.some((candidate) => candidate.startsWith(word))) return matchScore;
  const isMistyped =
    word.length >= MIN_TYPO_LENGTH &&
    candidates.some((candidate) => isWithinOneEdit(word, candidate));
  return isMistyped ? matchScore + MISTYPED_WORD_SCORE : null;
}

/** Scores a word of the query beside the matched name. Null if it does not fit the place. */
function getOtherWordScore(place: IndexedPlace, word: string): number | null {
  if (FILLER_WORDS.includes(word)) return CONTEXT_WORD_SCORE;
  const score =
    getWordScore(word, place.localityWords, CONTEXT_WORD_SCORE) ??
    getWordScore(word, place.nameWords, CONTEXT_WORD_SCORE) ??
    getWordScore(word, place.townWords, NEARBY_TOWN_WORD_SCORE);
  if (score !== null) return score;
  // A house number or postal code.
  return /\d/.test(word) ? NUMBER_WORD_SCORES[place.record.placeType] : null;
}

function addScores(
  scores: Scores,
  { postings, keyScore }: KeyMatch,
  otherWords: string[],
  baseScore = 0,
): void {
  for (const { place, isWholeName } of postings) {
    // "Kuppingen, Germany" finds Kuppingen, but "Nowhere Street" does not find every street.
    const unknownWordScore =
      isWholeName && keyScore === EXACT_SCORE ? UNKNOWN_WORD_SCORE : -Infinity;
    let score = baseScore + keyScore + (isWholeName ? 0 : INNER_WORD_SCORE);
    for (const word of otherWords) {
      score += getOtherWordScore(place, word) ?? unknownWordScore;
      if (score === -Infinity) break;
    }
    if (score > (scores.get(place) ?? -Infinity)) scores.set(place, score);
  }
}

function* findPrefixMatches(index: NameIndex, prefix: string, baseScore: number) {
  for (const [key, postings] of index.atPrefix(prefix)) {
    yield { postings, keyScore: baseScore + (PREFIX_COVERAGE_SCORE * prefix.length) / key.length };
  }
}

function* generateMatches(
  index: NameIndex,
  words: string[],
  isWholeQuery: boolean,
): Generator<KeyMatch> {
  const key = words.join('');
  yield { postings: index.get(key) ?? [], keyScore: EXACT_SCORE };
  if (key.length >= (isWholeQuery ? MIN_PREFIX_LENGTH : MIN_PARTIAL_PREFIX_LENGTH)) {
    yield* findPrefixMatches(index, key, PREFIX_SCORE);
  }
  // The "r" of "Morcott R" begins the next word, and is no typo of "Morcott".
  const endsWithInitial = isWholeQuery && /^[a-z]$/.test(words[words.length - 1]);
  if (key.length < MIN_TYPO_LENGTH || endsWithInitial) return;
  for (const [postings] of index.fuzzyGet(key, 1).values()) {
    yield { postings, keyScore: TYPO_SCORE };
  }
  for (const swapped of getTranspositions(key)) {
    yield { postings: index.get(swapped) ?? [], keyScore: TYPO_SCORE };
  }
}

/** Caches by key, because the spellings and the shortened forms of one query share most keys. */
function createMatchFinder(index: NameIndex): MatchFinder {
  const matchesByKey = new Map<string, KeyMatch[]>();
  return (words, isWholeQuery) => {
    const cacheKey = `${words.join(' ')}:${isWholeQuery}`;
    const matches = matchesByKey.get(cacheKey) ?? [...generateMatches(index, words, isWholeQuery)];
    matchesByKey.set(cacheKey, matches);
    return matches;
  };
}

/** Any run of the words may be the name; the others must then fit the place's context. */
function scoreWords(
  findMatches: MatchFinder,
  words: string[],
  scores: Scores,
  baseScore: number,
): void {
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const otherWords = words.toSpliced(start, end - start);
      for (const match of findMatches(words.slice(start, end), otherWords.length === 0)) {
        addScores(scores, match, otherWords, baseScore);
      }
    }
  }
}

/** Scores the whole query, and then without its last parts for as long as that could score best. */
function scoreQuery(index: NameIndex, query: string): Scores {
  const scores: Scores = new Map();
  const findMatches = createMatchFinder(index);
  const parts = query.split(',');
  const maxOmittedCount = Math.min(parts.length - 1, MAX_OMITTED_PART_COUNT);
  for (let omittedCount = 0; omittedCount <= maxOmittedCount; omittedCount++) {
    const baseScore = omittedCount * OMITTED_PART_SCORE;
    const maxScore = baseScore + EXACT_SCORE + IMPORTANCE_SCORE;
    if ([...scores.values()].some((score) => score >= maxScore)) break;
    for (const words of getSpellings(parts.slice(0, parts.length - omittedCount).join())) {
      scoreWords(findMatches, words.slice(0, MAX_QUERY_WORD_COUNT), scores, baseScore);
    }
  }
  return scores;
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

/** A postal code of one or two words in the query locates the place better than `near` does. */
function findBias(index: NameIndex, query: string, near: LatLon | undefined): Bias {
  const [words] = getSpellings(query);
  const wordPairs = words.slice(1).map((word, wordIndex) => words[wordIndex] + word);
  for (const key of [...wordPairs, ...words]) {
    const points = (index.get(key) ?? [])
      .map(({ place }) => place.record)
      .filter(({ placeType }) => placeType === 'postalCode');
    if (points.length > 0) {
      return { points, halvingDistanceM: PROXIMITY_HALVING_DISTANCES_M.postalCode };
    }
  }
  return { points: near ? [near] : [], halvingDistanceM: PROXIMITY_HALVING_DISTANCES_M.rider };
}

function getPriorScore(record: PlaceRecord, { points, halvingDistanceM }: Bias): number {
  const distanceM = Math.min(...points.map((point) => getDistanceM(point, record)));
  const proximity = 1 / (1 + distanceM / halvingDistanceM);
  return record.importance * IMPORTANCE_SCORE + proximity * PROXIMITY_SCORE;
}

function selectBestPlaces(scores: Scores, bias: Bias): Place[] {
  const ranked = [...scores]
    .map(([{ record }, score]) => ({ record, score: score + getPriorScore(record, bias) }))
    .sort((first, second) => second.score - first.score);
  const places: Place[] = [];
  for (const { record } of ranked) {
    const { name, description, placeType, lat, lon } = record;
    const isDuplicate = (other: Place) =>
      other.placeType === placeType &&
      getDistanceM(other, record) < DUPLICATE_DISTANCE_M &&
      getCompactKey(other.name) === getCompactKey(name);
    if (!places.some(isDuplicate)) places.push({ name, description, placeType, lat, lon });
    if (places.length === MAX_PLACE_RESULT_COUNT) break;
  }
  return places;
}

export function createPlaceSearch(records: readonly PlaceRecord[]): PlaceSearch {
  const index = buildNameIndex(records);
  return (query, near) => {
    const scores = scoreQuery(index, query);
    if (scores.size === 0) scoreMistypedPrefix(index, getCompactKey(query), scores);
    return selectBestPlaces(scores, findBias(index, query, near));
  };
}
