import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AllocationCard } from '@/components/portfolio/AllocationCard';
import { ScrollBody } from '@/components/ui/Body';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { ALLOCATION_DIMENSIONS } from '@/domain/portfolio/allocation';
import { usePortfolio } from '@/hooks/usePortfolio';

export default function AllocationScreen(): ReactNode {
  const { t } = useTranslation();
  const portfolio = usePortfolio();
  return (
    <Screen showsPrices title={t('allocation.title')}>
      <ResourceView resource={portfolio}>
        {({ holdings }) => (
          <ScrollBody>
            {ALLOCATION_DIMENSIONS.map((dimension) => (
              <AllocationCard key={dimension} holdings={holdings} dimension={dimension} />
            ))}
            <Caption>{t('allocation.note')}</Caption>
          </ScrollBody>
        )}
      </ResourceView>
    </Screen>
  );
}
