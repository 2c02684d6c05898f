import { hashKey, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  limit,
  type QueryConstraint,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppError } from '@/domain/contracts/errors';
import { CALL_TIMEOUT_MS } from '@/domain/limits';
import {
  listenToCollection,
  listenToDocument,
  readCollection,
  type Observer,
} from '@/services/listeners';
import { queryClient } from '@/services/query-client';

/** What a screen needs from either a query or a listener. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

interface ListenOptions {
  pageLimit?: number;
  /** When false, the resource has only what is in the cache. */
  isEnabled?: boolean;
}

/** Mirrors a listener into the query cache, and so to the device, while the screen is focused. */
function useLiveResource<Data>(
  queryKey: QueryKey,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  { pageLimit, isEnabled = true }: ListenOptions = {},
): Resource<Data> {
  const { data, dataUpdatedAt } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const isListening = useIsFocused() && isEnabled;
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
    () => (isListening ? startListening() : undefined),
    [isListening, keyHash, pageLimit, retryCount],
  );

  function refetch(): void {
    setError(null);
    setRetryCount(retryCount + 1);
  }
  return { data, error, dataUpdatedAt, refetch };
}

/** The data is null when the document does not exist. */
export function useLiveDocument<Data>(
  queryKey: QueryKey,
  path: string,
  options?: ListenOptions,
): Resource<Data | null> {
  const subscribe = (observer: Observer<Data | null>): Unsubscribe =>
    listenToDocument(path, {
      ...observer,
      next: (snapshot) => observer.next((snapshot.data() as Data | undefined) ?? null),
    });
  return useLiveResource(queryKey, subscribe, options);
}

function listItems<Item>(snapshot: QuerySnapshot): Item[] {
  return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }) as Item);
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
      next: (snapshot) => observer.next(listItems(snapshot)),
    });
  return useLiveResource(queryKey, subscribe, { pageLimit });
}

const FIRST_PAGE_SIZE = 20;

/** Reads a paged collection into the cache without listening: its first page, or as many rows as are loaded. */
export function prefetchPages(
  queryKey: QueryKey,
  path: string,
  constraints: QueryConstraint[],
): Promise<void> {
  const rowCount = Math.max(
    queryClient.getQueryData<unknown[]>(queryKey)?.length ?? 0,
    FIRST_PAGE_SIZE,
  );
  return queryClient.prefetchQuery({
    queryKey,
    queryFn: () => readCollection(path, [...constraints, limit(rowCount)]).then(listItems),
    staleTime: 0,
  });
}

export interface PagedResource<Item> extends Resource<Item[]> {
  isPageFull: boolean;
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

  const isPageFull = resource.data?.length === pageLimit;

  function loadMore(): void {
    if (isPageFull) setLimits({ [keyHash]: pageLimit * 2 });
  }
  return { ...resource, isPageFull, loadMore };
}
