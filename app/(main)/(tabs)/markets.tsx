import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MarketOverview } from '@/components/markets/MarketOverview';
import { IconButton } from '@/components/ui/Button';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useBoard } from '@/hooks/useBoard';

export default function MarketsTab(): ReactNode {
  const { t } = useTranslation();
  const board = useBoard();
  return (
    <Screen
      isTab
      showsPrices
      title={t('tabs.markets')}
      actions={
        <IconButton
          icon="alarm-outline"
          label={t('alerts.title')}
          onPress={() => router.navigate('/alerts')}
        />
      }
    >
      <ResourceView resource={board}>{(data) => <MarketOverview board={data} />}</ResourceView>
    </Screen>
  );
}
