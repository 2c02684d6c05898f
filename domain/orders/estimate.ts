import Big from 'big.js';
import {
  floorToStep,
  getMaximum,
  roundMoney,
  toDecimal,
  ZERO,
  type Decimal,
} from '../money/decimal';
import type { OrderQuote, OrderTerms } from '../schemas/order';
import type { SecurityType } from '../schemas/security';

export interface OrderEstimate {
  /** Unfilled quantity × price, in the listing's currency. */
  value: Decimal;
  /** A buy's cost or a sale's proceeds, with the fee. A future costs the fee alone. */
  total: Decimal;
  totalIls: Decimal;
  /** Buying power while the order is open; sale proceeds count only once filled. */
  buyingPowerLeft: Decimal;
  shortfall: Decimal | null;
}

export function getEstimatePrice(
  terms: Pick<OrderTerms, 'limitPrice' | 'triggerPrice'>,
  lastPrice: Decimal | null,
): Decimal | null {
  return terms.limitPrice ?? terms.triggerPrice ?? lastPrice;
}

/** Returns null when the price or the exchange rate is unknown. */
export function estimateOrder(
  terms: OrderTerms,
  securityType: SecurityType,
  quote: OrderQuote,
  filledQty: Decimal = '0',
): OrderEstimate | null {
  const price = getEstimatePrice(terms, quote.lastPrice);
  if (price === null || quote.rate === null) return null;

  const value = roundMoney(terms.amount ?? Big(terms.quantity).minus(filledQty).times(price));
  const isFuture = securityType === 'future';
  const isDebit = terms.side === 'buy' || isFuture;
  const principal = isFuture ? ZERO : Big(value);
  const total = isDebit ? principal.plus(quote.fee) : principal.minus(quote.fee);
  const totalIls = roundMoney(total.times(quote.rate));

  const requiredFunds = getMaximum(Big(quote.margin).plus(isDebit ? totalIls : 0), ZERO);
  const buyingPowerLeft = Big(quote.account.buyingPower).minus(requiredFunds);
  const hasShortfall = requiredFunds.gt(0) && buyingPowerLeft.lt(0);
  return {
    value,
    total: toDecimal(total),
    totalIls,
    buyingPowerLeft: toDecimal(buyingPowerLeft),
    shortfall: hasShortfall ? toDecimal(buyingPowerLeft.neg()) : null,
  };
}

interface Sizing {
  budget: Decimal;
  /** Price of one unit in the budget's currency, before fees. */
  unitPrice: Decimal;
  quantityStep: Decimal;
  /** Returns the total cost with fees; the fee must not fall as the quantity grows. */
  getCost: (quantity: Decimal) => Promise<Decimal>;
}

/** Finds the largest quantity whose cost, fees included, fits `budget`. */
export async function findAffordableQuantity({
  budget,
  unitPrice,
  quantityStep,
  getCost,
}: Sizing): Promise<Decimal> {
  let high = floorToStep(Big(budget).div(unitPrice), quantityStep);
  if (high.eq(0)) return '0';

  // Removing the excess at the highest fee gives an affordable lower bound for a binary search.
  const excess = getMaximum(Big(await getCost(toDecimal(high))).minus(budget), ZERO);
  const lowerBound = high.minus(excess.plus('0.01').div(unitPrice));
  let low = floorToStep(getMaximum(lowerBound, ZERO), quantityStep);
  while (low.lt(high)) {
    const middle = floorToStep(low.plus(high).plus(quantityStep).div(2), quantityStep);
    if (Big(await getCost(toDecimal(middle))).lte(budget)) low = middle;
    else high = middle.minus(quantityStep);
  }
  return toDecimal(low);
}
