import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDraft, parseDraft } from '@/domain/orders/draft';
import { estimateOrder, findAffordableQuantity } from '@/domain/orders/estimate';
import { buildOrder } from '@/domain/orders/report';
import { getNextTick, getPreviousTick } from '@/domain/orders/ticks';
import { listPriceWarnings, listRepeatWarnings } from '@/domain/orders/warnings';
import {
  buildInstrument,
  buildListing,
  buildOrderQuote,
  buildReport,
  buildTerms,
  NOW_MS,
} from '../support/builders';

const { tickTable } = buildInstrument().rules;

test("a sale's proceeds subtract the fee", () => {
  expect(
    estimateOrder(
      buildTerms({ side: 'sell', quantity: '20' }),
      'stock',
      buildOrderQuote({ fee: '5' }),
    ).total,
  ).toBe('995');
});

test('a London order is estimated in pounds and in shekels', () => {
  expect(
    estimateOrder(
      buildTerms({ quantity: '40', limitPrice: '8.125' }),
      'stock',
      buildOrderQuote({ rate: '4.6' }),
    ),
  ).toMatchObject({ total: '325', totalIls: '1495' });
});

test('an order by amount buys the most units that fit with the fee', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 10_000_000 }),
      fc.integer({ min: 1, max: 100_000 }),
      async (budgetAgorot, priceAgorot) => {
        const [budget, unitPrice] = [String(budgetAgorot / 100), String(priceAgorot / 100)];
        const computeCost = (quantity) => {
          const value = Big(quantity).times(unitPrice);
          return value.eq(0)
            ? value
            : value.plus(Math.max(5, value.times('0.004').round(2).toNumber()));
        };
        const quantity = await findAffordableQuantity({
          budget,
          unitPrice,
          quantityStep: '1',
          getCost: async (candidate) => computeCost(candidate).toFixed(),
        });
        expect(computeCost(quantity).lte(budget)).toBe(true);
        expect(computeCost(Number(quantity) + 1).gt(budget)).toBe(true);
      },
    ),
  );
});

test('stepping from a band boundary uses the tick of the band that it enters', () => {
  expect([getPreviousTick(tickTable, '100'), getNextTick(tickTable, '100')]).toEqual([
    '99.99',
    '100.1',
  ]);
});

test('there is no step below the smallest price', () => {
  expect(getPreviousTick(tickTable, '0.001')).toBeNull();
});

test('a limit typed in shekels instead of agorot suggests the correction', () => {
  const { terms } = parseDraft(
    { ...createDraft(buildInstrument()), limitPrice: '46.45' },
    buildListing(),
    'account-1',
    'buy',
  );
  expect(listPriceWarnings(terms, 'stock', '46.45')).toEqual([
    { code: 'wrongUnit', field: 'limitPrice', suggestedPrice: '46.45' },
  ]);
});

test('a limit far from the market is questioned', () => {
  expect(listPriceWarnings(buildTerms({ limitPrice: '60' }), 'stock', '50')).toEqual([
    { code: 'farFromMarket', field: 'limitPrice', distancePct: '20' },
  ]);
});

test.each([
  [30_000, 1],
  [180_000, 0],
])('the same order %i ms later gives %i warnings', (elapsedMs, warningCount) => {
  expect(
    listRepeatWarnings(
      buildTerms({ quantity: '100.0' }),
      [buildOrder(buildReport())],
      NOW_MS + elapsedMs,
    ),
  ).toHaveLength(warningCount);
});

test("text in another order type's field is ignored", () => {
  const draft = {
    ...createDraft(buildInstrument()),
    type: 'market',
    limitPrice: 'abc',
    visibleQty: '5',
  };
  const { terms, errors } = parseDraft(draft, buildListing(), 'account-1', 'buy');
  expect([terms.limitPrice, terms.visibleQty, errors]).toEqual([null, null, {}]);
});
