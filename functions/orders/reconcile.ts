import { compact } from 'es-toolkit';
import pLimit from 'p-limit';
import { MINUTE_MS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import type { Backend } from '../backend';
import { addFormatVersion, privatePaths } from '../storage';
import { ingestReport } from './ingest';
import type { KeyRecord } from './order-keys';
import { closeKey } from './submit';

const PAGE_SIZE = 200;
const CONCURRENCY = 25;
/** Longer than a submission's two bank deadlines, so a claim this old has no live request. */
const CLAIM_TIMEOUT_MS = MINUTE_MS;

/** Replays the bank's change log, which repairs dropped events and imports order history. */
export async function reconcileOrders(backend: Backend): Promise<void> {
  const cursorRef = backend.db.doc(privatePaths.reconciliation);
  let cursor = ((await cursorRef.get()).get('cursor') as string | undefined) ?? null;
  let hasMore = true;
  while (hasMore) {
    const page = await backend.trading.listOrderChanges({ cursor, limit: PAGE_SIZE });
    if (page.reports.includes(null))
      backend.logger.error('Invalid report in the change log', { cursor });
    await pLimit(CONCURRENCY).map(compact(page.reports), (report) => ingestReport(backend, report));
    ({ cursor, hasMore } = page);
    await cursorRef.set(addFormatVersion({ cursor }));
  }
}

/** Settles the keys of submissions that crashed or lost the bank's reply. */
export async function resolveAbandonedKeys(backend: Backend): Promise<void> {
  const abandoned = await backend.db
    .collection(privatePaths.orderKeys)
    .where('state', '==', 'sending')
    .where('claimedAt', '<=', toInstant(backend.clock.now() - CLAIM_TIMEOUT_MS))
    .get();
  await pLimit(CONCURRENCY).map(abandoned.docs, (record) =>
    closeKey(backend, record.data() as KeyRecord),
  );
}
