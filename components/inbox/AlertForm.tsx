import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ALERTS } from '@/domain/limits';
import { isAlertDue } from '@/domain/market/alerts';
import { computeChangePct, type Decimal } from '@/domain/money/decimal';
import { formatPercent } from '@/domain/money/format';
import { toStoredPrice } from '@/domain/money/quote-unit';
import { alertKindSchema, type AlertKind } from '@/domain/schemas/inbox';
import type { Listing } from '@/domain/schemas/security';
import { createAlert, useAlerts } from '@/hooks/useAlerts';
import { useAlertText } from '@/hooks/useAlertText';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { usePositiveNumber } from '@/hooks/usePositiveNumber';
import { useQuote, useQuoteFeed } from '@/hooks/useQuotes';
import { useSession } from '@/hooks/useSession';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/overlays';
import { SecurityRow } from '../security/SecurityRow';
import { FormBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chips';
import { Caption } from '../ui/Text';
import { NumberField } from '../ui/TextField';

export function AlertForm({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { describeUnit } = useFormat();
  const describeAlert = useAlertText();
  const isOnline = useIsOnline();
  const alerts = useAlerts().data ?? [];
  const quote = useQuote(listing.id);
  useQuoteFeed([listing.id], 'detail');

  const [kind, setKind] = useState<AlertKind>('above');
  const [text, setText] = useState('');
  const { value, error } = usePositiveNumber(text);
  const threshold = value && kind !== 'move' ? toStoredPrice(value, listing.quoteUnit) : value;
  const isAlreadyDue = Boolean(threshold && quote && isAlertDue(kind, threshold, quote));
  const distancePct =
    threshold && kind !== 'move' ? computeChangePct(threshold, quote?.lastPrice ?? null) : null;

  const creation = useCommand(async (validThreshold: Decimal) => {
    await createAlert(userId, alerts, { securityId: listing.id, kind, threshold: validThreshold });
    showToast({
      tone: 'gain',
      title: t('alerts.created'),
      detail: describeAlert(kind, validThreshold, listing),
      href: '/alerts',
    });
  });

  return (
    <FormBody
      footer={
        <Button
          label={t('alerts.save')}
          disabled={!isOnline || !threshold || isAlreadyDue}
          isBusy={creation.isPending}
          onPress={() => threshold && creation.mutate(threshold, { onSuccess: goBack })}
        />
      }
    >
      <SecurityRow listing={listing} onPress={undefined} />
      <ChipGroup
        label={t('alerts.kind')}
        options={alertKindSchema.options}
        selected={kind}
        onSelect={setKind}
        getLabel={(option) => t(`alerts.kinds.${option}`)}
      />
      <NumberField
        label={
          kind === 'move' ? t('alerts.percent') : t('alerts.price', { unit: describeUnit(listing) })
        }
        value={text}
        onChangeText={setText}
        error={isAlreadyDue ? t('alerts.alreadyDue') : error}
        hint={
          distancePct &&
          t('alerts.distance', { distance: formatPercent(distancePct, { signed: true }) })
        }
      />
      <Caption>{`${t('alerts.explanation')}\n${t('alerts.usage', { used: alerts.length, max: MAX_ALERTS })}`}</Caption>
    </FormBody>
  );
}
