import Big from 'big.js';
import type { Decimal } from '../money/decimal';
import type { ChangeRefusal, OrderFilter, OrderSnapshot, OrderStatus } from '../schemas/order';

/**
 * The specified transitions, plus races that exchanges report: a fill before the
 * acknowledgement, expiry after a partial fill, and a late fill after the order ended.
 */
const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  pending: ['open', 'rejected', 'partiallyFilled', 'filled'],
  open: ['partiallyFilled', 'filled', 'cancelled', 'expired'],
  partiallyFilled: ['filled', 'cancelled', 'expired'],
  filled: [],
  cancelled: ['filled'],
  expired: ['filled'],
  rejected: [],
};

export function isValidTransition(from: OrderStatus, to: OrderStatus): boolean {
  return from === to || NEXT_STATUSES[from].includes(to);
}

export function isActiveStatus(status: OrderStatus): boolean {
  return status === 'pending' || status === 'open' || status === 'partiallyFilled';
}

export function hasTriggered({ timeline }: Pick<OrderSnapshot, 'timeline'>): boolean {
  return timeline.some(({ event }) => event === 'triggered');
}

/** Returns why the order cannot be cancelled or modified, or null when it can. */
export function findChangeRefusal(
  { status, pendingRequest }: Pick<OrderSnapshot, 'status' | 'pendingRequest'>,
  request: 'cancel' | 'modify',
): ChangeRefusal | null {
  if (status === 'filled') return 'alreadyExecuted';
  if (status === 'pending') return 'notYetOpen';
  if (!isActiveStatus(status)) return 'alreadyEnded';
  const cancelsModification = request === 'cancel' && pendingRequest === 'modify';
  return pendingRequest && !cancelsModification ? 'requestPending' : null;
}

export function listOrderFilters(status: OrderStatus, filledQty: Decimal): OrderFilter[] {
  if (isActiveStatus(status)) return ['open'];
  if (status === 'filled') return ['executed'];
  const endFilter = status === 'rejected' ? 'rejected' : 'cancelled';
  return Big(filledQty).gt(0) ? ['executed', endFilter] : [endFilter];
}
