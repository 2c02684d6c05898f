import Big from 'big.js';
import { getMinimum, roundPrice, toDecimal, ZERO, type Decimal } from '../money/decimal';
import type { Side } from '../schemas/primitives';

export interface Trade {
  side: Side;
  quantity: Decimal;
  price: Decimal;
  /** Units of the base currency per unit of the listing's currency. */
  rate: Decimal;
}

export interface CostBasis {
  /** Negative for a short position. */
  quantity: Decimal;
  /** Weighted average per unit, in the listing's currency. */
  avgCost: Decimal;
  /** Total cost of the open units, in the base currency. */
  baseCost: Decimal;
}

export interface PositionResult extends CostBasis {
  /** In the base currency, before fees and tax. */
  realisedPnl: Decimal;
}

export const EMPTY_BASIS: CostBasis = { quantity: '0', avgCost: '0', baseCost: '0' };

export function getSignedQuantity({ side, quantity }: Pick<Trade, 'side' | 'quantity'>): Big {
  return side === 'buy' ? Big(quantity) : Big(quantity).neg();
}

/** Applies one trade at weighted-average cost. `realisedPnl` covers this trade alone. */
export function applyTrade(basis: CostBasis, trade: Trade): PositionResult {
  const held = Big(basis.quantity);
  const traded = getSignedQuantity(trade);
  const basePrice = Big(trade.price).times(trade.rate);

  // A trade against the position closes units first; the remainder opens units.
  const closed = held.times(traded).lt(0)
    ? getMinimum(held.abs(), traded.abs()).times(held.s)
    : ZERO;
  const opened = traded.plus(closed);
  const closedCost = closed.eq(0)
    ? ZERO
    : Big(roundPrice(Big(basis.baseCost).times(closed).div(held)));

  const quantity = held.plus(traded);
  const localCost = held.minus(closed).times(basis.avgCost).plus(opened.times(trade.price));
  return {
    quantity: toDecimal(quantity),
    avgCost: quantity.eq(0) ? '0' : roundPrice(localCost.div(quantity)),
    baseCost: roundPrice(Big(basis.baseCost).minus(closedCost).plus(opened.times(basePrice))),
    realisedPnl: roundPrice(closed.times(basePrice).minus(closedCost)),
  };
}

export function applySplit(basis: CostBasis, ratio: Decimal): CostBasis {
  return {
    quantity: toDecimal(Big(basis.quantity).times(ratio)),
    avgCost: roundPrice(Big(basis.avgCost).div(ratio)),
    baseCost: basis.baseCost,
  };
}

/** Replays `trades`, oldest first. */
export function buildPosition(trades: readonly Trade[]): PositionResult {
  return trades.reduce<PositionResult>(
    (position, trade) => {
      const next = applyTrade(position, trade);
      return { ...next, realisedPnl: toDecimal(Big(position.realisedPnl).plus(next.realisedPnl)) };
    },
    { ...EMPTY_BASIS, realisedPnl: '0' },
  );
}
