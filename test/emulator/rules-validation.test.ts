import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { MAX_ALERTS, MAX_NAME_LENGTH, MAX_WATCHLIST_SIZE, MAX_WATCHLISTS } from '@/domain/limits';
import { createRulesEnvironment, isAllowed, VALID_DOCUMENTS } from './support/rules-environment';

const { adminDb, clients, closeClients } = await createRulesEnvironment('demo-rules-validation');
afterAll(closeClients);

async function canCreate(path, overrides) {
  await adminDb.doc(`users/owner/${path}`).delete();
  return isAllowed(
    clients.owner
      .doc(`users/owner/${path}`)
      .set({ ...VALID_DOCUMENTS[path.split('/')[0]], ...overrides }),
  );
}

test.each([
  ['the last watchlist slot', `watchlists/${MAX_WATCHLISTS - 1}`, {}],
  ['the longest Hebrew name', 'watchlists/0', { name: 'א'.repeat(MAX_NAME_LENGTH) }],
  ['an empty watchlist', 'watchlists/0', { securityIds: [] }],
  ['a full watchlist', 'watchlists/0', { securityIds: range(MAX_WATCHLIST_SIZE).map(String) }],
  ['the last alert slot', `alerts/${MAX_ALERTS - 1}`, {}],
])('accepts %s', async (_title, path, overrides) => {
  expect(await canCreate(path, overrides)).toBe(true);
});

test.each([
  ['one watchlist too many', `watchlists/${MAX_WATCHLISTS}`, {}],
  ['an extra watchlist field', 'watchlists/0', { realtimeQuotes: true }],
  ['a blank name', 'watchlists/0', { name: '  ' }],
  ['an oversized name', 'watchlists/0', { name: 'a'.repeat(MAX_NAME_LENGTH + 1) }],
  [
    'one security too many',
    'watchlists/0',
    { securityIds: range(MAX_WATCHLIST_SIZE + 1).map(String) },
  ],
  ['an oversized id', 'watchlists/0', { securityIds: ['a'.repeat(65)] }],
  ['an id with a slash', 'watchlists/0', { securityIds: ['a/b'] }],
  ['an id with a comma', 'watchlists/0', { securityIds: ['a,b'] }],
  ['an id that is a number', 'watchlists/0', { securityIds: [1] }],
  ['a repeated id', 'watchlists/0', { securityIds: ['a', 'a'] }],
  ['an unknown format version', 'watchlists/0', { formatVersion: 2 }],
  ['one alert too many', `alerts/${MAX_ALERTS}`, {}],
  ['an alert that chooses its feed', 'alerts/0', { channel: 'alert' }],
  ['an unknown alert kind', 'alerts/0', { kind: 'equal' }],
  ['a zero threshold', 'alerts/0', { threshold: '0' }],
  ['a threshold that is a number', 'alerts/0', { threshold: 5 }],
  ['an extra settings field', 'settings/inbox', { permissions: ['futures'] }],
  ['an oversized read mark', 'settings/inbox', { readAt: '9'.repeat(5000) }],
])('refuses %s', async (_title, path, overrides) => {
  expect(await canCreate(path, overrides)).toBe(false);
});

test.each([
  ['real-time quotes', 'sessions/other', { realtimeQuotes: true }],
  ['an account', 'sessions/other', { accountIds: ['account-of-owner'] }],
  ['a longer session', 'sessions/other', { expiresAt: new Date('2100-01-01') }],
  ['real-time alerts', 'users/other', { realtimeQuotes: true }],
  ['a trading permission', 'users/other', { permissions: ['futures'] }],
  ['virtual cash', 'users/other/virtualPortfolios/1', { name: 'Renamed', cash: '1000000' }],
  ['a virtual position', 'users/other/virtualPortfolios/1', { positions: [{ quantity: '1' }] }],
])('a customer cannot grant themselves %s', async (_title, path, changes) => {
  await adminDb.doc('users/other/virtualPortfolios/1').set(VALID_DOCUMENTS.virtualPortfolios);
  expect(await isAllowed(clients.other.doc(path).set(changes, { merge: true }))).toBe(false);
});
