import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatNumber, isolateLtr, UNKNOWN_VALUE } from '@/domain/money/format';
import type { OrderTerms } from '@/domain/schemas/order';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useAccounts } from '@/hooks/usePortfolio';
import { DetailRow } from '../ui/Details';

export function TermRows({ terms, listing }: { terms: OrderTerms; listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const account = useAccounts().find(({ id }) => id === terms.accountId);
  const { side, type, amount, quantity, triggerPrice, limitPrice, visibleQty, validUntil } = terms;
  const isFund = listing.type === 'fund';
  return (
    <>
      <DetailRow
        label={t('common.account')}
        value={account ? isolateLtr(account.number) : UNKNOWN_VALUE}
      />
      <DetailRow
        label={t('ticket.type')}
        value={`${t(`side.${side}`)} · ${t(isFund ? 'orderType.fundPrice' : `orderType.${type}`)}`}
      />
      {amount ? (
        <DetailRow label={t('ticket.amount')} value={formatMoney(amount, listing.currency)} />
      ) : (
        <DetailRow label={t('common.quantity')} value={formatNumber(quantity)} />
      )}
      {triggerPrice ? (
        <DetailRow label={t('ticket.triggerPrice')} value={formatPrice(triggerPrice, listing)} />
      ) : null}
      {limitPrice ? (
        <DetailRow label={t('ticket.limitPrice')} value={formatPrice(limitPrice, listing)} />
      ) : null}
      {visibleQty ? (
        <DetailRow label={t('ticket.visibleQty')} value={formatNumber(visibleQty)} />
      ) : null}
      {!isFund && (
        <DetailRow
          label={t('ticket.validity')}
          value={validUntil ? formatDate(validUntil, 'date') : t('ticket.day')}
        />
      )}
    </>
  );
}
