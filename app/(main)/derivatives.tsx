import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DerivativesFinder } from '@/components/research/DerivativesFinder';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useDerivativeSeries } from '@/hooks/useResearch';

export default function DerivativesScreen(): ReactNode {
  const { t } = useTranslation();
  const series = useDerivativeSeries();
  return (
    <Screen showsPrices title={t('derivatives.title')}>
      <ResourceView resource={series}>
        {(data) => <DerivativesFinder allSeries={data} />}
      </ResourceView>
    </Screen>
  );
}
