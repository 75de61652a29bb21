import { createHash } from 'node:crypto';

/** Seeded, so that everyone's demo tells the same story. */
export class Dice {
  private rolls = 0;

  between(low: number, high: number): number {
    const roll = createHash('md5').update(String(this.rolls++)).digest().readUInt32BE();
    return low + (roll % (high - low + 1));
  }

  oneIn(odds: number): boolean {
    return this.between(1, odds) === 1;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)];
  }
}
