import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { paths } from '@/domain/contracts/firestore-paths';
import { planOrderUpdate } from '@/domain/orders/report';
import { isActiveStatus, isValidTransition } from '@/domain/orders/status';
import type { Order, OrderReport } from '@/domain/schemas/order';
import type { Backend } from '../backend';
import { addInboxItem, sendIfOptedIn } from '../inbox/inbox';
import { listOrderItems } from '../inbox/order-items';
import { retryOnConflict, writeIfUnchanged } from '../optimistic-writes';
import { addFormatVersion } from '../storage';
import { buildKeyRecord, getKeyRef } from './order-keys';

/** Both fields are absent for an order that is not stored yet. */
interface StoredState {
  order?: Order;
  updateTime?: Timestamp;
}

/** What this instance last read or wrote, by path. A stale entry only fails the write's precondition. */
const lastSeenStates = new LRUCache<string, StoredState>({ max: 2000 });

export function getOrderRef(
  { db }: Backend,
  customerId: string,
  orderId: string,
): DocumentReference<Order> {
  return db.collection(paths.orders(customerId)).doc(orderId) as DocumentReference<Order>;
}

/** The bank is the authority, so an unlisted transition is stored, and logged for review. */
function logUnlistedTransition({ logger }: Backend, stored: Order | undefined, order: Order): void {
  if (stored?.version !== order.version - 1 || isValidTransition(stored.status, order.status))
    return;
  logger.warn('Unlisted order transition', {
    orderId: order.id,
    from: stored.status,
    to: order.status,
  });
}

async function readState(orderRef: DocumentReference<Order>): Promise<StoredState> {
  const snapshot = await orderRef.get();
  const state = { order: snapshot.data(), updateTime: snapshot.updateTime };
  lastSeenStates.set(orderRef.path, state);
  return state;
}

async function storeReport(
  backend: Backend,
  report: OrderReport,
  { order: stored, updateTime }: StoredState,
): Promise<Order> {
  const { db, clock } = backend;
  const { customerId } = report;
  const ref = getOrderRef(backend, customerId, report.order.id);
  const update = planOrderUpdate(stored, report);
  if (!update) return stored as Order;

  const { order, fills, voidedFillIds } = update;
  const fillsRef = db.collection(paths.fills(customerId, order.id));
  const batch = writeIfUnchanged(db.batch(), { ref, updateTime }, order);
  for (const fill of fills) batch.set(fillsRef.doc(fill.id), addFormatVersion(fill));
  for (const fillId of voidedFillIds) batch.delete(fillsRef.doc(fillId));
  if (!stored && order.clientOrderKey) {
    const key = { customerId, clientOrderKey: order.clientOrderKey };
    batch.set(
      getKeyRef(backend, key),
      buildKeyRecord(backend, key, { state: 'placed', orderId: order.id }),
      { merge: true },
    );
  }
  const items = listOrderItems(stored, order, clock.now());
  for (const item of items) addInboxItem(backend, batch, customerId, item);
  const [orderWrite] = await batch.commit();
  lastSeenStates.set(ref.path, { order, updateTime: orderWrite?.writeTime });

  logUnlistedTransition(backend, stored, order);
  // One message when the order ends, not one for each partial fill.
  const lastItem = items.at(-1);
  if (lastItem && !isActiveStatus(order.status)) await sendIfOptedIn(backend, customerId, lastItem);
  return order;
}

/**
 * The one idempotent path for feed events, command replies and reconciliation.
 * Returns the highest known version of the order. The first attempt skips the read when the
 * stored state can be predicted: `isNew` says that the order was placed a moment ago.
 */
export function ingestReport(
  backend: Backend,
  report: OrderReport,
  { isNew = false } = {},
): Promise<Order> {
  const orderRef = getOrderRef(backend, report.customerId, report.order.id);
  const predicted: StoredState | undefined = isNew ? {} : lastSeenStates.get(orderRef.path);
  // Only a write verifies the prediction, so a report that causes none is checked by a read.
  const canSkipRead = predicted && report.order.version > (predicted.order?.version ?? 0);
  return retryOnConflict(async (attempt) =>
    storeReport(
      backend,
      report,
      canSkipRead && attempt === 1 ? predicted : await readState(orderRef),
    ),
  );
}
