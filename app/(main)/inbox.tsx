import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxList } from '@/components/inbox/InboxList';
import { IconButton } from '@/components/ui/Button';
import { InlineResource, ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useInbox, useInboxSettings } from '@/hooks/useInbox';

export default function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const inboxSettings = useInboxSettings();
  return (
    <Screen
      title={t('inbox.title')}
      actions={
        <IconButton
          icon="alarm-outline"
          label={t('alerts.title')}
          onPress={() => router.navigate('/alerts')}
        />
      }
    >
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
