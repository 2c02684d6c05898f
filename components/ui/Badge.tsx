import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.badge,
    paddingVertical: 3,
    paddingHorizontal: SPACE.sm,
    maxWidth: '100%',
  },
});
