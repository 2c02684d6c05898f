import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/money/decimal';
import { formatPercent } from '@/domain/money/format';
import type { AlertKind } from '@/domain/schemas/inbox';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from './useFormat';

export function useAlertText(): (kind: AlertKind, threshold: Decimal, listing: Listing) => string {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (kind, threshold, listing) =>
    t(`alerts.condition.${kind}`, {
      threshold:
        kind === 'move'
          ? formatPercent(threshold, { minDigits: 0 })
          : formatPrice(threshold, listing),
    });
}
