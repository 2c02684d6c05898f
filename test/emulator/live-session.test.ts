import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { collection, connectFirestoreEmulator, onSnapshot } from 'firebase/firestore';
import { connectFunctionsEmulator, httpsCallable } from 'firebase/functions';
import { expect, onTestFinished, test } from 'vitest';
import { getFunctionUrl, getLocalUrl, FIREBASE_OPTIONS, LOOPBACK } from '@/dev/environment';
import { connectSimulatedBank } from '@/dev/functions/dependencies';
import { createEmulatorBackend } from '@/dev/functions/emulator-backend';
import { revokeExpiredSessions } from '@/functions/session/sessions';
import { createFirebaseClient } from '@/services/firebase';
import { connectBankControls } from '../support/bank-controls';
import { buildTerms } from '../support/builders';
import { EMULATOR_TEST_PORTS as ports } from '../support/ports';

// These tests go through the deployed functions, Firebase Auth and the rules together.
const runControl = connectBankControls(ports);
const backend = createEmulatorBackend(ports, connectSimulatedBank(ports));

async function signInClient() {
  const { auth, firestore, functions } = createFirebaseClient(
    FIREBASE_OPTIONS,
    inMemoryPersistence,
  );
  onTestFinished(() => deleteApp(auth.app));
  connectAuthEmulator(auth, getLocalUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;

  const customer = await runControl('createCustomer');
  const { customToken, session } = await callFunction('session', {
    operation: 'signIn',
    ...customer,
    language: 'en',
  });
  await signInWithCustomToken(auth, customToken);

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
  return { ...customer, session, callFunction, openListener };
}

async function expireAndSweep({ session }) {
  await backend.db
    .doc(`sessions/${session.sessionId}`)
    .update({ expiresAt: new Date(Date.now() + 60_000) });
  await revokeExpiredSessions({ ...backend, clock: { now: () => Date.now() + 120_000 } });
}

test.each([
  ['sign-out', (client) => client.callFunction('session', { operation: 'signOut' })],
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
  await expect
    .poll(async () => (await client.callFunction('market', { operation: 'watchBoard' })).delayed)
    .toBe(true);
  await backend.db.collection('detailQuotes').add({});
  await expect
    .poll(() => listener)
    .toEqual({ documentCounts: [0], errorCode: 'permission-denied' });
});

test('an order sent to submitOrder is filled through the signed feed', async () => {
  const client = await signInClient();
  const terms = buildTerms({ accountId: client.accountId, type: 'market', limitPrice: null });
  const { order } = await client.callFunction('submitOrder', {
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
