import * as z from 'zod';
import { create } from 'zustand';
import { SECOND_MS } from '@/domain/limits';
import { indexQuotes, mergeQuotes } from '@/domain/market/quotes';
import { quoteSchema, type Quote, type QuoteMap } from '@/domain/schemas/quote';
import { userStorage } from '@/services/user-storage';
import { createPersistedStore } from './persisted-store';

const SAVE_INTERVAL_MS = 30 * SECOND_MS;
const MAX_SAVED_QUOTES = 4000;

interface QuoteState {
  quotes: QuoteMap;
  /** The `delayed` flag of the latest quote. */
  isDelayed: boolean;
}

export const useQuoteStore = create<QuoteState>(() => ({ quotes: new Map(), isDelayed: false }));

/** The offline copy is a separate store, so that a tick does not serialise every quote. */
const savedQuoteStore = createPersistedStore(
  'quotes',
  userStorage,
  z.object({ quotes: z.array(quoteSchema).default([]) }),
);
let savedAt = 0;

function saveQuotes(): void {
  savedAt = Date.now();
  const newestFirst = [...useQuoteStore.getState().quotes.values()].sort((a, b) =>
    a.time < b.time ? 1 : -1,
  );
  savedQuoteStore.setState({ quotes: newestFirst.slice(0, MAX_SAVED_QUOTES) });
}

export function receiveQuotes(incoming: readonly Quote[]): void {
  const [first] = incoming;
  if (!first) return;
  const stored = useQuoteStore.getState().quotes;
  const quotes = mergeQuotes(stored, incoming);
  if (quotes === stored) return;
  useQuoteStore.setState({ quotes, isDelayed: first.delayed });
  if (quotes.size > stored.size || Date.now() - savedAt > SAVE_INTERVAL_MS) saveQuotes();
}

/** Moves a reply's quotes into the store, and returns the rest of the reply. */
export function extractQuotes<Reply extends { quotes: Quote[] }>({
  quotes,
  ...rest
}: Reply): Omit<Reply, 'quotes'> {
  receiveQuotes(quotes);
  return rest;
}

export async function restoreQuotes(): Promise<void> {
  await savedQuoteStore.persist.rehydrate();
  const { quotes } = savedQuoteStore.getState();
  useQuoteStore.setState({ quotes: indexQuotes(quotes), isDelayed: quotes[0]?.delayed ?? false });
}

export function clearQuotes(): void {
  useQuoteStore.setState(useQuoteStore.getInitialState());
  saveQuotes();
}
