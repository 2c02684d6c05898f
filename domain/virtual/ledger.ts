import Big from 'big.js';
import { AppError, type ErrorCode } from '../contracts/errors';
import { MAX_VIRTUAL_POSITIONS } from '../limits';
import { computePercent, roundMoney, sumDecimals, toDecimal, type Decimal } from '../money/decimal';
import { findRate } from '../money/exchange-rate';
import { applyTrade, EMPTY_BASIS, getSignedQuantity, type Trade } from '../portfolio/position';
import { isOpenPosition } from '../portfolio/valuation';
import type { Currency } from '../schemas/primitives';
import type { QuoteMap } from '../schemas/quote';
import type { Instrument, Listing } from '../schemas/security';
import type { VirtualPortfolio, VirtualPosition } from '../schemas/virtual';

export interface VirtualValuation {
  totalValue: Decimal;
  pnl: Decimal;
  returnPct: Decimal | null;
}

export function findVirtualPosition(
  portfolio: VirtualPortfolio,
  securityId: string,
): VirtualPosition | undefined {
  return portfolio.positions.find((position) => position.security.id === securityId);
}

/** Returns the cash that the trade takes, in the base currency; negative for a sale. */
export function computeTradeCost(trade: Trade): Decimal {
  return roundMoney(getSignedQuantity(trade).times(trade.price).times(trade.rate));
}

/** The one check for the virtual ticket and the server. */
export function findTradeRefusal(
  portfolio: VirtualPortfolio,
  { listing, rules }: Instrument,
  trade: Trade,
): ErrorCode | null {
  const position = findVirtualPosition(portfolio, listing.id);
  const heldQuantity = position?.quantity ?? '0';
  const quantity = Big(trade.quantity);
  // A split can leave a fraction of a unit, which must remain sellable.
  const closesPosition = trade.side === 'sell' && quantity.eq(heldQuantity);

  if (rules.orderTypes.length === 0) return 'notTradable';
  if (!closesPosition && !quantity.mod(rules.quantityStep).eq(0)) return 'quantityStep';
  if (trade.side === 'sell') return quantity.gt(heldQuantity) ? 'insufficientUnits' : null;
  if (!position && portfolio.positions.length >= MAX_VIRTUAL_POSITIONS) return 'positionLimit';
  return Big(computeTradeCost(trade)).gt(portfolio.cash) ? 'insufficientCash' : null;
}

export function replacePosition(
  portfolio: VirtualPortfolio,
  position: VirtualPosition,
): VirtualPortfolio {
  const previous = findVirtualPosition(portfolio, position.security.id);
  const positions = previous
    ? portfolio.positions.map((existing) => (existing === previous ? position : existing))
    : [...portfolio.positions, position];
  return { ...portfolio, positions: positions.filter(isOpenPosition) };
}

/** `priceTime` is the time of the trade's quote: earlier corporate actions are in the price. */
export function applyVirtualTrade(
  portfolio: VirtualPortfolio,
  trade: Trade & { security: Listing },
  priceTime: string,
): VirtualPortfolio {
  const previous = findVirtualPosition(portfolio, trade.security.id);
  const { quantity, avgCost, baseCost } = applyTrade(previous ?? EMPTY_BASIS, trade);
  const adjustedAt = previous?.adjustedAt ?? priceTime;
  return {
    ...replacePosition(portfolio, {
      security: trade.security,
      quantity,
      avgCost,
      baseCost,
      adjustedAt,
    }),
    cash: toDecimal(Big(portfolio.cash).minus(computeTradeCost(trade))),
  };
}

/** Returns the last price and rate of `listing`. Throws priceUnknown when either is missing. */
export function getTradePricing(
  listing: Listing,
  quotes: QuoteMap,
  baseCurrency: Currency,
): { price: Decimal; rate: Decimal; priceTime: string } {
  const quote = quotes.get(listing.id);
  const rate = findRate(quotes, listing.currency, baseCurrency);
  if (!quote?.lastPrice || !rate) throw new AppError('priceUnknown');
  return { price: quote.lastPrice, rate, priceTime: quote.time };
}

/** Virtual portfolios have no margin, so every position, a future too, is worth quantity × price. */
export function valueVirtualPosition(
  { security, quantity }: VirtualPosition,
  quotes: QuoteMap,
  baseCurrency: Currency,
): Decimal | null {
  const price = quotes.get(security.id)?.lastPrice;
  const rate = findRate(quotes, security.currency, baseCurrency);
  return price && rate ? computeTradeCost({ side: 'buy', quantity, price, rate }) : null;
}

/** P&L = Σ(quantity × last price) + cash − starting cash; null when a price is unknown. */
export function valueVirtualPortfolio(
  portfolio: VirtualPortfolio,
  quotes: QuoteMap,
): VirtualValuation | null {
  const values = portfolio.positions.map((position) =>
    valueVirtualPosition(position, quotes, portfolio.baseCurrency),
  );
  if (!values.every((value) => value !== null)) return null;
  const totalValue = sumDecimals([portfolio.cash, ...values]);
  const pnl = toDecimal(Big(totalValue).minus(portfolio.startCash));
  return { totalValue, pnl, returnPct: computePercent(pnl, portfolio.startCash) };
}
