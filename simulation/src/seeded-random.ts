import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Random choices that one seed repeats exactly. */
export class SeededRandom {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    // Unlike the shift generators, it gives neighbouring seeds unrelated first values.
    this.generator = mersenne(seed);
  }

  /** Both ends included. */
  between(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)]!;
  }

  weighted<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries<number>(weights);
    const total = entries.reduce((sum, [, weight]) => sum + weight, 0);
    let roll = this.between(1, total);
    return entries.find(([, weight]) => (roll -= weight) <= 0)![0] as Key;
  }

  /** As likely to fall between 1 and 10 as between 10 and 100. */
  acrossScales(min: number, max: number): number {
    return Math.round(min * (max / min) ** (this.between(0, 1000) / 1000));
  }
}
