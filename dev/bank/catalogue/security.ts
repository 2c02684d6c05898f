import { toStoredPrice } from '@/domain/money/quote-unit';
import type { Contract, KeyData, Listing, SecurityType } from '@/domain/schemas/security';

export interface SimulatedSecurity {
  listing: Listing;
  /** The level that the price moves around, in whole currency. */
  basePrice: number;
  volatility: number;
  /** The id of the index whose price path this security follows. */
  trackedId?: string;
  categoryId?: string;
  contract?: Contract;
  bond?: Required<Pick<KeyData, 'couponPct' | 'linkage' | 'maturity'>>;
}

const VOLATILITY: Record<SecurityType, number> = {
  stock: 0.26,
  etf: 0.14,
  index: 0.14,
  fund: 0.1,
  bond: 0.015,
  currency: 0.04,
  option: 0,
  future: 0,
};

export function createSecurity(
  listing: Listing,
  quotedPrice: number,
  overrides: Partial<SimulatedSecurity> = {},
): SimulatedSecurity {
  const basePrice = Number(toStoredPrice(quotedPrice.toFixed(4), listing.quoteUnit));
  return { listing, basePrice, volatility: VOLATILITY[listing.type], ...overrides };
}

/** "IL", the number padded to nine digits, and a Luhn check digit ("IL" expands to 1821). */
function buildIsin(number: string): string {
  const body = number.padStart(9, '0');
  const checksum = [...`1821${body}`].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return `IL${body}${(10 - (checksum % 10)) % 10}`;
}

export function createTaseListing(
  type: SecurityType,
  number: string,
  symbol: string,
  name: string,
  nameHe: string,
): Listing {
  return {
    id: number,
    number,
    isin: buildIsin(number),
    symbol,
    name,
    nameHe,
    type,
    exchange: 'TASE',
    currency: 'ILS',
    quoteUnit: 'agorot',
  };
}

export function isMakam({ bond }: SimulatedSecurity): boolean {
  return bond?.couponPct === '0';
}
