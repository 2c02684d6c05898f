export interface Item<Entry> {
  entry: Entry;
  typeRank: number;
  /** The normalised names and symbol, as "| first name | second name". */
  text: string;
}

const TYPE_ORDER = ['index', 'stock', 'currency', 'etf', 'fund', 'bond', 'future', 'option'];
const TYPE_RANK_COUNT = TYPE_ORDER.length + 1;
const MAX_CANDIDATES_PER_RANK = 100;

export function createItem<Entry extends { type: string }>(
  entry: Entry,
  labels: readonly string[],
): Item<Entry> {
  const typeIndex = TYPE_ORDER.indexOf(entry.type);
  return {
    entry,
    typeRank: typeIndex < 0 ? TYPE_ORDER.length : typeIndex,
    text: labels.map((label) => `| ${label}`).join(' '),
  };
}

/** Lower is better: names that start with `phrase`, then the rest; within each, by type. */
function getRank({ text, typeRank }: Item<unknown>, phrase: string): number {
  return typeRank + (text.includes(`| ${phrase}`) ? 0 : TYPE_RANK_COUNT);
}

/** Items of equal rank keep their order. */
export function rankItems<Entry>(items: readonly Item<Entry>[], phrase: string): Item<Entry>[] {
  const buckets = Array.from({ length: 2 * TYPE_RANK_COUNT }, (): Item<Entry>[] => []);
  for (const item of items) buckets[getRank(item, phrase)]?.push(item);
  return buckets.flat();
}

/**
 * Returns a filter that admits the first items of each rank that have every token as a prefix.
 * Without it, one letter or one common word would have thousands of items scored.
 */
export function createCandidateFilter(tokens: readonly string[]): (item: Item<unknown>) => boolean {
  const phrase = tokens.join(' ');
  const wordStarts = tokens.map((token) => ` ${token}`);
  const admittedByRank: Set<Item<unknown>>[] = [];
  return (item) => {
    if (!wordStarts.every((wordStart) => item.text.includes(wordStart))) return false;
    const admitted = (admittedByRank[getRank(item, phrase)] ??= new Set());
    if (admitted.size < MAX_CANDIDATES_PER_RANK) admitted.add(item);
    return admitted.has(item);
  };
}
