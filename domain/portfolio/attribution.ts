import Big from 'big.js';
import { sortDescending, sumDecimals } from '../money/decimal';
import type { AccountPosition } from '../schemas/account';
import type { QuoteMap } from '../schemas/quote';
import type { Listing } from '../schemas/security';
import { computeDailyChange, isOpenPosition, valuePosition, type Attribution } from './valuation';

export const CHANGE_KINDS = ['daily', 'unrealised'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface AttributionRow extends Attribution {
  security: Listing;
}

export interface PortfolioAttribution extends Attribution {
  /** Largest absolute change first. */
  rows: AttributionRow[];
}

/** Splits a headline figure by holding; null when any holding has no price. */
export function attributePortfolio(
  positions: readonly AccountPosition[],
  quotes: QuoteMap,
  kind: ChangeKind,
): PortfolioAttribution | null {
  const rows: AttributionRow[] = [];
  for (const position of kind === 'daily' ? positions : positions.filter(isOpenPosition)) {
    const change =
      kind === 'daily'
        ? computeDailyChange(position, quotes)
        : valuePosition(position, quotes)?.unrealised;
    if (!change) return null;
    rows.push({ security: position.security, ...change });
  }
  return {
    total: sumDecimals(rows.map((row) => row.total)),
    priceEffect: sumDecimals(rows.map((row) => row.priceEffect)),
    currencyEffect: sumDecimals(rows.map((row) => row.currencyEffect)),
    rows: sortDescending(rows, (row) => Big(row.total).abs()),
  };
}
