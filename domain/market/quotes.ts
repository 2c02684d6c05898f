import { isEqual } from 'es-toolkit';
import type { Quote, QuoteMap, Region } from '../schemas/quote';
import type { Exchange } from '../schemas/security';

/** TASE's number for the TA-125 index. */
export const TA_125_ID = '137';

export function indexQuotes(quotes: readonly Quote[]): QuoteMap {
  return new Map(quotes.map((quote) => [quote.securityId, quote]));
}

/** A quote replaces an older one, or one of the same instant with other or no depth. */
export function isNewerQuote(incoming: Quote, stored: Quote | undefined): boolean {
  if (!stored || incoming.time > stored.time) return true;
  return (
    incoming.time === stored.time &&
    Boolean(incoming.depth) &&
    !isEqual(incoming.depth, stored.depth)
  );
}

/** Returns `stored` itself when no quote is newer, so that subscribers skip the update. */
export function mergeQuotes(stored: QuoteMap, incoming: readonly Quote[]): QuoteMap {
  let merged: Map<string, Quote> | undefined;
  for (const quote of incoming) {
    const previous = (merged ?? stored).get(quote.securityId);
    if (!isNewerQuote(quote, previous)) continue;
    merged ??= new Map(stored);
    // List quotes carry no depth; the last known depth stays until the next detail quote.
    merged.set(quote.securityId, { depth: previous?.depth, ...quote });
  }
  return merged ?? stored;
}

export function getRegion(exchange: Exchange): Region {
  if (exchange === 'TASE') return 'israel';
  return exchange.startsWith('EU_') ? 'europe' : 'us';
}
