import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/domain/money/format';
import type { Holding } from '@/domain/schemas/account';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import { useFormat } from '@/hooks/useFormat';
import { useOpenOrders } from '@/hooks/useOrders';
import { useHolding, useValuation } from '@/hooks/usePortfolio';
import { OrderRow } from '../orders/OrderRow';
import { Section } from '../ui/Card';
import { getChangeTone } from '../ui/Change';
import { StatGrid } from '../ui/Details';

function HoldingStats({ holding }: { holding: Holding }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const formatBalance = useBalanceFormat();
  const valuation = useValuation(holding);
  const { marketValue, unrealised, localUnrealisedPnl } = valuation ?? {};
  const { currency } = holding.security;
  return (
    <StatGrid
      stats={[
        { label: t('common.quantity'), value: formatNumber(holding.quantity) },
        { label: t('common.value'), value: formatBalance(marketValue) },
        { label: t('portfolio.avgCost'), value: formatPrice(holding.avgCost, holding.security) },
        {
          label: t('portfolio.unrealised'),
          value: formatBalance(unrealised?.total, 'ILS', { signed: true }),
          tone: getChangeTone(unrealised?.total),
        },
        currency !== 'ILS' && {
          label: t('portfolio.localProfit', { currency }),
          value: formatBalance(localUnrealisedPnl, currency, { signed: true }),
          tone: getChangeTone(localUnrealisedPnl),
        },
      ]}
    />
  );
}

export function OwnPosition({ securityId }: { securityId: string }): ReactNode {
  const { t } = useTranslation();
  const holding = useHolding(securityId);
  const openOrders = useOpenOrders(securityId).data ?? [];
  return (
    <>
      {holding && (
        <Section title={t('security.yourHolding')}>
          <HoldingStats holding={holding} />
        </Section>
      )}
      {openOrders.length > 0 && (
        <Section title={t('security.openOrders')}>
          {openOrders.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Section>
      )}
    </>
  );
}
