/** FNV-1a hash, to derive a numeric seed from an id. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** Returns the `index`th value in [0, 1) of the sequence for `seed`, in constant time. */
export function sampleUniform(seed: number, index: number): number {
  let state = seed ^ Math.imul(index + 1, 0x9e3779b1);
  state = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
  state = Math.imul(state ^ (state >>> 13), 0xc2b2ae35);
  return ((state ^ (state >>> 16)) >>> 0) / 2 ** 32;
}

export function sampleRange(seed: number, index: number, min: number, max: number): number {
  return min + sampleUniform(seed, index) * (max - min);
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}
