export interface Random {
  /** A whole number from `min` to `max`, both included. */
  integer(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
}

/** Spreads each input bit over all 32 output bits (the finaliser of MurmurHash3). */
function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** Repeatable, not secret. It uses 32-bit integer steps alone, so a seed runs the same on every engine. */
export function createRandom(seed: string): Random {
  let state = seed.length;
  for (let index = 0; index < seed.length; index++) state = scramble(state + seed.charCodeAt(index));

  const integer = (min: number, max: number): number => {
    if (!(min <= max)) throw new RangeError('There is nothing to choose from.');
    state = (state + 0x9e3779b9) >>> 0;
    return min + Math.floor((scramble(state) / 0x100000000) * (max - min + 1));
  };

  return { integer, pick: (items) => items[integer(0, items.length - 1)]! };
}
