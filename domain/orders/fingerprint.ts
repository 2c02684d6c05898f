import { toDecimal } from '../money/decimal';
import type { OrderTerms } from '../schemas/order';

/** Serialises terms canonically: equal orders give equal strings, whatever their notation. */
export function serialiseTerms(terms: OrderTerms): string {
  const decimals = [
    terms.quantity,
    terms.amount,
    terms.limitPrice,
    terms.triggerPrice,
    terms.visibleQty,
  ];
  return JSON.stringify([
    terms.accountId,
    terms.securityId,
    terms.side,
    terms.type,
    terms.validity,
    terms.validUntil,
    ...decimals.map((value) => (value === null ? null : toDecimal(value))),
  ]);
}
