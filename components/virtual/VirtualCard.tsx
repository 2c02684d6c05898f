import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatMoney, formatPercent } from '@/domain/money/format';
import type { VirtualPortfolio } from '@/domain/schemas/virtual';
import { usePalette } from '@/hooks/useTheme';
import { useVirtualValuation } from '@/hooks/useVirtual';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

export function VirtualCard({
  portfolio,
  label,
}: {
  portfolio: VirtualPortfolio;
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().primary;
  const valuation = useVirtualValuation(portfolio);
  const { baseCurrency } = portfolio;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Text variant="value" tone="onPrimary">
        {label}
      </Text>
      <Text variant="figure" tone="onPrimary">
        {formatMoney(valuation?.totalValue, baseCurrency)}
      </Text>
      <View accessible style={layout.wrap}>
        <Text tone="onPrimary">{t('virtual.pnl')}</Text>
        <Text variant="value" tone="onPrimary">
          {formatMoney(valuation?.pnl, baseCurrency, { signed: true })}
        </Text>
        <Text variant="value" tone="onPrimary">
          {formatPercent(valuation?.returnPct, { signed: true })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.chip, padding: SPACE.gutter, gap: SPACE.xs },
});
