import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsButton } from '@/components/inbox/AlertsButton';
import { InboxList } from '@/components/inbox/InboxList';
import { InlineResource, ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useInbox, useInboxSettings } from '@/hooks/useInbox';

export default function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const inboxSettings = useInboxSettings();
  return (
    <Screen title={t('inbox.title')} actions={<AlertsButton />}>
      <ResourceView resource={inbox}>
        {(items) => (
          <InlineResource resource={inboxSettings}>
            {(settings) => (
              <InboxList items={items} settings={settings} onEndReached={inbox.loadMore} />
            )}
          </InlineResource>
        )}
      </ResourceView>
    </Screen>
  );
}
