import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumberInput } from '@/domain';
import { formatMoney, formatPercent, formatQuotedPrice } from '@/domain/money/format';
import { toQuotedPrice, toStoredPrice } from '@/domain/money/quote-unit';
import { buildListing } from '../support/builders';

const amountArbitrary = fc
  .integer({ min: 0, max: 2_000_000_000 })
  .map((agorot) => String(agorot / 100));

test.each([
  ['4,120.50', '4120.5'],
  [' 4120.5 ', '4120.5'],
  ['₪4,120.50', '4120.5'],
  ['\u200f4,120.50\u00a0\u200f₪', '4120.5'],
  ['\u202a₪ 4,120.50\u202c', '4120.5'],
  ['4,120.50 ש"ח', '4120.5'],
  ['4 120,5', '4120.5'],
  ['4.120,50', '4120.5'],
  ["4'120.50", '4120.5'],
  ['４１２０．５', '4120.5'],
  ['٤١٢٠٫٥', '4120.5'],
  ['12,5', '12.5'],
  ['0,125', '0.125'],
  ['4,645', '4645'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['007', '7'],
  ['+5', '5'],
])('parses %j as %s', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  ['1,2,3', 'separators'],
  ['1.2.3', 'separators'],
  ['1234,567', 'separators'],
  ['12 5', 'separators'],
  ['1e3', 'exponent'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['5-', 'negative'],
  ['abc', 'notANumber'],
  ['.', 'notANumber'],
  ['0x10', 'notANumber'],
  ['10²', 'notANumber'],
  ['1234567890123', 'tooManyDigits'],
])('refuses %j with reason %s', (text, reason) => {
  expect(parseNumberInput(text)).toEqual({ ok: false, reason });
});

test('any formatted amount parses back to itself', () => {
  fc.assert(
    fc.property(amountArbitrary, (value) => {
      expect(parseNumberInput(formatMoney(value))).toEqual({ ok: true, value });
    }),
  );
});

test('converting a price to agorot and back loses nothing', () => {
  fc.assert(
    fc.property(amountArbitrary, (price) => {
      expect(toStoredPrice(toQuotedPrice(price, 'agorot'), 'agorot')).toBe(price);
    }),
  );
});

test('a negative percentage is isolated left-to-right with its minus first', () => {
  expect(formatPercent('-3.2', { minDigits: 1 })).toBe('\u2066−3.2%\u2069');
});

test('an amount that rounds to zero has no sign', () => {
  expect(formatMoney('-0.004', 'ILS', { signed: true })).toBe('\u2066₪0.00\u2069');
});

test('an amount beyond float precision keeps every digit', () => {
  expect(formatMoney('9007199254740993.01')).toBe('\u2066₪9,007,199,254,740,993.01\u2069');
});

test('a missing price formats as unknown', () => {
  expect(formatQuotedPrice(null, buildListing())).toBe('—');
});
