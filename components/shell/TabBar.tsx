import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { route: 'index', label: 'portfolio', icon: 'pie-chart', activeTone: 'primary' },
  { route: 'markets', label: 'markets', icon: 'stats-chart', activeTone: 'primary' },
  { route: 'search', label: 'search', icon: 'search', activeTone: 'primary' },
  { route: 'orders', label: 'orders', icon: 'receipt', activeTone: 'primary' },
  { route: 'virtual', label: 'virtual', icon: 'flask', activeTone: 'virtual' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { page, border } = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: page, borderTopColor: border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ route, label, icon, activeTone }) => {
        const isSelected = state.routes[state.index]?.name === route;
        const tone = isSelected ? activeTone : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xxs, minHeight: 56 },
});
