export interface Random {
  between(low: number, high: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** Numbers that look random and come out the same for the same seed (Lehmer's generator). */
export function seededRandom(seed: number): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = ((seed * 2_654_435) % (MODULUS - 1)) + 1;
  const between = (low: number, high: number): number => {
    state = (state * 48_271) % MODULUS;
    return low + (state / MODULUS) * (high - low);
  };
  return {
    between,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(between(0, items.length))] as Item,
  };
}
