import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { YearSummary } from '@/domain/schemas/account';
import { useBalanceFormat } from '@/hooks/useBalanceFormat';
import { useFormat } from '@/hooks/useFormat';
import { SecurityRow } from '../security/SecurityRow';
import { Card } from '../ui/Card';
import { getChangeTone } from '../ui/Change';
import { DetailRow } from '../ui/Details';
import { Headline } from '../ui/Headline';
import { layout } from '../ui/layout';
import { ListBody } from '../ui/ListBody';
import { MessageState } from '../ui/MessageState';
import { Caption, Text } from '../ui/Text';

export function YearReport({ summary }: { summary: YearSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatBalance = useBalanceFormat();
  return (
    <ListBody
      data={summary.items}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <View style={layout.stack}>
          <Headline
            label={t('year.realisedGains', { year: summary.year })}
            value={formatBalance(summary.realisedGains, 'ILS', { signed: true })}
          />
          <Card>
            {(['dividends', 'fees', 'taxWithheld'] as const).map((field) => (
              <DetailRow
                key={field}
                label={t(`year.${field}`)}
                value={formatBalance(summary[field])}
              />
            ))}
          </Card>
          <Caption>{t('year.note')}</Caption>
        </View>
      }
      ListEmptyComponent={<MessageState icon="calendar-outline" title={t('year.empty')} />}
      renderItem={({ item: { security, kind, time, amount } }) => (
        <SecurityRow
          listing={security}
          subtitle={`${t(`year.kinds.${kind}`)} · ${formatDate(time, 'date')}`}
          trailing={
            <Text variant="label" tone={getChangeTone(amount)}>
              {formatBalance(amount, 'ILS', { signed: true })}
            </Text>
          }
        />
      )}
    />
  );
}
