import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { InlineResource, ResourceView } from '@/components/ui/ResourceView';
import { NoVirtualPortfolios } from '@/components/virtual/VirtualList';
import { VirtualScreen } from '@/components/virtual/VirtualScreen';
import { VirtualTradeForm } from '@/components/virtual/VirtualTradeForm';
import type { Instrument } from '@/domain/schemas/security';
import type { VirtualPortfolio } from '@/domain/schemas/virtual';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useSecurity } from '@/hooks/useSecurity';
import { useVirtualPortfolios } from '@/hooks/useVirtual';

function TradeInPortfolio({
  instrument,
  portfolios,
}: {
  instrument: Instrument;
  portfolios: VirtualPortfolio[];
}): ReactNode {
  const { t } = useTranslation();
  const showOptions = useOptionSheet();
  const { portfolioId, side } = useLocalSearchParams<{ portfolioId?: string; side?: string }>();
  const portfolio = portfolios.find(({ id }) => id === portfolioId) ?? portfolios.at(-1);
  if (!portfolio) return <NoVirtualPortfolios />;

  const options = portfolios.map(({ id, name }) => ({
    label: name,
    onSelect: () => router.setParams({ portfolioId: id }),
  }));
  const selector = (
    <Card holdsRows>
      <LinkRow
        icon="flask-outline"
        title={portfolio.name}
        subtitle={t('virtual.portfolio')}
        onPress={() => showOptions(t('virtual.portfolio'), options)}
      />
    </Card>
  );
  return (
    <VirtualTradeForm
      instrument={instrument}
      portfolio={portfolio}
      initialSide={side === 'sell' ? 'sell' : 'buy'}
      portfolioSelector={selector}
    />
  );
}

export default function VirtualTradeScreen(): ReactNode {
  const { t } = useTranslation();
  const security = useSecurity(useLocalSearchParams<{ securityId: string }>().securityId);
  const portfolios = useVirtualPortfolios();
  return (
    <VirtualScreen title={t('virtual.newTrade')}>
      <ResourceView resource={security}>
        {({ instrument }) => (
          <InlineResource resource={portfolios}>
            {(data) => <TradeInPortfolio instrument={instrument} portfolios={data} />}
          </InlineResource>
        )}
      </ResourceView>
    </VirtualScreen>
  );
}
