import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

/** Decorative: the figure that it shows must also appear as text. */
export function ProgressBar({ fraction, tone }: { fraction: number; tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.border }]}>
      <View
        style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: palette[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 4, borderRadius: 2, overflow: 'hidden' } });
