import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TA_125_ID } from '@/domain/market/quotes';
import { computeChangePct } from '@/domain/money/decimal';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { formatMoney, formatNumber, formatPercent } from '@/domain/money/format';
import type { VirtualPortfolio, VirtualPosition, VirtualTrade } from '@/domain/schemas/virtual';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { useLastPrice, useQuoteFeed } from '@/hooks/useQuotes';
import { useVirtualTrades } from '@/hooks/useVirtual';
import { SecurityRow } from '../security/SecurityRow';
import { Badge } from '../ui/Badge';
import { Footer } from '../ui/Body';
import { Button } from '../ui/Button';
import { getChangeTone } from '../ui/Change';
import { ChipGroup } from '../ui/Chips';
import { StatGrid } from '../ui/Details';
import { layout } from '../ui/layout';
import { ListBody } from '../ui/ListBody';
import { MessageState } from '../ui/MessageState';
import { InlineResource } from '../ui/ResourceView';
import { Caption } from '../ui/Text';
import { VirtualCard } from './VirtualCard';
import { VirtualPositionRow } from './VirtualPositionRow';

const VIEWS = ['positions', 'history'] as const;

function TradeRow({
  trade: { security, kind, side, quantity, price, time },
}: {
  trade: VirtualTrade;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const subtitle =
    kind === 'split'
      ? formatNumber(side === 'buy' ? quantity : `-${quantity}`, { signed: true })
      : t('common.quantityAtPrice', {
          quantity: formatNumber(quantity),
          price: formatPrice(price, security),
        });
  const trailing = (
    <View style={layout.trailing}>
      <Badge
        label={t(kind === 'trade' ? `side.${side}` : `virtual.kinds.${kind}`)}
        tone="primary"
      />
      <Caption>{formatDate(time, 'dateTime')}</Caption>
    </View>
  );
  return <SecurityRow listing={security} subtitle={subtitle} trailing={trailing} />;
}

function VirtualStats({
  portfolio: { cash, startCash, baseCurrency, benchmarkStart, createdAt },
}: {
  portfolio: VirtualPortfolio;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const benchmarkPct = computeChangePct(useLastPrice(TA_125_ID), benchmarkStart);
  return (
    <StatGrid
      stats={[
        { label: t('virtual.cash'), value: formatMoney(cash, baseCurrency) },
        { label: t('virtual.startValue'), value: formatMoney(startCash, baseCurrency) },
        { label: t('virtual.createdAt'), value: formatDate(createdAt, 'date') },
        {
          label: t('virtual.benchmark'),
          value: formatPercent(benchmarkPct, { signed: true }),
          tone: getChangeTone(benchmarkPct),
        },
      ]}
    />
  );
}

export function VirtualDetails({ portfolio }: { portfolio: VirtualPortfolio }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('positions');
  const trades = useVirtualTrades(portfolio.id);
  useQuoteFeed(
    [
      TA_125_ID,
      ...listValuationIds(
        portfolio.positions.map(({ security }) => security),
        portfolio.baseCurrency,
      ),
    ],
    'list',
  );

  const header = (
    <View style={layout.stack}>
      <VirtualCard portfolio={portfolio} label={t('virtual.totalValue')} />
      <VirtualStats portfolio={portfolio} />
      <ChipGroup
        label={t('common.view')}
        options={VIEWS}
        selected={view}
        onSelect={setView}
        getLabel={(option) => t(`virtual.${option}`)}
      />
    </View>
  );
  const emptyState = (
    <MessageState
      icon="swap-horizontal"
      title={t(`virtual.none.${view}`)}
      message={t('virtual.noneMessage')}
    />
  );
  return (
    <>
      <ListBody<VirtualPosition | VirtualTrade>
        data={view === 'positions' ? portfolio.positions : trades.data}
        keyExtractor={(item) => ('id' in item ? item.id : item.security.id)}
        onEndReached={view === 'history' ? trades.loadMore : undefined}
        ListHeaderComponent={header}
        ListEmptyComponent={
          view === 'positions' ? (
            emptyState
          ) : (
            <InlineResource resource={trades}>{() => emptyState}</InlineResource>
          )
        }
        renderItem={({ item }) =>
          'id' in item ? (
            <TradeRow trade={item} />
          ) : (
            <VirtualPositionRow position={item} portfolio={portfolio} />
          )
        }
      />
      <Footer>
        <Button
          label={t('virtual.newTrade')}
          disabled={!isOnline}
          onPress={() =>
            router.navigate({ pathname: '/virtual/pick', params: { portfolioId: portfolio.id } })
          }
        />
      </Footer>
    </>
  );
}
