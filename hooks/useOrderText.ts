import { useTranslation } from 'react-i18next';
import {
  formatMoney,
  formatNumber,
  formatPercent,
  formatQuotedPrice,
  isolateText,
} from '@/domain/money/format';
import type { OrderWarning } from '@/domain/orders/warnings';
import type { OrderIssue, OrderSnapshot, OrderTerms } from '@/domain/schemas/order';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from './useFormat';

interface OrderText {
  describeIssue: (issue: OrderIssue) => string;
  describeWarning: (warning: OrderWarning) => string;
  describeNote: (note: NonNullable<OrderSnapshot['note']>) => string;
  /** Reads the order back as one sentence. */
  describeTerms: (terms: OrderTerms) => string;
}

export function useOrderText(listing: Listing): OrderText {
  const { t } = useTranslation();
  const { formatPrice, formatDate, getName } = useFormat();

  function describeIssue({ code, values: [value] }: OrderIssue): string {
    switch (code) {
      case 'quantityStep':
        return value === '1'
          ? t('orderIssue.wholeQuantity')
          : t('orderIssue.quantityStep', { value: formatNumber(value) });
      case 'notAboveFilled':
      case 'insufficientUnits':
        return t(`orderIssue.${code}`, { value: formatNumber(value) });
      case 'triggerNotBelowLast':
      case 'triggerNotAboveLast':
        return t(`orderIssue.${code}`, { value: formatPrice(value, listing) });
      case 'belowMinimum':
        return t('orderIssue.belowMinimum', { value: formatMoney(value, listing.currency) });
      case 'insufficientFunds':
        return t('orderIssue.insufficientFunds', { value: formatMoney(value) });
      case 'dateTooLate':
        return t('orderIssue.dateTooLate', { value: value ? formatDate(value, 'date') : '' });
      default:
        return t(`orderIssue.${code}`);
    }
  }

  function describeWarning(warning: OrderWarning): string {
    if (warning.code === 'repeatedOrder')
      return t('orderWarning.repeatedOrder', { orderNumber: warning.orderNumber });
    if (warning.code === 'wrongUnit')
      return t('orderWarning.wrongUnit', {
        price: formatQuotedPrice(warning.suggestedPrice, listing),
      });
    return t('orderWarning.farFromMarket', {
      field: t(`ticket.${warning.field}`),
      distance: formatPercent(warning.distancePct, { signed: true }),
    });
  }

  function describePricing({ side, limitPrice }: OrderTerms): string {
    if (limitPrice) return t(`sentence.limit.${side}`, { price: formatPrice(limitPrice, listing) });
    return t(listing.type === 'fund' ? 'sentence.fundPrice' : 'sentence.market');
  }

  function describeTerms(terms: OrderTerms): string {
    const { side, amount, quantity, triggerPrice, visibleQty, validUntil } = terms;
    const size = amount ? formatMoney(amount, listing.currency) : formatNumber(quantity);
    const action = t(`sentence.${amount ? 'amount' : 'quantity'}.${side}`, {
      size,
      name: isolateText(getName(listing)),
    });
    const validity = validUntil
      ? t('sentence.untilDate', { date: formatDate(validUntil, 'date') })
      : t('sentence.day');
    const clauses = [
      `${action} ${describePricing(terms)}`,
      triggerPrice && t(`sentence.trigger.${side}`, { price: formatPrice(triggerPrice, listing) }),
      visibleQty && t('sentence.iceberg', { quantity: formatNumber(visibleQty) }),
      listing.type !== 'fund' && validity,
    ];
    return `${clauses.filter(Boolean).join(', ')}.`;
  }

  return {
    describeIssue,
    describeWarning,
    describeTerms,
    describeNote: ({ code, until }) =>
      t(`orderNote.${code}`, { time: until ? formatDate(until, 'dateTime') : '' }),
  };
}
