import Big from 'big.js';
import { throttle, type ThrottleOptions } from 'es-toolkit';
import { limit, orderBy, type QuerySnapshot, type Unsubscribe } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '@/domain/contracts/firestore-paths';
import { formatNumber, isolateText } from '@/domain/money/format';
import { RECENT_ORDER_COUNT } from '@/domain/orders/recent';
import type { Order } from '@/domain/schemas/order';
import { listenToCollection } from '@/services/listeners';
import { queryClient } from '@/services/query-client';
import { setFeedFailure } from '@/stores/connection';
import { showToast } from '@/stores/overlays';
import { useFormat } from './useFormat';
import { cacheOrder, orderKeys, prefetchOpenOrders } from './useOrders';
import { accountKeys } from './usePortfolio';
import { useSession } from './useSession';

const BURST_DURATION_MS = 150;

/** An order that re-enters the recent list counts only when its last event was a fill. */
function hasNewFill(order: Order, previous: Order | undefined): boolean {
  if (previous) return Big(order.filledQty).gt(previous.filledQty);
  const lastEvent = order.timeline.at(-1)?.event;
  return lastEvent === 'filled' || lastEvent === 'partiallyFilled';
}

function watchRecentOrders(userId: string, onFill: (order: Order) => void): Unsubscribe {
  const path = paths.orders(userId);
  const controller = new AbortController();
  let isFirstSnapshot = true;

  function refreshDependentData(): void {
    void queryClient.invalidateQueries({ queryKey: accountKeys.all });
    void prefetchOpenOrders(userId);
  }
  // The orders render at once; the refresh and the toast follow once for each burst of events.
  const burstOptions: ThrottleOptions = { edges: ['trailing'], signal: controller.signal };
  const scheduleRefresh = throttle(refreshDependentData, BURST_DURATION_MS, burstOptions);
  const scheduleToast = throttle(onFill, BURST_DURATION_MS, burstOptions);

  function applySnapshot(snapshot: QuerySnapshot): void {
    const orders = snapshot.docs.map((document) => document.data() as Order);
    const previousOrders = queryClient.getQueryData<Order[]>(orderKeys.recent) ?? orders;
    queryClient.setQueryData(orderKeys.recent, orders);
    setFeedFailure(path, false);

    // Oldest first, so that the toast reports the newest fill.
    for (const order of [...orders].reverse()) {
      const previous = previousOrders.find(({ id }) => id === order.id);
      if (order.version === previous?.version) continue;
      scheduleRefresh();
      cacheOrder(order);
      if (!isFirstSnapshot && hasNewFill(order, previous)) scheduleToast(order);
    }
    if (isFirstSnapshot) void prefetchOpenOrders(userId);
    isFirstSnapshot = false;
  }

  const unsubscribe = listenToCollection(
    path,
    [orderBy('updatedAt', 'desc'), limit(RECENT_ORDER_COUNT)],
    { next: applySnapshot, error: () => setFeedFailure(path, true) },
  );
  return () => {
    unsubscribe();
    controller.abort();
    setFeedFailure(path, false);
  };
}

/** On every screen: reports fills in a toast, and refreshes holdings and buying power. */
export function useOrderUpdates(): void {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const { userId } = useSession();

  const announceFill = useEffectEvent(
    ({ id, status, side, filledQty, quantity, security }: Order) =>
      showToast({
        tone: 'gain',
        title: t(status === 'filled' ? 'orders.filledToast' : 'orders.partlyFilledToast'),
        detail: t(`orders.fillDetail.${side}`, {
          filled: formatNumber(filledQty),
          quantity: formatNumber(quantity),
          name: isolateText(getName(security)),
        }),
        href: `/order/${id}`,
      }),
  );
  useEffect(() => watchRecentOrders(userId, (order) => announceFill(order)), [userId]);
}
