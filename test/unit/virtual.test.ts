import fc from 'fast-check';
import { expect, test } from 'vitest';
import { copyHoldings } from '@/domain/virtual/copy-holdings';
import { applyCorporateActions } from '@/domain/virtual/corporate-actions';
import {
  applyVirtualTrade,
  findTradeRefusal,
  valueVirtualPortfolio,
} from '@/domain/virtual/ledger';
import {
  buildAccountPosition,
  buildInstrument,
  buildListing,
  buildQuoteMap,
  LEUMI_ID,
  NOW,
  US_LISTING,
} from '../support/builders';

const EMPTY = {
  id: 'portfolio-1',
  name: 'Test',
  baseCurrency: 'ILS',
  startCash: '100000',
  cash: '100000',
  positions: [],
  benchmarkStart: null,
  createdAt: NOW,
};
const SPLIT = {
  id: 'split-1',
  kind: 'split',
  securityId: LEUMI_ID,
  ratio: '4',
  time: '2027-01-08T00:00:00.000Z',
};

const buildTrade = (side, quantity, price) => ({
  security: buildListing(),
  side,
  quantity,
  price,
  rate: '1',
});
const buildPortfolio = (quantity, price) =>
  applyVirtualTrade(EMPTY, buildTrade('buy', quantity, price), NOW);

test('ten units at 50 leave 99,500 and no profit', () => {
  const portfolio = buildPortfolio('10', '50');
  expect([
    portfolio.cash,
    valueVirtualPortfolio(portfolio, buildQuoteMap({ [LEUMI_ID]: ['50'] })).pnl,
  ]).toEqual(['99500', '0']);
});

test('selling every fractional unit removes the position', () => {
  const bought = applyVirtualTrade(
    buildPortfolio('0.1', '50'),
    buildTrade('buy', '0.2', '50'),
    NOW,
  );
  expect(applyVirtualTrade(bought, buildTrade('sell', '0.3', '50'), NOW).positions).toEqual([]);
});

test('a four-for-one split changes the units and not the profit', () => {
  const quotes = buildQuoteMap({ [LEUMI_ID]: ['100'] });
  const { portfolio } = applyCorporateActions(buildPortfolio('6', '400'), [SPLIT], quotes);
  expect(portfolio.positions[0]).toMatchObject({ quantity: '24', avgCost: '100' });
  expect(valueVirtualPortfolio(portfolio, quotes).pnl).toBe('0');
});

test('a repeated split applies once', () => {
  expect(
    applyCorporateActions(buildPortfolio('6', '400'), [SPLIT, SPLIT], new Map()).portfolio
      .positions[0].quantity,
  ).toBe('24');
});

test('a split from before the purchase is not applied', () => {
  expect(
    applyCorporateActions(
      buildPortfolio('6', '400'),
      [{ ...SPLIT, time: '2027-01-01T00:00:00.000Z' }],
      new Map(),
    ).trades,
  ).toEqual([]);
});

test.each([
  ['0', '98000'],
  ['1500', '101000'],
])('two options that expire at %s leave %s in cash', (settlementPrice, cash) => {
  const expiry = { ...SPLIT, kind: 'expiry', settlementPrice };
  expect(
    applyCorporateActions(buildPortfolio('2', '1000'), [expiry], new Map()).portfolio,
  ).toMatchObject({ cash, positions: [] });
});

test('copied dollar holdings convert to a euro base and start without profit', () => {
  const quotes = buildQuoteMap({ 'US-AAPL': ['100'], 'FX-USD': ['3.6'], 'FX-EUR': ['4'] });
  const { portfolio } = copyHoldings(
    { ...EMPTY, baseCurrency: 'EUR' },
    [buildAccountPosition({ security: US_LISTING })],
    quotes,
  );
  expect(valueVirtualPortfolio(portfolio, quotes)).toMatchObject({
    totalValue: '100900',
    pnl: '0',
  });
});

test('accepted trades never make cash or a quantity negative', () => {
  const trade = fc.tuple(
    fc.constantFrom('buy', 'sell'),
    fc.integer({ min: 1, max: 900 }).map(String),
    fc.integer({ min: 1, max: 200 }).map(String),
  );
  fc.assert(
    fc.property(fc.array(trade), (requests) => {
      const portfolio = requests
        .map((request) => buildTrade(...request))
        .reduce(
          (current, next) =>
            findTradeRefusal(current, buildInstrument(), next)
              ? current
              : applyVirtualTrade(current, next, NOW),
          EMPTY,
        );
      expect(
        Math.min(portfolio.cash, ...portfolio.positions.map(({ quantity }) => quantity)),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});
