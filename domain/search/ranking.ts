import { sortBy } from 'es-toolkit';

export interface Item<Entry> {
  entry: Entry;
  typeRank: number;
  /** The normalised names and symbol, as "| first name | second name |". */
  text: string;
  /** The same without spaces, so that "elal" equals "El Al". */
  compactNames: string[];
  /** The security number and the ISIN. */
  codes: string[];
}

const TYPE_ORDER = ['index', 'stock', 'currency', 'etf', 'fund', 'bond', 'future', 'option'];
const TYPE_RANK_COUNT = TYPE_ORDER.length + 1;

export function getTypeRank(type: string): number {
  const index = TYPE_ORDER.indexOf(type);
  return index < 0 ? TYPE_ORDER.length : index;
}

/**
 * Returns the best `maxCount` items: names that match `nameStart`, then the rest; within each, by
 * type, then by how many of `tokens` are whole words, then the shortest.
 */
export function rankItems<Entry>(
  items: readonly Item<Entry>[],
  { tokens, nameStart }: { tokens: readonly string[]; nameStart: RegExp },
  maxCount: number,
): Item<Entry>[] {
  const buckets = Array.from({ length: 2 * TYPE_RANK_COUNT }, (): Item<Entry>[] => []);
  for (const item of items)
    buckets[item.typeRank + (nameStart.test(item.text) ? 0 : TYPE_RANK_COUNT)]?.push(item);

  const wholeWords = tokens.map((token) => ` ${token} `);
  let ranked: Item<Entry>[] = [];
  // One letter matches thousands of items, so only the buckets that reach the results are sorted.
  for (const bucket of buckets) {
    if (ranked.length >= maxCount) break;
    const scored = bucket.map((item) => ({
      item,
      partialCount: wholeWords.filter((word) => !item.text.includes(word)).length,
      length: item.text.length,
    }));
    ranked = ranked.concat(sortBy(scored, ['partialCount', 'length']).map(({ item }) => item));
  }
  return ranked.slice(0, maxCount);
}
