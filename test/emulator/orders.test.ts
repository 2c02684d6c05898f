import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { AppError } from '@/domain/contracts/errors';
import { runMaintenance } from '@/functions/maintenance';
import { buildTerms } from '../support/builders';
import { test } from './support/fixtures';

const clientOrderKey = randomUUID();
const OUTAGE = new AppError('bankUnavailable');

function dropNextReply(server) {
  vi.spyOn(server.bankClient, 'placeOrder').mockImplementationOnce(async (request) => {
    server.gateway.placeOrder(request);
    throw OUTAGE;
  });
}

test('20 parallel calls with one key reach the bank once', async ({ server, customer }) => {
  const placeOrder = vi.spyOn(server.bankClient, 'placeOrder');
  await Promise.all(range(20).map(() => customer.submitOrder({}, clientOrderKey)));
  expect(placeOrder).toHaveBeenCalledTimes(1);
});

test('a repeated key returns the first order, even though its funds are now reserved', async ({
  customer,
}) => {
  const first = await customer.submitOrder({ quantity: '1900' }, clientOrderKey);
  expect(await customer.submitOrder({ quantity: '1900' }, clientOrderKey)).toEqual({
    outcome: 'placed',
    order: first.order,
  });
});

test('the same key with other terms is refused', async ({ customer }) => {
  await customer.submitOrder({}, clientOrderKey);
  await expect(customer.submitOrder({ quantity: '101' }, clientOrderKey)).rejects.toThrow(
    'keyReused',
  );
});

test('a lost reply from the bank is unknown, then resolves to the order', async ({
  server,
  customer,
}) => {
  dropNextReply(server);
  expect(await customer.submitOrder({}, clientOrderKey)).toEqual({ outcome: 'unknown' });
  expect(await customer.callOperation('resolveOrder', { clientOrderKey })).toMatchObject({
    outcome: 'placed',
    order: { clientOrderKey },
  });
});

test('a request that arrives after its key was resolved is not placed', async ({
  server,
  customer,
}) => {
  await customer.callOperation('resolveOrder', { clientOrderKey });
  expect(await customer.submitOrder({}, clientOrderKey)).toEqual({ outcome: 'notPlaced' });
  expect(server.bank.orders.records.size).toBe(0);
});

test('maintenance closes a key whose request never reached the bank', async ({
  server,
  customer,
}) => {
  vi.spyOn(server.bankClient, 'placeOrder').mockRejectedValueOnce(OUTAGE);
  await customer.submitOrder({}, clientOrderKey);
  server.runControl('advanceClock', { minutes: 2 });
  await runMaintenance(server.backend);
  expect(await server.readCollection('orderKeys')).toMatchObject([{ state: 'notPlaced' }]);
});

test('reconciliation imports an order from another channel with its fills', async ({
  server,
  customer,
}) => {
  const { id, orderNumber } = server.runControl('placeBranchOrder', {
    ...buildTerms(),
    ...customer,
  });
  server.runControl('fillOrder', { orderNumber, quantity: '40' });
  await runMaintenance(server.backend);
  expect(await server.readCollection(`users/${customer.customerId}/orders`)).toMatchObject([
    { status: 'partiallyFilled', filledQty: '40' },
  ]);
  expect(
    await server.readCollection(`users/${customer.customerId}/orders/${id}/fills`),
  ).toMatchObject([{ quantity: '40' }]);
});

test('two parallel orders cannot together exceed the buying power', async ({
  server,
  customer,
}) => {
  await Promise.all(range(2).map(() => customer.submitOrder({ quantity: '1500' })));
  expect(server.bank.orders.activeRecords.size).toBe(1);
});

test.for([
  [{ type: 'iceberg', visibleQty: '100' }, 'visibleOutOfRange'],
  [{ side: 'sell', type: 'stopLoss', triggerPrice: '51' }, 'triggerNotBelowLast'],
  [{ securityId: 'US-AAPL', type: 'iceberg', visibleQty: '10' }, 'typeNotAllowed'],
  [{ securityId: '142' }, 'notTradable'],
  [{ quantity: '5000' }, 'insufficientFunds'],
  [{ quantity: '10.5' }, 'quantityStep'],
  [{ side: 'sell' }, 'insufficientUnits'],
  [{ limitPrice: '50.001' }, 'offTick'],
  [{ validity: 'gtd', validUntil: '2027-04-08' }, 'dateTooLate'],
])('the server refuses %j with %s', async ([terms, code], { server, customer }) => {
  expect(await customer.submitOrder(terms)).toMatchObject({
    outcome: 'invalid',
    issues: [{ code }],
  });
  expect(server.bank.orders.records.size).toBe(0);
});

test.for(['cancelOrder', 'modifyOrder'])(
  '%s refuses a filled order with a reason',
  async (operation, { server, customer }) => {
    const { order } = await customer.submitOrder();
    server.runControl('fillOrder', { orderNumber: order.orderNumber, quantity: '100' });
    expect(
      await customer.callOperation(operation, { orderId: order.id, changes: order }),
    ).toMatchObject({ outcome: 'refused', reason: 'alreadyExecuted', order: { status: 'filled' } });
  },
);

test('modifyOrder rechecks funds without counting its own reservation', async ({
  server,
  customer,
}) => {
  const { order } = await customer.submitOrder({ limitPrice: '40' });
  server.runCycles(1);
  const result = await customer.callOperation('modifyOrder', {
    orderId: order.id,
    changes: { ...order, quantity: '2500' },
  });
  expect(result.issues).toEqual([{ field: 'order', code: 'insufficientFunds', values: ['400'] }]);
});

test('sign-ins and order commands are audited with their request ids', async ({
  server,
  customer,
}) => {
  const { order } = await customer.submitOrder();
  await customer.callOperation('cancelOrder', { orderId: order.id });
  const audited = (await server.readCollection('auditLog')).map(({ action, requestId }) => [
    action,
    requestId,
  ]);
  expect(audited.sort()).toEqual(
    server.logs.map(({ operation, requestId }) => [operation, requestId]).sort(),
  );
  expect(audited).toHaveLength(3);
});

test('an invalid report does not stop reconciliation', async ({ server, customer }) => {
  const [invalid, valid] = range(2).map(() =>
    server.runControl('placeBranchOrder', { ...buildTerms(), ...customer }),
  );
  invalid.security = { ...invalid.security, currency: 'JPY' };
  await runMaintenance(server.backend);
  expect(await server.readCollection(`users/${customer.customerId}/orders`)).toMatchObject([
    { id: valid.id },
  ]);
});
