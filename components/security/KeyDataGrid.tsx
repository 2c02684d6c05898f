import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CURRENCY_SYMBOLS,
  formatCompact,
  formatNumber,
  formatPercent,
  isolateLtr,
} from '@/domain/money/format';
import { returnPeriodSchema, type Instrument, type KeyData } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useQuote } from '@/hooks/useQuotes';
import { Section } from '../ui/Card';
import { getChangeTone } from '../ui/Change';
import { StatGrid, type Detail } from '../ui/Details';

export function KeyDataGrid({
  instrument: { listing, keyData, rules, contract },
}: {
  instrument: Instrument;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate, getName } = useFormat();
  const quote = useQuote(listing.id);
  const { returns, linkage } = keyData;

  function describeField(
    field: Exclude<keyof KeyData, 'returns' | 'linkage'>,
    format: (value: string) => string,
  ): Detail | null {
    const value = keyData[field];
    return value ? { label: t(`keyData.${field}`), value: format(value) } : null;
  }

  const contractStats = contract && [
    { label: t('derivatives.underlying'), value: getName(contract.underlying) },
    contract.strike
      ? { label: t('derivatives.strike'), value: formatPrice(contract.strike, contract.underlying) }
      : null,
    { label: t('derivatives.expiry'), value: formatDate(contract.expiry, 'date') },
    { label: t('derivatives.multiplier'), value: formatNumber(contract.multiplier) },
    { label: t('derivatives.openInterest'), value: formatNumber(contract.openInterest) },
  ];
  const returnStats =
    returns &&
    returnPeriodSchema.options.map((period) => ({
      label: t('keyData.return', { period: t(`period.${period}`) }),
      value: formatPercent(returns[period], { signed: true }),
      tone: getChangeTone(returns[period]),
    }));

  return (
    <Section title={t('security.keyData')}>
      <StatGrid
        stats={[
          { label: t('keyData.previousClose'), value: formatPrice(quote?.previousClose, listing) },
          rules.orderTypes.includes('limit') && {
            label: t('keyData.volume'),
            value: formatCompact(quote?.volume),
          },
          describeField('yearHigh', (value) => formatPrice(value, listing)),
          describeField('yearLow', (value) => formatPrice(value, listing)),
          describeField('marketCap', (value) =>
            formatCompact(value, CURRENCY_SYMBOLS[listing.currency]),
          ),
          describeField('priceEarnings', formatNumber),
          describeField('dividendYieldPct', formatPercent),
          describeField('yieldPct', formatPercent),
          describeField('durationYears', formatNumber),
          describeField('couponPct', formatPercent),
          linkage && { label: t('keyData.linkage'), value: t(`linkage.${linkage}`) },
          describeField('maturity', (value) => formatDate(value, 'date')),
          describeField('managementFeePct', formatPercent),
          describeField('cutOffAt', (value) => formatDate(value, 'dateTime')),
          ...(returnStats ?? []),
          ...(contractStats ?? []),
          listing.number ? { label: t('keyData.number'), value: isolateLtr(listing.number) } : null,
          listing.isin ? { label: t('keyData.isin'), value: isolateLtr(listing.isin) } : null,
        ]}
      />
    </Section>
  );
}
