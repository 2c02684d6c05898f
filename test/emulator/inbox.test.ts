import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { Query } from 'firebase-admin/firestore';
import { expect, vi } from 'vitest';
import { syncArmedAlert } from '@/functions/alerts/armed-alerts';
import { runMaintenance } from '@/functions/maintenance';
import { buildFill, buildQuote, buildReport, LEUMI_ID } from '../support/builders';
import { test } from './support/fixtures';

const readInbox = (server, { customerId }) => server.readCollection(`users/${customerId}/inbox`);

async function armAlert(server, { customerId }, alert, slot = '0') {
  await server.backend.db
    .doc(`users/${customerId}/alerts/${slot}`)
    .set({ key: randomUUID(), securityId: LEUMI_ID, kind: 'above', threshold: '55', ...alert });
  await syncArmedAlert(server.backend, customerId, slot);
}

async function publishPrice(server, price, minutes = 1) {
  server.runControl('setPrice', { securityId: LEUMI_ID, price });
  server.runControl('advanceClock', { minutes });
  await runMaintenance(server.backend);
  await server.sendEvents(server.bank.subscriptions.collectEvents(0));
}

test.for([
  ['above', '55', '54.99', '55'],
  ['below', '45', '45.01', '45'],
  ['move', '4', '51.5', '48'],
])(
  'an alert of kind %s at %s ignores %s and fires at %s',
  async ([kind, threshold, quietPrice, duePrice], { server, customer }) => {
    await armAlert(server, customer, { kind, threshold });
    await publishPrice(server, quietPrice);
    await publishPrice(server, duePrice);
    expect(await readInbox(server, customer)).toMatchObject([{ kind: 'alert', price: duePrice }]);
  },
);

test('an alert fires once, despite parallel ticks and a repeated trigger', async ({
  server,
  customer,
}) => {
  await server.backend.db
    .doc(`users/${customer.customerId}/settings/inbox`)
    .set({ messageLanguage: 'he' });
  await armAlert(server, customer);
  await Promise.all(
    range(5).map(() =>
      server.sendEvents([
        { type: 'quote', channel: 'alert', quote: buildQuote({ lastPrice: '56' }) },
      ]),
    ),
  );
  await syncArmedAlert(server.backend, customer.customerId, '0');
  await publishPrice(server, '57');
  expect(server.bank.outbox).toHaveLength(1);
});

test('a deleted alert does not fire', async ({ server, customer }) => {
  await armAlert(server, customer);
  await server.backend.db.doc(`users/${customer.customerId}/alerts/0`).delete();
  await syncArmedAlert(server.backend, customer.customerId, '0');
  await publishPrice(server, '56');
  expect(await readInbox(server, customer)).toEqual([]);
});

test('after the entitlement is withdrawn, an alert fires 15 minutes late, even if the event was dropped', async ({
  server,
  customer,
}) => {
  await armAlert(server, customer);
  server.runControl('setEntitlement', { ...customer, realtimeQuotes: false });
  await publishPrice(server, '56', 14);
  expect(await readInbox(server, customer)).toEqual([]);
  await publishPrice(server, '60', 2);
  expect(await readInbox(server, customer)).toMatchObject([{ price: '56', delayed: true }]);
});

test('a tick reads none of the alerts that stay quiet', async ({ server, customer }) => {
  for (const slot of range(30)) await armAlert(server, customer, {}, String(slot));
  const runQuery = vi.spyOn(Query.prototype, 'get');
  await server.sendEvents(server.bank.subscriptions.collectEvents(1));
  expect(runQuery.mock.settledResults.map(({ value }) => value.size)).toEqual([0, 0, 0]);
});

test.for([
  [{ status: 'partiallyFilled', version: 2, fills: [buildFill()] }, ['fill']],
  [{ status: 'rejected' }, ['rejected']],
  [{ status: 'expired' }, ['expired']],
  [{ status: 'cancelled' }, []],
  [{ status: 'expired', updatedAt: '2026-01-01T00:00:00.000Z' }, []],
])(
  'the order report %j, delivered twice, adds %j',
  async ([overrides, expectedKinds], { server, customer }) => {
    const event = {
      type: 'order',
      report: buildReport({ customerId: customer.customerId, ...overrides }),
    };
    await server.sendEvents([event, event]);
    expect((await readInbox(server, customer)).map(({ kind }) => kind)).toEqual(expectedKinds);
  },
);

test('no message is sent to a customer who has not opted in', async ({ server, customer }) => {
  await armAlert(server, customer);
  await publishPrice(server, '56');
  expect([(await readInbox(server, customer)).length, server.bank.outbox.length]).toEqual([1, 0]);
});
