import { expect } from 'vitest';
import { MINUTE_MS } from '@/domain/limits';
import { handleFeedMessage } from '@/functions/feed/handler';
import { buildFill, buildQuote, buildReport, NOW_MS } from '../support/builders';
import { signFeedMessage } from '../support/local-server';
import { test } from './support/fixtures';

const BATCH = { events: [{ type: 'heartbeat' }] };
const buildQuoteEvent = (overrides, channel = 'detail') => ({
  type: 'quote',
  channel,
  quote: buildQuote(overrides),
});

test.for([
  ['unsigned', { ...signFeedMessage(BATCH, NOW_MS), signature: '' }],
  [
    'altered',
    { ...signFeedMessage({ events: [] }, NOW_MS), rawBody: Buffer.from(JSON.stringify(BATCH)) },
  ],
  ['stale', signFeedMessage(BATCH, NOW_MS - 6 * MINUTE_MS)],
  ['post-dated', signFeedMessage(BATCH, NOW_MS + 6 * MINUTE_MS)],
  ['restamped', { ...signFeedMessage(BATCH, NOW_MS - 6 * MINUTE_MS), timestamp: String(NOW_MS) }],
])('a message that is %s is refused', async ([, message], { server }) => {
  expect((await handleFeedMessage(server.backend, message)).status).toBe(401);
  expect(await server.readCollection('feedStatus')).toEqual([]);
});

test('bad items do not lose their batch', async ({ server }) => {
  const reply = await server.sendEvents([
    { type: 'order' },
    { type: 'customer', customerId: 'unknown' },
    { type: 'order', report: buildReport() },
  ]);
  expect(reply.body).toEqual({ invalid: [0], failed: [1] });
  expect(await server.readCollection('users/customer-1/orders')).toHaveLength(1);
});

test('an older quote does not overwrite a newer one', async ({ server }) => {
  await server.sendEvents([buildQuoteEvent({ time: '2027-01-07T10:00:05.000Z', lastPrice: '51' })]);
  await server.sendEvents([buildQuoteEvent({ time: '2027-01-07T10:00:03.000Z', lastPrice: '49' })]);
  expect(await server.readCollection('detailQuotes')).toMatchObject([{ lastPrice: '51' }]);
});

test('a late quote is ignored even after the price has returned to an earlier value', async ({
  server,
}) => {
  for (const [second, lastPrice] of [
    [1, '50'],
    [5, '50'],
    [3, '51'],
  ]) {
    await server.sendEvents([
      buildQuoteEvent({ time: `2027-01-07T10:00:0${second}.000Z`, lastPrice }),
    ]);
  }
  expect(await server.readCollection('detailQuotes')).toMatchObject([{ lastPrice: '50' }]);
});

test('a real-time quote cannot enter the delayed feed', async ({ server }) => {
  expect(
    (await server.sendEvents([buildQuoteEvent({ delayed: false }, 'delayed')])).body.invalid,
  ).toEqual([0]);
});

test('a voided fill is removed', async ({ server }) => {
  await server.sendEvents([
    { type: 'order', report: buildReport({ version: 2, fills: [buildFill()] }) },
  ]);
  await server.sendEvents([{ type: 'order', report: buildReport({ version: 3 }) }]);
  expect(await server.readCollection('users/customer-1/orders/order-1/fills')).toEqual([]);
});

test('a report does not overwrite a newer version that another instance stored', async ({
  server,
}) => {
  const orderRef = server.backend.db.doc('users/customer-1/orders/order-1');
  await server.sendEvents([{ type: 'order', report: buildReport({ version: 1 }) }]);
  await orderRef.update({ version: 3, status: 'cancelled' });
  await server.sendEvents([{ type: 'order', report: buildReport({ version: 2 }) }]);
  expect((await orderRef.get()).data()).toMatchObject({ version: 3, status: 'cancelled' });
});

test('a repeated report restores an order that is missing from Firestore', async ({ server }) => {
  const events = [{ type: 'order', report: buildReport() }];
  await server.sendEvents(events);
  await server.backend.db.doc('users/customer-1/orders/order-1').delete();
  await server.sendEvents(events);
  expect(await server.readCollection('users/customer-1/orders')).toHaveLength(1);
});
