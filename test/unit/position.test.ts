import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPosition } from '@/domain';

const buildBuy = (quantity, price, rate = '1') => ({ side: 'buy', quantity, price, rate });
const buildSale = (quantity, price, rate = '1') => ({ side: 'sell', quantity, price, rate });

test('cost is the weighted average', () => {
  expect(buildPosition([buildBuy('90', '10'), buildBuy('10', '20')]).avgCost).toBe('11');
});

test('a partial sale keeps the average and realises its profit', () => {
  expect(buildPosition([buildBuy('10', '50'), buildSale('4', '70')])).toEqual({
    quantity: '6',
    avgCost: '50',
    baseCost: '300',
    realisedPnl: '80',
  });
});

test('a reopened position does not inherit the old cost', () => {
  expect(
    buildPosition([buildBuy('5', '20'), buildSale('5', '30'), buildBuy('5', '40')]).avgCost,
  ).toBe('40');
});

test('fractional units close to exactly zero', () => {
  expect(
    buildPosition([buildBuy('0.1', '1'), buildBuy('0.2', '2'), buildSale('0.3', '2')]),
  ).toEqual({ quantity: '0', avgCost: '0', baseCost: '0', realisedPnl: '0.1' });
});

test("base cost uses each trade's own rate", () => {
  expect(buildPosition([buildBuy('10', '100', '3.8'), buildBuy('10', '100', '3.4')]).baseCost).toBe(
    '7200',
  );
});

test('a dollar gain can realise a shekel loss', () => {
  expect(
    buildPosition([buildBuy('10', '100', '3.8'), buildSale('10', '105', '3.4')]).realisedPnl,
  ).toBe('-230');
});

test('a sale beyond the position opens a short one at the sale price', () => {
  expect(buildPosition([buildBuy('2', '100'), buildSale('5', '120')])).toEqual({
    quantity: '-3',
    avgCost: '120',
    baseCost: '-360',
    realisedPnl: '40',
  });
});

test('realised profit less the remaining cost equals the net cash flow', () => {
  const decimal = fc.integer({ min: 1, max: 100_000 }).map((value) => String(value / 100));
  const trade = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    quantity: decimal,
    price: decimal,
    rate: decimal,
  });
  fc.assert(
    fc.property(fc.array(trade), (trades) => {
      const { realisedPnl, baseCost } = buildPosition(trades);
      const cashFlow = trades.reduce(
        (total, { side, quantity, price, rate }) =>
          total.plus(
            Big(quantity)
              .times(price)
              .times(rate)
              .times(side === 'buy' ? -1 : 1),
          ),
        Big(0),
      );
      expect(Big(realisedPnl).minus(baseCost).toFixed()).toBe(cashFlow.toFixed());
    }),
  );
});
