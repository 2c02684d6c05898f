import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '@/domain/money/format';
import { computePerformance } from '@/domain/portfolio/performance';
import { benchmarkSchema, type Benchmark, type ValuePoint } from '@/domain/schemas/account';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import { useFormat } from '@/hooks/useFormat';
import { SeriesChart } from '../charts/SeriesChart';
import { ScrollBody } from '../ui/Body';
import { Section } from '../ui/Card';
import { getChangeTone } from '../ui/Change';
import { ChipGroup } from '../ui/Chips';
import { StatGrid } from '../ui/Details';
import { Headline } from '../ui/Headline';
import { layout } from '../ui/layout';
import { MessageState } from '../ui/MessageState';
import { Caption } from '../ui/Text';

/** Over fewer days, two axis labels could name the same month. */
const MIN_DAYS_FOR_MONTH_LABELS = 100;

export function PerformanceReport({ history }: { history: ValuePoint[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatBalance = useBalanceFormat();
  const [benchmark, setBenchmark] = useState<Benchmark>('ta125');
  const performance = computePerformance(history, benchmark);
  if (!performance) return <MessageState icon="trending-up" title={t('performance.empty')} />;

  const { returns, benchmarkReturns, gain, netDeposits } = performance;
  const axisStyle = history.length < MIN_DAYS_FOR_MONTH_LABELS ? 'dayMonth' : 'monthYear';
  const ownReturn = formatPercent(returns.at(-1), { signed: true });
  const benchmarkReturn = formatPercent(benchmarkReturns.at(-1), { signed: true });
  const benchmarkName = t(`performance.benchmarks.${benchmark}`);
  const [startValue, endValue] = [
    formatBalance(history[0]?.value),
    formatBalance(history.at(-1)?.value),
  ];
  return (
    <ScrollBody>
      <View style={layout.stack}>
        <Headline label={t('performance.yourReturn')} value={ownReturn} />
        <SeriesChart
          points={history.map(({ date }, index) => ({
            date,
            value: Number(returns[index]),
            comparison: Number(benchmarkReturns[index]),
          }))}
          tone={getChangeTone(returns.at(-1))}
          summary={t('performance.returnSummary', { ownReturn, benchmarkName, benchmarkReturn })}
          formatValue={(value) => formatPercent(value, { minDigits: 0 })}
          formatLabel={({ date }) => formatDate(date, axisStyle)}
          describePoint={({ date, value }) => [
            formatPercent(value, { signed: true }),
            formatDate(date, 'date'),
          ]}
        />
        <ChipGroup
          label={t('performance.benchmark')}
          options={benchmarkSchema.options}
          selected={benchmark}
          onSelect={setBenchmark}
          getLabel={(option) => t(`performance.benchmarks.${option}`)}
        />
        <StatGrid
          stats={[
            { label: t('performance.benchmarkReturn', { benchmarkName }), value: benchmarkReturn },
            {
              label: t('performance.gain'),
              value: formatBalance(gain, 'ILS', { signed: true }),
              tone: getChangeTone(gain),
            },
            { label: t('performance.netDeposits'), value: formatBalance(netDeposits) },
            { label: t('performance.currentValue'), value: endValue },
          ]}
        />
        <Caption>{t('performance.method')}</Caption>
      </View>
      <Section title={t('performance.valueTitle')}>
        <SeriesChart
          points={history.map((point) => ({ point, value: Number(point.value) }))}
          tone="primary"
          summary={t('performance.valueSummary', { startValue, endValue })}
          formatValue={(value) => formatBalance(value, 'ILS', { minDigits: 0, prefix: '' })}
          formatLabel={({ point }) => formatDate(point.date, axisStyle)}
          describePoint={({ point }) => [
            formatBalance(point.value),
            formatDate(point.date, 'date'),
          ]}
        />
      </Section>
    </ScrollBody>
  );
}
