import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { OperationReply } from '@/domain/contracts/app-operations';
import { MINUTE_MS } from '@/domain/limits';
import { indexQuotes } from '@/domain/market/quotes';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { createTotalsSelector, type PortfolioTotals } from '@/domain/portfolio/totals';
import { isOpenPosition, valuePosition, type Valuation } from '@/domain/portfolio/valuation';
import type {
  Account,
  Holding,
  PerformancePeriod,
  ValuePoint,
  YearSummary,
} from '@/domain/schemas/account';
import { callOperation } from '@/services/callable';
import { queryClient } from '@/services/query-client';
import { extractQuotes, useQuoteStore } from '@/stores/quotes';
import type { Resource } from './useLiveResource';
import { useAccountId } from './useSession';

export type Portfolio = Omit<OperationReply<'getPortfolio'>, 'quotes'>;

export const accountKeys = {
  all: ['portfolio'] as const,
  list: ['portfolio', 'accounts'] as const,
  overview: (accountId: string) => [...accountKeys.all, accountId, 'overview'] as const,
  history: (accountId: string, period: PerformancePeriod) =>
    [...accountKeys.all, accountId, 'history', period] as const,
  year: (accountId: string) => [...accountKeys.all, accountId, 'year'] as const,
};

async function fetchPortfolio(accountId: string): Promise<Portfolio> {
  const portfolio = extractQuotes(await callOperation('getPortfolio', { accountId }));
  queryClient.setQueryData(accountKeys.list, portfolio.accounts);
  return portfolio;
}

export function usePortfolio(): Resource<Portfolio> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: accountKeys.overview(accountId),
    queryFn: () => fetchPortfolio(accountId),
    // Reprices the holdings that are neither on screen nor among the largest.
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
}

/** Cached apart from the holdings, so that the selector stays usable while an account loads. */
export function useAccounts(): Account[] {
  usePortfolio();
  return useQuery<Account[]>({ queryKey: accountKeys.list, queryFn: skipToken }).data ?? [];
}

export function useValuation(holding: Holding): Valuation | null {
  const securityIds = listValuationIds([holding.security]);
  const quotes = useQuoteStore(
    useShallow((state) => securityIds.flatMap((securityId) => state.quotes.get(securityId) ?? [])),
  );
  return valuePosition(holding, indexQuotes(quotes));
}

export function useHolding(securityId: string): Holding | undefined {
  return usePortfolio().data?.holdings.find(
    (holding) => holding.securityId === securityId && isOpenPosition(holding),
  );
}

export function usePortfolioTotals(holdings: readonly Holding[]): PortfolioTotals | null {
  const selectTotals = useMemo(() => createTotalsSelector(holdings), [holdings]);
  return useQuoteStore(({ quotes }) => selectTotals(quotes));
}

export function useValueHistory(period: PerformancePeriod): Resource<ValuePoint[]> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: accountKeys.history(accountId, period),
    queryFn: () => callOperation('getPerformance', { accountId, period }),
  });
}

export function useYearSummary(): Resource<YearSummary> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: accountKeys.year(accountId),
    queryFn: () => callOperation('getYearSummary', { accountId }),
  });
}
