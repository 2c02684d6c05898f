import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK_PATHS } from '@/constants/brand';
import { BRAND_COLORS, SPACE } from '@/constants/theme';
import { Text } from '../ui/Text';

export function Welcome({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.welcome}>
      <Svg
        width={72}
        height={72}
        viewBox="0 0 100 100"
        fill="none"
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
        aria-hidden
      >
        <Rect width={100} height={100} rx={26} fill={BRAND_COLORS.background} />
        <Path d={MARK_PATHS.gate} stroke={BRAND_COLORS.gate} />
        <Path d={MARK_PATHS.line} stroke={BRAND_COLORS.line} />
      </Svg>
      <Text variant="figure" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  title: { marginTop: SPACE.lg },
});
