import MiniSearch, { type SearchOptions } from 'minisearch';
import { switchKeyboardLayout, tokenise } from './normalise';
import { createCandidateFilter, createItem, rankItems, type Item } from './ranking';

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

export const MAX_QUERY_LENGTH = 100;
const MAX_RESULTS = 50;
const CODE_PREFIX = /^(\d{4}|[a-z]{2}\d[a-z\d]{4})/;

const PREFIX_MATCH: SearchOptions = { combineWith: 'AND', prefix: true };

/** Numbers must match exactly, and a short word tolerates fewer edits than a long one. */
function allowEdits(maxEditCount: number): SearchOptions {
  return {
    ...PREFIX_MATCH,
    fuzzy: (term) => !/\d/.test(term) && term.length > 2 && Math.min(term.length - 2, maxEditCount),
  };
}

function createTextIndex(): MiniSearch<{ id: number; text: string }> {
  return new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
}

function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function createSecuritySearch<Entry extends SearchEntry>(
  initialEntries: readonly Entry[],
): SecuritySearch<Entry> {
  const items: Item<Entry>[] = [];
  const itemsByCode = new Map<string, Item<Entry>[]>();
  const itemsByLabel = new Map<string, Item<Entry>[]>();
  const labelIndex = createTextIndex();
  const codeIndex = createTextIndex();

  function addEntry(entry: Entry): void {
    const labels = [
      ...new Set(
        [entry.name, entry.nameHe ?? '', entry.symbol].map((text) => tokenise(text).join(' ')),
      ),
    ].filter(Boolean);
    const codes = [entry.number, entry.isin].flatMap((code) =>
      code ? String(code).toLowerCase() : [],
    );
    const item = createItem(entry, labels);
    const id = items.push(item) - 1;

    for (const code of codes) appendToGroup(itemsByCode, code, item);
    for (const label of labels) appendToGroup(itemsByLabel, label.replaceAll(' ', ''), item);
    labelIndex.add({ id, text: labels.join(' ') });
    codeIndex.add({ id, text: codes.join(' ') });
  }

  function findExactMatches(tokens: readonly string[]): Item<Entry>[] {
    const compact = tokens.join('');
    return [
      ...(itemsByCode.get(compact.replace(/^0+/, '')) ?? []),
      ...rankItems(itemsByLabel.get(compact) ?? [], tokens.join(' ')),
    ];
  }

  function findMatches(tokens: readonly string[], options: SearchOptions): Item<Entry>[] {
    const [phrase, compact] = [tokens.join(' '), tokens.join('')];
    const hits = labelIndex
      .search(phrase, options)
      .concat(CODE_PREFIX.test(compact) ? codeIndex.search(compact, PREFIX_MATCH) : []);
    return findExactMatches(tokens).concat(
      rankItems(
        hits.flatMap((hit) => items[hit.id] ?? []),
        phrase,
      ),
    );
  }

  function findPrefixMatches(tokens: readonly string[]): Item<Entry>[] {
    const isCandidate = createCandidateFilter(tokens);
    // MiniSearch skips a document whose boost is 0 before scoring it.
    return findMatches(tokens, {
      ...PREFIX_MATCH,
      boostDocument: (id: number) => Number(isCandidate(items[id] as Item<Entry>)),
    });
  }

  function search(rawQuery: string, type?: string | null): Entry[] {
    const query = rawQuery.trim().slice(0, MAX_QUERY_LENGTH);
    const tokens = tokenise(query);
    // Each attempt is more tolerant than the last, and runs only when the last found nothing.
    const attempts = [
      (): Item<Entry>[] => findPrefixMatches(tokens),
      (): Item<Entry>[] => findPrefixMatches(tokenise(switchKeyboardLayout(query))),
      (): Item<Entry>[] => findMatches(tokens, allowEdits(1)),
      // One word that the listed name lacks, as in "Bank Leumi".
      (): Item<Entry>[] =>
        tokens.flatMap((extra) => findExactMatches(tokens.filter((token) => token !== extra))),
      // Swapped neighbouring letters count as two edits.
      (): Item<Entry>[] => findMatches(tokens, allowEdits(2)),
    ];
    for (const findItems of tokens.length > 0 ? attempts : []) {
      const results = new Set<Entry>();
      for (const { entry } of findItems()) {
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
