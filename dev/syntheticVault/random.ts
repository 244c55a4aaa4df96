export interface Random {
  /** From 0 to `limit`, which is excluded. */
  getInteger(limit: number): number;
  isChance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Picks index `i` with a probability of about 1 / (i + 1), as Zipf's law has it. */
  pickByRank<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The MINSTD generator: the same sequence for the same seed on every engine. */
export const createRandom = (seed: number): Random => {
  let state = ((Math.abs(seed) * 1_000_003) % (MODULUS - 1)) + 1;
  const getFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = (limit: number): number =>
    Math.floor(getFraction() * limit);
  return {
    getInteger,
    isChance: probability => getFraction() < probability,
    pick: items => items[getInteger(items.length)],
    pickByRank: items =>
      items[Math.floor((items.length + 1) ** getFraction()) - 1],
  };
};

export const repeat = <Item>(count: number, createItem: () => Item): Item[] =>
  Array.from({length: count}, createItem);
