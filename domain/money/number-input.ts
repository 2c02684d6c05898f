import { toDecimal, type Decimal } from './decimal';

export type NumberInputError =
  'empty' | 'negative' | 'exponent' | 'separators' | 'notANumber' | 'tooManyDigits';

export type ParsedNumber = { ok: true; value: Decimal } | { ok: false; reason: NumberInputError };

const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CURRENCY = String.raw`(?:[₪$€£]|ש["״]?ח|nis|ils|usd|eur|gbp|chf)`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'gi');
const SUPPORTED_PRECISION = /^\d{1,12}(\.\d{1,6})?$/;

/** Each pattern captures the integer part and the fraction. The first match wins. */
const NUMBER_FORMATS = [
  /^(\d*)(?:\.(\d*))?$/, // 4120.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 4,120.5
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 4 120,5 and 4'120.5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 4.120,5
  /^(0?),(\d*)$/, // 0,125
  /^(\d+),(\d{0,2}|\d{4,})$/, // 12,5; three digits after the comma would be ambiguous
];

function normaliseText(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTERS, '')
      // Only full-width forms are folded: NFKC on the whole text would read "10²" as 102.
      .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
      .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - '٠'.charCodeAt(0)))
      .replace('٫', '.')
      .replace(/\s/g, ' ')
      .trim()
      .replace(/^\+/, '')
      .replace(CURRENCY_AFFIX, '')
      .trim()
  );
}

/** Parses a non-negative number as people type or paste it. */
export function parseNumberInput(text: string): ParsedNumber {
  const input = normaliseText(text);
  if (input === '') return { ok: false, reason: 'empty' };
  if (/^[-−–]|[-−–]$/.test(input)) return { ok: false, reason: 'negative' };
  if (/^[\d.,]+e[+-]?\d+$/i.test(input)) return { ok: false, reason: 'exponent' };
  if (/[^\d.,'’ ]/.test(input) || !/\d/.test(input)) return { ok: false, reason: 'notANumber' };

  const match = NUMBER_FORMATS.map((format) => format.exec(input)).find(Boolean);
  if (!match) return { ok: false, reason: 'separators' };

  const [, integerPart = '', fraction = ''] = match;
  const value = toDecimal(`0${integerPart.replace(/\D/g, '')}.${fraction}0`);
  return SUPPORTED_PRECISION.test(value)
    ? { ok: true, value }
    : { ok: false, reason: 'tooManyDigits' };
}
