import { skipToken, useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { endAt, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { useState } from 'react';
import { paths } from '@/domain/contracts/firestore-paths';
import { toInstant } from '@/domain/market/clock';
import { mergeRecentOrders } from '@/domain/orders/recent';
import { REPEAT_WINDOW_MS } from '@/domain/orders/warnings';
import type { Fill, Order, OrderFilter } from '@/domain/schemas/order';
import { queryClient } from '@/services/query-client';
import {
  prefetchPages,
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
  repeatable: ['repeatableOrders'] as const,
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

/** The last updated orders, which useOrderUpdates keeps live on every screen. */
function useRecentOrders(): { orders: Order[]; updatedAt: number } {
  const { data, dataUpdatedAt } = useQuery<Order[]>({
    queryKey: orderKeys.recent,
    queryFn: skipToken,
    subscribed: useIsFocused(),
  });
  return { orders: data ?? [], updatedAt: dataUpdatedAt };
}

function buildListConstraints(filter: OrderFilter): QueryConstraint[] {
  return [where('filters', 'array-contains', filter), orderBy('createdAt', 'desc')];
}

/** For an instant Orders tab and for offline use. */
export function prefetchOpenOrders(userId: string): Promise<void> {
  return prefetchPages(orderKeys.list('open'), paths.orders(userId), buildListConstraints('open'));
}

/** The newest rows show before the list's own listener has answered, however long the history. */
export function useOrders(filter: OrderFilter): PagedResource<Order> {
  const pages = usePagedCollection<Order>(
    orderKeys.list(filter),
    paths.orders(useSession().userId),
    buildListConstraints(filter),
  );
  const recent = useRecentOrders();
  const data = mergeRecentOrders(pages.data ?? [], recent.orders, filter);
  if (pages.data) return { ...pages, data };
  return data.length > 0 ? { ...pages, data, dataUpdatedAt: recent.updatedAt } : pages;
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

/** The orders that a new ticket could repeat. The recent ones count even before the listener answers. */
export function useRepeatableOrders(): Order[] {
  const [since] = useState(() => toInstant(Date.now() - REPEAT_WINDOW_MS));
  const { data = [] } = useLiveCollection<Order>(
    orderKeys.repeatable,
    paths.orders(useSession().userId),
    [orderBy('updatedAt', 'desc'), endAt(since)],
  );
  return unionBy(useRecentOrders().orders, data, ({ id }) => id);
}

/** A recent order is live already, so only an older one gets a listener of its own. */
export function useOrder(orderId: string): Resource<Order | null> {
  // `orderId` can come from a link, so it is encoded to remain one path segment.
  const path = `${paths.orders(useSession().userId)}/${encodeURIComponent(orderId)}`;
  const recent = useRecentOrders();
  const recentOrder = recent.orders.find(({ id }) => id === orderId);
  const detail = useLiveDocument<Order>(orderKeys.detail(orderId), path, {
    isEnabled: !recentOrder,
  });
  if (!recentOrder || recentOrder.version < (detail.data?.version ?? 0)) return detail;
  return { ...detail, data: recentOrder, error: null, dataUpdatedAt: recent.updatedAt };
}

export function useFills(orderId: string): PagedResource<Fill> {
  return usePagedCollection(orderKeys.fills(orderId), paths.fills(useSession().userId, orderId), [
    orderBy('time'),
  ]);
}
