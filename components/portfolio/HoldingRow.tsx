import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '@/domain/money/format';
import type { Holding } from '@/domain/schemas/account';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import { useFormat } from '@/hooks/useFormat';
import { useValuation } from '@/hooks/usePortfolio';
import { useQuote } from '@/hooks/useQuotes';
import { SecurityRow } from '../security/SecurityRow';
import { PercentChange } from '../ui/Change';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

export function HoldingRow({ holding }: { holding: Holding }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const formatBalance = useBalanceFormat();
  const quote = useQuote(holding.securityId);
  const valuation = useValuation(holding);
  return (
    <SecurityRow
      listing={holding.security}
      subtitle={t('common.quantityAtPrice', {
        quantity: formatNumber(holding.quantity),
        price: formatPrice(quote?.lastPrice, holding.security),
      })}
      trailing={
        <View style={layout.trailing}>
          <Text variant="label">{formatBalance(valuation?.marketValue)}</Text>
          <PercentChange value={quote?.changePct} />
        </View>
      }
    />
  );
}
