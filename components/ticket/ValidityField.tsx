import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getValidityRange } from '@/domain/orders/validate';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOrderText } from '@/hooks/useOrderText';
import type { Ticket } from '@/hooks/useTicket';
import { ChipGroup } from '../ui/Chips';
import { Caption, Text } from '../ui/Text';
import { DateDialog } from './DateDialog';

export function ValidityField({
  ticket: { draft, updateDraft, instrument, issues },
}: {
  ticket: Ticket;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeIssue } = useOrderText(instrument.listing);
  const now = useNow();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const { validUntil } = draft;
  const issue = issues.find(({ field }) => field === 'validUntil');
  const labels = {
    day: t('ticket.day'),
    gtd: validUntil
      ? t('ticket.untilChosenDate', { date: formatDate(validUntil, 'date') })
      : t('ticket.untilDate'),
  };

  function chooseDate(date: string): void {
    updateDraft({ validUntil: date });
    setIsChoosingDate(false);
  }

  return (
    <View>
      <Text variant="chip" tone="muted">
        {t('ticket.validity')}
      </Text>
      <ChipGroup
        label={t('ticket.validity')}
        options={['day', 'gtd']}
        selected={validUntil ? 'gtd' : 'day'}
        onSelect={(validity) =>
          validity === 'day' ? updateDraft({ validUntil: null }) : setIsChoosingDate(true)
        }
        getLabel={(validity) => labels[validity]}
      />
      {issue && (
        <Caption role="alert" tone="loss">
          {describeIssue(issue)}
        </Caption>
      )}
      {isChoosingDate && (
        <DateDialog
          {...getValidityRange(instrument, now)}
          selected={validUntil}
          onSelect={chooseDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}
