/** A seeded xorshift generator: the same seed and iteration count give the same plan. */
export class Random {
  private readonly state = new Int32Array(1);

  constructor(seed: number) {
    this.state[0] = Math.imul(seed + 1, 0x9e3779b1) || 1;
  }

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    let bits = this.state[0];
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    this.state[0] = bits;
    return (Math.imul(bits, 0x2c1b3c6d) >>> 2) / 0x40000000;
  }

  below(bound: number): number {
    return (this.fraction() * bound) | 0;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }
}
