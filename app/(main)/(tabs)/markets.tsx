import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsButton } from '@/components/inbox/AlertsButton';
import { MarketOverview } from '@/components/markets/MarketOverview';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useBoard } from '@/hooks/useBoard';

export default function MarketsTab(): ReactNode {
  const { t } = useTranslation();
  const board = useBoard();
  return (
    <Screen isTab showsPrices title={t('tabs.markets')} actions={<AlertsButton />}>
      <ResourceView resource={board}>{(data) => <MarketOverview board={data} />}</ResourceView>
    </Screen>
  );
}
