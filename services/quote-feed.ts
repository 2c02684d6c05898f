import { chunk, noop, retry } from 'es-toolkit';
import { documentId, where } from 'firebase/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import { MAX_QUOTES_PER_REQUEST, MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { getDisplayChannel, type QuoteView } from '@/domain/market/quote-channels';
import type { Quote } from '@/domain/schemas/quote';
import { callOperation } from './callable';
import { listenToCollection } from './listeners';

export const LEASE_RENEWAL_MS = MINUTE_MS;
const LEASE_RETRY = {
  retries: 4,
  delay: (failureCount: number): number => SECOND_MS * 2 ** failureCount,
};
const MAX_IN_FILTER_SIZE = 30;

interface QuoteSubscription {
  securityIds: string[];
  view: QuoteView;
  realtimeQuotes: boolean;
  onQuotes: (quotes: Quote[]) => void;
}

/** Holds a lease on the quotes, so that the server writes them, and listens to their documents. */
export function subscribeToQuotes({
  securityIds,
  view,
  realtimeQuotes,
  onQuotes,
}: QuoteSubscription): () => void {
  const controller = new AbortController();

  function renewLease(): void {
    for (const ids of chunk(securityIds, MAX_QUOTES_PER_REQUEST)) {
      retry(() => callOperation('watchQuotes', { view, securityIds: ids }), {
        ...LEASE_RETRY,
        signal: controller.signal,
      }).then(({ quotes }) => onQuotes(quotes), noop);
    }
  }
  renewLease();
  const renewalTimer = setInterval(renewLease, LEASE_RENEWAL_MS);

  const path = paths.quotes(getDisplayChannel(view, realtimeQuotes));
  const unsubscribers = chunk(securityIds, MAX_IN_FILTER_SIZE).map((ids) =>
    listenToCollection(path, [where(documentId(), 'in', ids)], {
      next: (snapshot) => onQuotes(snapshot.docs.map((document) => document.data() as Quote)),
    }),
  );

  return () => {
    controller.abort();
    clearInterval(renewalTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
