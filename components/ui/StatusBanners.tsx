import { router, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useIsFeedStale, useIsOnline } from '@/hooks/useConnection';
import { useLanguage } from '@/hooks/useTheme';
import { getServices } from '@/services/app-services';
import { useQuoteStore } from '@/stores/quotes';
import { useSubmissionStore } from '@/stores/submission';
import { Badge } from './Badge';
import { layout } from './layout';
import { Notice } from './Notice';
import { Text } from './Text';

export function StatusBanners({ showsPrices }: { showsPrices: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFeedStale = useIsFeedStale() && isOnline && showsPrices;
  const isResultScreen = useRoute().name === 'order-result';
  const hasUnknownOrder = useSubmissionStore(
    ({ submission }) => submission?.result?.outcome === 'unknown' && !isResultScreen,
  );
  if (isOnline && !isFeedStale && !hasUnknownOrder) return null;
  return (
    <View style={styles.banners}>
      {!isOnline && (
        <Notice tone="pending" icon="cloud-offline-outline" message={t('connection.offline')} />
      )}
      {isFeedStale && <Notice tone="pending" message={t('connection.stale')} />}
      {hasUnknownOrder && (
        <Notice
          tone="pending"
          message={t('result.unknown')}
          action={{ label: t('common.details'), onPress: () => router.navigate('/order-result') }}
        />
      )}
    </View>
  );
}

/** Sits in the fixed header, so that it is in view wherever a price is. */
export function PriceSourceBadges(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isDelayed = useQuoteStore((state) => state.isDelayed);
  const priceNotice = getServices().settings.priceNotice?.[language];
  return (
    <View style={layout.wrap}>
      {isDelayed && <Badge label={t('connection.delayed')} tone="pending" />}
      {priceNotice ? (
        <Text variant="badge" tone="muted">
          {priceNotice}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACE.xs, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
});
