import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InboxButton } from '@/components/inbox/InboxButton';
import { AccountSelector } from '@/components/portfolio/AccountSelector';
import { HoldingsList } from '@/components/portfolio/HoldingsList';
import { IconButton } from '@/components/ui/Button';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { usePortfolio } from '@/hooks/usePortfolio';
import { useAccountId } from '@/hooks/useSession';
import { useUserSettings } from '@/stores/user-settings';

export default function PortfolioTab(): ReactNode {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const isOnline = useIsOnline();
  const portfolio = usePortfolio();
  const areBalancesHidden = useUserSettings((state) => state.areBalancesHidden);
  // Tracked apart from background refetches, which must not show the refresh indicator.
  const refresh = useMutation({ mutationFn: async () => isOnline && portfolio.refetch() });

  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  return (
    <Screen isTab showsPrices title={t('tabs.portfolio')} actions={actions}>
      <View style={styles.toolbar}>
        <View style={styles.account}>
          <AccountSelector accountId={accountId} />
        </View>
        <IconButton
          icon={areBalancesHidden ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(areBalancesHidden ? 'portfolio.showBalances' : 'portfolio.hideBalances')}
          onPress={() => useUserSettings.setState({ areBalancesHidden: !areBalancesHidden })}
        />
        <IconButton
          icon="refresh-outline"
          tone="muted"
          label={t('portfolio.refresh')}
          disabled={!isOnline || refresh.isPending}
          onPress={() => refresh.mutate()}
        />
      </View>
      <ResourceView resource={portfolio}>
        {(data) => (
          <HoldingsList
            portfolio={data}
            isRefreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.gutter,
    paddingEnd: SPACE.sm,
  },
  account: { flex: 1, alignItems: 'flex-start' },
});
