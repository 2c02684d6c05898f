import type { WriteBatch } from 'firebase-admin/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import { toInstant } from '@/domain/market/clock';
import type { InboxItem, InboxSettings } from '@/domain/schemas/inbox';
import type { Backend } from '../backend';
import { addFormatVersion, getDeletionTime } from '../storage';

const ORDER_ITEM_RETENTION_DAYS = 90;

/** The item is stamped on arrival, so that a late one is not hidden behind the read mark. */
export function addInboxItem(
  { db, clock }: Backend,
  batch: WriteBatch,
  userId: string,
  item: InboxItem,
): void {
  // An alert's item is also the record that the alert fired, so it has no TTL.
  const deleteAt =
    item.kind === 'alert' ? null : getDeletionTime(clock.now(), ORDER_ITEM_RETENTION_DAYS);
  batch.set(
    db.collection(paths.inbox(userId)).doc(item.id),
    addFormatVersion({ ...item, time: toInstant(clock.now()), deleteAt }),
  );
}

/** Best effort: the inbox already holds the item. */
export async function sendIfOptedIn(
  { db, messages, logger }: Backend,
  customerId: string,
  item: InboxItem,
): Promise<void> {
  try {
    const settings: InboxSettings | undefined = (
      await db.doc(paths.inboxSettings(customerId)).get()
    ).data();
    if (settings?.messageLanguage)
      await messages.sendNotification({ customerId, item, language: settings.messageLanguage });
  } catch (error) {
    logger.warn('Notification not sent', { customerId, itemId: item.id, reason: String(error) });
  }
}
