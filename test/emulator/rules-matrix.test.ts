import { afterAll, describe, expect, test } from 'vitest';
import { paths } from '@/domain/contracts/firestore-paths';
import { privatePaths } from '@/functions/storage';
import { createRulesEnvironment, isAllowed, VALID_DOCUMENTS } from './support/rules-environment';

const { adminDb, clients, closeClients } = await createRulesEnvironment('demo-rules-matrix');
afterAll(closeClients);

const READ = ['get', 'list'];

/** What each caller may do with each document. Everything else must be denied. */
const ALLOWED_OPERATIONS = {
  'sessions/live': { owner: ['get'] },
  'detailQuotes/604611': { owner: READ },
  'listQuotes/604611': { owner: READ },
  'delayedQuotes/604611': { owner: READ, other: READ },
  'boards/realtime': { owner: ['get'] },
  'boards/delayed': { owner: ['get'], other: ['get'] },
  'feedStatus/heartbeat': { owner: ['get'], other: ['get'] },
  'users/owner/orders/1': { owner: READ },
  'users/owner/orders/1/fills/1': { owner: READ },
  'users/owner/virtualPortfolios/1': { owner: [...READ, 'update'] },
  'users/owner/virtualPortfolios/1/trades/1': { owner: READ },
  'users/owner/watchlists/1': { owner: [...READ, 'create', 'update', 'delete'] },
  'users/owner/alerts/1': { owner: [...READ, 'create', 'delete'] },
  'users/owner/inbox/1': { owner: READ },
  'users/owner/settings/inbox': { owner: ['get', 'create', 'update'] },
  'users/owner': {},
  'signInAttempts/1': {},
  'codeChallenges/owner': {},
  'orderKeys/owner_1': {},
  'armedAlerts/owner_1': {},
  'auditLog/1': {},
  'system/reconciliation': {},
  'users/owner/unlisted/1': {},
};

const getCollectionId = (path) => path.split('/').findLast((_segment, index) => index % 2 === 0);
const collectionIds = [...new Set(Object.keys(ALLOWED_OPERATIONS).map(getCollectionId))];

async function listAllowedOperations(client, path) {
  const data = VALID_DOCUMENTS[getCollectionId(path)] ?? { formatVersion: 1 };
  // The live session must keep existing, so its creation is tried on another id.
  const creationPath = path === 'sessions/live' ? 'sessions/missing' : path;
  await adminDb.doc(creationPath).delete();
  const create = await isAllowed(client.doc(creationPath).set(data));
  await adminDb.doc(path).set(data, { merge: true });
  const results = {
    get: await isAllowed(client.doc(path).get()),
    list: await isAllowed(client.doc(path).parent.get()),
    create,
    update: await isAllowed(client.doc(path).update(data)),
    delete: await isAllowed(client.doc(path).delete()),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

test('the matrix covers every collection that the code names', () => {
  const namedPaths = Object.values({ ...paths, ...privatePaths }).map((path) =>
    typeof path === 'string' ? path : path('list', 'id'),
  );
  expect(collectionIds).toEqual(expect.arrayContaining(namedPaths.map(getCollectionId)));
});

describe.each(Object.keys(clients))('the caller "%s"', (caller) => {
  test.each(Object.keys(ALLOWED_OPERATIONS))('has only its listed access to %s', async (path) => {
    expect(await listAllowedOperations(clients[caller], path)).toEqual(
      ALLOWED_OPERATIONS[path][caller] ?? [],
    );
  });

  test('cannot run any collection-group query', async () => {
    const results = await Promise.all(
      collectionIds.map((collectionId) =>
        isAllowed(clients[caller].collectionGroup(collectionId).get()),
      ),
    );
    expect(results).not.toContain(true);
  });
});
