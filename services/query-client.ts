import { QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { noop, throttle } from 'es-toolkit';
import { FORMAT_VERSION, MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { listUserKeys, userStorage } from './user-storage';

const STORAGE_PREFIX = 'query';
/** Order updates come in bursts, so they render first and are saved together. The rest is saved at once. */
const BATCHED_ROOTS = ['orders', 'order'];
const SAVE_INTERVAL_MS = 100;

/** How long an unused query stays available offline, by the first element of its key. */
const OFFLINE_RETENTION_MS: Record<string, number> = {
  portfolio: Infinity,
  orders: Infinity,
  virtual: Infinity,
  watchlists: Infinity,
  inbox: Infinity,
  board: Infinity,
  catalogue: Infinity,
  order: 15 * MINUTE_MS,
  security: 15 * MINUTE_MS,
};

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30 * SECOND_MS, retry: false },
    // A command fails at once while offline, instead of waiting to run on reconnection.
    mutations: { networkMode: 'always' },
  },
});

for (const [root, gcTime] of Object.entries(OFFLINE_RETENTION_MS))
  queryClient.setQueryDefaults([root], { gcTime });

async function readEntry(key: string): Promise<[string, string]> {
  return [key, (await userStorage.getItem(key).catch(noop)) ?? ''];
}

// One record per query keeps each write small, and confines damage to that query.
const persister = experimental_createQueryPersister({
  prefix: STORAGE_PREFIX,
  buster: String(FORMAT_VERSION),
  maxAge: Infinity,
  storage: {
    ...userStorage,
    entries: async () => Promise.all((await listUserKeys(STORAGE_PREFIX)).map(readEntry)),
  },
});

/** Restores the user's offline copy and keeps it current until the returned function is called. */
export async function startQueryPersistence(): Promise<() => void> {
  await persister.restoreQueries(queryClient);
  const changedQueries = new Set<Query>();
  function saveChangedQueries(): void {
    for (const query of changedQueries) void persister.persistQuery(query);
    changedQueries.clear();
  }
  const scheduleSave = throttle(saveChangedQueries, SAVE_INTERVAL_MS, { edges: ['trailing'] });

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (!(query.queryKey[0] in OFFLINE_RETENTION_MS)) return;
    if (event.type === 'removed') {
      changedQueries.delete(query);
      void userStorage.removeItem(`${STORAGE_PREFIX}-${query.queryHash}`);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      changedQueries.add(query);
      if (BATCHED_ROOTS.includes(query.queryKey[0])) scheduleSave();
      else saveChangedQueries();
    }
  });
  return () => {
    unsubscribe();
    scheduleSave.cancel();
  };
}
