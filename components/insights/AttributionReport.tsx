import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Decimal } from '@/domain/money/decimal';
import { attributePortfolio, type ChangeKind } from '@/domain/portfolio/attribution';
import type { Holding } from '@/domain/schemas/account';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import { useQuoteStore } from '@/stores/quotes';
import { SecurityRow } from '../security/SecurityRow';
import { getChangeTone } from '../ui/Change';
import { StatGrid } from '../ui/Details';
import { Headline } from '../ui/Headline';
import { layout } from '../ui/layout';
import { ListBody } from '../ui/ListBody';
import { MessageState } from '../ui/MessageState';
import { Text } from '../ui/Text';

const EFFECTS = ['priceEffect', 'currencyEffect'] as const;

export function AttributionReport({
  holdings,
  kind,
}: {
  holdings: Holding[];
  kind: ChangeKind;
}): ReactNode {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormat();
  const quotes = useQuoteStore((state) => state.quotes);
  const attribution = attributePortfolio(holdings, quotes, kind);
  if (!attribution)
    return <MessageState icon="help" tone="pending" title={t('errors.priceUnknown')} />;

  const formatChange = (change: Decimal): string => formatBalance(change, 'ILS', { signed: true });
  return (
    <ListBody
      data={attribution.rows}
      keyExtractor={({ security }) => security.id}
      ListHeaderComponent={
        <View style={layout.stack}>
          <Headline
            label={t(`attribution.total.${kind}`)}
            value={formatChange(attribution.total)}
          />
          <StatGrid
            stats={EFFECTS.map((effect) => ({
              label: t(`attribution.${effect}`),
              value: formatChange(attribution[effect]),
              tone: getChangeTone(attribution[effect]),
            }))}
          />
        </View>
      }
      ListEmptyComponent={<MessageState icon="leaf-outline" title={t('portfolio.empty')} />}
      renderItem={({ item: { security, total, priceEffect, currencyEffect } }) => (
        <SecurityRow
          listing={security}
          subtitle={
            security.currency === 'ILS'
              ? t('attribution.priceOnly')
              : t('attribution.split', {
                  price: formatChange(priceEffect),
                  currency: formatChange(currencyEffect),
                })
          }
          trailing={
            <Text variant="label" tone={getChangeTone(total)}>
              {formatChange(total)}
            </Text>
          }
        />
      )}
    />
  );
}
