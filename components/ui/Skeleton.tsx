import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { layout } from './layout';

const ROW_COUNT = 6;

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <ActivityIndicator color={primary} aria-label={t('common.loading')} style={styles.spinner} />
  );
}

export function Skeleton(): ReactNode {
  const fill = { backgroundColor: usePalette().fill };
  return (
    <View style={layout.gutter}>
      <Spinner />
      {range(ROW_COUNT).map((index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={layout.stack}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  circle: { width: 44, height: 44, borderRadius: 22 },
  title: { width: 90, height: 14, borderRadius: 7 },
  subtitle: { width: 160, height: 11, borderRadius: 6 },
});
