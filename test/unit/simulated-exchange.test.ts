import { expect, test } from 'vitest';
import { buildTerms, LEUMI_ID } from '../support/builders';
import { createLocalBank } from '../support/local-bank';

const RESTING = { limitPrice: '49' };
const MINUTES_PER_DAY = 24 * 60;

test('a large market order takes several price levels', () => {
  const { placeOrder, runCycles, gateway } = createLocalBank();
  const order = placeOrder({ type: 'market', limitPrice: null, quantity: '800' });
  runCycles(1);
  expect(
    gateway
      .getOrder(order)
      .fills.slice(0, 3)
      .map(({ price }) => price),
  ).toEqual(['50', '50.01', '50.02']);
});

test.each([
  ['the higher limit', '50.01', ['0', '50']],
  ['the earlier order at an equal limit', '50', ['50', '0']],
])('%s takes the best price', (_title, secondLimit, expectedFirstFillPrices) => {
  const { placeOrder, runControl, runCycles, gateway } = createLocalBank({ cash: '1000000' });
  runControl('setMatching', { securityId: LEUMI_ID, isPaused: true });
  const orders = [
    placeOrder({ quantity: '5000' }),
    placeOrder({ quantity: '5000', limitPrice: secondLimit }),
  ];
  runControl('setMatching', { securityId: LEUMI_ID, isPaused: false });
  runCycles(1);
  expect(orders.map((order) => gateway.getOrder(order).fills[0]?.price ?? '0')).toEqual(
    expectedFirstFillPrices,
  );
});

test('a stop waits for its trigger and then fills', () => {
  const { placeOrder, runControl, runCycles, getOrder } = createLocalBank({
    holdings: [{ securityId: LEUMI_ID, quantity: '100' }],
  });
  const order = placeOrder({
    side: 'sell',
    type: 'stopLoss',
    limitPrice: null,
    triggerPrice: '48',
  });
  runCycles(2);
  expect(getOrder(order)).toMatchObject({ filledQty: '0', note: { code: 'awaitingTrigger' } });
  runControl('setPrice', { securityId: LEUMI_ID, price: '48' });
  runCycles(1);
  expect(getOrder(order).status).toBe('filled');
});

test('an iceberg fills one visible slice at a time', () => {
  const { placeOrder, runCycles, gateway } = createLocalBank();
  const order = placeOrder({ type: 'iceberg', quantity: '50', visibleQty: '20' });
  runCycles(3);
  expect(gateway.getOrder(order).fills.map(({ quantity }) => quantity)).toEqual(['20', '20', '10']);
});

test('a fund order by amount is priced only after the cut-off', () => {
  const { placeOrder, runControl, runCycles, getOrder } = createLocalBank();
  runControl('setPrice', { securityId: '5300000', price: '2' });
  const order = placeOrder({
    securityId: '5300000',
    type: 'market',
    limitPrice: null,
    amount: '1000',
    quantity: '500',
  });
  runCycles(1);
  runControl('setPrice', { securityId: '5300000', price: '2.5' });
  runControl('advanceClock', { minutes: 4 * 60 });
  runCycles(1);
  expect(getOrder(order)).toMatchObject({
    status: 'filled',
    filledQty: '400',
    filledValue: '1000',
  });
});

test.each([
  [{}, 'expired'],
  [{ validity: 'gtd', validUntil: '2027-01-12' }, 'partiallyFilled'],
])('at the end of the day an order with %j and 30 filled is %s', (validity, status) => {
  const { placeOrder, runControl, runCycles, getOrder } = createLocalBank();
  const order = placeOrder({ ...RESTING, ...validity });
  runControl('fillOrder', { ...order, quantity: '30' });
  runControl('advanceClock', { minutes: 6 * 60 });
  runCycles(1);
  expect(getOrder(order)).toMatchObject({ status, filledQty: '30' });
});

test('a dated order expires after its date', () => {
  const { placeOrder, runControl, runCycles, getOrder } = createLocalBank();
  const order = placeOrder({ ...RESTING, validity: 'gtd', validUntil: '2027-01-08' });
  runControl('advanceClock', { minutes: 2 * MINUTES_PER_DAY });
  runCycles(1);
  expect(getOrder(order).status).toBe('expired');
});

test('an order placed on Sunday is pending until pre-open on Monday', () => {
  const { placeOrder, runControl, runCycles, getOrder } = createLocalBank({
    now: '2027-01-10T07:25:00.000Z',
  });
  const order = placeOrder();
  expect(getOrder(order)).toMatchObject({
    status: 'pending',
    note: { code: 'outsideHours', until: '2027-01-11T07:25:00.000Z' },
  });
  runControl('advanceClock', { minutes: MINUTES_PER_DAY });
  runCycles(2);
  expect(getOrder(order)).toMatchObject({ status: 'open', filledQty: '0' });
});

test('units that fill during a cancellation stay filled', () => {
  const { placeOrder, runControl, runCycles, getOrder, gateway } = createLocalBank();
  const order = placeOrder(RESTING);
  gateway.cancelOrder(order);
  runControl('fillOrder', { ...order, quantity: '60' });
  runCycles(1);
  expect(getOrder(order)).toMatchObject({ status: 'cancelled', filledQty: '60' });
});

test('cancelling a filled order is refused as already executed', () => {
  const { placeOrder, runControl, gateway } = createLocalBank();
  const order = placeOrder(RESTING);
  runControl('fillOrder', { ...order, quantity: '100' });
  expect(gateway.cancelOrder(order).refusal).toBe('alreadyExecuted');
});

test('a reduction to 80 that crosses a fill of 16 leaves 16 of 80', () => {
  const { placeOrder, runControl, runCycles, getOrder, gateway } = createLocalBank();
  const order = placeOrder(RESTING);
  const { accountId: _accountId, ...changes } = buildTerms({ ...RESTING, quantity: '80' });
  gateway.modifyOrder({ ...order, changes });
  runControl('fillOrder', { ...order, quantity: '16' });
  runCycles(1);
  expect(getOrder(order)).toMatchObject({
    status: 'partiallyFilled',
    filledQty: '16',
    quantity: '80',
  });
});

test('a limit outside the price band is rejected', () => {
  const { placeOrder, getOrder } = createLocalBank();
  expect(getOrder(placeOrder({ limitPrice: '20' }))).toMatchObject({
    status: 'rejected',
    rejectReason: 'priceOutOfRange',
  });
});
