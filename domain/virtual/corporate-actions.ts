import Big from 'big.js';
import { toDecimal } from '../money/decimal';
import { findRate } from '../money/exchange-rate';
import { applySplit } from '../portfolio/position';
import type { QuoteMap } from '../schemas/quote';
import type { CorporateAction } from '../schemas/security';
import type { VirtualPortfolio, VirtualTrade } from '../schemas/virtual';
import { applyVirtualTrade, findVirtualPosition, replacePosition } from './ledger';

export interface PortfolioChange {
  portfolio: VirtualPortfolio;
  /** The history rows that describe the change. */
  trades: VirtualTrade[];
}

function applyAction(
  portfolio: VirtualPortfolio,
  action: CorporateAction,
  quotes: QuoteMap,
): PortfolioChange {
  const position = findVirtualPosition(portfolio, action.securityId);
  const rate = position && findRate(quotes, position.security.currency, portfolio.baseCurrency);
  if (!position || !rate || action.time <= position.adjustedAt) return { portfolio, trades: [] };

  const { id, securityId, time, kind } = action;
  const row = {
    id,
    securityId,
    time,
    kind,
    rate,
    portfolioId: portfolio.id,
    security: position.security,
  };
  if (action.kind === 'expiry') {
    const trade: VirtualTrade = {
      ...row,
      side: 'sell',
      quantity: position.quantity,
      price: action.settlementPrice,
    };
    return { portfolio: applyVirtualTrade(portfolio, trade, time), trades: [trade] };
  }

  const adjusted = { ...position, ...applySplit(position, action.ratio), adjustedAt: time };
  const addedQuantity = Big(adjusted.quantity).minus(position.quantity);
  return {
    portfolio: replacePosition(portfolio, adjusted),
    trades: [
      {
        ...row,
        side: addedQuantity.gt(0) ? 'buy' : 'sell',
        quantity: toDecimal(addedQuantity.abs()),
        price: '0',
      },
    ],
  };
}

/** Applies splits and expiries, oldest first. Applying an action again changes nothing. */
export function applyCorporateActions(
  portfolio: VirtualPortfolio,
  actions: readonly CorporateAction[],
  quotes: QuoteMap,
): PortfolioChange {
  return actions.reduce<PortfolioChange>(
    (change, action) => {
      const next = applyAction(change.portfolio, action, quotes);
      return { portfolio: next.portfolio, trades: [...change.trades, ...next.trades] };
    },
    { portfolio, trades: [] },
  );
}
