import { randomUUID } from 'node:crypto';
import { buildTerms, LEUMI_ID } from '../../support/builders';

/** Gives `customer` an open order and a virtual portfolio, and returns a valid request for each operation. */
export async function prepareValidRequests(server, customer) {
  const { accountId } = customer;
  const securityId = LEUMI_ID;
  const terms = buildTerms({ accountId, limitPrice: '49' });
  const marketTerms = { ...terms, type: 'market', limitPrice: null };
  const orderId = (await customer.submitOrder(terms)).order.id;
  const portfolioId = (await customer.createVirtualPortfolio()).id;
  server.runCycles(1);
  const expiry = server.gateway.getDerivativeSeries({})[0].expiries[0];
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
    getDerivatives: { underlyingId: securityId, expiry, kind: 'call' },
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
