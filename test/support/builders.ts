import { indexQuotes } from '@/domain/market/quotes';

/** A Thursday, 12:00 in Israel. */
export const NOW = '2027-01-07T10:00:00.000Z';
export const NOW_MS = Date.parse(NOW);

export const LEUMI_ID = '604611';

export function buildListing(overrides = {}) {
  return {
    id: LEUMI_ID,
    symbol: 'LUMI',
    name: 'Leumi',
    type: 'stock',
    exchange: 'TASE',
    currency: 'ILS',
    quoteUnit: 'agorot',
    ...overrides,
  };
}

export const US_LISTING = buildListing({
  id: 'US-AAPL',
  exchange: 'NASDAQ',
  currency: 'USD',
  quoteUnit: 'whole',
});

export function buildQuote(overrides = {}) {
  return {
    securityId: LEUMI_ID,
    lastPrice: '50',
    previousClose: '50',
    changePct: '0',
    bid: null,
    ask: null,
    bidSize: 0,
    askSize: 0,
    volume: 0,
    time: NOW,
    delayed: false,
    ...overrides,
  };
}

/** `prices` maps a security id to [last price, previous close]. */
export function buildQuoteMap(prices) {
  return indexQuotes(
    Object.entries(prices).map(([securityId, [lastPrice, previousClose = lastPrice]]) =>
      buildQuote({ securityId, lastPrice, previousClose }),
    ),
  );
}

export function buildInstrument({ rules = {}, ...overrides } = {}) {
  return {
    listing: buildListing(),
    rules: {
      orderTypes: ['market', 'limit', 'stopLoss', 'iceberg'],
      tickTable: [
        { fromPrice: '0', tick: '0.001' },
        { fromPrice: '10', tick: '0.01' },
        { fromPrice: '100', tick: '0.1' },
      ],
      quantityStep: '1',
      minOrderValue: '0',
      ...rules,
    },
    calendar: { exchange: 'TASE', timeZone: 'Asia/Jerusalem', sessions: [] },
    keyData: {},
    contract: null,
    ...overrides,
  };
}

export function buildTerms(overrides = {}) {
  return {
    accountId: 'account-1',
    securityId: LEUMI_ID,
    side: 'buy',
    type: 'limit',
    quantity: '100',
    amount: null,
    limitPrice: '50',
    triggerPrice: null,
    visibleQty: null,
    validity: 'day',
    validUntil: null,
    ...overrides,
  };
}

export function buildOrderQuote({ buyingPower = '1000000', permissions = [], ...overrides } = {}) {
  const account = {
    id: 'account-1',
    number: '1',
    currency: 'ILS',
    cash: buyingPower,
    buyingPower,
    permissions,
  };
  return {
    account,
    availableQuantity: '1000',
    lastPrice: '50',
    rate: '1',
    fee: '0',
    margin: '0',
    taxEstimate: null,
    ...overrides,
  };
}

export function buildFill(overrides = {}) {
  return {
    id: 'fill-1',
    orderId: 'order-1',
    price: '50',
    quantity: '40',
    time: NOW,
    version: 2,
    ...overrides,
  };
}

export function buildReport({ customerId = 'customer-1', fills = [], ...overrides } = {}) {
  const order = {
    ...buildTerms(),
    id: 'order-1',
    orderNumber: '1',
    clientOrderKey: null,
    version: 1,
    security: buildListing(),
    status: 'open',
    fee: '0',
    rejectReason: null,
    note: null,
    pendingRequest: null,
    timeline: [],
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
  return { customerId, order, fills };
}

export function buildAccountPosition(overrides = {}) {
  const { quantity = '10' } = overrides;
  return {
    security: buildListing(),
    quantity,
    avgCost: '0',
    baseCost: '0',
    availableQuantity: quantity,
    previousQuantity: quantity,
    netPurchases: '0',
    basePurchases: '0',
    baseNetPurchases: '0',
    ...overrides,
  };
}
