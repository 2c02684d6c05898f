import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeQuotes } from '@/domain/market/quotes';
import { sumDecimals } from '@/domain/money/decimal';
import { toStoredPrice } from '@/domain/money/quote-unit';
import { computeAllocation } from '@/domain/portfolio/allocation';
import { attributePortfolio } from '@/domain/portfolio/attribution';
import { createTotalsSelector } from '@/domain/portfolio/totals';
import { computeDailyChange, valuePosition } from '@/domain/portfolio/valuation';
import {
  buildAccountPosition,
  buildListing,
  buildQuote,
  buildQuoteMap,
  LEUMI_ID,
  US_LISTING,
} from '../support/builders';

test.each([
  ['20 shares at 3,250 agorot', '20', '3250', 'agorot', 'ILS', '650'],
  ['10,000 par at 98.50', '10000', '98.50', 'agorot', 'ILS', '9850'],
  ['40 shares at 812.5 pence', '40', '812.5', 'pence', 'GBP', '1495'],
  ['10 of a London ETF at $90', '10', '90', 'whole', 'USD', '3150'],
])('values %s', (_title, quantity, quotedPrice, quoteUnit, currency, expectedValue) => {
  const quotes = buildQuoteMap({
    [LEUMI_ID]: [toStoredPrice(quotedPrice, quoteUnit)],
    'FX-GBP': ['4.6'],
    'FX-USD': ['3.5'],
  });
  expect(
    valuePosition(
      buildAccountPosition({ quantity, security: buildListing({ currency, quoteUnit }) }),
      quotes,
    ).marketValue,
  ).toBe(expectedValue);
});

test('a dollar gain that is a shekel loss splits into price and currency', () => {
  const position = buildAccountPosition({ security: US_LISTING, avgCost: '100', baseCost: '3800' });
  expect(valuePosition(position, buildQuoteMap({ 'US-AAPL': ['105'], 'FX-USD': ['3.4'] }))).toEqual(
    {
      marketValue: '3570',
      localUnrealisedPnl: '50',
      unrealised: { total: '-230', priceEffect: '170', currencyEffect: '-400' },
    },
  );
});

test('a purchase below the previous close counts from its own price', () => {
  const position = buildAccountPosition({
    previousQuantity: '0',
    netPurchases: '550',
    baseNetPurchases: '550',
  });
  expect(computeDailyChange(position, buildQuoteMap({ [LEUMI_ID]: ['56', '60'] })).total).toBe(
    '10',
  );
});

test('a position reopened today has equal daily and unrealised change', () => {
  const position = buildAccountPosition({
    quantity: '5',
    avgCost: '40',
    baseCost: '200',
    previousQuantity: '0',
    netPurchases: '200',
    baseNetPurchases: '200',
  });
  expect(
    createTotalsSelector([position])(buildQuoteMap({ [LEUMI_ID]: ['41', '20'] })),
  ).toMatchObject({ dailyChange: '5', unrealisedPnl: '5' });
});

test('a position sold out today still counts in the daily change', () => {
  const position = buildAccountPosition({
    quantity: '0',
    previousQuantity: '10',
    netPurchases: '-550',
    baseNetPurchases: '-550',
  });
  expect(
    createTotalsSelector([position])(buildQuoteMap({ [LEUMI_ID]: ['70', '50'] })),
  ).toMatchObject({ marketValue: '0', dailyChange: '50', dailyChangePct: '10' });
});

test('the daily percentage of a same-day round trip is measured against the purchase', () => {
  const position = buildAccountPosition({
    quantity: '0',
    previousQuantity: '0',
    basePurchases: '10000',
    netPurchases: '100',
    baseNetPurchases: '100',
  });
  expect(createTotalsSelector([position])(buildQuoteMap({ [LEUMI_ID]: ['99'] }))).toMatchObject({
    dailyChange: '-100',
    dailyChangePct: '-1',
  });
});

test('depth carried over a list quote gives way to the real depth of the same instant', () => {
  const buildDepth = (price) => ({ bids: [{ price, size: 1 }], asks: [] });
  const time = '2027-01-07T15:30:00.000Z';
  const quotes = mergeQuotes(new Map(), [
    buildQuote({ depth: buildDepth('49') }),
    buildQuote({ time }),
    buildQuote({ time, depth: buildDepth('54') }),
  ]);
  expect(quotes.get(LEUMI_ID).depth).toEqual(buildDepth('54'));
});

