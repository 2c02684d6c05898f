import { expect, test } from 'vitest';
import { optionValue } from '@/domain';
import { computeGreeks, findImpliedVolatility } from '@/domain/options/black-scholes';
import { computeBreakEven, computePayoff } from '@/domain/options/contract';

const INPUTS = {
  kind: 'call',
  spot: 60,
  strike: 65,
  rate: 0.08,
  dividendYield: 0,
  years: 0.25,
  volatility: 0.3,
};

test('values a textbook call', () => {
  expect(optionValue(INPUTS)).toBeCloseTo(2.1334, 4);
});

test.each([
  ['call', 0],
  ['put', 5],
])('an expiring %s is worth its intrinsic value', (kind, expectedValue) => {
  expect(optionValue({ ...INPUTS, kind, years: 0 })).toBe(expectedValue);
});

test('implied volatility inverts the value', () => {
  expect(findImpliedVolatility(INPUTS, optionValue(INPUTS))).toBeCloseTo(0.3, 5);
});

test('a price below intrinsic value has no implied volatility', () => {
  expect(findImpliedVolatility({ ...INPUTS, strike: 40 }, 1)).toBeNull();
});

test.each(['call', 'put'])("a %s's Greeks match finite differences", (kind) => {
  const inputs = { ...INPUTS, kind, dividendYield: 0.02 };
  const step = 1e-3;
  const getShiftedValue = (field, shift) =>
    optionValue({ ...inputs, [field]: inputs[field] + shift });
  const getSlope = (field) =>
    (getShiftedValue(field, step) - getShiftedValue(field, -step)) / (2 * step);
  expect(computeGreeks(inputs)).toEqual({
    delta: expect.closeTo(getSlope('spot'), 5),
    gamma: expect.closeTo(
      (getShiftedValue('spot', step) - 2 * optionValue(inputs) + getShiftedValue('spot', -step)) /
        step ** 2,
      5,
    ),
    theta: expect.closeTo(-getSlope('years') / 365, 5),
    vega: expect.closeTo(getSlope('volatility') / 100, 5),
  });
});

test.each([
  ['call', '3430'],
  ['put', '3370'],
])('a %s at 1,500 breaks even at %s', (kind, expectedLevel) => {
  expect(computeBreakEven({ kind, strike: '3400', multiplier: '50' }, '1500')).toBe(expectedLevel);
});

test("a buyer's loss stops at the premium", () => {
  expect(computePayoff({ kind: 'call', strike: '3400', multiplier: '50' }, '1500', '1000')).toBe(
    '-1500',
  );
});
