import { createHash } from 'node:crypto';

/** A sequence of random values that depends only on the seed. */
export class SeededRandom {
  private readonly seed: number;
  private drawCount = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  /** Returns an integer from 0 to limit - 1. */
  drawInteger(limit: number): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() % limit;
  }

  drawChance(percent: number): boolean {
    return this.drawInteger(100) < percent;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }
}
