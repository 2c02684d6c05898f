import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PerformanceReport } from '@/components/insights/PerformanceReport';
import { ChipGroup } from '@/components/ui/Chips';
import { layout } from '@/components/ui/layout';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { performancePeriodSchema, type PerformancePeriod } from '@/domain/schemas/account';
import { useValueHistory } from '@/hooks/usePortfolio';

export default function PerformanceScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<PerformancePeriod>('1Y');
  const history = useValueHistory(period);
  return (
    <Screen showsPrices title={t('performance.title')}>
      <View style={layout.gutter}>
        <ChipGroup
          label={t('common.period')}
          options={performancePeriodSchema.options}
          selected={period}
          onSelect={setPeriod}
          getLabel={(option) => t(`period.${option}`)}
        />
      </View>
      <ResourceView resource={history}>
        {(data) => <PerformanceReport history={data} />}
      </ResourceView>
    </Screen>
  );
}
