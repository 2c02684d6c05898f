import { uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { tokenise } from './normalise';
import { getTypeRank, type Item } from './ranking';

export interface SearchEntry {
  id: string;
  number?: string;
  isin?: string;
  symbol: string;
  name: string;
  nameHe?: string;
  type: string;
}

const KEY_LENGTH = 2;
const DIGIT = /\d/;

/** Groups items by the first characters of their words, which builds far faster than a full-text index. */
export class SearchIndex<Entry extends SearchEntry> {
  private readonly items: Item<Entry>[] = [];
  private readonly itemsByKey = new Map<string, Item<Entry>[]>();
  private readonly knownWords = new Set<string>();
  private readonly vocabulary = new SearchableMap<true>();

  addEntry(entry: Entry): void {
    const names = [entry.name, entry.nameHe ?? '', entry.symbol]
      .map(tokenise)
      .filter((words) => words.length > 0);
    const compactNames = names.map((words) => words.join(''));
    const codes = [entry.number, entry.isin]
      .filter(Boolean)
      .map((code) => String(code).toLowerCase());
    const item = {
      entry,
      typeRank: getTypeRank(entry.type),
      text: ['', ...names.map((words) => words.join(' ')), ''].join(' | '),
      compactNames,
      codes,
    };
    this.items.push(item);
    for (const terms of [...names, compactNames, codes]) this.addToGroups(item, terms);
    for (const words of names) this.addToVocabulary(words);
  }

  /** Returns at least every item with a word, compact name or code that starts with one of `prefixes`. */
  listCandidates(prefixes: readonly string[]): readonly Item<Entry>[] {
    if (prefixes.some(({ length }) => length < KEY_LENGTH)) return this.items;
    const keys = uniq(prefixes.map((prefix) => prefix.slice(0, KEY_LENGTH)));
    const [first = [], ...rest] = keys.map((key) => this.itemsByKey.get(key) ?? []);
    return rest.length > 0 ? uniq(first.concat(...rest)) : first;
  }

  /** Numbers must match exactly, and a short word tolerates fewer edits than a long one. */
  listCorrections(token: string, maxEditCount: number): string[] {
    const editCount = DIGIT.test(token) ? 0 : Math.min(token.length - 2, maxEditCount);
    const words = editCount > 0 ? [...this.vocabulary.fuzzyGet(token, editCount).keys()] : [];
    return words.filter((word) => !word.startsWith(token));
  }

  private addToGroups(item: Item<Entry>, terms: readonly string[]): void {
    for (const term of terms) {
      const key = term.slice(0, KEY_LENGTH);
      const group = this.itemsByKey.get(key);
      if (!group) this.itemsByKey.set(key, [item]);
      else if (group.at(-1) !== item) group.push(item);
    }
  }

  private addToVocabulary(words: readonly string[]): void {
    for (const word of words) {
      if (this.knownWords.has(word) || DIGIT.test(word)) continue;
      this.knownWords.add(word);
      this.vocabulary.set(word, true);
    }
  }
}
