import Big from 'big.js';
import { floorToStep, toDecimal, type Decimal, type DecimalSource } from '../money/decimal';
import type { TradingRules } from '../schemas/security';

type TickTable = TradingRules['tickTable'];

const SMALLEST_PRICE_INCREMENT = '1e-12';

function getTick(table: TickTable, price: Big): Decimal {
  const band = table.findLast(({ fromPrice }) => price.gte(fromPrice));
  if (!band) throw new RangeError(`tickTable has no band for price ${price.toFixed()}`);
  return band.tick;
}

export function floorToTick(table: TickTable, price: DecimalSource): Decimal {
  return toDecimal(floorToStep(price, getTick(table, Big(price))));
}

export function isOnTick(table: TickTable, price: Decimal): boolean {
  return Big(price).eq(floorToTick(table, price));
}

/** Returns the lowest valid price strictly above `price`. */
export function getNextTick(table: TickTable, price: Decimal): Decimal {
  const floor = Big(floorToTick(table, price));
  return toDecimal(floor.plus(getTick(table, floor)));
}

/** Returns the highest valid price strictly below `price`, or null when none is positive. */
export function getPreviousTick(table: TickTable, price: Decimal): Decimal | null {
  if (Big(price).lte(0)) return null;
  const previous = floorToTick(table, Big(price).minus(SMALLEST_PRICE_INCREMENT));
  return Big(previous).gt(0) ? previous : null;
}
