/** A set of small whole numbers that allocates nothing once built. Deleting reorders it. */
export class IndexSet {
  size = 0;
  readonly items: Int32Array;
  private readonly slots: Int32Array;

  constructor(bound: number) {
    this.items = new Int32Array(bound);
    this.slots = new Int32Array(bound).fill(-1);
  }

  has(item: number): boolean {
    return this.slots[item] >= 0;
  }

  add(item: number): void {
    if (this.has(item)) return;
    this.slots[item] = this.size;
    this.items[this.size++] = item;
  }

  delete(item: number): void {
    const slot = this.slots[item];
    if (slot < 0) return;
    const last = this.items[--this.size];
    this.items[slot] = last;
    this.slots[last] = slot;
    this.slots[item] = -1;
  }

  toArray(): number[] {
    return [...this.items.subarray(0, this.size)];
  }

  clear(): void {
    while (this.size > 0) this.slots[this.items[--this.size]] = -1;
  }
}
