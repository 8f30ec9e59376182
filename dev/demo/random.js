import { v4 as idFromBytes } from "uuid";

// The same seed gives the same values, ids included.
export function createRandom(seed) {
  let state = seed;

  // Mulberry32: from 0 up to, but not including, 1.
  function fraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  // Both ends are included.
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const word = () => fraction() * 2 ** 32;

  // Picks a key of { key: share }, whose shares add up to 1.
  function weighted(shares) {
    let rest = fraction();
    const keys = Object.keys(shares);
    return keys.find((key) => (rest -= shares[key]) < 0) ?? keys[0];
  }

  return {
    between,
    weighted,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    id: () => idFromBytes({ random: new Uint8Array(Uint32Array.of(word(), word(), word(), word()).buffer) })
  };
}
