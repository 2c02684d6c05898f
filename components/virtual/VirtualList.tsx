import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_VIRTUAL_PORTFOLIOS } from '@/domain/limits';
import type { VirtualPortfolio } from '@/domain/schemas/virtual';
import { useIsOnline } from '@/hooks/useConnection';
import { ScrollBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { MessageState } from '../ui/MessageState';
import { Caption } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VirtualCard } from './VirtualCard';

function openCreation(): void {
  router.navigate('/virtual/create');
}

export function NoVirtualPortfolios(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollBody>
      <MessageState
        icon="flask-outline"
        title={t('virtual.empty')}
        message={t('virtual.emptyMessage')}
        action={{ label: t('virtual.createFirst'), onPress: openCreation, disabled: !isOnline }}
      />
    </ScrollBody>
  );
}

export function VirtualList({ portfolios }: { portfolios: VirtualPortfolio[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (portfolios.length === 0) return <NoVirtualPortfolios />;
  return (
    <ScrollBody>
      <View style={layout.form}>
        {portfolios.map((portfolio) => (
          <Touchable key={portfolio.id} onPress={() => router.navigate(`/virtual/${portfolio.id}`)}>
            <VirtualCard portfolio={portfolio} label={portfolio.name} />
          </Touchable>
        ))}
        <Button
          variant="outlined"
          label={t('virtual.create')}
          disabled={!isOnline || portfolios.length >= MAX_VIRTUAL_PORTFOLIOS}
          onPress={openCreation}
        />
        <Caption align="center">
          {t('virtual.usage', { used: portfolios.length, max: MAX_VIRTUAL_PORTFOLIOS })}
        </Caption>
      </View>
    </ScrollBody>
  );
}
