import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { paths } from '@/domain/contracts/firestore-paths';
import type { Board } from '@/domain/schemas/quote';
import { callOperation } from '@/services/callable';
import { listenToDocument } from '@/services/listeners';
import { queryClient } from '@/services/query-client';
import { LEASE_RENEWAL_MS } from '@/services/quote-feed';
import { extractQuotes } from '@/stores/quotes';
import type { Resource } from './useLiveResource';
import { useSession } from './useSession';

export type MarketBoard = Omit<Board, 'quotes'>;

const boardKeys = { feed: (delayed: boolean) => ['board', { delayed }] as const };

function receiveBoard(json: string | undefined): void {
  if (!json) return;
  const board = JSON.parse(json) as Board;
  const queryKey = boardKeys.feed(board.delayed);
  // The document can be left over from an earlier lease, so it only updates a fetched board.
  const stored = queryClient.getQueryData<MarketBoard>(queryKey);
  if (stored && board.time > stored.time) queryClient.setQueryData(queryKey, extractQuotes(board));
}

export function useBoard(): Resource<MarketBoard> {
  const delayed = !useSession().realtimeQuotes;
  const isFocused = useIsFocused();
  const board = useQuery({
    queryKey: boardKeys.feed(delayed),
    queryFn: async () => extractQuotes(await callOperation('watchBoard', {})),
    staleTime: 0,
    subscribed: isFocused,
  });

  const { refetch } = board;
  useEffect(() => {
    if (!isFocused) return undefined;
    // refetchInterval restarts on every pushed update, so it would never renew the lease.
    const renewalTimer = setInterval(() => void refetch(), LEASE_RENEWAL_MS);
    const unsubscribe = listenToDocument(paths.board(delayed), {
      next: (snapshot) => receiveBoard(snapshot.get('json') as string | undefined),
    });
    return () => {
      clearInterval(renewalTimer);
      unsubscribe();
    };
  }, [isFocused, delayed, refetch]);
  return board;
}
