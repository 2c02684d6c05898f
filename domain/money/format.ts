import Big from 'big.js';
import type { Currency } from '../schemas/primitives';
import type { Listing } from '../schemas/security';
import type { Decimal } from './decimal';
import { toQuotedPrice } from './quote-unit';

export const UNKNOWN_VALUE = '—';
export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  ILS: '₪',
  USD: '$',
  EUR: '€',
  GBP: '£',
  CHF: 'CHF\u00a0',
};

type Figure = Decimal | number | null | undefined;

export interface NumberFormat {
  minDigits?: number;
  maxDigits?: number;
  /** Adds a plus sign to positive values. */
  signed?: boolean;
  prefix?: string;
  suffix?: string;
}

/** Wraps `text` in a left-to-right isolate so that signs keep their position inside Hebrew. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Isolates text of unknown direction, such as a name, from the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

// Intl.NumberFormat on Hermes converts its argument to a float, so digits are grouped here.
export function formatNumber(value: Figure, format: NumberFormat = {}): string {
  if (value === null || value === undefined) return UNKNOWN_VALUE;
  const { minDigits = 0, maxDigits = 6, signed = false, prefix = '', suffix = '' } = format;
  const rounded = Big(value).round(maxDigits);
  const [integerPart = '', digits = ''] = rounded.abs().toFixed().split('.');
  const fraction = digits.padEnd(minDigits, '0');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const positiveSign = signed && rounded.gt(0) ? '+' : '';
  const sign = rounded.lt(0) ? '−' : positiveSign;
  return isolateLtr(`${sign}${prefix}${grouped}${fraction && `.${fraction}`}${suffix}`);
}

export function formatMoney(
  value: Figure,
  currency: Currency = 'ILS',
  format: NumberFormat = {},
): string {
  return formatNumber(value, {
    minDigits: 2,
    maxDigits: 2,
    prefix: CURRENCY_SYMBOLS[currency],
    ...format,
  });
}

export function formatPercent(value: Figure, format: NumberFormat = {}): string {
  return formatNumber(value, { minDigits: 2, maxDigits: 2, suffix: '%', ...format });
}

const MAGNITUDES = [
  { threshold: 1e12, suffix: 'T' },
  { threshold: 1e9, suffix: 'B' },
  { threshold: 1e6, suffix: 'M' },
];

export function formatCompact(value: Figure, prefix = ''): string {
  if (value === null || value === undefined) return UNKNOWN_VALUE;
  const magnitude = MAGNITUDES.find(({ threshold }) => Big(value).abs().gte(threshold));
  if (!magnitude) return formatNumber(value, { maxDigits: 0, prefix });
  const scaled = Big(value).div(magnitude.threshold).toFixed();
  return formatNumber(scaled, { maxDigits: 2, prefix, suffix: magnitude.suffix });
}

/** Formats a stored price in the listing's quote unit, without a unit label. */
export function formatQuotedPrice(
  price: Figure,
  listing: Listing,
  format: NumberFormat = {},
): string {
  if (price === null || price === undefined) return UNKNOWN_VALUE;
  const hasIntegerTicks =
    listing.exchange === 'TASE' && ['stock', 'etf', 'option', 'future'].includes(listing.type);
  const quotedPrice = toQuotedPrice(Big(price).toFixed(), listing.quoteUnit);
  return formatNumber(quotedPrice, { minDigits: hasIntegerTicks ? 0 : 2, maxDigits: 4, ...format });
}
