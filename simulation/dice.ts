import { hash } from 'node:crypto';

/** All the chance in a run, from its seed. It also counts what it let happen. */
export class Dice {
  readonly counts: Record<string, number> = {};
  readonly #seed: number;
  #throws = 0;

  constructor(seed: number) {
    this.#seed = seed;
  }

  /** From 0 up to, but not including, 1. */
  next(): number {
    return Number.parseInt(hash('sha1', `${this.#seed} ${this.#throws++}`).slice(0, 8), 16) / 2 ** 32;
  }

  /** A whole number. Both ends are included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, items.length - 1)];
  }

  /** At most one of the named outcomes, each with its own chance. */
  oneOf<Name extends string>(chances: Record<Name, number>): Name | undefined {
    let left = this.next();
    const name = (Object.keys(chances) as Name[]).find((each) => (left -= chances[each]) < 0);
    if (name) this.count(name);
    return name;
  }

  count(name: string, times = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + times;
  }
}
