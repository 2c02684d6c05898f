import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertForm } from '@/components/inbox/AlertForm';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useSecurity } from '@/hooks/useSecurity';

export default function CreateAlertScreen(): ReactNode {
  const { t } = useTranslation();
  const security = useSecurity(useLocalSearchParams<{ securityId: string }>().securityId);
  return (
    <Screen showsPrices title={t('alerts.create')}>
      <ResourceView resource={security}>
        {({ instrument }) => <AlertForm listing={instrument.listing} />}
      </ResourceView>
    </Screen>
  );
}
