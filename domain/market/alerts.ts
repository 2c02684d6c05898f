import type { Decimal } from '../money/decimal';
import type { AlertKind } from '../schemas/inbox';
import type { Quote } from '../schemas/quote';

/** An alert of any kind is due when its threshold's key is at most the quote's key. */
export function getThresholdKey(kind: AlertKind, threshold: Decimal): number {
  return kind === 'below' ? -Number(threshold) : Math.abs(Number(threshold));
}

export function getQuoteKey(kind: AlertKind, { lastPrice, changePct }: Quote): number | null {
  const observedValue = kind === 'move' ? changePct : lastPrice;
  return observedValue === null ? null : getThresholdKey(kind, observedValue);
}

export function isAlertDue(kind: AlertKind, threshold: Decimal, quote: Quote): boolean {
  return getThresholdKey(kind, threshold) <= (getQuoteKey(kind, quote) ?? -Infinity);
}
