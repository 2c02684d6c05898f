import { orderBy } from 'firebase/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import type { InboxItem, InboxSettings } from '@/domain/schemas/inbox';
import { mergeDocument } from '@/services/owned-documents';
import { queryClient } from '@/services/query-client';
import {
  useLiveDocument,
  usePagedCollection,
  type PagedResource,
  type Resource,
} from './useLiveResource';
import { useSession } from './useSession';

const inboxKeys = { items: ['inbox', 'items'] as const, settings: ['inbox', 'settings'] as const };

export function useInbox(): PagedResource<InboxItem> {
  return usePagedCollection(inboxKeys.items, paths.inbox(useSession().userId), [
    orderBy('time', 'desc'),
  ]);
}

export function useInboxSettings(): Resource<InboxSettings | null> {
  return useLiveDocument(inboxKeys.settings, paths.inboxSettings(useSession().userId));
}

export function isUnread(item: InboxItem, settings: InboxSettings | null): boolean {
  return item.time > (settings?.readAt ?? '');
}

export function useUnreadCount(): number {
  const items = useInbox().data ?? [];
  const settings = useInboxSettings().data;
  return settings === undefined ? 0 : items.filter((item) => isUnread(item, settings)).length;
}

/** A confirmed change shows at once, without waiting for the listener. */
export async function saveInboxSettings(userId: string, changes: InboxSettings): Promise<void> {
  await mergeDocument(paths.inboxSettings(userId), changes);
  // Nothing is cached after a sign-out, and nothing is added then.
  queryClient.setQueryData<InboxSettings | null>(inboxKeys.settings, (stored) =>
    stored === undefined ? undefined : { ...stored, ...changes },
  );
}
