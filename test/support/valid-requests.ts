import { randomUUID } from 'node:crypto';
import { buildTerms, LEUMI_ID } from './builders';

/** Returns a valid request for each session operation, in an order in which all can succeed. */
export function buildValidRequests({ accountId, securityId, orderId, portfolioId, expiry }) {
  const terms = buildTerms({ accountId, securityId, limitPrice: '49' });
  const marketTerms = { ...terms, type: 'market', limitPrice: null };
  return {
    reportActivity: { idleMs: 0 },
    getPortfolio: { accountId },
    getPerformance: { accountId, period: '1M' },
    getYearSummary: { accountId },
    getExecutions: { accountId },
    watchBoard: {},
    watchQuotes: { view: 'detail', securityIds: [securityId] },
    getSecurity: { securityId },
    getListings: { securityIds: [securityId] },
    getBars: { securityId, period: '1W' },
    getCataloguePage: { pageIndex: 0, knownVersion: null },
    getFundCategories: {},
    getFunds: { categoryId: 'money-market' },
    getDerivativeSeries: {},
    getDerivatives: { underlyingId: LEUMI_ID, expiry, kind: 'call' },
    getRecommendations: {},
    quoteOrder: { terms: marketTerms, orderId: null },
    sizeOrder: { terms: marketTerms, budget: '5000' },
    submitOrder: { clientOrderKey: randomUUID(), terms },
    resolveOrder: { clientOrderKey: randomUUID() },
    modifyOrder: { orderId, changes: { quantity: '80', limitPrice: '49', validity: 'day' } },
    cancelOrder: { orderId },
    createVirtualPortfolio: {
      portfolioId: randomUUID(),
      name: 'Copy',
      baseCurrency: 'ILS',
      startCash: '1000',
      accountId,
    },
    placeVirtualTrade: {
      portfolioId,
      tradeId: randomUUID(),
      securityId,
      side: 'buy',
      quantity: '1',
    },
    adjustVirtualPortfolios: {},
    deleteVirtualPortfolio: { portfolioId },
    signOut: {},
  };
}

/** Gives a local server's customer the open order and the virtual portfolio that the requests name. */
export async function prepareValidRequests(server, customer) {
  const orderId = (await customer.submitOrder({ limitPrice: '49' })).order.id;
  const portfolioId = (await customer.createVirtualPortfolio()).id;
  server.runCycles(1);
  const [expiry] = server.gateway.getDerivativeSeries({})[0].expiries;
  return buildValidRequests({
    accountId: customer.accountId,
    securityId: LEUMI_ID,
    orderId,
    portfolioId,
    expiry,
  });
}
