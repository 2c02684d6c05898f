import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { OperationReply } from '@/domain/contracts/app-operations';
import { MINUTE_MS } from '@/domain/limits';
import type { Listing } from '@/domain/schemas/security';
import { callOperation } from '@/services/callable';
import { extractQuotes } from '@/stores/quotes';
import type { Resource } from './useLiveResource';

export type ListingDetails = Omit<OperationReply<'getListings'>, 'quotes'> & {
  requestedIds: string[];
};

/** Returns the listings in the order of `securityIds`, skipping ids that have none. */
export function orderListings(
  securityIds: readonly string[],
  listings: readonly Listing[],
): Listing[] {
  return securityIds.flatMap((securityId) => listings.find(({ id }) => id === securityId) ?? []);
}

/**
 * Fetches names and sparklines for a stored list of ids. The key is the list's, not the ids',
 * so that each list keeps one offline copy however often it is edited.
 */
export function useListings(listKey: string, securityIds: string[]): Resource<ListingDetails> {
  const isFocused = useIsFocused();
  const listings = useQuery({
    queryKey: ['watchlists', 'listings', listKey],
    queryFn: async () => ({
      ...extractQuotes(await callOperation('getListings', { securityIds })),
      requestedIds: securityIds,
    }),
    refetchInterval: 5 * MINUTE_MS,
    enabled: isFocused,
  });

  const { data, refetch } = listings;
  const missingIds = securityIds
    .filter((securityId) => data && !data.requestedIds.includes(securityId))
    .join(',');
  useEffect(() => {
    if (isFocused && missingIds !== '') void refetch();
  }, [isFocused, missingIds, refetch]);
  return listings;
}
