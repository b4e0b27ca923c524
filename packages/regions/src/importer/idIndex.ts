import { RegionError } from '../regionError';
import { NumberList } from './numberList';

export const NOT_FOUND = -1;

/** The capacity of a Map. */
const MAX_UNSORTED_ID_COUNT = 2 ** 24;
/** The nodes of a way mostly have nearby ids, so a search first tries this range around the last. */
const NEARBY_INDEX_COUNT = 32;

/**
 * Numbers OSM ids 0, 1, 2, ... in insertion order. Extracts are sorted by id, which allows a binary
 * search at 8 bytes per id. The few ids that arrive out of order, such as an editor's negative
 * ones, go into a Map.
 */
export class IdIndex {
  /** The greatest id so far at each index. */
  private readonly maxIds = new NumberList(Float64Array);
  private readonly unsortedIndexes = new Map<number, number>();
  private maxId = -Infinity;
  private lastFoundIndex = 0;

  get size(): number {
    return this.maxIds.length;
  }

  /** Returns the index given to `id`, or NOT_FOUND if it has one already. */
  addId(id: number): number {
    if (id > this.maxId) {
      this.maxId = id;
    } else if (this.getIndex(id) !== NOT_FOUND) {
      return NOT_FOUND;
    } else if (this.unsortedIndexes.size < MAX_UNSORTED_ID_COUNT) {
      this.unsortedIndexes.set(id, this.size);
    } else {
      throw new RegionError('The extract is not sorted by id. Sort it with "osmium sort".');
    }
    this.maxIds.push(this.maxId);
    return this.size - 1;
  }

  getIndex(id: number): number {
    const index = this.findLowerBound(id);
    if (index === this.size || this.maxIds.get(index) !== id) {
      return this.unsortedIndexes.get(id) ?? NOT_FOUND;
    }
    this.lastFoundIndex = index;
    return index;
  }

  /** The first index whose value in `maxIds` is not less than `id`, or else `size`. */
  private findLowerBound(id: number): number {
    const { maxIds, lastFoundIndex, size } = this;
    let low = lastFoundIndex - NEARBY_INDEX_COUNT;
    let high = lastFoundIndex + NEARBY_INDEX_COUNT;
    if (low < 0 || maxIds.get(low) >= id) low = 0;
    if (high >= size || maxIds.get(high) < id) high = size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (maxIds.get(middle) < id) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
