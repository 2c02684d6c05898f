import { orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from '@/domain/market/clock';
import { mergeRecentOrders, RECENT_ORDER_COUNT } from '@/domain/orders/recent';

function buildListedOrder(id, createdMs, updatedMs, filter = 'open') {
  return {
    id,
    version: 1 + updatedMs - createdMs,
    createdAt: toInstant(createdMs),
    updatedAt: toInstant(updatedMs),
    filters: [filter],
  };
}

test('an order that has filled leaves the stored open list', () => {
  const recent = [buildListedOrder('a', 1, 9, 'executed')];
  expect(mergeRecentOrders([buildListedOrder('a', 1, 1)], recent, 'open')).toEqual([]);
});

test('an older recent version does not replace the listed one', () => {
  const listed = [buildListedOrder('a', 1, 9)];
  expect(mergeRecentOrders(listed, [buildListedOrder('a', 1, 1)], 'open')).toEqual(listed);
});

test('the rows taken from the recent orders are the start of the full list', () => {
  const history = fc.array(fc.tuple(fc.nat(6), fc.constantFrom('open', 'executed')));
  fc.assert(
    fc.property(history, (entries) => {
      const orders = entries.map(([age, filter], index) =>
        buildListedOrder(`order-${index}`, 100 * index, 100 * index + 99 * age, filter),
      );
      const recent = orderBy(orders, ['updatedAt'], ['desc']).slice(0, RECENT_ORDER_COUNT);
      const fullList = orders.filter(({ filters }) => filters.includes('open')).reverse();
      const rows = mergeRecentOrders([], recent, 'open');
      expect(rows).toEqual(fullList.slice(0, rows.length));
    }),
  );
});
