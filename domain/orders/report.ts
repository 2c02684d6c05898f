import Big from 'big.js';
import { difference } from 'es-toolkit';
import { roundMoney, roundPrice, sumDecimals } from '../money/decimal';
import type { Fill, Order, OrderReport } from '../schemas/order';
import { listOrderFilters } from './status';

export interface OrderUpdate {
  order: Order;
  /** The fills added or corrected since the stored version. */
  fills: Fill[];
  voidedFillIds: string[];
}

function deduplicateFills(fills: readonly Fill[]): Fill[] {
  const byVersion = [...fills].sort((a, b) => a.version - b.version);
  return [...new Map(byVersion.map((fill) => [fill.id, fill])).values()];
}

/** Derives the filled quantity and average price from the report's fills. */
export function buildOrder(report: OrderReport): Order {
  const fills = deduplicateFills(report.fills);
  const filledQty = sumDecimals(fills.map((fill) => fill.quantity));
  const filledValue = sumDecimals(fills.map((fill) => Big(fill.price).times(fill.quantity)));
  return {
    ...report.order,
    fillIds: fills.map(({ id }) => id),
    filledQty,
    filledValue: roundMoney(filledValue),
    avgFillPrice: fills.length > 0 ? roundPrice(Big(filledValue).div(filledQty)) : null,
    filters: listOrderFilters(report.order.status, filledQty),
  };
}

/** Returns what to store for `report`, or null when it is not newer than `stored`. */
export function planOrderUpdate(
  stored: Order | undefined,
  report: OrderReport,
): OrderUpdate | null {
  const storedVersion = stored?.version ?? 0;
  if (report.order.version <= storedVersion) return null;
  const order = buildOrder(report);
  return {
    order,
    voidedFillIds: difference(stored?.fillIds ?? [], order.fillIds),
    fills: deduplicateFills(report.fills).filter((fill) => fill.version > storedVersion),
  };
}
