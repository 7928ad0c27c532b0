import { createHash } from 'node:crypto';

/** A repeatable random sequence. Each actor has its own, so that timing can't alter its choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawBoolean(percentTrue: number): boolean {
    return this.drawInteger(1, 100) <= percentTrue;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, Math.max(0, items.length - 1))];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.drawInteger(0, 1_000_000) }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
