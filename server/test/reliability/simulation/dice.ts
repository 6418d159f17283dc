import {createHash} from 'node:crypto';

/** Choices that look random, and are the same for the same seed. */
export class Dice {
  private throws = 0;

  constructor(readonly seed: string) {}

  /** From 0 up to, but not including, `limit`. */
  below(limit: number) {
    const hash = createHash('sha256').update(`${this.seed} ${this.throws++}`);
    return hash.digest().readUInt32BE() % limit;
  }

  percent(chance: number) {
    return this.below(100) < chance;
  }

  /** Gives undefined for an empty list. */
  pick<Item>(items: readonly Item[]) {
    return items[this.below(items.length)]!;
  }

  weighted<Item>(choices: [weight: number, item: Item][]) {
    return this.pick(
      choices.flatMap(([weight, item]) => Array<Item>(weight).fill(item)),
    );
  }

  shuffle<Item>(items: Item[]) {
    const left = [...items];
    return items.flatMap(() => left.splice(this.below(left.length), 1));
  }
}