test('cost 200 and value 300 is a 50% gain', () => {
  const position = buildAccountPosition({ avgCost: '20', baseCost: '200' });
  expect(
    createTotalsSelector([position])(buildQuoteMap({ [LEUMI_ID]: ['30'] })).unrealisedPct,
  ).toBe('50');
});

test('a future is worth only its unsettled profit', () => {
  const position = buildAccountPosition({
    security: buildListing({ type: 'future' }),
    quantity: '1',
    avgCost: '170000',
    baseCost: '170000',
  });
  expect(valuePosition(position, buildQuoteMap({ [LEUMI_ID]: ['170500'] })).marketValue).toBe(
    '500',
  );
});

test('a missing rate makes the total unknown', () => {
  const positions = [buildAccountPosition(), buildAccountPosition({ security: US_LISTING })];
  expect(
    createTotalsSelector(positions)(buildQuoteMap({ [LEUMI_ID]: ['50'], 'US-AAPL': ['105'] })),
  ).toBeNull();
});

test('an older quote is ignored', () => {
  const stored = mergeQuotes(new Map(), [buildQuote({ time: '2027-01-07T10:00:05.000Z' })]);
  expect(
    mergeQuotes(stored, [buildQuote({ time: '2027-01-07T10:00:03.000Z', lastPrice: '1' })]),
  ).toBe(stored);
});

describe('for any portfolio', () => {
  const decimal = fc
    .integer({ min: 1, max: 5_000_000 })
    .map((value) => (value / 10_000).toFixed(4));
  const row = fc.record({
    currency: fc.constantFrom('ILS', 'USD'),
    quantity: decimal,
    previousQuantity: decimal,
    avgCost: decimal,
    baseCost: decimal,
    netPurchases: decimal,
    baseNetPurchases: decimal,
    prices: fc.tuple(decimal, decimal),
  });
  const portfolio = fc
    .tuple(fc.array(row, { minLength: 1 }), fc.tuple(decimal, decimal))
    .map(([rows, rates]) => ({
      positions: rows.map(({ currency, ...fields }, index) =>
        buildAccountPosition({ ...fields, security: buildListing({ id: `s${index}`, currency }) }),
      ),
      quotes: buildQuoteMap({
        'FX-USD': rates,
        ...Object.fromEntries(rows.map(({ prices }, index) => [`s${index}`, prices])),
      }),
    }));

  test.each([
    ['daily', 'dailyChange'],
    ['unrealised', 'unrealisedPnl'],
  ])('the %s price and currency effects add up to the headline', (kind, headline) => {
    fc.assert(
      fc.property(portfolio, ({ positions, quotes }) => {
        const effects = attributePortfolio(positions, quotes, kind).rows.flatMap(
          ({ priceEffect, currencyEffect }) => [priceEffect, currencyEffect],
        );
        expect(sumDecimals(effects)).toBe(createTotalsSelector(positions)(quotes)[headline]);
      }),
    );
  });

  test('totals after a tick equal totals after a refresh', () => {
    fc.assert(
      fc.property(
        portfolio,
        fc.constantFrom('s0', 'FX-USD'),
        decimal,
        ({ positions, quotes }, securityId, lastPrice) => {
          const selectTotals = createTotalsSelector(positions);
          selectTotals(quotes);
          const ticked = mergeQuotes(quotes, [
            buildQuote({ securityId, lastPrice, time: '2027-01-07T10:00:01.000Z' }),
          ]);
          expect(selectTotals(ticked)).toEqual(createTotalsSelector(positions)(ticked));
        },
      ),
    );
  });
});

test('three equal allocation slices add up to 100', () => {
  const holdings = ['stock', 'bond', 'fund'].map((type) => ({
    security: buildListing({ type }),
    marketValue: '1',
  }));
  expect(computeAllocation(holdings, 'assetClass').map(({ percent }) => percent)).toEqual([
    '33.4',
    '33.3',
    '33.3',
  ]);
});
