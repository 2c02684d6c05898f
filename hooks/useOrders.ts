import { orderBy, where } from 'firebase/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import type { Fill, Order, OrderFilter } from '@/domain/schemas/order';
import { queryClient } from '@/services/query-client';
import {
  useLiveCollection,
  useLiveDocument,
  usePagedCollection,
  type PagedResource,
  type Resource,
} from './useLiveResource';
import { useSession } from './useSession';

export const orderKeys = {
  list: (filter: OrderFilter) => ['orders', filter] as const,
  recent: ['orders', 'recent'] as const,
  openForSecurity: (securityId: string) => ['openOrders', securityId] as const,
  detail: (orderId: string) => ['order', orderId] as const,
  fills: (orderId: string) => [...orderKeys.detail(orderId), 'fills'] as const,
};

/** Lets the detail screen open at once, from a list row or a command's reply. */
export function cacheOrder(order: Order): void {
  queryClient.setQueryData<Order | null>(orderKeys.detail(order.id), (stored) =>
    stored && stored.version >= order.version ? undefined : order,
  );
}

export function getCachedOrder(orderId: string): Order | null | undefined {
  return queryClient.getQueryData(orderKeys.detail(orderId));
}

export function useOrders(filter: OrderFilter): PagedResource<Order> {
  return usePagedCollection(orderKeys.list(filter), paths.orders(useSession().userId), [
    where('filters', 'array-contains', filter),
    orderBy('createdAt', 'desc'),
  ]);
}

export function useOpenOrders(securityId: string): Resource<Order[]> {
  return useLiveCollection(
    orderKeys.openForSecurity(securityId),
    paths.orders(useSession().userId),
    [
      where('filters', 'array-contains', 'open'),
      where('securityId', '==', securityId),
      orderBy('createdAt', 'desc'),
    ],
  );
}

/** `orderId` can come from a link, so it is encoded to remain one path segment. */
export function useOrder(orderId: string): Resource<Order | null> {
  return useLiveDocument(
    orderKeys.detail(orderId),
    `${paths.orders(useSession().userId)}/${encodeURIComponent(orderId)}`,
  );
}

export function useFills(orderId: string): Resource<Fill[]> {
  return useLiveCollection(orderKeys.fills(orderId), paths.fills(useSession().userId, orderId), [
    orderBy('time'),
  ]);
}
