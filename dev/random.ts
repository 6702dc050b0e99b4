export interface Random {
  /** Uniform in [0, 1). */
  getFraction(): number;
  /** Uniform from `minimum` to `maximum`, both inclusive. */
  getInteger(minimum: number, maximum: number): number;
  hasChance(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Favours the start of `items`: the first tenth takes nearly half of the picks. */
  pickSkewedItem<Item>(items: readonly Item[]): Item;
}

function getItem<Item>(items: readonly Item[], fraction: number): Item {
  const item = items[Math.floor(fraction * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** A Mulberry32 generator: the same `seed` gives the same sequence on every machine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    getFraction,
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
    hasChance: probability => getFraction() < probability,
    pickItem: items => getItem(items, getFraction()),
    pickSkewedItem: items => getItem(items, getFraction() ** 3),
  };
}
