import { expect } from 'vitest';
import { LEUMI_ID } from '../support/builders';
import { test } from './support/fixtures';
import { prepareValidRequests } from '../support/valid-requests';

/** Off the tick grid, so that it can appear in a reply only as the real-time price. */
const REALTIME_PRICE = '61.237891';

async function listRevealingOperations(server, hasDelayedQuotes) {
  const customer = await server.signInCustomer({
    hasDelayedQuotes,
    holdings: [{ securityId: LEUMI_ID, quantity: '100' }],
  });
  const requests = await prepareValidRequests(server, customer);
  // An invalid trigger makes the validation message quote the last price.
  requests.submitOrder.terms = {
    ...requests.submitOrder.terms,
    side: 'sell',
    type: 'stopLoss',
    triggerPrice: '70',
  };
  server.runControl('setPrice', { securityId: LEUMI_ID, price: REALTIME_PRICE });
  server.runControl('advanceClock', { minutes: 14 });

  const operations = [];
  for (const [operation, request] of Object.entries(requests)) {
    if (JSON.stringify(await customer.callOperation(operation, request)).includes(REALTIME_PRICE))
      operations.push(operation);
  }
  return operations;
}

test('with the entitlement, the real-time price reaches every route', async ({ server }) => {
  expect(await listRevealingOperations(server, false)).toEqual([
    'getPortfolio',
    'watchBoard',
    'watchQuotes',
    'getSecurity',
    'getListings',
    'getBars',
    'getDerivatives',
    'getRecommendations',
    'quoteOrder',
    'submitOrder',
    'createVirtualPortfolio',
    'placeVirtualTrade',
    'adjustVirtualPortfolios',
  ]);
});

test('without the entitlement, no operation reveals a price of the last 15 minutes', async ({
  server,
}) => {
  expect(await listRevealingOperations(server, true)).toEqual([]);
});

test("without the entitlement, a customer's leases fill only the delayed documents", async ({
  server,
}) => {
  await listRevealingOperations(server, true);
  await server.sendEvents(server.bank.subscriptions.collectEvents(0));
  const [detail, delayed, boards] = await Promise.all(
    ['detailQuotes', 'delayedQuotes', 'boards'].map(server.readCollection),
  );
  expect([detail, delayed]).toMatchObject([[], [{ lastPrice: '50', delayed: true }]]);
  expect(boards[0].json).not.toContain(REALTIME_PRICE);
});

test('without the entitlement, an order by amount is sized at the delayed price', async ({
  server,
}) => {
  const customer = await server.signInCustomer({ hasDelayedQuotes: true });
  const { sizeOrder } = await prepareValidRequests(server, customer);
  server.runControl('setPrice', { securityId: LEUMI_ID, price: REALTIME_PRICE });
  expect(await customer.callOperation('sizeOrder', sizeOrder)).toEqual({ quantity: '99' });
});

test("a split that the delayed feed has not reached leaves a holding's value unchanged", async ({
  server,
}) => {
  const customer = await server.signInCustomer({
    hasDelayedQuotes: true,
    holdings: [{ securityId: LEUMI_ID, quantity: '100' }],
  });
  server.runControl('splitSecurity', { securityId: LEUMI_ID, ratio: '4' });
  expect((await customer.callOperation('getPortfolio', customer)).holdings).toMatchObject([
    { marketValue: '5000' },
  ]);
});

test('an activity report applies a withdrawn entitlement whose event was dropped', async ({
  server,
  customer,
}) => {
  server.runControl('setEntitlement', { ...customer, realtimeQuotes: false });
  await customer.callOperation('reportActivity', { idleMs: 0 });
  expect((await customer.callOperation('watchBoard')).delayed).toBe(true);
});
