import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { layout } from './layout';
import { Text } from './Text';

/** `holdsRows` drops the vertical spacing, which list rows bring with them. */
export function Card({
  style,
  holdsRows = false,
  ...props
}: ViewProps & { holdsRows?: boolean }): ReactNode {
  const { card, border } = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.card,
        holdsRows && styles.rows,
        { backgroundColor: card, borderColor: border },
        style,
      ]}
    />
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={layout.stack}>
      <View style={[layout.spread, styles.heading]}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.md },
  rows: { paddingVertical: SPACE.xxs, gap: 0 },
  heading: { alignContent: 'center', minHeight: MIN_TARGET_SIZE, marginVertical: -6 },
});
