import Big from 'big.js';
import type { QuoteUnit } from '../schemas/security';
import { toDecimal, type Decimal } from './decimal';

const UNITS_PER_CURRENCY: Record<QuoteUnit, number> = {
  whole: 1,
  points: 1,
  agorot: 100,
  pence: 100,
};

export function isMinorUnit(unit: QuoteUnit): unit is 'agorot' | 'pence' {
  return UNITS_PER_CURRENCY[unit] !== 1;
}

/** Converts a stored price (whole currency) to the unit that the exchange quotes. */
export function toQuotedPrice(storedPrice: Decimal, unit: QuoteUnit): Decimal {
  return toDecimal(Big(storedPrice).times(UNITS_PER_CURRENCY[unit]));
}

export function toStoredPrice(quotedPrice: Decimal, unit: QuoteUnit): Decimal {
  return toDecimal(Big(quotedPrice).div(UNITS_PER_CURRENCY[unit]));
}
