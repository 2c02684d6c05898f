import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { goBack } from '@/services/navigation';
import { IconButton } from './Button';
import { layout } from './layout';
import { PriceSourceBadges, StatusBanners } from './StatusBanners';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  /** A tab has a large title; a stack screen has a back button and a centred title. */
  isTab?: boolean;
  showsPrices?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().page;
  const paddingTop = useSafeAreaInsets().top;
  return <View style={[layout.fill, { backgroundColor, paddingTop }]}>{children}</View>;
}

export function Screen({
  title,
  isTab = false,
  showsPrices = false,
  actions,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <View style={styles.header}>
        {!isTab && (
          <View style={styles.side}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
          </View>
        )}
        <View style={isTab ? styles.tabTitle : styles.stackTitle}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'header'}
            align={isTab ? 'start' : 'center'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {showsPrices && <PriceSourceBadges />}
        </View>
        <View style={[styles.side, styles.actions, Boolean(actions) && styles.wideSide]}>
          {actions}
        </View>
      </View>
      <StatusBanners showsPrices={showsPrices} />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, padding: SPACE.sm },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE },
  wideSide: { minWidth: 2 * MIN_TARGET_SIZE },
  actions: { justifyContent: 'flex-end' },
  tabTitle: { flexShrink: 1, paddingStart: SPACE.md },
  stackTitle: { flexShrink: 1, alignItems: 'center' },
});
