import { uniq, without } from 'es-toolkit';
import { switchKeyboardLayout, tokenise } from './normalise';
import { rankItems, type Item } from './ranking';
import { SearchIndex, type SearchEntry } from './search-index';

export interface SecuritySearch<Entry> {
  /** Returns up to MAX_RESULTS entries, best first, optionally of one `type`. */
  search: (query: string, type?: string | null) => Entry[];
  addEntries: (entries: readonly Entry[]) => void;
}

export const MAX_QUERY_LENGTH = 100;
const MAX_RESULTS = 50;
const CODE_PREFIX = /^(\d{4}|[a-z]{2}\d[a-z\d]{4})/;

interface Scope<Entry extends SearchEntry> {
  index: SearchIndex<Entry>;
  type?: string | null;
}

function filterCandidates<Entry extends SearchEntry>(
  { index, type }: Scope<Entry>,
  prefixes: readonly string[],
  isMatch: (item: Item<Entry>) => boolean,
): Item<Entry>[] {
  return index
    .listCandidates(prefixes)
    .filter((item) => isMatch(item) && (!type || item.entry.type === type));
}

function findExactMatches<Entry extends SearchEntry>(
  scope: Scope<Entry>,
  tokens: readonly string[],
): Item<Entry>[] {
  if (tokens.length === 0) return [];
  const name = tokens.join('');
  const code = name.replace(/^0+/, '');
  const byCode = filterCandidates(scope, [code], ({ codes }) => codes.includes(code));
  const byName = filterCandidates(scope, [name], ({ compactNames }) => compactNames.includes(name));
  return byCode.concat(byName.sort((a, b) => a.typeRank - b.typeRank));
}

function findByCodePrefix<Entry extends SearchEntry>(
  scope: Scope<Entry>,
  prefix: string,
): Item<Entry>[] {
  if (!CODE_PREFIX.test(prefix)) return [];
  return filterCandidates(scope, [prefix], ({ codes }) =>
    codes.some((code) => code.startsWith(prefix)),
  );
}

/** Finds the items in which each token starts a word, or is within `maxEditCount` edits of one. */
function findMatches<Entry extends SearchEntry>(
  scope: Scope<Entry>,
  tokens: readonly string[],
  maxEditCount: number,
): Item<Entry>[] {
  const spellings = tokens.map((token) => [
    token,
    ...scope.index.listCorrections(token, maxEditCount),
  ]);
  // Tokens hold only letters and digits, so they need no escaping.
  const words = spellings.map(
    ([token, ...corrections]) => `(?:${[`${token}\\S*`, ...corrections].join('|')}) `,
  );
  const patterns = words.map((word) => new RegExp(` ${word}`));
  const nameStart = new RegExp(`\\| ${words.join('')}`);
  const matches = filterCandidates(scope, spellings[0] ?? [], ({ text }) =>
    patterns.every((pattern) => pattern.test(text)),
  ).concat(findByCodePrefix(scope, tokens.join('')));
  return findExactMatches(scope, tokens).concat(
    rankItems(matches, { tokens, nameStart }, MAX_RESULTS),
  );
}

function searchEntries<Entry extends SearchEntry>(scope: Scope<Entry>, rawQuery: string): Entry[] {
  const query = rawQuery.trim().slice(0, MAX_QUERY_LENGTH);
  const tokens = tokenise(query);
  // Each attempt is more tolerant than the last, and runs only when the last found nothing.
  const attempts = [
    (): Item<Entry>[] => findMatches(scope, tokens, 0),
    (): Item<Entry>[] => findMatches(scope, tokenise(switchKeyboardLayout(query)), 0),
    (): Item<Entry>[] => findMatches(scope, tokens, 1),
    // One word that the listed name lacks, as in "Bank Leumi".
    (): Item<Entry>[] =>
      uniq(tokens).flatMap((extra) => findExactMatches(scope, without(tokens, extra))),
    // Swapped neighbouring letters count as two edits.
    (): Item<Entry>[] => findMatches(scope, tokens, 2),
  ];
  for (const findItems of attempts) {
    const items = uniq(findItems()).slice(0, MAX_RESULTS);
    if (items.length > 0) return items.map(({ entry }) => entry);
  }
  return [];
}

export function createSecuritySearch<Entry extends SearchEntry>(
  initialEntries: readonly Entry[],
): SecuritySearch<Entry> {
  const index = new SearchIndex<Entry>();
  const addEntries = (entries: readonly Entry[]): void =>
    entries.forEach((entry) => index.addEntry(entry));
  addEntries(initialEntries);
  return { search: (query, type) => searchEntries({ index, type }, query), addEntries };
}
