import { describe, expect, test, vi } from 'vitest';
import { getValidityRange, validateOrder } from '@/domain/orders/validate';
import {
  buildInstrument,
  buildListing,
  buildOrderQuote,
  buildTerms,
  NOW_MS,
} from '../support/builders';

function findIssues(terms, { instrument = {}, quote = {}, original } = {}) {
  const orderQuote = buildOrderQuote(quote);
  const context = {
    instrument: buildInstrument(instrument),
    lastPrice: orderQuote.lastPrice,
    nowMs: NOW_MS,
    original,
  };
  return validateOrder(buildTerms(terms), context, orderQuote).map(({ field, code, values }) => [
    field,
    code,
    ...values,
  ]);
}

const SELL_STOP = { side: 'sell', type: 'stopLoss', limitPrice: null };
const BUY_STOP = { ...SELL_STOP, side: 'buy' };

test.each([
  {},
  { type: 'market', limitPrice: null },
  { ...SELL_STOP, triggerPrice: '49.99' },
  { ...BUY_STOP, triggerPrice: '50.01', limitPrice: '51' },
  { type: 'iceberg', visibleQty: '99' },
  { validity: 'gtd', validUntil: '2027-01-07' },
  { validity: 'gtd', validUntil: '2027-04-07' },
])('accepts %j', (terms) => {
  expect(findIssues(terms)).toEqual([]);
});

test.each([
  [{ quantity: '0' }, ['quantity', 'notPositive']],
  [{ quantity: '1.5' }, ['quantity', 'quantityStep', '1']],
  [{ amount: '5000' }, ['quantity', 'notApplicable']],
  [{ limitPrice: null }, ['limitPrice', 'required']],
  [{ limitPrice: '0' }, ['limitPrice', 'notPositive']],
  [{ limitPrice: '50.005' }, ['limitPrice', 'offTick', '50', '50.01']],
  [{ type: 'market' }, ['limitPrice', 'notApplicable']],
  [SELL_STOP, ['triggerPrice', 'required']],
  [{ ...SELL_STOP, triggerPrice: '51' }, ['triggerPrice', 'triggerNotBelowLast', '50']],
  [{ ...SELL_STOP, triggerPrice: '50' }, ['triggerPrice', 'triggerNotBelowLast', '50']],
  [{ ...BUY_STOP, triggerPrice: '50' }, ['triggerPrice', 'triggerNotAboveLast', '50']],
  [{ type: 'iceberg', visibleQty: '100' }, ['visibleQty', 'visibleOutOfRange']],
  [{ type: 'iceberg', visibleQty: '0' }, ['visibleQty', 'visibleOutOfRange']],
  [{ validity: 'gtd' }, ['validUntil', 'required']],
  [{ validity: 'gtd', validUntil: '2027-01-06' }, ['validUntil', 'dateInPast']],
  [{ validity: 'gtd', validUntil: '2027-04-08' }, ['validUntil', 'dateTooLate', '2027-04-07']],
])('refuses %j with %j', (terms, expectedIssue) => {
  expect(findIssues(terms)).toEqual([expectedIssue]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/New_York'])(
  'the latest date is the same with the device in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(getValidityRange(buildInstrument(), NOW_MS).latest).toBe('2027-04-07');
    vi.unstubAllEnvs();
  },
);

test("validity ends at a derivative's expiry", () => {
  expect(
    getValidityRange(buildInstrument({ contract: { expiry: '2027-01-29' } }), NOW_MS).latest,
  ).toBe('2027-01-29');
});

test('an order type that the instrument lacks is refused', () => {
  expect(findIssues({}, { instrument: { rules: { orderTypes: ['market'] } } })).toEqual([
    ['order', 'typeNotAllowed'],
  ]);
});

test.each([
  ['lastPrice', 'priceUnknown'],
  ['rate', 'rateUnknown'],
])('a missing %s blocks the order', (field, code) => {
  expect(findIssues({}, { quote: { [field]: null } })).toEqual([['order', code]]);
});

describe('against the account', () => {
  test('the shortfall includes the fee', () => {
    expect(findIssues({}, { quote: { buyingPower: '1000', fee: '20' } })).toEqual([
      ['order', 'insufficientFunds', '4020'],
    ]);
  });

  test('a buy may use the last agora', () => {
    expect(findIssues({}, { quote: { buyingPower: '5020', fee: '20' } })).toEqual([]);
  });

  test('an overdrawn account can still sell', () => {
    expect(findIssues({ side: 'sell' }, { quote: { buyingPower: '-10' } })).toEqual([]);
  });

  test('a sale cannot exceed the unreserved units', () => {
    expect(
      findIssues({ side: 'sell', quantity: '40' }, { quote: { availableQuantity: '30' } }),
    ).toEqual([['quantity', 'insufficientUnits', '30']]);
  });

  test('an order below the minimum is refused', () => {
    expect(
      findIssues({ quantity: '9' }, { instrument: { rules: { minOrderValue: '500' } } }),
    ).toEqual([['quantity', 'belowMinimum', '500']]);
  });

  test('a whole position below the minimum can be sold', () => {
    expect(
      findIssues(
        { side: 'sell', quantity: '9' },
        { instrument: { rules: { minOrderValue: '500' } }, quote: { availableQuantity: '9' } },
      ),
    ).toEqual([]);
  });

  test.each(['option', 'future'])('selling an unheld %s needs a permission', (type) => {
    expect(
      findIssues(
        { side: 'sell' },
        { instrument: { listing: buildListing({ type }) }, quote: { availableQuantity: '0' } },
      ),
    ).toEqual([['order', 'permissionMissing']]);
  });

  test("a writer's margin counts against buying power", () => {
    const quote = {
      availableQuantity: '0',
      permissions: ['writeOptions'],
      margin: '20000',
      buyingPower: '15000',
    };
    expect(
      findIssues(
        { side: 'sell' },
        { instrument: { listing: buildListing({ type: 'option' }) }, quote },
      ),
    ).toEqual([['order', 'insufficientFunds', '5000']]);
  });
});

describe('when modifying', () => {
  const original = { filledQty: '40', timeline: [{ event: 'triggered' }] };

  test('the new total must exceed the filled quantity', () => {
    expect(findIssues({ quantity: '40' }, { original })).toEqual([
      ['quantity', 'notAboveFilled', '40'],
    ]);
  });

  test('only the unfilled part needs funds', () => {
    expect(findIssues({}, { original, quote: { buyingPower: '3000' } })).toEqual([]);
  });

  test('a trigger that was already reached is not rechecked', () => {
    expect(findIssues({ ...SELL_STOP, triggerPrice: '51' }, { original })).toEqual([]);
  });
});
