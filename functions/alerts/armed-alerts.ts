import { groupBy, uniq } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import { QUOTE_LEASE_MS } from '@/domain/limits';
import { getThresholdKey } from '@/domain/market/alerts';
import { getAlertChannel, type AlertChannel } from '@/domain/market/quote-channels';
import type { Customer } from '@/domain/schemas/account';
import { alertSchema, getAlertItemId, type Alert } from '@/domain/schemas/inbox';
import type { Listing } from '@/domain/schemas/security';
import type { Backend } from '../backend';
import { addFormatVersion, privatePaths } from '../storage';

const RENEWAL_PAGE_SIZE = 50;

/** The server's indexed copy of an alert that has not fired. */
export interface ArmedAlert extends Alert {
  userId: string;
  security: Listing;
  channel: AlertChannel;
  sortKey: number;
}

export function getArmedAlerts({ db }: Backend): CollectionReference<ArmedAlert> {
  return db.collection(privatePaths.armedAlerts) as CollectionReference<ArmedAlert>;
}

async function leaseQuotes({ trading }: Backend, alerts: readonly ArmedAlert[]): Promise<void> {
  for (const [channel, group] of Object.entries(groupBy(alerts, (alert) => alert.channel))) {
    const securityIds = uniq(group.map(({ securityId }) => securityId));
    await trading.subscribeQuotes({
      channel: channel as AlertChannel,
      securityIds,
      leaseMs: QUOTE_LEASE_MS,
    });
  }
}

/** Mirrors the slot's current document, so repeated or reordered triggers are harmless. */
export async function syncArmedAlert(
  backend: Backend,
  userId: string,
  slot: string,
): Promise<void> {
  const { db, trading } = backend;
  const armedRef = getArmedAlerts(backend).doc(`${userId}_${slot}`);
  const armed = await db.runTransaction(async (transaction): Promise<ArmedAlert | null> => {
    const alert = alertSchema.safeParse(
      (await transaction.get(db.collection(paths.alerts(userId)).doc(slot))).data(),
    ).data;
    const hasFired =
      alert &&
      (await transaction.get(db.collection(paths.inbox(userId)).doc(getAlertItemId(alert.key))))
        .exists;
    const [security] =
      alert && !hasFired ? await trading.getListings({ securityIds: [alert.securityId] }) : [];
    if (!alert || !security) {
      transaction.delete(armedRef);
      return null;
    }
    const user = await transaction.get(db.collection(privatePaths.users).doc(userId));
    const channel = getAlertChannel(user.get('realtimeQuotes') === true);
    const copy = {
      ...alert,
      userId,
      security,
      channel,
      sortKey: getThresholdKey(alert.kind, alert.threshold),
    };
    transaction.set(armedRef, addFormatVersion(copy));
    return copy;
  });
  if (armed) await leaseQuotes(backend, [armed]);
}

export async function updateAlertChannels(
  backend: Backend,
  { customerId, realtimeQuotes }: Customer,
): Promise<void> {
  const channel = getAlertChannel(realtimeQuotes);
  const moved = await getArmedAlerts(backend)
    .where('userId', '==', customerId)
    .where('channel', '==', getAlertChannel(!realtimeQuotes))
    .get();
  await Promise.all(moved.docs.map(({ ref }) => ref.update({ channel })));
  await leaseQuotes(
    backend,
    moved.docs.map((alert) => ({ ...alert.data(), channel })),
  );
}

/** Each page starts after the previous page's last security, which skips the rest of its alerts. */
export async function renewAlertLeases(backend: Backend): Promise<void> {
  const query = getArmedAlerts(backend)
    .orderBy('channel')
    .orderBy('securityId')
    .limit(RENEWAL_PAGE_SIZE);
  let last: ArmedAlert | undefined;
  do {
    const page = await (last ? query.startAfter(last.channel, last.securityId) : query).get();
    const alerts = page.docs.map((alert) => alert.data());
    await leaseQuotes(backend, alerts);
    last = alerts[RENEWAL_PAGE_SIZE - 1];
  } while (last);
}
