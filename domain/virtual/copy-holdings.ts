import Big from 'big.js';
import { toDecimal } from '../money/decimal';
import type { Position } from '../schemas/account';
import type { QuoteMap } from '../schemas/quote';
import type { VirtualPortfolio, VirtualTrade } from '../schemas/virtual';
import type { PortfolioChange } from './corporate-actions';
import { applyVirtualTrade, getTradePricing } from './ledger';

/** Short positions and futures depend on margin, which a virtual portfolio does not have. */
export function isCopyable({ security, quantity }: Position): boolean {
  return Big(quantity).gt(0) && security.type !== 'future';
}

/** Adds `holdings` at their last prices. Their value joins `startCash`, so P&L starts at zero. */
export function copyHoldings(
  empty: VirtualPortfolio,
  holdings: readonly Position[],
  quotes: QuoteMap,
): PortfolioChange {
  const trades: VirtualTrade[] = [];
  let portfolio = empty;
  for (const [index, { security, quantity }] of holdings.entries()) {
    const { price, rate, priceTime } = getTradePricing(security, quotes, empty.baseCurrency);
    const trade: VirtualTrade = {
      id: `copy-${index}`,
      portfolioId: empty.id,
      securityId: security.id,
      security,
      kind: 'copy',
      side: 'buy',
      quantity,
      price,
      rate,
      time: empty.createdAt,
    };
    portfolio = applyVirtualTrade(portfolio, trade, priceTime);
    trades.push(trade);
  }
  const holdingsValue = Big(empty.cash).minus(portfolio.cash);
  return {
    portfolio: {
      ...portfolio,
      cash: empty.cash,
      startCash: toDecimal(holdingsValue.plus(empty.startCash)),
    },
    trades,
  };
}
