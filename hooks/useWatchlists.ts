import { without } from 'es-toolkit';
import { AppError } from '@/domain/contracts/errors';
import { paths } from '@/domain/contracts/firestore-paths';
import { MAX_WATCHLIST_SIZE, MAX_WATCHLISTS } from '@/domain/limits';
import { createInFreeSlot, deleteDocument, updateDocument } from '@/services/owned-documents';
import { useLiveCollection, type Resource } from './useLiveResource';
import { useSession } from './useSession';

export interface Watchlist {
  id: string;
  name: string;
  securityIds: string[];
}

interface WatchlistCommands {
  createWatchlist: (name: string, securityIds: string[]) => Promise<unknown>;
  renameWatchlist: (watchlistId: string, name: string) => Promise<unknown>;
  deleteWatchlist: (watchlistId: string) => Promise<unknown>;
  addSecurity: (watchlistId: string, securityId: string) => Promise<unknown>;
  removeSecurity: (watchlistId: string, securityId: string) => Promise<unknown>;
  moveSecurity: (watchlistId: string, securityId: string, offset: number) => Promise<unknown>;
}

export function useWatchlists(): Resource<Watchlist[]> {
  return useLiveCollection(['watchlists', 'all'], paths.watchlists(useSession().userId));
}

function appendId(securityIds: string[], securityId: string): string[] {
  if (securityIds.includes(securityId)) return securityIds;
  if (securityIds.length >= MAX_WATCHLIST_SIZE) throw new AppError('watchlistFull');
  return [...securityIds, securityId];
}

function moveId(securityIds: string[], securityId: string, offset: number): string[] {
  if (!securityIds.includes(securityId)) return securityIds;
  const moved = without(securityIds, securityId);
  moved.splice(Math.max(securityIds.indexOf(securityId) + offset, 0), 0, securityId);
  return moved;
}

export function useWatchlistCommands(): WatchlistCommands {
  const path = paths.watchlists(useSession().userId);
  const updateIds = (
    watchlistId: string,
    update: (securityIds: string[]) => string[],
  ): Promise<unknown> =>
    updateDocument<Watchlist>(`${path}/${watchlistId}`, ({ securityIds }) => ({
      securityIds: update(securityIds),
    }));

  return {
    createWatchlist: (name, securityIds) =>
      createInFreeSlot({ path, slotCount: MAX_WATCHLISTS, limitError: 'watchlistLimit' }, [], {
        name,
        securityIds,
      }),
    renameWatchlist: (watchlistId, name) =>
      updateDocument<Watchlist>(`${path}/${watchlistId}`, () => ({ name })),
    deleteWatchlist: (watchlistId) => deleteDocument(`${path}/${watchlistId}`),
    addSecurity: (watchlistId, securityId) =>
      updateIds(watchlistId, (ids) => appendId(ids, securityId)),
    removeSecurity: (watchlistId, securityId) =>
      updateIds(watchlistId, (ids) => without(ids, securityId)),
    moveSecurity: (watchlistId, securityId, offset) =>
      updateIds(watchlistId, (ids) => moveId(ids, securityId, offset)),
  };
}
