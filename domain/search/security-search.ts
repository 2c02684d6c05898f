import MiniSearch, { type SearchOptions } from 'minisearch';
import { switchKeyboardLayout, tokenise } from './normalise';

export interface SearchEntry {
  id: string;
  number?: string;
  isin?: string;
  symbol: string;
  name: string;
  nameHe?: string;
  type: string;
}

export interface SecuritySearch<Entry> {
  /** Returns up to MAX_RESULTS entries, best first, optionally of one `type`. */
  search: (query: string, type?: string | null) => Entry[];
  addEntries: (entries: readonly Entry[]) => void;
}

interface IndexedEntry<Entry> {
  entry: Entry;
  typeRank: number;
  /** Normalised names and symbol, with single spaces between words. */
  labels: string[];
}

export const MAX_QUERY_LENGTH = 100;
const MAX_RESULTS = 50;
const MIN_CODE_PREFIX_LENGTH = 4;
const TYPE_ORDER = ['index', 'stock', 'currency', 'etf', 'fund', 'bond', 'future', 'option'];

const PREFIX_MATCH: SearchOptions = { combineWith: 'AND', prefix: true };
const FUZZY_MATCH: SearchOptions = {
  ...PREFIX_MATCH,
  // Swapped neighbours count as two edits. Numbers must match exactly.
  fuzzy: (term) => (/\d/.test(term) || term.length < 3 ? false : Math.min(term.length - 2, 2)),
};
const SINGLE_TYPO_MATCH: SearchOptions = {
  ...PREFIX_MATCH,
  fuzzy: (term) => (/\d/.test(term) || term.length < 3 ? false : 1),
};

function createTextIndex(): MiniSearch<{ id: number; text: string }> {
  return new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
}

/** Lower is better: whole leading words, then a prefix, then the rest; within each, by type. */
function rankMatch({ labels, typeRank }: IndexedEntry<unknown>, phrase: string): number {
  let tier = 3;
  for (const label of labels) {
    if (!label.startsWith(phrase)) continue;
    if (label.length === phrase.length) return typeRank;
    tier = Math.min(tier, 1);
  }
  return tier * (TYPE_ORDER.length + 1) + typeRank;
}

export function createSecuritySearch<Entry extends SearchEntry>(
  initialEntries: readonly Entry[],
): SecuritySearch<Entry> {
  const items: IndexedEntry<Entry>[] = [];
  const itemsByCode = new Map<string, IndexedEntry<Entry>[]>();
  const itemsByLabel = new Map<string, IndexedEntry<Entry>[]>();
  const labelIndex = createTextIndex();
  const codeIndex = createTextIndex();

  function addEntry(entry: Entry): void {
    const labels = [
      ...new Set(
        [entry.name, entry.nameHe ?? '', entry.symbol].map((text) => tokenise(text).join(' ')),
      ),
    ].filter(Boolean);
    const codes = [entry.number, entry.isin].flatMap((code) => (code ? [code.toLowerCase()] : []));
    const typeIndex = TYPE_ORDER.indexOf(entry.type);
    const item = { entry, labels, typeRank: typeIndex < 0 ? TYPE_ORDER.length : typeIndex };
    const id = items.push(item) - 1;

    for (const code of codes) appendToGroup(itemsByCode, code, item);
    for (const label of labels) appendToGroup(itemsByLabel, label.replaceAll(' ', ''), item);
    labelIndex.add({ id, text: labels.join(' ') });
    codeIndex.add({ id, text: codes.join(' ') });
  }

  function findMatches(query: string, options: SearchOptions): IndexedEntry<Entry>[] {
    const tokens = tokenise(query);
    const phrase = tokens.join(' ');
    const compact = tokens.join('');
    if (compact === '') return [];

    const isCodePrefix = compact.length >= MIN_CODE_PREFIX_LENGTH;
    const hits = [
      ...labelIndex.search(phrase, options),
      ...(isCodePrefix ? codeIndex.search(compact, PREFIX_MATCH) : []),
    ];
    const sortByRank = (matches: IndexedEntry<Entry>[]): IndexedEntry<Entry>[] =>
      matches
        .map((item) => ({ item, rank: rankMatch(item, phrase) }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item);
    return [
      ...(itemsByCode.get(compact) ?? itemsByCode.get(compact.replace(/^0+/, '')) ?? []),
      ...sortByRank(itemsByLabel.get(compact) ?? []),
      ...sortByRank(hits.flatMap((hit) => items[hit.id] ?? [])),
    ];
  }

  function search(rawQuery: string, type?: string | null): Entry[] {
    const query = rawQuery.trim().slice(0, MAX_QUERY_LENGTH);
    // Each attempt is more tolerant than the last, and runs only when the last found nothing.
    const attempts: [string, SearchOptions][] = [
      [query, PREFIX_MATCH],
      [switchKeyboardLayout(query), PREFIX_MATCH],
      [query, SINGLE_TYPO_MATCH],
      [query, FUZZY_MATCH],
    ];
    for (const [text, options] of attempts) {
      const results = new Set<Entry>();
      for (const { entry } of findMatches(text, options)) {
        if (!type || entry.type === type) results.add(entry);
        if (results.size === MAX_RESULTS) break;
      }
      if (results.size > 0) return [...results];
    }
    return [];
  }

  initialEntries.forEach(addEntry);
  return { search, addEntries: (entries) => entries.forEach(addEntry) };
}

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
