import { uniq } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import type { QuoteView } from '@/domain/market/quote-channels';
import type { Decimal } from '@/domain/money/decimal';
import type { Quote } from '@/domain/schemas/quote';
import { subscribeToQuotes } from '@/services/quote-feed';
import { setFeedFailure } from '@/stores/connection';
import { receiveQuotes, useQuoteStore } from '@/stores/quotes';
import { useIsOnline } from './useConnection';
import { useSession } from './useSession';

/** Typing and scrolling change the ids in quick succession; only the last set is subscribed. */
const SUBSCRIBE_DEBOUNCE_MS = 100;
const WINDOW_ROW_COUNT = 20;
const WINDOW_STEP = 5;

export function useQuote(securityId: string): Quote | undefined {
  return useQuoteStore(({ quotes }) => quotes.get(securityId));
}

export function useLastPrice(securityId: string): Decimal | null {
  return useQuoteStore(({ quotes }) => quotes.get(securityId)?.lastPrice ?? null);
}

/** Keeps the quotes of `securityIds` live while the screen is focused. */
export function useQuoteFeed(securityIds: readonly string[], view: QuoteView): void {
  const { realtimeQuotes } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const feedId = useId();
  const joinedIds = uniq(securityIds).sort().join(',');

  useEffect(() => {
    if (!isFocused || !isOnline || joinedIds === '') return undefined;
    const onFailureChange = (isFailing: boolean): void => setFeedFailure(feedId, isFailing);
    let unsubscribe: (() => void) | undefined;
    const timer = setTimeout(() => {
      unsubscribe = subscribeToQuotes({
        securityIds: joinedIds.split(','),
        view,
        realtimeQuotes,
        onQuotes: receiveQuotes,
        onFailureChange,
      });
    }, SUBSCRIBE_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
      onFailureChange(false);
    };
  }, [feedId, isFocused, isOnline, joinedIds, view, realtimeQuotes]);
}

/** Keeps a window of a list's rows live, and returns a setter for the first visible row's index. */
export function useVisibleQuoteFeed(
  rowIds: readonly string[],
  pinnedIds: readonly string[],
): (rowIndex: number) => void {
  const [startIndex, setStartIndex] = useState(0);
  useQuoteFeed([...pinnedIds, ...rowIds.slice(startIndex, startIndex + WINDOW_ROW_COUNT)], 'list');
  return (rowIndex) => setStartIndex(rowIndex - (rowIndex % WINDOW_STEP));
}
