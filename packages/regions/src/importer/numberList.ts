const INITIAL_CAPACITY = 1_024;

/** An append-only list of numbers in a typed array, which keeps them off the JavaScript heap. */
export class NumberList {
  length = 0;
  private values: Int32Array | Float64Array;

  constructor(private readonly ArrayType: Int32ArrayConstructor | Float64ArrayConstructor) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new this.ArrayType(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  get(index: number): number {
    return this.values[index];
  }
}
