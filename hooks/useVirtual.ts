import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { orderBy } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { OperationRequest } from '@/domain/contracts/app-operations';
import { paths } from '@/domain/contracts/firestore-paths';
import { MINUTE_MS } from '@/domain/limits';
import { formatNumber } from '@/domain/money/format';
import type { VirtualPortfolio, VirtualTrade } from '@/domain/schemas/virtual';
import { valueVirtualPortfolio, type VirtualValuation } from '@/domain/virtual/ledger';
import { callOperation } from '@/services/callable';
import { updateDocument } from '@/services/owned-documents';
import { queryClient } from '@/services/query-client';
import { showToast } from '@/stores/overlays';
import { extractQuotes, useQuoteStore } from '@/stores/quotes';
import { useIdempotentCommand, type Command } from './useCommand';
import { useFormat } from './useFormat';
import {
  useLiveCollection,
  usePagedCollection,
  type PagedResource,
  type Resource,
} from './useLiveResource';
import { useSession } from './useSession';

const virtualKeys = {
  portfolios: ['virtual', 'portfolios'] as const,
  trades: (portfolioId: string) => ['virtual', 'trades', portfolioId] as const,
  adjustment: ['virtualAdjustment'] as const,
};

export function useVirtualPortfolios(): Resource<VirtualPortfolio[]> {
  // Has the server apply splits and expiries; the result arrives through the listener.
  useQuery({
    queryKey: virtualKeys.adjustment,
    queryFn: async () => extractQuotes(await callOperation('adjustVirtualPortfolios', {})),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
  return useLiveCollection(virtualKeys.portfolios, paths.virtualPortfolios(useSession().userId), [
    orderBy('createdAt'),
  ]);
}

export function useVirtualTrades(portfolioId: string): PagedResource<VirtualTrade> {
  return usePagedCollection(
    virtualKeys.trades(portfolioId),
    paths.virtualTrades(useSession().userId, portfolioId),
    [orderBy('time', 'desc')],
  );
}

export function useVirtualValuation(portfolio: VirtualPortfolio): VirtualValuation | null {
  return useQuoteStore(useShallow(({ quotes }) => valueVirtualPortfolio(portfolio, quotes)));
}

function updateCachedPortfolios(portfolioId: string, replacement: VirtualPortfolio[]): void {
  queryClient.setQueryData<VirtualPortfolio[]>(virtualKeys.portfolios, (portfolios = []) => [
    ...portfolios.filter(({ id }) => id !== portfolioId),
    ...replacement,
  ]);
}

export function useVirtualCreation(): Command<
  Omit<OperationRequest<'createVirtualPortfolio'>, 'portfolioId'>
> {
  return useIdempotentCommand(async (request, portfolioId) => {
    updateCachedPortfolios(portfolioId, [
      await callOperation('createVirtualPortfolio', { ...request, portfolioId }),
    ]);
  });
}

export function useVirtualTrading(): Command<
  Omit<OperationRequest<'placeVirtualTrade'>, 'tradeId'>
> {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return useIdempotentCommand(async (request, tradeId) => {
    const { side, quantity, price, security, portfolioId } = await callOperation(
      'placeVirtualTrade',
      { ...request, tradeId },
    );
    const detail = t('common.quantityAtPrice', {
      quantity: formatNumber(quantity),
      price: formatPrice(price, security),
    });
    showToast({
      tone: 'gain',
      title: t(`virtual.traded.${side}`),
      detail,
      href: `/virtual/${portfolioId}`,
    });
  });
}

export async function deleteVirtualPortfolio(portfolioId: string): Promise<void> {
  await callOperation('deleteVirtualPortfolio', { portfolioId });
  updateCachedPortfolios(portfolioId, []);
  queryClient.removeQueries({ queryKey: virtualKeys.trades(portfolioId) });
}

export function renameVirtualPortfolio(
  userId: string,
  portfolioId: string,
  name: string,
): Promise<unknown> {
  return updateDocument<VirtualPortfolio>(
    `${paths.virtualPortfolios(userId)}/${portfolioId}`,
    () => ({ name }),
  );
}
