import { LRUCache } from 'lru-cache';
import type { BankTrading } from '@/domain/contracts/bank-operations';
import { MINUTE_MS } from '@/domain/limits';

const CACHE_OPTIONS = { max: 50, ttl: 5 * MINUTE_MS };

/** Parallel calls share one request, and a failure is not kept. */
function cacheOperation<Request, Reply extends object>(
  callBank: (request: Request) => Promise<Reply>,
): (request: Request) => Promise<Reply> {
  const cache = new LRUCache<string, Reply, { request: Request }>({
    ...CACHE_OPTIONS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleReply, { context }) => callBank(context.request),
  });
  return (request) => cache.forceFetch(JSON.stringify(request), { context: { request } });
}

/** Keeps the bank's replies that are the same for every customer and hold no intraday price. */
export function cacheReferenceData(trading: BankTrading): BankTrading {
  return {
    ...trading,
    getFundCategories: cacheOperation(trading.getFundCategories),
    getFunds: cacheOperation(trading.getFunds),
    getDerivativeSeries: cacheOperation(trading.getDerivativeSeries),
  };
}
