import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/domain/money/format';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import { usePortfolioTotals, type Portfolio } from '@/hooks/usePortfolio';
import { useAccountId } from '@/hooks/useSession';
import { ChangePill, getChangeTone } from '../ui/Change';
import { StatGrid } from '../ui/Details';
import { Headline } from '../ui/Headline';

export function PortfolioSummary({
  portfolio: { holdings, accounts },
}: {
  portfolio: Portfolio;
}): ReactNode {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormat();
  const totals = usePortfolioTotals(holdings);
  const accountId = useAccountId();
  const account = accounts.find(({ id }) => id === accountId);
  return (
    <>
      <Headline label={t('portfolio.totalValue')} value={formatBalance(totals?.marketValue)}>
        <ChangePill
          label={t('portfolio.today')}
          amount={totals?.dailyChange}
          amountText={formatBalance(totals?.dailyChange, 'ILS', { signed: true })}
          percent={totals?.dailyChangePct}
        />
      </Headline>
      <StatGrid
        stats={[
          {
            label: t('portfolio.unrealised'),
            value: formatBalance(totals?.unrealisedPnl, 'ILS', { signed: true }),
            tone: getChangeTone(totals?.unrealisedPnl),
            note: formatPercent(totals?.unrealisedPct, { signed: true }),
          },
          {
            label: t('portfolio.buyingPower'),
            value: formatBalance(account?.buyingPower),
            note: t('portfolio.cashAmount', { amount: formatBalance(account?.cash) }),
          },
        ]}
      />
    </>
  );
}
