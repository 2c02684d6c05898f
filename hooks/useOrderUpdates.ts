import Big from 'big.js';
import { limit, orderBy } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '@/domain/contracts/firestore-paths';
import { formatNumber, isolateText } from '@/domain/money/format';
import type { Order } from '@/domain/schemas/order';
import { listenToCollection } from '@/services/listeners';
import { queryClient } from '@/services/query-client';
import { showToast } from '@/stores/overlays';
import { useFormat } from './useFormat';
import { cacheOrder, orderKeys } from './useOrders';
import { accountKeys } from './usePortfolio';
import { useSession } from './useSession';

const RECENT_ORDER_COUNT = 10;

/** An order that re-enters the recent list counts only when its last event was a fill. */
function hasNewFill(order: Order, previous: Order | undefined): boolean {
  if (previous) return Big(order.filledQty).gt(previous.filledQty);
  const lastEvent = order.timeline.at(-1)?.event;
  return lastEvent === 'filled' || lastEvent === 'partiallyFilled';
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

  useEffect(() => {
    let isFirstSnapshot = true;
    return listenToCollection(
      paths.orders(userId),
      [orderBy('updatedAt', 'desc'), limit(RECENT_ORDER_COUNT)],
      {
        next: (snapshot) => {
          const orders = snapshot.docs.map((document) => document.data() as Order);
          const previousOrders = queryClient.getQueryData<Order[]>(orderKeys.recent);
          const findPrevious = (order: Order): Order | undefined =>
            previousOrders?.find(({ id }) => id === order.id);
          const changedOrders = orders.filter(
            (order) => order.version !== findPrevious(order)?.version,
          );
          queryClient.setQueryData(orderKeys.recent, orders);

          if (previousOrders && changedOrders.length > 0)
            void queryClient.invalidateQueries({ queryKey: accountKeys.all });
          for (const order of isFirstSnapshot ? [] : changedOrders) {
            cacheOrder(order);
            if (hasNewFill(order, findPrevious(order))) announceFill(order);
          }
          isFirstSnapshot = false;
        },
      },
    );
  }, [userId]);
}
