import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { computeChangePct, roundMoney } from '@/domain/money/decimal';
import { formatMoney, formatNumber } from '@/domain/money/format';
import { sideSchema } from '@/domain/schemas/primitives';
import type { VirtualPortfolio, VirtualPosition } from '@/domain/schemas/virtual';
import { valueVirtualPosition } from '@/domain/virtual/ledger';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { getDraftKey, updateDraft } from '@/stores/drafts';
import { useQuoteStore } from '@/stores/quotes';
import { openSecurity, SecurityRow } from '../security/SecurityRow';
import { PercentChange } from '../ui/Change';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

export function VirtualPositionRow({
  position,
  portfolio,
}: {
  position: VirtualPosition;
  portfolio: VirtualPortfolio;
}): ReactNode {
  const { t } = useTranslation();
  const { getName, formatPrice } = useFormat();
  const isOnline = useIsOnline();
  const showOptions = useOptionSheet();
  const value = useQuoteStore(({ quotes }) =>
    valueVirtualPosition(position, quotes, portfolio.baseCurrency),
  );
  const { security, quantity, avgCost, baseCost } = position;
  const securityId = security.id;

  function openRealTicket(): void {
    updateDraft(getDraftKey(securityId), { sizeBy: 'quantity', quantity });
    router.navigate({ pathname: '/trade/ticket', params: { securityId, side: 'buy' } });
  }

  const tradeOptions = [
    ...sideSchema.options.map((side) => ({
      label: t(`virtual.trade.${side}`),
      onSelect: () =>
        router.navigate({
          pathname: '/virtual/trade',
          params: { securityId, side, portfolioId: portfolio.id },
        }),
    })),
    { label: t('virtual.buyForReal'), onSelect: openRealTicket },
  ];
  const options = [
    ...(isOnline ? tradeOptions : []),
    { label: t('virtual.viewSecurity'), onSelect: () => openSecurity(securityId) },
  ];
  return (
    <SecurityRow
      listing={security}
      subtitle={t('virtual.positionDetail', {
        quantity: formatNumber(quantity),
        price: formatPrice(avgCost, security),
      })}
      onPress={() => showOptions(getName(security), options)}
      trailing={
        <View style={layout.trailing}>
          <Text variant="label">{formatMoney(value, portfolio.baseCurrency)}</Text>
          <PercentChange value={computeChangePct(value, roundMoney(baseCost))} />
        </View>
      }
    />
  );
}
