import { hash } from 'node:crypto';

/** The same seed always rolls the same numbers. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed = '') {}

  between(low: number, high: number): number {
    return low + (this.roll() % (high - low + 1));
  }

  oneIn(odds: number): boolean {
    return this.between(1, odds) === 1;
  }

  chance(probability: number): boolean {
    return this.roll() / 2 ** 32 < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)];
  }

  private roll(): number {
    return hash('md5', `${this.seed}${this.rolls++}`, 'buffer').readUInt32BE();
  }
}
