import fc from 'fast-check';

/** The year has nothing that this action could be tried on. */
export class NothingToDo extends Error {}

/** Choices drawn from fast-check as they are needed, so that each can depend on what the year has come to. */
export class Dice {
  constructor(private readonly generate: fc.GeneratorValue) {}

  between(min: number, max: number): number {
    return min + this.generate(fc.nat, max - min);
  }

  oneIn(count: number): boolean {
    return this.between(1, count) === 1;
  }

  pick<const Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new NothingToDo();
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Usually one that makes sense, and sometimes any, so that refusals are tried too. */
  prefer<Item>(items: readonly Item[], makesSense: (item: Item) => unknown): Item {
    return this.pick(this.oneIn(8) ? items : items.filter(makesSense));
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const rest = [...items];
    return items.flatMap(() => rest.splice(this.between(0, rest.length - 1), 1));
  }

  /** At least one. */
  some<Item>(items: readonly Item[], most: number): Item[] {
    if (items.length === 0) throw new NothingToDo();
    return this.shuffle(items).slice(0, this.between(1, most));
  }
}
