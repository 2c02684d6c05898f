import { groupBy, isEqual, omit, sortBy } from 'es-toolkit';
import { toReport } from '@/dev/bank/exchange/order-store';
import { buildOrder } from '@/domain/orders/report';

async function readStoredDocuments(db, collectionId) {
  return (await db.collectionGroup(collectionId).get()).docs.map((document) =>
    omit(document.data(), ['formatVersion']),
  );
}

/** Compares Firestore, and what each customer was told, with the bank's own records. */
export async function compareWithBank({ bank, backend: { db } }, intents, ordersByIntent) {
  const storedOrders = new Map(
    (await readStoredDocuments(db, 'orders')).map((order) => [order.id, order]),
  );
  const storedFills = groupBy(await readStoredDocuments(db, 'fills'), ({ orderId }) => orderId);
  const unresolvedKeyCount = (
    await db.collection('orderKeys').where('state', '==', 'sending').get()
  ).size;
  const totals = { lost: unresolvedKeyCount, duplicated: 0, mismatched: 0 };

  for (const { clientOrderKey, result } of intents) {
    const orderIds = ordersByIntent.get(clientOrderKey) ?? [];
    totals.duplicated += Math.max(orderIds.length - 1, 0);
    if (result && result.order?.id !== orderIds[0]) totals.mismatched += 1;
  }
  for (const [orderId, record] of bank.orders.records) {
    const expected = [buildOrder(toReport(record)), record.fills];
    if (!storedOrders.has(orderId)) totals.lost += 1;
    else if (
      !isEqual(
        [storedOrders.get(orderId), sortBy(storedFills[orderId] ?? [], ['version'])],
        expected,
      )
    )
      totals.mismatched += 1;
  }
  totals.mismatched += [...storedOrders.keys()].filter(
    (orderId) => !bank.orders.records.has(orderId),
  ).length;
  return totals;
}
