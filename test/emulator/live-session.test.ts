import { collection, onSnapshot } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { getFunctionUrl } from '@/dev/environment';
import { connectSimulatedBank } from '@/dev/functions/dependencies';
import { createEmulatorBackend } from '@/dev/functions/emulator-backend';
import { revokeExpiredSessions } from '@/functions/session/sessions';
import { callOperation } from '@/services/callable';
import { connectBankControls } from '../support/bank-controls';
import { buildTerms } from '../support/builders';
import { signInNodeClient } from '../support/node-client';
import { EMULATOR_TEST_PORTS as ports } from '../support/ports';

// These tests go through the deployed functions, Firebase Auth and the rules together.
const runControl = connectBankControls(ports);
const backend = createEmulatorBackend(ports, connectSimulatedBank(ports));

async function signInClient() {
  const customer = await runControl('createCustomer');
  const { firestore, session, closeClient } = await signInNodeClient(ports, customer);
  onTestFinished(closeClient);

  async function openListener(path) {
    const listener = { documentCounts: [], errorCode: null };
    onSnapshot(
      collection(firestore, path),
      ({ size }) => listener.documentCounts.push(size),
      ({ code }) => (listener.errorCode = code),
    );
    await expect.poll(() => listener.documentCounts).toHaveLength(1);
    return listener;
  }
  return { ...customer, session, openListener };
}

async function expireAndSweep({ session }) {
  await backend.db
    .doc(`sessions/${session.sessionId}`)
    .update({ expiresAt: new Date(Date.now() + 60_000) });
  await revokeExpiredSessions({ ...backend, clock: { now: () => Date.now() + 120_000 } });
}

test.each([
  ['sign-out', () => callOperation('signOut', {})],
  ['the sweep', expireAndSweep],
])('an open listener gets nothing after %s', async (_title, endSession) => {
  const client = await signInClient();
  const path = `users/${client.customerId}/orders`;
  const listener = await client.openListener(path);
  await endSession(client);
  await backend.db.collection(path).add({});
  await expect
    .poll(() => listener)
    .toEqual({ documentCounts: [0], errorCode: 'permission-denied' });
});

test('a withdrawn entitlement ends real-time quotes in a live session', async () => {
  const client = await signInClient();
  const listener = await client.openListener('detailQuotes');
  await runControl('setEntitlement', { customerId: client.customerId, realtimeQuotes: false });
  await expect.poll(async () => (await callOperation('watchBoard', {})).delayed).toBe(true);
  await backend.db.collection('detailQuotes').add({});
  await expect
    .poll(() => listener)
    .toEqual({ documentCounts: [0], errorCode: 'permission-denied' });
});

test('an order sent to submitOrder is filled through the signed feed', async () => {
  const client = await signInClient();
  const terms = buildTerms({ accountId: client.accountId, type: 'market', limitPrice: null });
  const { order } = await callOperation('submitOrder', {
    clientOrderKey: crypto.randomUUID(),
    terms,
  });
  const orderRef = backend.db.doc(`users/${client.customerId}/orders/${order.id}`);
  await expect
    .poll(async () => (await orderRef.get()).data())
    .toMatchObject({ status: 'filled', filledQty: '100', formatVersion: 1 });
});

test('the deployed feed refuses an unsigned request', async () => {
  expect(
    (await fetch(getFunctionUrl(ports, 'bankFeed'), { method: 'POST', body: '{"events":[]}' }))
      .status,
  ).toBe(401);
});
