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
  /** Reports whether the lease or a listener is currently failing. */
  onFailureChange: (isFailing: boolean) => void;
}

/** Holds a lease on the quotes, so that the server writes them, and listens to their documents. */
export function subscribeToQuotes({
  securityIds,
  view,
  realtimeQuotes,
  onQuotes,
  onFailureChange,
}: QuoteSubscription): () => void {
  const controller = new AbortController();

  const failures = { lease: false, listener: false };

  function setFailure(source: keyof typeof failures, isFailing: boolean): void {
    if (controller.signal.aborted || failures[source] === isFailing) return;
    failures[source] = isFailing;
    onFailureChange(failures.lease || failures.listener);
  }

  async function requestLease(): Promise<void> {
    try {
      for (const ids of chunk(securityIds, MAX_QUOTES_PER_REQUEST))
        onQuotes((await callOperation('watchQuotes', { view, securityIds: ids })).quotes);
      setFailure('lease', false);
    } catch (error) {
      setFailure('lease', true);
      throw error;
    }
  }

  function renewLease(): void {
    retry(requestLease, { ...LEASE_RETRY, signal: controller.signal }).catch(noop);
  }
  renewLease();
  const renewalTimer = setInterval(renewLease, LEASE_RENEWAL_MS);

  const path = paths.quotes(getDisplayChannel(view, realtimeQuotes));
  const unsubscribers = chunk(securityIds, MAX_IN_FILTER_SIZE).map((ids) =>
    listenToCollection(path, [where(documentId(), 'in', ids)], {
      next: (snapshot) => {
        setFailure('listener', false);
        onQuotes(snapshot.docs.map((document) => document.data() as Quote));
      },
      error: () => setFailure('listener', true),
    }),
  );

  return () => {
    controller.abort();
    clearInterval(renewalTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
