import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getQuoteKey } from '@/domain/market/alerts';
import type { AlertChannel } from '@/domain/market/quote-channels';
import { alertKindSchema, getAlertItemId, type InboxItem } from '@/domain/schemas/inbox';
import type { Quote } from '@/domain/schemas/quote';
import type { Backend } from '../backend';
import { addInboxItem, sendIfOptedIn } from '../inbox/inbox';
import { applyCustomerAccess } from '../session/customer-access';
import { hasErrorStatus } from '../storage';
import { getArmedAlerts, type ArmedAlert } from './armed-alerts';

async function fireAlert(
  backend: Backend,
  snapshot: QueryDocumentSnapshot<ArmedAlert>,
  price: string,
  { time, delayed }: Quote,
): Promise<void> {
  const { userId, key, kind, threshold, security } = snapshot.data();
  if (!delayed) {
    // The event that withdrew the entitlement may have been dropped.
    const customer = await backend.identity.getCustomer({ customerId: userId });
    if (!customer.realtimeQuotes) return applyCustomerAccess(backend, customer);
  }

  const item: InboxItem = {
    id: getAlertItemId(key),
    kind: 'alert',
    alertKind: kind,
    threshold,
    security,
    price,
    delayed,
    time,
  };

  // The precondition lets only one of several concurrent ticks fire the alert.
  const batch = backend.db.batch().delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  addInboxItem(backend, batch, userId, item);
  try {
    await batch.commit();
  } catch (error) {
    if (hasErrorStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)) return;
    throw error;
  }
  await sendIfOptedIn(backend, userId, item);
}

/** Runs three range queries, which read only the alerts that are due. */
export async function evaluateAlerts(
  backend: Backend,
  channel: AlertChannel,
  quote: Quote,
): Promise<void> {
  const { securityId, lastPrice } = quote;
  if (lastPrice === null) return;
  await Promise.all(
    alertKindSchema.options.map(async (kind) => {
      const quoteKey = getQuoteKey(kind, quote);
      if (quoteKey === null) return;
      const dueAlerts = await getArmedAlerts(backend)
        .where('channel', '==', channel)
        .where('securityId', '==', securityId)
        .where('kind', '==', kind)
        .where('sortKey', '<=', quoteKey)
        .get();
      await Promise.all(dueAlerts.docs.map((alert) => fireAlert(backend, alert, lastPrice, quote)));
    }),
  );
}
