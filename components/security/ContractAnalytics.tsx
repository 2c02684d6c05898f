import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/money/decimal';
import { formatMoney, formatNumber, formatPercent, formatQuotedPrice } from '@/domain/money/format';
import { analyseOption, computeBreakEven, computePayoff } from '@/domain/options/contract';
import type { Contract } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useLastPrice, useQuote } from '@/hooks/useQuotes';
import { SeriesChart } from '../charts/SeriesChart';
import { Section } from '../ui/Card';
import { StatGrid } from '../ui/Details';
import { Caption } from '../ui/Text';

/** The payoff spans 15% on each side of the strike, in half-percent steps. */
const PAYOFF_OFFSETS = range(-30, 31).map((step) => 1 + step / 200);

function PayoffChart({
  contract,
  price,
  spot,
}: {
  contract: Contract;
  price: Decimal;
  spot: Decimal;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const points = PAYOFF_OFFSETS.map((offset) => {
    const level = (Number(contract.strike ?? spot) * offset).toPrecision(4);
    const payoff = computePayoff(contract, price, level);
    return { level, payoff, value: Number(payoff) };
  });
  return (
    <SeriesChart
      points={points}
      tone="primary"
      summary={t('derivatives.payoffSummary', {
        breakEven: formatPrice(computeBreakEven(contract, price), contract.underlying),
        loss: formatMoney(price),
      })}
      formatValue={(value) => formatMoney(value, 'ILS', { minDigits: 0 })}
      formatLabel={({ level }) => formatQuotedPrice(level, contract.underlying, { minDigits: 0 })}
      describePoint={({ level, payoff }) => [
        formatMoney(payoff, 'ILS', { signed: true }),
        formatPrice(level, contract.underlying),
      ]}
    />
  );
}

export function ContractAnalytics({
  securityId,
  contract,
}: {
  securityId: string;
  contract: Contract;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const quote = useQuote(securityId);
  const spot = useLastPrice(contract.underlying.id);
  if (!quote?.lastPrice || !spot) return null;

  const price = quote.lastPrice;
  const analytics = analyseOption(contract, price, spot, Date.parse(quote.time));
  const optionStats = [
    {
      label: t('derivatives.impliedVolatility'),
      value: formatPercent(analytics && analytics.impliedVolatility * 100),
    },
    { label: t('derivatives.delta'), value: formatNumber(analytics?.delta, { maxDigits: 3 }) },
    { label: t('derivatives.gamma'), value: formatNumber(analytics?.gamma, { maxDigits: 5 }) },
    { label: t('derivatives.theta'), value: formatMoney(analytics?.theta) },
    { label: t('derivatives.vega'), value: formatMoney(analytics?.vega) },
  ];
  return (
    <Section title={t('derivatives.analytics')}>
      <StatGrid
        stats={[
          {
            label: t('derivatives.underlyingPrice'),
            value: formatPrice(spot, contract.underlying),
          },
          {
            label: t('derivatives.breakEven'),
            value: formatPrice(computeBreakEven(contract, price), contract.underlying),
          },
          { label: t('derivatives.maxLoss'), value: formatMoney(price) },
          ...(contract.kind === 'future' ? [] : optionStats),
        ]}
      />
      <PayoffChart contract={contract} price={price} spot={spot} />
      <Caption>{t('derivatives.payoffNote')}</Caption>
    </Section>
  );
}
