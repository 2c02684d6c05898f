import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SecurityRow } from '@/components/security/SecurityRow';
import { PercentChange } from '@/components/ui/Change';
import { ChipGroup } from '@/components/ui/Chips';
import { layout } from '@/components/ui/layout';
import { ListBody } from '@/components/ui/ListBody';
import { MessageState } from '@/components/ui/MessageState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { sortDescending } from '@/domain/money/decimal';
import { formatPercent } from '@/domain/money/format';
import { returnPeriodSchema, type ReturnPeriod } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useFunds } from '@/hooks/useResearch';

export default function FundListScreen(): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const [period, setPeriod] = useState<ReturnPeriod>('1Y');
  const resource = useFunds(useLocalSearchParams<{ categoryId: string }>().categoryId);
  return (
    <Screen showsPrices title={resource.data ? getName(resource.data.category) : t('groups.fund')}>
      <View style={layout.gutter}>
        <ChipGroup
          label={t('common.period')}
          options={returnPeriodSchema.options}
          selected={period}
          onSelect={setPeriod}
          getLabel={(option) => t(`period.${option}`)}
        />
        <Caption>{t('funds.note')}</Caption>
      </View>
      <ResourceView resource={resource}>
        {({ funds }) => (
          <ListBody
            key={period}
            data={sortDescending(funds, ({ returns }) => returns[period])}
            keyExtractor={({ security }) => security.id}
            ListEmptyComponent={<MessageState icon="layers-outline" title={t('funds.empty')} />}
            renderItem={({ item: { security, managementFeePct, returns } }) => (
              <SecurityRow
                listing={security}
                subtitle={t('funds.managementFee', { fee: formatPercent(managementFeePct) })}
                trailing={<PercentChange variant="label" value={returns[period]} />}
              />
            )}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
