import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createGatewayClient } from '@/functions/bank/gateway-client';
import { buildTerms } from '../support/builders';
import { openContractTarget } from './target';

const { url, token, loginId, password, restingOrder, closeTarget } = await openContractTarget();
afterAll(closeTarget);

// The production client rejects any reply that does not match its schema.
const gateway = createGatewayClient(() => ({ url, token }));
const { customerId, accountIds } = await gateway.verifyPassword({ loginId, password });
const [accountId] = accountIds;
const { securityId } = restingOrder;
const securityIds = [securityId];
const terms = buildTerms({ accountId, ...restingOrder });

function waitForOrder(orderId, expectedFields) {
  return expect
    .poll(async () => (await gateway.getOrder({ customerId, orderId })).order, { timeout: 20_000 })
    .toMatchObject(expectedFields);
}

async function placeOpenOrder(clientOrderKey = randomUUID()) {
  const { order } = await gateway.placeOrder({ customerId, clientOrderKey, terms });
  await waitForOrder(order.id, { status: 'open' });
  return order;
}

test.each(
  Object.entries({
    getCustomer: { customerId },
    getAccounts: { customerId },
    getPositions: { customerId, accountId, delayed: true },
    getValueHistory: { customerId, accountId, period: '1M', delayed: true },
    getYearSummary: { customerId, accountId },
    getExecutions: { customerId, accountId },
    getCataloguePage: { pageIndex: 0, knownVersion: null },
    getListings: { securityIds },
    getInstrument: { securityId, delayed: true },
    subscribeQuotes: { channel: 'delayed', securityIds, leaseMs: 1000 },
    subscribeBoard: { delayed: true, leaseMs: 1000 },
    getBars: { securityId, period: '1Y', delayed: true },
    getSparklines: { securityIds, delayed: true },
    getCorporateActions: { securityIds, delayed: true },
    getRecommendations: { securityId: null },
    quoteOrder: { customerId, terms, orderId: null, delayed: true },
  }),
)('%s replies in its schema', async (operation, request) => {
  await expect(gateway[operation](request)).resolves.toBeTypeOf('object');
});

test('a category has as many funds as it states', async () => {
  const [category] = await gateway.getFundCategories({});
  expect((await gateway.getFunds({ categoryId: category.id })).funds).toHaveLength(
    category.fundCount,
  );
});

test('a listed series has a chain', async () => {
  const [{ underlying, expiries, kinds }] = await gateway.getDerivativeSeries({});
  expect(
    await gateway.getDerivatives({
      underlyingId: underlying.id,
      expiry: expiries[0],
      kind: kinds[0],
      delayed: true,
    }),
  ).not.toEqual([]);
});

test('a wrong token is refused', async () => {
  await expect(
    createGatewayClient(() => ({ url, token: 'wrong' })).getAccounts({ customerId }),
  ).rejects.toThrow('HTTP 401');
});

test('a wrong password and an unknown ID look alike', async () => {
  expect([
    await gateway.verifyPassword({ loginId, password: 'wrong' }),
    await gateway.verifyPassword({ loginId: randomUUID(), password }),
  ]).toEqual([null, null]);
});

test("another customer's account is not found", async () => {
  await expect(
    gateway.getPositions({ customerId: 'another-customer', accountId, delayed: true }),
  ).rejects.toThrow('notFound');
});

test.each([true, false])(
  'quotes requested with delayed=%s carry that flag and skip unknown ids',
  async (delayed) => {
    expect(
      await gateway.getQuotes({ securityIds: [securityId, 'unknown'], delayed, withDepth: true }),
    ).toMatchObject([{ securityId, delayed }]);
  },
);

test('parallel requests with one key place one order', async () => {
  const request = { customerId, clientOrderKey: randomUUID(), terms };
  const [first, second] = await Promise.all([
    gateway.placeOrder(request),
    gateway.placeOrder(request),
  ]);
  expect(second.order.id).toBe(first.order.id);
});

test('closing a used key returns its order', async () => {
  const { id, clientOrderKey } = await placeOpenOrder();
  expect((await gateway.closeOrderKey({ customerId, clientOrderKey })).order.id).toBe(id);
});

test('a closed key can never place an order', async () => {
  const key = { customerId, clientOrderKey: randomUUID() };
  expect([await gateway.closeOrderKey(key), await gateway.placeOrder({ ...key, terms })]).toEqual([
    null,
    null,
  ]);
});

test('a modification keeps the order id', async () => {
  const { id: orderId } = await placeOpenOrder();
  const quantity = String(2 * terms.quantity);
  await gateway.modifyOrder({ customerId, orderId, changes: { ...terms, quantity } });
  await waitForOrder(orderId, { quantity, pendingRequest: null });
});

test('a cancelled order refuses a second cancellation', async () => {
  const { id: orderId } = await placeOpenOrder();
  await gateway.cancelOrder({ customerId, orderId });
  await waitForOrder(orderId, { status: 'cancelled' });
  expect((await gateway.cancelOrder({ customerId, orderId })).refusal).toBe('alreadyEnded');
});

test('the change log has a new order, at a higher version than its first', async () => {
  let page = { cursor: null, hasMore: true };
  while (page.hasMore) page = await gateway.listOrderChanges({ cursor: page.cursor, limit: 200 });
  const { id, version } = await placeOpenOrder();
  const { reports } = await gateway.listOrderChanges({ cursor: page.cursor, limit: 200 });
  expect(reports.findLast(({ order }) => order.id === id).order.version).toBeGreaterThan(version);
});
