import { hash } from 'node:crypto';

export interface Random {
  /** From `min` to `max`, both included. */
  between(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed always gives the same choices. */
export function createRandom(seed: number): Random {
  let draws = 0;
  const next = (): number =>
    parseInt(hash('sha256', `${seed}:${draws++}`).slice(0, 8), 16) / 2 ** 32;
  const between = (min: number, max: number): number => min + Math.floor(next() * (max - min + 1));

  return {
    between,
    chance: (probability) => next() < probability,
    pick(items) {
      const item = items[between(0, items.length - 1)];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
  };
}
