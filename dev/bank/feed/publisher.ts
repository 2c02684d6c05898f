import { MAX_EVENTS_PER_BATCH, type BankEvent } from '@/domain/contracts/bank-events';
import { SIGNATURE_HEADER, signFeedBody, TIMESTAMP_HEADER } from '@/functions/feed/signature';

/** Returns a function that queues an event. One signed batch is in flight at a time. */
export function createPublisher(feedUrl: string, secret: string): (event: BankEvent) => void {
  const queue: BankEvent[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const body = JSON.stringify({ events: queue.splice(0, MAX_EVENTS_PER_BATCH) });
      const timestamp = String(Date.now());
      const headers = {
        'content-type': 'application/json',
        [TIMESTAMP_HEADER]: timestamp,
        [SIGNATURE_HEADER]: signFeedBody(secret, timestamp, body),
      };
      // A failed batch is dropped: quotes are superseded, and reconciliation repairs orders.
      await fetch(feedUrl, { method: 'POST', headers, body })
        .then((response) => response.text())
        .catch(() => undefined);
    }
    isDraining = false;
  }

  return (event) => {
    queue.push(event);
    if (isDraining) return;
    isDraining = true;
    queueMicrotask(() => void drainQueue());
  };
}
