import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { SECOND_MS } from '@/domain/limits';
import { estimateOrder, type OrderEstimate } from '@/domain/orders/estimate';
import { validateOrder, validateTerms } from '@/domain/orders/validate';
import type { Order, OrderIssue, OrderQuote, OrderTerms } from '@/domain/schemas/order';
import type { Instrument } from '@/domain/schemas/security';
import { createDebouncedQueryFn } from '@/services/debounced-query';
import { isUnresolved, useSubmissionStore } from '@/stores/submission';
import { useIsOnline } from './useConnection';
import type { Resource } from './useLiveResource';
import { useNow } from './useNow';
import { useLastPrice, useQuoteFeed } from './useQuotes';

const REQUOTE_INTERVAL_MS = 5 * SECOND_MS;

export interface OrderCheck {
  issues: OrderIssue[];
  quote: Resource<OrderQuote>;
  estimate: OrderEstimate | null;
  canSend: boolean;
}

/** Validates `terms` and prices them at the bank. The query is keyed by the terms, so a fee never outlives them. */
export function useOrderCheck(
  terms: OrderTerms | null,
  instrument: Instrument,
  original?: Order,
): OrderCheck {
  const { listing } = instrument;
  useQuoteFeed([listing.id], 'detail');
  const context = { instrument, lastPrice: useLastPrice(listing.id), nowMs: useNow(), original };
  const termIssues = terms ? validateTerms(terms, context) : [];
  const request =
    terms && termIssues.length === 0 ? { terms, orderId: original?.id ?? null } : null;

  const quote = useQuery({
    queryKey: ['orderQuote', request],
    queryFn: createDebouncedQueryFn('quoteOrder', request),
    staleTime: REQUOTE_INTERVAL_MS,
    gcTime: SECOND_MS,
    refetchInterval: useIsFocused() && REQUOTE_INTERVAL_MS,
  });

  const isOnline = useIsOnline();
  const isBlocked = useSubmissionStore(({ submission }) => isUnresolved(submission));
  if (!terms || !quote.data) return { issues: termIssues, quote, estimate: null, canSend: false };

  const issues = validateOrder(terms, context, quote.data);
  const estimate = estimateOrder(terms, listing.type, quote.data, original?.filledQty);
  return {
    issues,
    quote,
    estimate,
    canSend: isOnline && !isBlocked && !quote.error && issues.length === 0,
  };
}
