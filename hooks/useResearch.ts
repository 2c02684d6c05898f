import { useQuery } from '@tanstack/react-query';
import type { OperationReply } from '@/domain/contracts/app-operations';
import { HOUR_MS } from '@/domain/limits';
import type {
  ChainSelection,
  Derivative,
  DerivativeSeries,
  FundCategory,
  Recommendation,
} from '@/domain/schemas/research';
import { callOperation } from '@/services/callable';
import { extractQuotes } from '@/stores/quotes';
import type { Resource } from './useLiveResource';

const researchKeys = {
  fundCategories: ['funds'] as const,
  funds: (categoryId: string) => [...researchKeys.fundCategories, categoryId] as const,
  derivativeSeries: ['derivatives'] as const,
  chain: (selection: ChainSelection) => [...researchKeys.derivativeSeries, selection] as const,
  recommendations: ['recommendations'] as const,
};

export function useFundCategories(): Resource<FundCategory[]> {
  return useQuery({
    queryKey: researchKeys.fundCategories,
    queryFn: () => callOperation('getFundCategories', {}),
    staleTime: HOUR_MS,
  });
}

export function useFunds(categoryId: string): Resource<OperationReply<'getFunds'>> {
  return useQuery({
    queryKey: researchKeys.funds(categoryId),
    queryFn: () => callOperation('getFunds', { categoryId }),
    staleTime: HOUR_MS,
  });
}

export function useDerivativeSeries(): Resource<DerivativeSeries[]> {
  return useQuery({
    queryKey: researchKeys.derivativeSeries,
    queryFn: () => callOperation('getDerivativeSeries', {}),
    staleTime: HOUR_MS,
  });
}

export function useDerivativeChain(selection: ChainSelection): Resource<Derivative[]> {
  return useQuery({
    queryKey: researchKeys.chain(selection),
    queryFn: async () =>
      extractQuotes(await callOperation('getDerivatives', selection)).derivatives,
  });
}

export function useRecommendations(): Resource<Recommendation[]> {
  return useQuery({
    queryKey: researchKeys.recommendations,
    queryFn: async () =>
      extractQuotes(await callOperation('getRecommendations', {})).recommendations,
  });
}
