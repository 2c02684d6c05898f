import { hashKey, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { limit, type QueryConstraint, type Unsubscribe } from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppError } from '@/domain/contracts/errors';
import { CALL_TIMEOUT_MS } from '@/domain/limits';
import { listenToCollection, listenToDocument, type Observer } from '@/services/listeners';
import { queryClient } from '@/services/query-client';

/** What a screen needs from either a query or a listener. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

/** Mirrors a listener into the query cache, and so to the device, while the screen is focused. */
function useLiveResource<Data>(
  queryKey: QueryKey,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  pageLimit?: number,
): Resource<Data> {
  const { data, dataUpdatedAt } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const isFocused = useIsFocused();
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  const startListening = useEffectEvent((): Unsubscribe => {
    const timer = setTimeout(() => setError(new AppError('timeout')), CALL_TIMEOUT_MS);
    const unsubscribe = subscribe({
      next: (value) => {
        clearTimeout(timer);
        setError(null);
        queryClient.setQueryData(queryKey, value);
      },
      error: () => setError(new AppError('unreachable')),
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  const keyHash = hashKey(queryKey);
  useEffect(
    () => (isFocused ? startListening() : undefined),
    [isFocused, keyHash, pageLimit, retryCount],
  );

  function refetch(): void {
    setError(null);
    setRetryCount(retryCount + 1);
  }
  return { data, error, dataUpdatedAt, refetch };
}

/** The data is null when the document does not exist. */
export function useLiveDocument<Data>(queryKey: QueryKey, path: string): Resource<Data | null> {
  return useLiveResource<Data | null>(queryKey, (observer) =>
    listenToDocument(path, {
      ...observer,
      next: (snapshot) => observer.next((snapshot.data() as Data | undefined) ?? null),
    }),
  );
}

export function useLiveCollection<Item>(
  queryKey: QueryKey,
  path: string,
  constraints: QueryConstraint[] = [],
  pageLimit?: number,
): Resource<Item[]> {
  const subscribe = (observer: Observer<Item[]>): Unsubscribe =>
    listenToCollection(path, pageLimit ? [...constraints, limit(pageLimit)] : constraints, {
      ...observer,
      next: (snapshot) =>
        observer.next(
          snapshot.docs.map((document) => ({ ...document.data(), id: document.id }) as Item),
        ),
    });
  return useLiveResource(queryKey, subscribe, pageLimit);
}

const FIRST_PAGE_SIZE = 20;

export interface PagedResource<Item> extends Resource<Item[]> {
  loadMore: () => void;
}

/** Doubling the limit keeps every loaded row live, at no more than twice the reads of the last page. */
export function usePagedCollection<Item>(
  queryKey: QueryKey,
  path: string,
  constraints: QueryConstraint[],
): PagedResource<Item> {
  const [limits, setLimits] = useState<Record<string, number>>({});
  const keyHash = hashKey(queryKey);
  const pageLimit = limits[keyHash] ?? FIRST_PAGE_SIZE;
  const resource = useLiveCollection<Item>(queryKey, path, constraints, pageLimit);

  function loadMore(): void {
    if (resource.data?.length === pageLimit) setLimits({ [keyHash]: pageLimit * 2 });
  }
  return { ...resource, loadMore };
}
