import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sortDescending } from '@/domain/money/decimal';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import type { Portfolio } from '@/hooks/usePortfolio';
import { useSortedHoldings } from '@/hooks/useSortedHoldings';
import { HOLDING_SORTS, useUserSettings } from '@/stores/user-settings';
import { QuotedList } from '../security/QuotedList';
import { AfterPaint } from '../ui/AfterPaint';
import { TextButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { MessageState } from '../ui/MessageState';
import { AllocationCard } from './AllocationCard';
import { HoldingRow } from './HoldingRow';
import { InsightLinks } from './InsightLinks';
import { PortfolioSummary } from './PortfolioSummary';

/** The largest holdings stay live while off screen, so that the total keeps moving. */
const PINNED_HOLDING_COUNT = 20;

function SortButton(): ReactNode {
  const { t } = useTranslation();
  const showOptions = useOptionSheet();
  const selectedSort = useUserSettings((state) => state.holdingSort);
  const options = HOLDING_SORTS.map((holdingSort) => ({
    label: t(`portfolio.sort.${holdingSort}`),
    onSelect: () => useUserSettings.setState({ holdingSort }),
  }));
  return (
    <TextButton
      icon="swap-vertical"
      label={t(`portfolio.sort.${selectedSort}`)}
      onPress={() => showOptions(t('portfolio.sortTitle'), options)}
    />
  );
}

interface HoldingsListProps {
  portfolio: Portfolio;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function HoldingsList({ portfolio, isRefreshing, onRefresh }: HoldingsListProps): ReactNode {
  const { t } = useTranslation();
  const holdings = useSortedHoldings(portfolio.holdings);
  const largest = sortDescending(portfolio.holdings, ({ marketValue }) => marketValue).slice(
    0,
    PINNED_HOLDING_COUNT,
  );
  const header = (
    <View style={layout.form}>
      <PortfolioSummary portfolio={portfolio} />
      <InsightLinks />
      {holdings.length > 0 && <Section title={t('portfolio.holdings')} action={<SortButton />} />}
    </View>
  );
  const allocationLink = (
    <TextButton
      label={t('allocation.more')}
      onPress={() => router.navigate('/insights/allocation')}
    />
  );
  return (
    <QuotedList
      data={holdings}
      getSecurityId={({ securityId }) => securityId}
      pinnedIds={listValuationIds(largest.map(({ security }) => security))}
      renderItem={({ item }) => <HoldingRow holding={item} />}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListFooterComponent={
        <AfterPaint>
          <AllocationCard
            holdings={portfolio.holdings}
            dimension="assetClass"
            action={allocationLink}
          />
        </AfterPaint>
      }
      ListFooterComponentStyle={layout.nextSection}
      ListEmptyComponent={
        <MessageState
          icon="leaf-outline"
          title={t('portfolio.empty')}
          message={t('portfolio.emptyMessage')}
          action={{ label: t('tabs.search'), onPress: () => router.navigate('/search') }}
        />
      }
    />
  );
}
