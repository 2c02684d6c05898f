import { orderBy, uniqBy } from 'es-toolkit';
import type { Order, OrderFilter } from '../schemas/order';

/** Any change moves its order to the top, so a few rows are enough to notice every burst. */
export const RECENT_ORDER_COUNT = 3;

/**
 * Brings a filter's stored list up to date from `recent`, the last updated orders, newest first.
 * `recent` holds every order created since its oldest update, so adding those leaves no gap.
 */
export function mergeRecentOrders(
  listed: readonly Order[],
  recent: readonly Order[],
  filter: OrderFilter,
): Order[] {
  const oldestUpdate = recent[RECENT_ORDER_COUNT - 1]?.updatedAt ?? '';
  const updates = recent.filter(
    (order) => order.createdAt >= oldestUpdate || listed.some(({ id }) => id === order.id),
  );
  const latest = uniqBy(orderBy([...listed, ...updates], ['version'], ['desc']), ({ id }) => id);
  return orderBy(
    latest.filter(({ filters }) => filters.includes(filter)),
    ['createdAt', 'id'],
    ['desc'],
  );
}
