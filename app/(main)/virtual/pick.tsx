import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SecuritySearch } from '@/components/research/SecuritySearch';
import { Caption } from '@/components/ui/Text';
import { VirtualScreen } from '@/components/virtual/VirtualScreen';

export default function PickVirtualSecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { portfolioId } = useLocalSearchParams<{ portfolioId: string }>();
  return (
    <VirtualScreen title={t('virtual.newTrade')}>
      <SecuritySearch
        onSelect={(securityId) =>
          router.replace({ pathname: '/virtual/trade', params: { securityId, portfolioId } })
        }
      >
        <Caption>{t('virtual.pickHint')}</Caption>
      </SecuritySearch>
    </VirtualScreen>
  );
}
