import Big from 'big.js';
import { getMinimum, type Decimal } from '@/domain/money/decimal';
import { hasTriggered } from '@/domain/orders/status';
import type { OrderSnapshot } from '@/domain/schemas/order';
import type { DepthLevel } from '@/domain/schemas/quote';
import type { Bank } from '../bank';
import type { SimulatedSecurity } from '../catalogue/security';
import { DEPTH_LEVEL_COUNT, generateDepth } from '../market/quotes';
import { fillOrder } from './fills';
import { getRemainingQuantity, type OrderRecord } from './order-store';

function acceptsPrice({ side, limitPrice }: OrderSnapshot, price: Decimal): boolean {
  return (
    limitPrice === null ||
    (side === 'buy' ? Big(price).lte(limitPrice) : Big(price).gte(limitPrice))
  );
}

/** Lower goes first: market orders, then the most aggressive limit. */
function getPriceRank({ snapshot: { side, limitPrice } }: OrderRecord): number {
  if (limitPrice === null) return Number.MIN_SAFE_INTEGER;
  return side === 'buy' ? -Number(limitPrice) : Number(limitPrice);
}

function isAwaitingTrigger({ snapshot }: OrderRecord): boolean {
  return snapshot.type === 'stopLoss' && !hasTriggered(snapshot);
}

function triggerIfReached(bank: Bank, record: OrderRecord, lastPrice: Decimal): void {
  const { side, triggerPrice } = record.snapshot;
  if (
    triggerPrice === null ||
    (side === 'buy' ? Big(lastPrice).lt(triggerPrice) : Big(lastPrice).gt(triggerPrice))
  )
    return;
  record.sequence = bank.orders.takeSequence();
  bank.orders.updateOrder(record, { note: null }, bank.now(), 'triggered');
}

/** Takes liquidity from `levels`, reducing their sizes for the orders behind this one. */
function consumeDepth(bank: Bank, record: OrderRecord, levels: DepthLevel[]): void {
  const { visibleQty } = record.snapshot;
  let allowance = getMinimum(
    getRemainingQuantity(record),
    record.sliceRemaining ?? visibleQty ?? record.snapshot.quantity,
  );
  for (const level of levels) {
    const quantity = getMinimum(allowance, Big(level.size));
    if (quantity.eq(0) || !acceptsPrice(record.snapshot, level.price)) continue;
    fillOrder(bank, record, quantity, level.price, bank.now());
    level.size -= quantity.toNumber();
    allowance = allowance.minus(quantity);
  }
  if (visibleQty === null) return;
  // An exhausted slice is refilled in the next round, at the back of the queue.
  record.sliceRemaining = allowance.eq(0) ? null : allowance;
  if (allowance.eq(0)) record.sequence = bank.orders.takeSequence();
}

/** Runs one round of price-time matching for one security against freshly generated depth. */
export function matchOrders(
  bank: Bank,
  security: SimulatedSecurity,
  records: readonly OrderRecord[],
): void {
  const lastPrice = bank.market.getPrice(security, bank.now());
  for (const record of records.filter(isAwaitingTrigger)) triggerIfReached(bank, record, lastPrice);

  const { bids, asks } = generateDepth(
    security,
    lastPrice,
    bank.market.getPriceTime(security, bank.now()),
    DEPTH_LEVEL_COUNT,
  );
  const queue = records
    .filter((record) => !isAwaitingTrigger(record))
    .sort((a, b) => getPriceRank(a) - getPriceRank(b) || a.sequence - b.sequence);
  for (const record of queue)
    consumeDepth(bank, record, record.snapshot.side === 'buy' ? asks : bids);
}
