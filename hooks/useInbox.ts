import { orderBy } from 'firebase/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import type { InboxItem, InboxSettings } from '@/domain/schemas/inbox';
import { mergeDocument } from '@/services/owned-documents';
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

export function saveInboxSettings(userId: string, changes: InboxSettings): Promise<unknown> {
  return mergeDocument(paths.inboxSettings(userId), changes);
}
