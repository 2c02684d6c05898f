import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeChangePct } from '@/domain/money/decimal';
import { formatPercent, formatQuotedPrice } from '@/domain/money/format';
import { chartPeriodSchema, type ChartPeriod, type PriceBar } from '@/domain/schemas/quote';
import type { Listing } from '@/domain/schemas/security';
import { useFormat, type DateStyle } from '@/hooks/useFormat';
import { useBars } from '@/hooks/useSecurity';
import { useQuoteStore } from '@/stores/quotes';
import { CHART_HEIGHT } from '../charts/geometry';
import { SeriesChart } from '../charts/SeriesChart';
import { IconButton } from '../ui/Button';
import { getChangeTone } from '../ui/Change';
import { ChipGroup } from '../ui/Chips';
import { layout } from '../ui/layout';
import { InlineResource } from '../ui/ResourceView';
import { Caption } from '../ui/Text';

const DATE_STYLES: Record<ChartPeriod, { axis: DateStyle; tooltip: DateStyle }> = {
  '1D': { axis: 'time', tooltip: 'dateTime' },
  '1W': { axis: 'dayMonth', tooltip: 'dateTime' },
  '1M': { axis: 'dayMonth', tooltip: 'date' },
  '1Y': { axis: 'monthYear', tooltip: 'date' },
};

interface BarChartProps {
  listing: Listing;
  bars: PriceBar[];
  period: ChartPeriod;
  showsCandles: boolean;
}

function BarChart({ listing, bars, period, showsCandles }: BarChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const previousClose = useQuoteStore(({ quotes }) => quotes.get(listing.id)?.previousClose);
  const [first, last] = [bars[0], bars.at(-1)];
  if (!first || !last) return <Caption align="center">{t('security.noBars')}</Caption>;

  const startPrice = (period === '1D' && previousClose) || first.o;
  const changePct = computeChangePct(last.c, startPrice);
  const points = bars.map((bar) => ({
    bar,
    value: Number(bar.c),
    // The day's colour is relative to the previous close, so the chart draws that level too.
    comparison: period === '1D' ? Number(startPrice) : undefined,
    candle: showsCandles
      ? { open: Number(bar.o), high: Number(bar.h), low: Number(bar.l) }
      : undefined,
  }));
  return (
    <SeriesChart
      points={points}
      tone={getChangeTone(changePct)}
      summary={t('security.chartSummary', {
        period: t(`period.${period}`),
        from: formatPrice(startPrice, listing),
        to: formatPrice(last.c, listing),
        change: formatPercent(changePct, { signed: true }),
      })}
      formatValue={(value) => formatQuotedPrice(value, listing, { minDigits: 0 })}
      formatLabel={({ bar }) => formatDate(bar.t, DATE_STYLES[period].axis)}
      describePoint={({ bar }) => [
        formatPrice(bar.c, listing),
        formatDate(bar.t, DATE_STYLES[period].tooltip),
      ]}
    />
  );
}

export function PriceHistory({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  // A fund has one price a day, so its 1D chart is flat.
  const [period, setPeriod] = useState<ChartPeriod>(listing.type === 'fund' ? '1Y' : '1D');
  const [showsCandles, setShowsCandles] = useState(false);
  const bars = useBars(listing.id, period);
  return (
    <View>
      <View style={styles.chart}>
        <InlineResource resource={bars}>
          {(data) => (
            <BarChart listing={listing} bars={data} period={period} showsCandles={showsCandles} />
          )}
        </InlineResource>
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ChipGroup
            label={t('common.period')}
            options={chartPeriodSchema.options}
            selected={period}
            onSelect={setPeriod}
            getLabel={(option) => t(`period.${option}`)}
          />
        </View>
        <IconButton
          icon={showsCandles ? 'analytics-outline' : 'stats-chart-outline'}
          tone="primary"
          label={t(showsCandles ? 'security.showLine' : 'security.showCandles')}
          onPress={() => setShowsCandles(!showsCandles)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { minHeight: CHART_HEIGHT, justifyContent: 'center' } });
