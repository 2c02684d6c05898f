import Big from 'big.js';
import { roundMoney, toDecimal, type Decimal } from '../money/decimal';
import { findRate } from '../money/exchange-rate';
import type { AccountPosition, Position } from '../schemas/account';
import type { Currency } from '../schemas/primitives';
import type { QuoteMap } from '../schemas/quote';

/** A change in the base currency; `priceEffect` + `currencyEffect` equals `total` exactly. */
export interface Attribution {
  total: Decimal;
  priceEffect: Decimal;
  currencyEffect: Decimal;
}

export interface Valuation {
  marketValue: Decimal;
  unrealised: Attribution;
  /** Unrealised profit in the listing's currency. */
  localUnrealisedPnl: Decimal;
}

function attributeChange(
  baseChange: Big,
  localChange: Big,
  rate: Decimal,
  isForeign: boolean,
): Attribution {
  const total = roundMoney(baseChange);
  const priceEffect = isForeign ? roundMoney(localChange.times(rate)) : total;
  return { total, priceEffect, currencyEffect: toDecimal(Big(total).minus(priceEffect)) };
}

/** Values a position in `baseCurrency`; null when its price or rate is unknown. */
export function valuePosition(
  position: Position,
  quotes: QuoteMap,
  baseCurrency: Currency = 'ILS',
): Valuation | null {
  const { security, quantity } = position;
  const price = quotes.get(security.id)?.lastPrice;
  const rate = findRate(quotes, security.currency, baseCurrency);
  if (!price || !rate) return null;

  const notional = roundMoney(Big(quantity).times(price).times(rate));
  const localChange = Big(price).minus(position.avgCost).times(quantity);
  const baseChange = Big(notional).minus(roundMoney(position.baseCost));
  const unrealised = attributeChange(
    baseChange,
    localChange,
    rate,
    security.currency !== baseCurrency,
  );
  return {
    // A future is opened without payment, so only its unsettled profit is an asset.
    marketValue: security.type === 'future' ? unrealised.total : notional,
    unrealised,
    localUnrealisedPnl: roundMoney(localChange),
  };
}

/** Value now − value at the previous close − today's purchases + today's sale proceeds, in ILS. */
export function computeDailyChange(
  position: AccountPosition,
  quotes: QuoteMap,
): Attribution | null {
  const { security, quantity, previousQuantity } = position;
  const quote = quotes.get(security.id);
  const rate = findRate(quotes, security.currency);
  // A position opened today needs no previous close, which a new listing lacks.
  const isNew = Big(previousQuantity).eq(0);
  const previousClose = isNew ? '0' : quote?.previousClose;
  const previousRate = isNew ? '0' : findRate(quotes, security.currency, 'ILS', 'previousClose');
  if (!quote?.lastPrice || !rate || !previousClose || !previousRate) return null;

  const value = Big(quantity).times(quote.lastPrice);
  const previousValue = Big(previousQuantity).times(previousClose);
  const baseChange = Big(roundMoney(value.times(rate)))
    .minus(roundMoney(previousValue.times(previousRate)))
    .minus(roundMoney(position.baseNetPurchases));
  const localChange = value.minus(previousValue).minus(position.netPurchases);
  return attributeChange(baseChange, localChange, rate, security.currency !== 'ILS');
}

export function isOpenPosition({ quantity }: Pick<Position, 'quantity'>): boolean {
  return !Big(quantity).eq(0);
}
