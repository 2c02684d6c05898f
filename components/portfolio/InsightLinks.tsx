import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useExport } from '@/hooks/useExport';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function InsightLinks(): ReactNode {
  const { t } = useTranslation();
  const startExport = useExport();
  const links = [
    {
      icon: 'trending-up',
      label: t('performance.title'),
      onPress: () => router.navigate('/insights/performance'),
    },
    {
      icon: 'bulb-outline',
      label: t('attribution.link'),
      onPress: () => router.navigate('/insights/change'),
    },
    {
      icon: 'calendar-outline',
      label: t('year.title'),
      onPress: () => router.navigate('/insights/year'),
    },
    { icon: 'share-outline', label: t('export.link'), onPress: startExport },
  ] as const;
  return (
    <View style={styles.links}>
      {links.map(({ icon, label, onPress }) => (
        <Touchable key={icon} onPress={onPress} style={styles.link}>
          <IconTile name={icon} size={44} />
          <Text variant="badge" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: SPACE.sm,
  },
  link: { minWidth: '24%', paddingHorizontal: SPACE.xxs, alignItems: 'center', gap: SPACE.xs },
});
