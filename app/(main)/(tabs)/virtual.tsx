import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '@/components/ui/ResourceView';
import { VirtualList } from '@/components/virtual/VirtualList';
import { VirtualScreen } from '@/components/virtual/VirtualScreen';
import { useVirtualPortfolios } from '@/hooks/useVirtual';

export default function VirtualTab(): ReactNode {
  const { t } = useTranslation();
  const portfolios = useVirtualPortfolios();
  return (
    <VirtualScreen isTab title={t('tabs.virtual')}>
      <ResourceView resource={portfolios}>
        {(data) => <VirtualList portfolios={data} />}
      </ResourceView>
    </VirtualScreen>
  );
}
