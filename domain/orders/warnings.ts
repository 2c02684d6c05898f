import Big from 'big.js';
import { MINUTE_MS } from '../limits';
import { computeChangePct, toDecimal, type Decimal } from '../money/decimal';
import type { Order, OrderTerms } from '../schemas/order';
import type { SecurityType } from '../schemas/security';
import { serialiseTerms } from './fingerprint';

export type PriceField = 'limitPrice' | 'triggerPrice';

export type OrderWarning =
  | { code: 'wrongUnit'; field: PriceField; suggestedPrice: Decimal }
  | { code: 'farFromMarket'; field: PriceField; distancePct: Decimal }
  | { code: 'repeatedOrder'; orderNumber: string };

export const REPEAT_WINDOW_MS = 2 * MINUTE_MS;
const UNIT_FACTORS = ['100', '0.01'];
const UNIT_MATCH_TOLERANCE = '0.3';
const DEFAULT_MAX_DISTANCE_PCT = 10;
const MAX_DISTANCE_PCT: Partial<Record<SecurityType, number>> = { bond: 3, option: 50 };

/** Returns the price that the user probably meant when `price` is off by a factor of 100. */
export function suggestUnitCorrection(price: Decimal, lastPrice: Decimal): Decimal | null {
  const tolerance = Big(lastPrice).times(UNIT_MATCH_TOLERANCE);
  const corrected = UNIT_FACTORS.map((factor) => Big(price).times(factor)).find((candidate) =>
    candidate.minus(lastPrice).abs().lte(tolerance),
  );
  return corrected ? toDecimal(corrected) : null;
}

export function listPriceWarnings(
  terms: OrderTerms,
  securityType: SecurityType,
  lastPrice: Decimal,
): OrderWarning[] {
  const maxDistancePct = MAX_DISTANCE_PCT[securityType] ?? DEFAULT_MAX_DISTANCE_PCT;
  return (['limitPrice', 'triggerPrice'] as const).flatMap((field): OrderWarning[] => {
    const price = terms[field];
    const distancePct = computeChangePct(price, lastPrice);
    if (price === null || distancePct === null) return [];
    const suggestedPrice = suggestUnitCorrection(price, lastPrice);
    if (suggestedPrice) return [{ code: 'wrongUnit', field, suggestedPrice }];
    return Big(distancePct).abs().gt(maxDistancePct)
      ? [{ code: 'farFromMarket', field, distancePct }]
      : [];
  });
}

export function listRepeatWarnings(
  terms: OrderTerms,
  recentOrders: readonly Order[],
  nowMs: number,
): OrderWarning[] {
  const repeated = recentOrders.find(
    (order) =>
      nowMs - Date.parse(order.createdAt) < REPEAT_WINDOW_MS &&
      (order.filters.includes('open') || order.filters.includes('executed')) &&
      serialiseTerms(order) === serialiseTerms(terms),
  );
  return repeated ? [{ code: 'repeatedOrder', orderNumber: repeated.orderNumber }] : [];
}
