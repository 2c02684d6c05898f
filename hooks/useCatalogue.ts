import { keepPreviousData, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { HOUR_MS, SECOND_MS } from '@/domain/limits';
import type { Listing } from '@/domain/schemas/security';
import type { SecuritySearch } from '@/domain/search/security-search';
import { buildSearchIndex, syncCatalogue } from '@/services/catalogue';
import { queryClient } from '@/services/query-client';
import type { Resource } from './useLiveResource';

const PREFETCH_DELAY_MS = 4 * SECOND_MS;
const manifestQuery = queryOptions({
  queryKey: ['catalogue'],
  queryFn: syncCatalogue,
  staleTime: HOUR_MS,
});

/** Downloads the catalogue once the first screen has settled, so that search works offline. */
export function useCataloguePrefetch(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => void queryClient.prefetchQuery(manifestQuery),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}

export function useSearchIndex(): Resource<SecuritySearch<Listing>> {
  const { data: manifest, error, refetch } = useQuery(manifestQuery);
  const index = useQuery({
    queryKey: ['searchIndex', manifest],
    queryFn: manifest ? () => buildSearchIndex(manifest) : skipToken,
    staleTime: 'static',
    networkMode: 'always',
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  return manifest ? index : { data: undefined, error, dataUpdatedAt: 0, refetch };
}
