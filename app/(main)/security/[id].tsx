import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineHolding } from '@/components/security/OfflineHolding';
import { SecurityDetails } from '@/components/security/SecurityDetails';
import { IconButton } from '@/components/ui/Button';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { StarButton } from '@/components/watchlists/StarButton';
import { useFormat } from '@/hooks/useFormat';
import { useSecurity } from '@/hooks/useSecurity';
import { useWatchlists } from '@/hooks/useWatchlists';

export default function SecurityOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const security = useSecurity(id);
  const watchlists = useWatchlists().data;
  const listing = security.data?.instrument.listing;
  const actions = listing && (
    <>
      <IconButton
        icon="alarm-outline"
        tone="muted"
        label={t('alerts.create')}
        onPress={() => router.navigate({ pathname: '/alerts/create', params: { securityId: id } })}
      />
      <StarButton listing={listing} watchlists={watchlists} />
    </>
  );
  return (
    <Screen showsPrices title={listing ? getName(listing) : t('security.title')} actions={actions}>
      <ResourceView resource={security} offlineFallback={<OfflineHolding securityId={id} />}>
        {(overview) => <SecurityDetails overview={overview} />}
      </ResourceView>
    </Screen>
  );
}
