import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatNumber } from '@/domain/money/format';
import type { Side } from '@/domain/schemas/primitives';
import type { Listing } from '@/domain/schemas/security';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import type { OrderCheck } from '@/hooks/useOrderCheck';
import { Card } from '../ui/Card';
import { getChangeTone } from '../ui/Change';
import { DetailRow } from '../ui/Details';
import { RetryNotice } from '../ui/ResourceView';
import { Caption } from '../ui/Text';
import { IssueNotices } from './IssueNotices';

interface EstimateProps {
  check: OrderCheck;
  listing: Listing;
}

export function EstimateCard({
  check: { estimate, quote },
  listing: { currency },
}: EstimateProps): ReactNode {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormat();
  const { fee, rate, margin = '0', taxEstimate } = quote.data ?? {};
  return (
    <>
      <Card>
        <DetailRow
          label={t('ticket.estimatedValue')}
          value={formatMoney(estimate?.value, currency)}
        />
        <DetailRow label={t('ticket.fee')} value={formatMoney(fee, currency)} />
        {currency !== 'ILS' && (
          <DetailRow label={t('ticket.rate')} value={formatNumber(rate, { minDigits: 4 })} />
        )}
        {currency !== 'ILS' && (
          <DetailRow label={t('ticket.totalIls')} value={formatMoney(estimate?.totalIls)} />
        )}
        {Big(margin).gt(0) && <DetailRow label={t('ticket.margin')} value={formatMoney(margin)} />}
        <DetailRow
          label={t('ticket.buyingPowerLeft')}
          value={formatBalance(estimate?.buyingPowerLeft)}
          tone={estimate?.shortfall ? 'loss' : 'text'}
        />
      </Card>
      {taxEstimate && (
        <Card>
          <DetailRow
            label={t('ticket.taxGain')}
            value={formatMoney(taxEstimate.gain, 'ILS', { signed: true })}
            tone={getChangeTone(taxEstimate.gain)}
          />
          <DetailRow label={t('ticket.tax')} value={formatMoney(taxEstimate.tax)} />
          <DetailRow label={t('ticket.netProceeds')} value={formatMoney(taxEstimate.netProceeds)} />
          <Caption>{t('ticket.taxNote')}</Caption>
        </Card>
      )}
    </>
  );
}

/** The total and whatever blocks the order, for the footer above the action button. */
export function EstimateFooter({
  check: { estimate, quote, issues },
  listing,
  side,
}: EstimateProps & { side: Side }): ReactNode {
  const { t } = useTranslation();
  const label = t(
    side === 'buy' || listing.type === 'future' ? 'ticket.totalCost' : 'ticket.totalProceeds',
  );
  return (
    <>
      <RetryNotice resource={quote} />
      <IssueNotices issues={issues} listing={listing} />
      <DetailRow isTotal label={label} value={formatMoney(estimate?.total, listing.currency)} />
    </>
  );
}
