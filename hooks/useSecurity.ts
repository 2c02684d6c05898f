import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { OperationReply } from '@/domain/contracts/app-operations';
import { AppError } from '@/domain/contracts/errors';
import { MINUTE_MS } from '@/domain/limits';
import { idSchema } from '@/domain/schemas/primitives';
import type { ChartPeriod, PriceBar } from '@/domain/schemas/quote';
import { callOperation } from '@/services/callable';
import { extractQuotes } from '@/stores/quotes';
import type { Resource } from './useLiveResource';

export type SecurityOverview = Omit<OperationReply<'getSecurity'>, 'quotes'>;

const securityKeys = {
  overview: (securityId: string) => ['security', securityId] as const,
  bars: (securityId: string, period: ChartPeriod) => ['bars', securityId, period] as const,
};

export function useSecurity(securityId: string): Resource<SecurityOverview> {
  return useQuery({
    queryKey: securityKeys.overview(securityId),
    queryFn: async () => {
      if (!idSchema.safeParse(securityId).success) throw new AppError('notFound');
      return extractQuotes(await callOperation('getSecurity', { securityId }));
    },
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
}

/** The 1D bars arrive with the overview, so that the screen needs one round trip. */
export function useBars(securityId: string, period: ChartPeriod): Resource<PriceBar[]> {
  const { data, error, dataUpdatedAt, refetch } = useSecurity(securityId);
  const longerBars = useQuery({
    queryKey: securityKeys.bars(securityId, period),
    queryFn: () => callOperation('getBars', { securityId, period }),
    enabled: period !== '1D',
  });
  return period === '1D' ? { data: data?.bars, error, dataUpdatedAt, refetch } : longerBars;
}
