import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertList } from '@/components/inbox/AlertList';
import { MessageState } from '@/components/ui/MessageState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useAlerts } from '@/hooks/useAlerts';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const emptyState = (
    <MessageState
      icon="alarm-outline"
      title={t('alerts.empty')}
      message={t('alerts.emptyMessage')}
      action={{ label: t('tabs.search'), onPress: () => router.dismissTo('/search') }}
    />
  );
  return (
    <Screen title={t('alerts.title')}>
      <ResourceView resource={alerts}>
        {(data) => (data.length > 0 ? <AlertList alerts={data} /> : emptyState)}
      </ResourceView>
    </Screen>
  );
}
