import { randomUUID } from 'expo-crypto';
import { documentId, where } from 'firebase/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import { MAX_ALERTS } from '@/domain/limits';
import { getAlertItemId, type Alert, type InboxItem } from '@/domain/schemas/inbox';
import { createInFreeSlot, deleteDocument } from '@/services/owned-documents';
import { useLiveCollection, type Resource } from './useLiveResource';
import { useSession } from './useSession';

export type StoredAlert = Alert & { id: string };

const alertKeys = {
  all: ['inbox', 'alerts'] as const,
  fired: (itemIds: string[]) => ['firedAlerts', itemIds] as const,
};

export function useAlerts(): Resource<StoredAlert[]> {
  return useLiveCollection(alertKeys.all, paths.alerts(useSession().userId));
}

/** An alert has fired exactly when its inbox item exists. `alerts` must not be empty. */
export function useFiredAlertItems(alerts: readonly Alert[]): Resource<InboxItem[]> {
  const itemIds = alerts.map(({ key }) => getAlertItemId(key));
  return useLiveCollection(alertKeys.fired(itemIds), paths.inbox(useSession().userId), [
    where(documentId(), 'in', itemIds),
  ]);
}

export function createAlert(
  userId: string,
  existingAlerts: readonly StoredAlert[],
  alert: Omit<Alert, 'key'>,
): Promise<unknown> {
  const occupiedSlots = existingAlerts.map(({ id }) => id);
  return createInFreeSlot(
    { path: paths.alerts(userId), slotCount: MAX_ALERTS, limitError: 'alertLimit' },
    occupiedSlots,
    { ...alert, key: randomUUID() },
  );
}

export function deleteAlert(userId: string, alertId: string): Promise<unknown> {
  return deleteDocument(`${paths.alerts(userId)}/${alertId}`);
}
