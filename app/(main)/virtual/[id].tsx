import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManageButton } from '@/components/ui/ManageButton';
import { MessageState } from '@/components/ui/MessageState';
import { ResourceView } from '@/components/ui/ResourceView';
import { VirtualDetails } from '@/components/virtual/VirtualDetails';
import { VirtualScreen } from '@/components/virtual/VirtualScreen';
import { useSession } from '@/hooks/useSession';
import {
  deleteVirtualPortfolio,
  renameVirtualPortfolio,
  useVirtualPortfolios,
} from '@/hooks/useVirtual';

export default function VirtualPortfolioScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const portfolios = useVirtualPortfolios();
  const portfolio = portfolios.data?.find((candidate) => candidate.id === id);
  const actions = portfolio && (
    <ManageButton
      name={portfolio.name}
      deleteMessage={t('virtual.deleteMessage')}
      onRename={(name) => renameVirtualPortfolio(userId, id, name)}
      onDelete={() => deleteVirtualPortfolio(id)}
    />
  );
  return (
    <VirtualScreen title={portfolio?.name ?? t('tabs.virtual')} actions={actions}>
      <ResourceView resource={portfolios}>
        {() =>
          portfolio ? (
            <VirtualDetails portfolio={portfolio} />
          ) : (
            <MessageState icon="trash-outline" title={t('virtual.deleted')} />
          )
        }
      </ResourceView>
    </VirtualScreen>
  );
}
