import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { useIsOnline } from '@/hooks/useConnection';
import { useQuoteFeed } from '@/hooks/useQuotes';
import type { SecurityOverview } from '@/hooks/useSecurity';
import { ConsensusCard } from '../research/ConsensusCard';
import { AfterPaint } from '../ui/AfterPaint';
import { ScrollBody } from '../ui/Body';
import { TextButton } from '../ui/Button';
import { ContractAnalytics } from './ContractAnalytics';
import { DepthTable } from './DepthTable';
import { KeyDataGrid } from './KeyDataGrid';
import { OwnPosition } from './OwnPosition';
import { PriceHistory } from './PriceHistory';
import { QuoteHeader } from './QuoteHeader';
import { TradeButtons } from './TradeButtons';

export function SecurityDetails({
  overview: { instrument, recommendations },
}: {
  overview: SecurityOverview;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { listing, contract, rules } = instrument;
  const securityId = listing.id;
  const isTradable = rules.orderTypes.length > 0;
  useQuoteFeed(listValuationIds(contract ? [listing, contract.underlying] : [listing]), 'detail');
  return (
    <>
      <ScrollBody>
        <View>
          <QuoteHeader instrument={instrument} />
          <PriceHistory listing={listing} />
          {isTradable && (
            <TextButton
              icon="flask-outline"
              tone="virtual"
              label={t('security.addToVirtual')}
              disabled={!isOnline}
              onPress={() =>
                router.navigate({ pathname: '/virtual/trade', params: { securityId } })
              }
            />
          )}
        </View>
        {isTradable && <OwnPosition securityId={securityId} />}
        <AfterPaint>
          {contract && isTradable && (
            <ContractAnalytics securityId={securityId} contract={contract} />
          )}
          {rules.orderTypes.includes('limit') && <DepthTable listing={listing} />}
          <KeyDataGrid instrument={instrument} />
          <ConsensusCard listing={listing} recommendations={recommendations} />
        </AfterPaint>
      </ScrollBody>
      {isTradable && <TradeButtons listing={listing} />}
    </>
  );
}
