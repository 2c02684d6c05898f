import Big from 'big.js';
import { DAY_MS } from '@/domain/limits';
import type { InboxItem } from '@/domain/schemas/inbox';
import type { Order } from '@/domain/schemas/order';

/** Lists the inbox items that an order update causes. Imported history causes none. */
export function listOrderItems(
  stored: Order | undefined,
  order: Order,
  nowMs: number,
): InboxItem[] {
  if (nowMs - Date.parse(order.updatedAt) > DAY_MS) return [];

  const { id: orderId, status, security, side, quantity, filledQty, updatedAt: time } = order;
  const kinds: Exclude<InboxItem['kind'], 'alert'>[] = [];
  if (!Big(filledQty).eq(stored?.filledQty ?? 0)) kinds.push('fill');
  if ((status === 'rejected' || status === 'expired') && status !== stored?.status)
    kinds.push(status);
  return kinds.map((kind) => ({
    id: `${kind}-${orderId}`,
    kind,
    orderId,
    security,
    side,
    quantity,
    filledQty,
    time,
  }));
}
