import { NumberList } from './numberList';

export const NOT_FOUND = -1;

const INITIAL_SLOT_BITS = 10;
const GOLDEN_RATIO_MULTIPLIER = 0x9e3779b1;

/**
 * Numbers OSM ids 0, 1, 2, ... in insertion order. This is an open-addressing hash table because a
 * Map holds at most 2^24 entries and takes several times the memory.
 */
export class IdIndex {
  private readonly ids = new NumberList(Float64Array);
  private slotBits = INITIAL_SLOT_BITS;
  private slots = new Int32Array(2 ** INITIAL_SLOT_BITS).fill(NOT_FOUND);

  get size(): number {
    return this.ids.length;
  }

  /** Returns the index given to `id`, or NOT_FOUND if it has one already. */
  addId(id: number): number {
    if (this.size * 2 === this.slots.length) this.growTable();
    const slot = this.findSlot(id);
    if (this.slots[slot] !== NOT_FOUND) return NOT_FOUND;
    this.slots[slot] = this.size;
    this.ids.push(id);
    return this.slots[slot];
  }

  getIndex(id: number): number {
    return this.slots[this.findSlot(id)];
  }

  /** The slot that holds `id`, or else the empty slot where it belongs. */
  private findSlot(id: number): number {
    const foldedId = id ^ (id / 2 ** 32);
    let slot = Math.imul(foldedId, GOLDEN_RATIO_MULTIPLIER) >>> (32 - this.slotBits);
    while (this.slots[slot] !== NOT_FOUND && this.ids.get(this.slots[slot]) !== id) {
      slot = (slot + 1) & (this.slots.length - 1);
    }
    return slot;
  }

  private growTable(): void {
    this.slotBits++;
    this.slots = new Int32Array(2 ** this.slotBits).fill(NOT_FOUND);
    for (let index = 0; index < this.size; index++) {
      this.slots[this.findSlot(this.ids.get(index))] = index;
    }
  }
}
