import Big from 'big.js';
import type { Currency } from '../schemas/primitives';
import type { Quote, QuoteMap } from '../schemas/quote';
import type { Listing } from '../schemas/security';
import { roundPrice, type Decimal } from './decimal';

/** The bank publishes each shekel rate as the quote of a pseudo-security. */
export function getRateSecurityId(currency: Currency): string {
  return `FX-${currency}`;
}

/** Lists the quotes that valuing `listings` in `baseCurrency` requires. */
export function listValuationIds(
  listings: readonly Listing[],
  baseCurrency: Currency = 'ILS',
): string[] {
  const currencies = new Set([baseCurrency, ...listings.map((listing) => listing.currency)]);
  currencies.delete('ILS');
  return [
    ...new Set(listings.map((listing) => listing.id)),
    ...[...currencies].map(getRateSecurityId),
  ];
}

/** Returns units of `target` per unit of `source`, or null when a quote is missing. */
export function findRate(
  quotes: QuoteMap,
  source: Currency,
  target: Currency = 'ILS',
  field: keyof Pick<Quote, 'lastPrice' | 'previousClose'> = 'lastPrice',
): Decimal | null {
  if (source === target) return '1';
  if (target === 'ILS') return quotes.get(getRateSecurityId(source))?.[field] ?? null;
  const [sourceRate, targetRate] = [source, target].map((currency) =>
    findRate(quotes, currency, 'ILS', field),
  );
  return sourceRate && targetRate ? roundPrice(Big(sourceRate).div(targetRate)) : null;
}
