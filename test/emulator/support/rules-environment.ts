import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK } from '@/dev/environment';
import { createEmulatorBackend } from '@/dev/functions/emulator-backend';
import { HOUR_MS } from '@/domain/limits';
import { EMULATOR_TEST_PORTS } from '../../support/ports';

export const VALID_DOCUMENTS = {
  watchlists: { formatVersion: 1, name: 'Banks', securityIds: ['604611', 'US-BRK.B'] },
  alerts: {
    formatVersion: 1,
    key: '0f8fad5b-d9cb-469f-a165-70867728950e',
    securityId: '604611',
    kind: 'above',
    threshold: '50.5',
  },
  settings: { formatVersion: 1, readAt: '2027-01-07T10:00:00.000Z', messageLanguage: 'he' },
  virtualPortfolios: { formatVersion: 1, name: 'Test', cash: '100', positions: [] },
};

/** Returns a Firestore client for each kind of caller. Only "owner" has real-time quotes. */
export async function createRulesEnvironment(projectId) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      host: LOOPBACK,
      port: EMULATOR_TEST_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const { db: adminDb } = createEmulatorBackend(EMULATOR_TEST_PORTS, {}, projectId);
  const live = {
    userId: 'owner',
    revoked: false,
    realtimeQuotes: true,
    accountIds: [],
    expiresAt: new Date(Date.now() + HOUR_MS),
  };
  await adminDb.doc('sessions/live').set(live);
  await adminDb.doc('sessions/other').set({ ...live, userId: 'other', realtimeQuotes: false });
  await adminDb.doc('sessions/expired').set({ ...live, expiresAt: new Date(Date.now() - 1000) });
  await adminDb.doc('sessions/revoked').set({ ...live, revoked: true });

  const connectAs = (userId, claims) =>
    environment.authenticatedContext(userId, claims).firestore();
  const clients = {
    owner: connectAs('owner', { sessionId: 'live' }),
    other: connectAs('other', { sessionId: 'other', realtimeQuotes: true }),
    signedOut: environment.unauthenticatedContext().firestore(),
    expired: connectAs('owner', { sessionId: 'expired' }),
    revoked: connectAs('owner', { sessionId: 'revoked' }),
    withoutSession: connectAs('owner'),
    unknownSession: connectAs('owner', { sessionId: 'missing' }),
    foreignSession: connectAs('owner', { sessionId: 'other' }),
  };
  return { adminDb, clients, closeClients: () => environment.cleanup() };
}

export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}
