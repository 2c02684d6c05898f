import Big from 'big.js';
import { computePercent, toDecimal, ZERO, type Decimal } from '../money/decimal';
import { getRateSecurityId } from '../money/exchange-rate';
import type { AccountPosition } from '../schemas/account';
import type { Quote, QuoteMap } from '../schemas/quote';
import { computeDailyChange, valuePosition } from './valuation';

export interface PortfolioTotals {
  marketValue: Decimal;
  dailyChange: Decimal;
  dailyChangePct: Decimal | null;
  unrealisedPnl: Decimal;
  unrealisedPct: Decimal | null;
}

const FIGURE_NAMES = ['marketValue', 'unrealisedPnl', 'dailyChange', 'dailyBase'] as const;
type Figures = Record<(typeof FIGURE_NAMES)[number], Big>;

interface Contribution {
  position: AccountPosition;
  rateId: string;
  quote?: Quote;
  figures: Figures | null;
}

function computeFigures(position: AccountPosition, quotes: QuoteMap): Figures | null {
  const valuation = valuePosition(position, quotes);
  const daily = computeDailyChange(position, quotes);
  if (!valuation || !daily) return null;
  const isFuture = position.security.type === 'future';
  const saleProceeds = isFuture
    ? ZERO
    : Big(position.basePurchases).minus(position.baseNetPurchases);
  return {
    marketValue: Big(valuation.marketValue),
    unrealisedPnl: Big(valuation.unrealised.total),
    dailyChange: Big(daily.total),
    // The capital invested today: the value at the previous close plus purchases.
    dailyBase: Big(valuation.marketValue).minus(daily.total).plus(saleProceeds),
  };
}

function formatTotals(sums: Figures): PortfolioTotals {
  return {
    marketValue: toDecimal(sums.marketValue),
    dailyChange: toDecimal(sums.dailyChange),
    dailyChangePct: computePercent(sums.dailyChange, sums.dailyBase),
    unrealisedPnl: toDecimal(sums.unrealisedPnl),
    unrealisedPct: computePercent(sums.unrealisedPnl, sums.marketValue.minus(sums.unrealisedPnl)),
  };
}

/**
 * Returns a memoised selector that revalues only the positions whose quote or rate changed.
 * The selector yields null while any position has no price, since a partial sum would mislead.
 */
export function createTotalsSelector(
  positions: readonly AccountPosition[],
): (quotes: QuoteMap) => PortfolioTotals | null {
  const contributions = positions.map((position): Contribution => ({
    position,
    rateId: getRateSecurityId(position.security.currency),
    figures: null,
  }));
  const rateIds = [...new Set(contributions.map(({ rateId }) => rateId))];
  const sums: Figures = {
    marketValue: ZERO,
    unrealisedPnl: ZERO,
    dailyChange: ZERO,
    dailyBase: ZERO,
  };
  let totals = positions.length === 0 ? formatTotals(sums) : null;

  let previousQuotes: QuoteMap | undefined;

  return (quotes) => {
    if (quotes === previousQuotes) return totals;
    const changedRateIds = rateIds.filter(
      (rateId) => quotes.get(rateId) !== previousQuotes?.get(rateId),
    );
    previousQuotes = quotes;

    let hasChanged = false;
    for (const contribution of contributions) {
      const quote = quotes.get(contribution.position.security.id);
      if (quote === contribution.quote && !changedRateIds.includes(contribution.rateId)) continue;

      const figures = computeFigures(contribution.position, quotes);
      for (const name of FIGURE_NAMES) {
        sums[name] = sums[name]
          .minus(contribution.figures?.[name] ?? ZERO)
          .plus(figures?.[name] ?? ZERO);
      }
      Object.assign(contribution, { quote, figures });
      hasChanged = true;
    }
    if (hasChanged)
      totals = contributions.every(({ figures }) => figures) ? formatTotals(sums) : null;
    return totals;
  };
}
